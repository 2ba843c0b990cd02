import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { LOGO } from '@/constants/logo';
import { usePalette } from '@/hooks/useTheme';

const CONTOUR_RADII = [52, 70, 88];

/** The Farstride mark inside contour lines. It fills the width and scales to `height`. */
export function Logo({ height }: { height: number }): ReactNode {
  const { accent, primary, edge } = usePalette();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="-150 -100 300 200" fill="none">
        {CONTOUR_RADII.map((radius, index) => (
          <Ellipse
            key={radius}
            rx={radius * (1.2 + 0.2 * index)}
            ry={radius}
            transform="rotate(-14)"
            stroke={edge}
            strokeWidth={2}
            opacity={1 - 0.25 * index}
          />
        ))}
        <G transform="translate(-49 -48)" strokeLinejoin="round">
          <Path d={LOGO.trailPath} stroke={accent} strokeWidth={LOGO.strokeWidth} strokeLinecap="round" />
          <Path d={LOGO.arrowPath} fill={accent} stroke={accent} strokeWidth={4} />
          <Circle cx={LOGO.start.x} cy={LOGO.start.y} r={LOGO.start.radius} fill={primary} />
        </G>
      </Svg>
    </View>
  );
}
