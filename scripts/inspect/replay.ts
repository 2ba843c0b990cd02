import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseGpx, parseGpxTrace } from '@/domain/gpx/parseGpx';
import { createCourse } from '@/domain/navigation/course';
import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import { generateTurns } from '@/domain/routes/generateTurns';
import { splitIntoChunks } from '@/utils/array';
import { UserFacingError } from '@/utils/errors';
import { replayFixes } from '@test/replayFixes';
import type { InspectTask } from './task';

const REPLAY_ACCURACY_M = 5;

function readFixes(tracePath: string): Fix[] {
  const fixes = parseGpxTrace(readFileSync(tracePath))
    .flat()
    .map(({ lat, lon, ele, t }) => ({ lat, lon, ele, timestamp: t, accuracyM: REPLAY_ACCURACY_M }));
  if (fixes.length === 0) throw new UserFacingError('No track or route found');
  return fixes;
}

function replayFiles(routePath: string, tracePath: string, gpsMode: GpsMode): object {
  const { points } = parseGpx(readFileSync(routePath));
  const course = createCourse({ points, turns: generateTurns(points) });
  const { distanceM, movingTimeS, offRouteCount, events } = replayFixes(course, readFixes(tracePath), {
    gpsMode,
  });
  return {
    distanceM,
    movingTimeS,
    offRouteCount,
    events: events.map((event) => {
      const { type, elapsedS, progressM, text } = event;
      return {
        type,
        elapsedS,
        progressM,
        text,
        direction: event.type === 'turn' ? event.turn.direction : undefined,
      };
    }),
  };
}

export function createReplayTasks(args: string[]): InspectTask[] {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'gps-mode': { type: 'string', default: 'high' } },
  });
  const gpsMode = values['gps-mode'];
  if (gpsMode !== 'high' && gpsMode !== 'saver')
    throw new Error(`--gps-mode is "${gpsMode}", expected high or saver`);
  if (positionals.length === 0 || positionals.length % 2 !== 0) {
    throw new Error(`replay needs ROUTE TRACE pairs, received ${positionals.length} paths`);
  }
  return splitIntoChunks(positionals, 2).map(
    ([routePath, tracePath]) =>
      () =>
        replayFiles(routePath, tracePath, gpsMode),
  );
}
