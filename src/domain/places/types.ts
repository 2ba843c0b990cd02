import type { Coordinate } from '../geo/coordinate';

/** A `path` is a named way of an offline map. */
export type PlaceKind = 'town' | 'trail' | 'path';

export interface Place extends Coordinate {
  kind: PlaceKind;
  /** A second name follows in brackets: "Munich (München)". */
  name: string;
  /** Region and country, or the name of the offline map. */
  area: string;
  /** 0 when unknown. */
  population: number;
}
