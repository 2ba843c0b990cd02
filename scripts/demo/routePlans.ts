import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { RouteSource } from '@/domain/routes/types';

export interface RoutePlan {
  name: string;
  source: RouteSource;
  /** The route follows the paths through the nodes nearest to these. */
  stops: [lat: number, lon: number][];
  /** Lowest and highest generated elevation, and the number of hills. Planned routes have none. */
  relief?: { minM: number; maxM: number; hillCount: number };
  /** `fraction` is the part of the route's length before the bookmark. */
  bookmarks: (BookmarkDetails & { fraction: number })[];
}

/** In the order of the Routes list. */
export const ROUTE_PLANS: RoutePlan[] = [
  {
    name: 'Park loop',
    source: 'gpx',
    stops: [
      [57.6893, 11.9503],
      [57.6842, 11.9458],
      [57.6821, 11.9468],
      [57.6798, 11.9365],
      [57.6854, 11.9343],
      [57.6901, 11.9368],
      [57.689, 11.9474],
      [57.6893, 11.9503],
    ],
    relief: { minM: 18, maxM: 62, hillCount: 3 },
    bookmarks: [
      { fraction: 0.42, type: 'scenic', note: 'Pond by the old oaks' },
      { fraction: 0.66, type: 'water', note: 'Fountain, April to October' },
    ],
  },
  {
    name: 'Ridge and lakes',
    source: 'gpx',
    stops: [
      [57.6826, 11.9507],
      [57.6765, 11.9455],
      [57.6685, 11.9505],
      [57.6675, 11.9605],
      [57.6698, 11.9705],
      [57.6765, 11.9665],
      [57.6792, 11.9585],
      [57.6826, 11.9507],
    ],
    relief: { minM: 24, maxM: 112, hillCount: 4 },
    bookmarks: [
      { fraction: 0.3, type: 'water', note: 'Tap at the trailhead' },
      { fraction: 0.55, type: 'rest', note: 'Bench by the lake' },
      { fraction: 0.78, type: 'scenic', note: 'View over the city' },
    ],
  },
  {
    name: 'Harbour tempo',
    source: 'planned',
    stops: [
      [57.6895, 11.9015],
      [57.6965, 11.9225],
      [57.7, 11.9425],
      [57.7035, 11.9555],
      [57.7105, 11.9655],
    ],
    bookmarks: [{ fraction: 0.55, type: 'water', note: 'Kiosk at the ferry stop' }],
  },
  {
    name: 'City loop',
    source: 'planned',
    stops: [
      [57.6905, 11.952],
      [57.6995, 11.9525],
      [57.7005, 11.9665],
      [57.7055, 11.9755],
      [57.6975, 11.9795],
      [57.6955, 11.9685],
      [57.6925, 11.9585],
      [57.6905, 11.952],
    ],
    bookmarks: [],
  },
];
