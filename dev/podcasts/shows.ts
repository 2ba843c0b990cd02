export interface Show {
  host: string;
  title: string;
  description: string;
  artwork: { pattern: 'track' | 'contours' | 'sunrise'; background: string; foreground: string };
  intervalDays: number;
  /** Newest first. */
  episodeTitles: string[];
}

/** The subscriptions of the demo data. */
export const DEMO_SHOWS: Show[] = [
  {
    host: 'longrun.example',
    title: 'The Long Run',
    description: 'Short, practical notes on going further, one idea at a time.',
    artwork: { pattern: 'track', background: '#12324a', foreground: '#81ecff' },
    intervalDays: 7,
    episodeTitles: [
      'Pacing your first 50K',
      'Hills without the hurt',
      'Eating on the move',
      'A winter of easy miles',
      'The taper, and why it feels wrong',
      'Back-to-back weekends',
      'What to carry when the forecast cannot make up its mind',
      'Walking is allowed',
      'Blisters: a field guide',
      'The week after the race',
    ],
  },
  {
    host: 'contour.example',
    title: 'Contour Lines',
    description: 'Trails worth travelling for, and how to find your way along them.',
    artwork: { pattern: 'contours', background: '#24391c', foreground: '#cafd00' },
    intervalDays: 11,
    episodeTitles: [
      'Reading a ridge before you climb it',
      'The coast path at low tide',
      'Lost in good weather',
      'Hut to hut with a small pack',
      'Bogs, and other soft landings',
      'A lap of the lake',
    ],
  },
  {
    host: 'easypace.example',
    title: 'Easy Pace',
    description: 'Calm company for recovery runs.',
    artwork: { pattern: 'sunrise', background: '#5a2318', foreground: '#ffc94d' },
    intervalDays: 16,
    episodeTitles: [
      'Slow is a skill',
      'Sleep as training',
      'Rest days without guilt',
      'Running before breakfast',
    ],
  },
];

export const LARGE_SHOW: Show = {
  host: 'daily.example',
  title: 'The Daily Kilometre',
  description: 'A feed of 5,000 episodes.',
  artwork: { pattern: 'track', background: '#4a1230', foreground: '#ff9ec4' },
  intervalDays: 1,
  episodeTitles: Array.from({ length: 5000 }, (_, index) => `Kilometre ${5000 - index}`),
};

/** Served for every other address. */
export const DEFAULT_SHOW: Show = {
  host: 'headtorch.example',
  title: 'Head Torch',
  description: 'For everyone who runs after dark.',
  artwork: { pattern: 'sunrise', background: '#231a4d', foreground: '#c4b5ff' },
  intervalDays: 7,
  episodeTitles: ['Running by moonlight', 'How many lumens are enough?', 'The city at five in the morning'],
};

export function findShow(url: string): Show {
  const { hostname } = new URL(url);
  return [...DEMO_SHOWS, LARGE_SHOW].find((show) => show.host === hostname) ?? DEFAULT_SHOW;
}
