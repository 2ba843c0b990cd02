import { createGpxBytes, createTrackXml } from '@test/factories/gpx';
import { dragAcross } from '../support/routes';
import { expect, test } from './fixtures';

const LONG_NAME = 'Göteborgsvarvet half marathon with both bridges and a detour';
const WAYPOINT_XML = '<wpt lat="57.685" lon="11.945"><name>Fountain</name></wpt>';
const SECOND_TRACK_POINTS = '<trkpt lat="57.692" lon="11.956"/><trkpt lat="57.683" lon="11.97"/>';

test('routes with demo data', async ({ app, page, captureScreen }) => {
  await app.launch('demo');
  await expect(app.getButton(/^Park loop/)).toBeVisible();
  await captureScreen('routes-list');

  await app.fillField('Search routes', 'mountain');
  await captureScreen('routes-no-match');
  await app.pressButton('Show all routes');

  await app.pressButton('Actions for Harbour tempo');
  await captureScreen('routes-actions');
  await app.pressButton('Rename');
  await app.fillField('Route name', '');
  await captureScreen('routes-rename');
  await app.fillField('Route name', LONG_NAME);
  await app.pressButton('Save route');
  await captureScreen('routes-long-name');

  await app.pressButton(/^Park loop/);
  await expect(app.getButton('Start run')).toBeVisible();
  await captureScreen('route-detail');
  await dragAcross(app.root.getByLabel('Elevation profile'), 0.2, 0.55);
  await captureScreen('route-detail-scrubbing');
  await page.mouse.up();
  await app
    .getButton(/ at \d/)
    .nth(2)
    .click();
  await captureScreen('route-detail-turn');
  await page.mouse.wheel(0, 2000);
  await captureScreen('route-detail-bookmarks');
  await app.pressButton(/^Water, /);
  await captureScreen('route-detail-edit-bookmark');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await dragAcross(app.getButton(/^Park loop/), 0.7, 0.3);
  await captureScreen('routes-swipe');
  await page.mouse.up();
  await captureScreen('routes-delete');
});

test('importing a first route', async ({ app, captureScreen }) => {
  await app.launch('empty');
  await expect(app.getText('No routes yet')).toBeVisible();
  await captureScreen('routes-empty');

  await app.pickFile('Import', 'notes.gpx', 'Buy oats');
  await expect(app.getText("File isn't valid GPX")).toBeVisible();
  await captureScreen('import-error');

  const gpx = createGpxBytes(WAYPOINT_XML + createTrackXml() + createTrackXml(SECOND_TRACK_POINTS));
  await app.pickFile('Choose another file', `${LONG_NAME}.gpx`, gpx);
  await expect(app.getButton('Save route')).toBeVisible();
  await captureScreen('import-preview');

  await app.pressButton('Save route');
  await expect(app.getButton('Start run')).toBeVisible();
  await captureScreen('route-detail-no-elevation');
});

test('import in progress', async ({ app, page, captureScreen }) => {
  await app.launch('empty');
  // A read that never completes holds the progress state.
  await page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await app.pickFile('Import', 'route.gpx', createGpxBytes(createTrackXml()));
  await captureScreen('import-progress');
});
