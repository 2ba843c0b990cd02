import { File } from 'expo-file-system';
import type { PlannerAdapters } from '@/ports/planner';
import { createGraphPathSnapper } from './graphPathSnapper';
import { openPlaceIndex } from './placeIndexAsset';
import { createSqlitePlaceSearch } from './sqlitePlaceSearch';

export function createPlannerAdapters(): PlannerAdapters {
  return {
    placeSearch: createSqlitePlaceSearch(() => openPlaceIndex((uri) => new File(uri).bytes())),
    createPathSnapper: createGraphPathSnapper,
  };
}
