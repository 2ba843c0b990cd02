import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/useTheme';

const FAR_HILLS_PATH = 'M0 50C30 30 58 28 92 44s58 8 88-6 62-4 92 8 58 4 88-8V72H0Z';
const NEAR_HILLS_LINE = 'M-4 62C36 70 64 54 104 56s62 12 102 6 54-14 88-8 46 10 70 6';
const MOON_PATH = 'M292 9a13 13 0 1 0 13 17 11 11 0 0 1-13-17Z';
const STARS = [
  { cx: 44, cy: 16, r: 1.5 },
  { cx: 96, cy: 25, r: 1 },
  { cx: 138, cy: 13, r: 2 },
  { cx: 196, cy: 19, r: 1 },
  { cx: 246, cy: 14, r: 1.5 },
  { cx: 324, cy: 22, r: 1 },
];

/** Hills under the moon. It stands where a workout has its diagram. */
export function RestIllustration(): ReactNode {
  const { info } = usePalette();
  return (
    <View aria-hidden className="overflow-hidden rounded-chip bg-info-tint">
      <Svg width="100%" height={72} viewBox="0 0 360 72" preserveAspectRatio="xMidYMid slice">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={info} />
        ))}
        <Path d={MOON_PATH} fill={info} />
        <Path d={FAR_HILLS_PATH} fill={info} fillOpacity={0.14} />
        <Path d={`${NEAR_HILLS_LINE}V76H-4Z`} fill={info} fillOpacity={0.2} stroke={info} strokeWidth={2} />
      </Svg>
    </View>
  );
}
