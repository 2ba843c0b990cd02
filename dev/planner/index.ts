import { createGraphPathSnapper } from '@/adapters/planner/graphPathSnapper';
import { openPlaceIndex } from '@/adapters/planner/placeIndexAsset';
import { createSqlitePlaceSearch } from '@/adapters/planner/sqlitePlaceSearch';
import type { PathSnapper, PathSource, PlannerAdapters } from '@/ports/planner';
import type { DevFeature } from '../devFeature';
import { FAKE_PATH_SNAPPERS, snapperStore } from './fakePathSnappers';
import { PlannerControls } from './PlannerControls';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function createSelectableSnapper(source: PathSource): PathSnapper {
  const snappers = { ...FAKE_PATH_SNAPPERS, real: createGraphPathSnapper(source) };
  return { snapSegment: (from, to) => snappers[snapperStore.getState().mode].snapSegment(from, to) };
}

export const plannerFeature: DevFeature<PlannerAdapters> = {
  adapters: {
    placeSearch: createSqlitePlaceSearch(() => openPlaceIndex(fetchBytes)),
    createPathSnapper: createSelectableSnapper,
  },
  Controls: PlannerControls,
};
