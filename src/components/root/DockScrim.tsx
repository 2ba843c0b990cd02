import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/useTheme';

/** Fades content out towards the bottom edge, so that it does not compete with the tab bar's labels. */
export function DockScrim({ height }: { height: number }): ReactNode {
  const { background } = usePalette();
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0" style={{ height, pointerEvents: 'none' }}>
      {/* Native SVG recomputes percentages when its size props change, not when its layout does. */}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="dockScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={background} stopOpacity={0.85} />
            <Stop offset={0.75} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dockScrim)" />
      </Svg>
    </View>
  );
}
