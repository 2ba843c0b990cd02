import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function openProfileSheet() {
  const { services } = await openTestServices();
  await renderApp(services, '/settings');
  await pressButton(/Profile and zones/);
  await screen.findByRole('heading', { name: 'Your profile' });
}

async function openPrivacyLink() {
  await act(() => router.navigate('/privacy'));
}

it('dismisses the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openProfileSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('closes a sheet when a link opens another screen', async () => {
  await openProfileSheet();

  await openPrivacyLink();
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(screen.queryByText('Your profile')).toBeNull();
});

it('restores a sheet with typed text when its screen regains focus', async () => {
  await openProfileSheet();
  await fillField('Birth year', '1971');

  await openPrivacyLink();
  await pressButton('Back');

  expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('1971');
});

it('announces a validation error to screen readers', async () => {
  await openProfileSheet();
  await fillField('Birth year', '19');

  await pressButton('Save profile');

  const error = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(error.props.children);
});
