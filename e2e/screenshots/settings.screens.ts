import { test } from './fixtures';

test('onboarding', async ({ app, devPanel, captureScreen }) => {
  await app.launch('fresh');
  await captureScreen('onboarding-welcome');
  await app.pressButton('Get started');
  await captureScreen('onboarding-permissions');
  await app.pressButton('Allow location');
  await devPanel.selectOption('Motion', 'Denied');
  await captureScreen('onboarding-permissions-answered');
  await app.pressButton('Continue');
  await captureScreen('onboarding-profile');
  await app.fillField('Max heart rate (optional)', '300');
  await app.pressButton('Finish');
  await captureScreen('onboarding-profile-invalid');
});

test('settings', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await app.openTab('Settings');
  await captureScreen('settings-top');
  await app.pressButton(/Profile and zones/);
  await captureScreen('settings-profile');
  await app.fillField('Birth year', '1985');
  await app.pressButton('Close');
  await captureScreen('settings-profile-discard');
  await app.pressButton('Discard');
  await app.scrollToTop('Haptics');
  await captureScreen('settings-display');
  await devPanel.selectOption('Notifications', 'Denied');
  await app.root.getByRole('switch', { name: 'Morning notification' }).click();
  await app.scrollToTop('Coach and devices');
  await captureScreen('settings-devices');
  await app.scrollToTop('Your data');
  await captureScreen('settings-data');
  await app.pressButton('Privacy');
  await captureScreen('settings-privacy');
  await app.pressButton('Back');
  await app.pressButton('About');
  await captureScreen('settings-about');
});
