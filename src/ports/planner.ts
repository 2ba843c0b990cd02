import type { Bounds } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';
import type { WayCell } from '@/domain/ways/types';

export interface PlaceSearch {
  /**
   * Returns unranked places in whose name a word starts with `term`, a result of `createSearchTerm`. Of many
   * matches it returns the exact ones, the most prominent and the nearest to `center`.
   */
  findPlaces(term: string, center: Coordinate): Promise<Place[]>;
  /** Releases the index until the next search. */
  close(): Promise<void>;
}

/** The paths that are stored on the phone. */
export interface PathSource {
  /** A cell keeps its identity while its map is unchanged. */
  loadWayCells(bounds: Bounds): Promise<WayCell[]>;
  /** Returns the lines of the saved GPX routes and runs in `bounds` that best connect `from` and `to`. */
  loadTracks(from: Coordinate, to: Coordinate, bounds: Bounds): Promise<Coordinate[][]>;
}

export interface PathSnapper {
  /** Returns a line along paths from near `from` to near `to`, or null when no path connects them. */
  snapSegment(from: Coordinate, to: Coordinate): Promise<Coordinate[] | null>;
}

export interface PlannerAdapters {
  placeSearch: PlaceSearch;
  createPathSnapper: (source: PathSource) => PathSnapper;
}
