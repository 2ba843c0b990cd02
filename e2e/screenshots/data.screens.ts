import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

test('export and restore', async ({ app, captureScreen }) => {
  await app.launch('empty');
  await app.openTab('Settings');
  await app.pressButton(/^Export all data/);
  await captureScreen('data-export');
  await app.pressButton('Back');

  await app.pressButton(/^Delete all data/);
  await captureScreen('data-delete');
  await app.pressButton('Cancel');

  await app.pressButton(/^Restore from export/);
  await captureScreen('data-restore');
  await app.pickFile('Choose export file', 'notes.zip', 'Buy oats');
  await captureScreen('data-restore-rejected');
  await app.pickFile('Choose another file', 'export.zip', await readFile('test/fixtures/export-v1.zip'));
  await expect(app.getText('Ready to restore')).toBeVisible();
  await captureScreen('data-restore-review');
  await app.pressButton('Restore this export');
  await captureScreen('data-restore-confirm');
  await app.pressButton('Replace');
  await expect(app.getText('Your data is back')).toBeVisible();
  await captureScreen('data-restore-done');
});

test('export in progress', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/export');
  await devPanel.selectOption('Storage', 'Slow');
  await app.pressButton('Create export');
  await captureScreen('data-export-progress');
});

test('restore in progress', async ({ app, devPanel, captureScreen }) => {
  await app.launch('fresh');
  await app.pressButton('Restore from export');
  await app.pickFile('Choose export file', 'export.zip', await readFile('test/fixtures/export-v1.zip'));
  await expect(app.getText('Ready to restore')).toBeVisible();
  await devPanel.selectOption('Storage', 'Slow');
  await app.pressButton('Restore this export');
  await app.pressButton('Restore');
  await captureScreen('data-restore-progress');
});
