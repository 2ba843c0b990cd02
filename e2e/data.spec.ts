import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { importRoute } from './support/routes';

async function exportAllData(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Export all data/);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Create export');
  const bytes = await readFile(await (await download).path());
  await app.pressButton('Back');
  return bytes;
}

async function deleteAllData(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Delete all data/);
  await app.pressButton('Delete all');
  await app.getButton('Get started').waitFor();
}

test('the export holds a route as a GPX file', async ({ app }) => {
  await app.launch('empty');
  await importRoute(app, { name: 'Canal loop' });
  await app.pressButton('Back');

  const archive = await JSZip.loadAsync(await exportAllData(app));

  expect(await archive.file(/^routes\//)[0].async('text')).toContain('<name>Canal loop</name>');
});

test('deleting all data returns to onboarding, also after a restart', async ({ app }) => {
  await app.launch('demo');

  await deleteAllData(app);
  await app.restart();

  await expect(app.getButton('Get started')).toBeVisible();
});

test('deleted data comes back from its export during onboarding', async ({ app }) => {
  await app.launch('demo');
  const bytes = await exportAllData(app);
  await deleteAllData(app);

  await app.pressButton('Restore from export');
  await app.pickFile('Choose export file', 'export.zip', bytes);
  await app.pressButton('Restore this export');
  await app.pressButton('Restore');
  await app.pressButton('Go to Routes');

  await expect(app.getButton(/^Park loop/)).toBeVisible();
});

test('a damaged export is rejected and changes nothing', async ({ app }) => {
  await app.launch('empty');
  await importRoute(app, { name: 'Canal loop' });
  const bytes = await readFile('test/fixtures/export-v1.zip');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton(/^Restore from export/);

  await app.pickFile('Choose export file', 'export.zip', bytes.subarray(0, 1000));

  await expect(app.getText('This export is damaged')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Routes');
  await expect(app.getButton(/^Canal loop/)).toBeVisible();
});
