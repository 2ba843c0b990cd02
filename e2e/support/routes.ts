import type { Locator } from '@playwright/test';
import type { Waypoint } from '@/domain/bookmarks/bookmarkDetails';
import { writeRouteGpx } from '@/domain/gpx/writeGpx';
import { createPoints, type Offset } from '@test/factories/geo';
import { CORNER_OFFSETS } from '@test/factories/routes';
import type { AppDriver } from './appDriver';

interface RouteFileOptions {
  name?: string;
  offsets?: readonly Offset[];
  waypoints?: readonly Waypoint[];
}

/** From the Routes tab, picks a generated GPX file, which opens the import preview. */
export async function pickRouteFile(
  app: AppDriver,
  { name = 'River loop', offsets = CORNER_OFFSETS, waypoints }: RouteFileOptions = {},
) {
  await app.pickFile('Import', 'route.gpx', writeRouteGpx(name, createPoints(offsets), waypoints));
}

/** From the Routes tab, imports a generated GPX file and ends on its Route detail screen. */
export async function importRoute(app: AppDriver, options?: RouteFileOptions) {
  await pickRouteFile(app, options);
  await app.pressButton('Save route');
  await app.getButton('Start run').waitFor();
}

/** Drags horizontally between two fractions of the width of `target`, and keeps the button pressed. */
export async function dragAcross(target: Locator, startFraction: number, endFraction: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: 10 });
}
