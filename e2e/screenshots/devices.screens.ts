import { expect, test } from './fixtures';

test('heart-rate sensor', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/heart-rate-sensor');
  await expect(app.getButton('Allow Bluetooth')).toBeVisible();
  await captureScreen('sensor-permission');

  await devPanel.selectOption('Sensor', 'Out of range');
  await app.pressButton('Allow Bluetooth');
  await expect(app.getText('Looking for sensors')).toBeVisible();
  await captureScreen('sensor-scanning');
  await expect(app.getText('No sensors found')).toBeVisible({ timeout: 30_000 });
  await captureScreen('sensor-none-found');

  await devPanel.selectOption('Sensor', 'Worn');
  await app.pressButton('Scan again');
  await captureScreen('sensor-found');

  await app.pressButton(/COROS/);
  await expect(app.getText('Connected')).toBeVisible();
  await captureScreen('sensor-connected');

  await devPanel.selectOption('Sensor', 'No skin contact');
  await expect(app.getText('Waiting for a pulse')).toBeVisible();
  await captureScreen('sensor-no-contact');

  await devPanel.selectOption('Sensor', 'Out of range');
  await expect(app.getText('Out of range')).toBeVisible();
  await captureScreen('sensor-out-of-range');

  await devPanel.selectOption('Bluetooth', 'Off');
  await expect(app.getText('Bluetooth is off')).toBeVisible();
  await captureScreen('sensor-bluetooth-off');

  await devPanel.selectOption('Bluetooth', 'Denied');
  await expect(app.getButton('Open settings')).toBeVisible();
  await captureScreen('sensor-bluetooth-denied');
});

test('watch', async ({ app, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/watch');
  await expect(app.getText('Your watch')).toBeVisible();
  await captureScreen('watch-not-paired');

  await app.selectChip('Apple Watch');
  await captureScreen('watch-apple');

  await app.selectChip('Other watch');
  await captureScreen('watch-other');

  await app.selectChip('Garmin');
  await app.getButton('Forget watch').scrollIntoViewIfNeeded();
  await captureScreen('watch-garmin');
});
