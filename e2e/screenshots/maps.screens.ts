import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const DEMO_EXTRACT = readFileSync('dev/maps/generated/gothenburg.osm.pbf');

test('offline maps', async ({ app, page, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/offline-maps');
  await expect(app.getText('No maps yet')).toBeVisible();
  await captureScreen('maps-empty');

  await app.pickFile('Import a map', 'broken.osm.pbf', DEMO_EXTRACT.subarray(0, 5000));
  await expect(app.getText(/damaged or incomplete/)).toBeVisible();
  await captureScreen('maps-failed');

  await app.pickFile('Import a map', 'gothenburg.osm.pbf', DEMO_EXTRACT);
  await expect(app.getButton('Delete Gothenburg')).toBeVisible();
  await captureScreen('maps-list');

  await app.pressButton(/^Gothenburg/);
  await expect(app.getText('© OpenStreetMap')).toBeVisible();
  await captureScreen('maps-preview');
  await app.pressButton('Close');

  // Slow reads keep the import running until it has been captured.
  await page.evaluate(() => {
    const readBlob = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => setTimeout(resolve, 300));
      return readBlob.call(this);
    };
  });
  await app.pickFile('Import a map', 'provence-alpes-cote-d-azur-latest.osm.pbf', DEMO_EXTRACT);
  await expect(app.getText(/^[1-9]\d%$/)).toBeVisible();
  await captureScreen('maps-importing');
});
