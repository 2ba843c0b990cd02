import { insertRows } from '@/database/insertRows';
import { healthSamples } from '@/database/schema/healthSamples';
import type { Services } from '@/services';
import type { Fakes } from '../fakes';
import { playFixes } from '../playFixes';
import { createFixes } from './fixes';
import { storeEpisode, storeFeed } from './podcasts';
import { CORNER_OFFSETS, createNewRoute, createWaypoint } from './routes';

/** Records a run of two segments with a bookmark, and saves it with its coach message. */
async function recordRun({ run, coach }: Services, fakes: Fakes, routeId: string) {
  const { workout } = await coach.getTodayMessage();
  await run.startRun({ routeId, workout });
  await playFixes(fakes, createFixes(CORNER_OFFSETS.slice(0, 2), { startTime: fakes.clock.now() }));
  await run.addBookmark(run.getBookmarkPosition()!, { type: 'scenic', note: 'Harbour view' });
  await run.pauseRun();
  await run.resumeRun();
  await playFixes(fakes, createFixes(CORNER_OFFSETS.slice(1, 3), { startTime: fakes.clock.now() + 1000 }));
  await run.endRun();
  await coach.saveRun();
}

/** Stores at least one record in every exported table, and settings that differ from the defaults. */
export async function storeSampleData(services: Services, fakes: Fakes) {
  const { routes, settings, audio, database } = services;
  await settings.updateProfile({ maxHr: 188 });
  await settings.updatePreferences({ spokenSplits: false });

  const points = createNewRoute().points.map((point, index) => ({ ...point, ele: 10.5 * index }));
  await routes.createRoute(
    createNewRoute({ name: 'Up & <down> 🏃', source: 'planned', waypointIndexes: [0, 3] }),
  );
  const route = await routes.createRoute(
    createNewRoute({ points, waypoints: [createWaypoint({ note: 'Tap' })] }),
  );
  await recordRun(services, fakes, route.id);

  // Older than the days that a sync replaces.
  await insertRows(database.queries, healthSamples, [
    { id: 'sample-1', kind: 'vo2max', value: 48.5, date: '2025-06-01', source: 'Watch' },
  ]);

  await storeFeed(services, { refreshedAt: null });
  const episode = await storeEpisode(services, {
    positionS: 75,
    chapters: [{ startS: 0, title: 'Welcome' }],
  });
  await audio.player.enqueueEpisode(episode.id);
}
