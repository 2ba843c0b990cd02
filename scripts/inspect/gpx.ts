import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { assertGpxSize, parseGpx } from '@/domain/gpx/parseGpx';
import { analyzeRoute } from '@/domain/routes/analyzeRoute';
import { describeTurn } from '@/domain/routes/describeTurn';
import type { InspectTask } from './task';

function inspectGpxFile(path: string): object {
  assertGpxSize(statSync(path).size);
  const { name, points, waypoints, gapsM } = parseGpx(readFileSync(path), basename(path));
  const { distanceM, elevationGainM, turns } = analyzeRoute(points);
  return {
    name,
    pointCount: points.length,
    waypointCount: waypoints.length,
    distanceM,
    elevationGainM: elevationGainM ?? 0,
    gapsM,
    turns: turns.map((turn) => ({
      direction: turn.direction,
      distanceM: turn.distanceM,
      text: describeTurn(turn),
    })),
    waypoints,
  };
}

export function createGpxTasks(paths: string[]): InspectTask[] {
  return paths.map((path) => () => inspectGpxFile(path));
}
