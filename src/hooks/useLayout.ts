import { use, useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { DockHeightContext } from '@/providers/layoutContexts';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, 0 × 0 until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen below the top of the stack can report a zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}

/** Returns the padding that keeps content clear of the home indicator, the tab bar and the mini-player. */
export function useBottomPadding(): number {
  const dockHeight = use(DockHeightContext);
  const { bottom } = useSafeAreaInsets();
  return dockHeight === null ? Math.max(bottom, GUTTER) : dockHeight + GUTTER;
}
