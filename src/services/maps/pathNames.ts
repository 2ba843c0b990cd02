import type { Queries } from '@/database/database';
import { listCellIds } from '@/database/repositories/mapCells';
import { searchPathNames } from '@/database/repositories/mapPathNames';
import { getBounds } from '@/domain/geo/bounds';
import { getDistanceM, type Coordinate } from '@/domain/geo/coordinate';
import type { Turn } from '@/domain/routes/types';
import { getCellRange } from '@/domain/ways/cellGrid';
import { findWayName } from '@/domain/ways/findWayName';
import { createSearchKey } from '@/domain/ways/mapNames';
import { getTurnSamples } from '@/domain/ways/turnSamples';
import type { NamedPath } from '@/domain/ways/types';
import { splitIntoChunks } from '@/utils/array';
import type { CellLoader } from './cellLoader';

/** Consecutive turns lie close together, so a batch needs only a few cells. */
const TURNS_PER_BATCH = 10;
/** Entries with one name within this distance are parts of one path, or copies from overlapping maps. */
const SAME_PATH_DISTANCE_M = 3000;
/** Rows fetched per requested result, to make up for the duplicates. */
const CANDIDATES_PER_RESULT = 4;

export interface PathNames {
  /** Returns `turns` with the `pathName` that the offline maps have for each. */
  nameTurns: (points: readonly Coordinate[], turns: Turn[]) => Promise<Turn[]>;
  /** Matches `query` at the start of any word of a name, ignoring case and accents. */
  searchPaths: (query: string, near: Coordinate | null, limit: number) => Promise<NamedPath[]>;
}

function isSamePath(first: NamedPath, second: NamedPath): boolean {
  return first.name === second.name && getDistanceM(first, second) < SAME_PATH_DISTANCE_M;
}

export function createPathNames(queries: Queries, { loadWayCells }: CellLoader): PathNames {
  return {
    async nameTurns(points, turns) {
      if (turns.length === 0) return turns;
      const turnBounds = getBounds(turns.map(({ pointIndex }) => points[pointIndex]));
      if ((await listCellIds(queries, getCellRange(turnBounds, 'detail'))).length === 0) return turns;

      const names: (string | null)[] = [];
      for (const samples of splitIntoChunks(getTurnSamples(points, turns), TURNS_PER_BATCH)) {
        const cells = await loadWayCells(getBounds(samples));
        for (const sample of samples) names.push(findWayName(cells, sample));
      }
      // A bend leads onto no other path, so only a change of name is reported.
      return turns.map((turn, index) => {
        const entersPath = turn.direction !== 'arrive' && names[index] !== names[index - 1];
        return { ...turn, pathName: entersPath ? names[index] : null };
      });
    },

    async searchPaths(query, near, limit) {
      const searchKey = createSearchKey(query);
      if (searchKey === '') return [];
      const paths = await searchPathNames(queries, searchKey, near, limit * CANDIDATES_PER_RESULT);
      return paths
        .filter((path, index) => paths.findIndex((other) => isSamePath(path, other)) === index)
        .slice(0, limit);
    },
  };
}
