import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { Screen } from './Screen';

const WINDOW_HEIGHT = 844;
const BANNER_HEIGHT = 90;
const KEYBOARD_HEIGHT = 300;

async function renderBelowBanner(element: ReactNode) {
  const frame = { x: 0, y: BANNER_HEIGHT, width: 390, height: WINDOW_HEIGHT - BANNER_HEIGHT };
  await render(<SafeAreaFrameContext value={frame}>{element}</SafeAreaFrameContext>);
  await fireEvent(screen.root!, 'layout', { persist() {}, nativeEvent: { layout: { ...frame, y: 0 } } });
}

async function showKeyboard() {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

it('clears the whole keyboard when a banner is above it', async () => {
  await renderBelowBanner(<Screen />);

  await showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it('keeps its height when it ignores the keyboard', async () => {
  await renderBelowBanner(<Screen ignoresKeyboard />);

  await showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
