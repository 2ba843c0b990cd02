import type { Coordinate } from '@/domain/geo/coordinate';
import { MapBuilder } from '@/domain/ways/mapBuilder';
import { WAY_CLASS, type WayAttributes, type WayCell } from '@/domain/ways/types';
import { convertToWayPoints } from '@/domain/ways/wayPoints';
import type { Services } from '@/services';
import { encodeExtract, type TaggedLine } from '../../scripts/osm/encodeExtract';
import { createMapFile } from './mapFile';

interface TestWay extends Partial<WayAttributes> {
  points: readonly Coordinate[];
}

/** Returns the detail cells of `ways`, which are unnamed paths by default. */
export function createWayCells(ways: readonly TestWay[]): WayCell[] {
  const builder = new MapBuilder();
  for (const { points, wayClass = WAY_CLASS.path, name = null } of ways) {
    builder.addWay({ wayClass, name }, [convertToWayPoints(points)]);
  }
  return [...builder.takeCells()].filter(({ level }) => level === 'detail').map(({ cell }) => cell);
}

/** Stores `lines` as an offline map through the real import. */
export async function importTestMap({ maps }: Services, lines: readonly TaggedLine[], fileName?: string) {
  const map = await maps.importMap(createMapFile(encodeExtract(lines), fileName));
  if (!map) throw new Error(`importMap ended in state ${JSON.stringify(maps.importStore.getState())}`);
  return map;
}
