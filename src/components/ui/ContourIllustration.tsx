import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { StatusTone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const CONTOUR_PATHS = [
  'M14 84C8 44 52 8 104 9c36 1 52-9 82 3 34 14 46 46 38 78-9 36-50 56-98 52C74 138 20 128 14 84Z',
  'M38 82C34 52 68 24 108 24c28 0 42-6 64 4 26 12 36 36 29 59-8 27-40 42-76 39C86 123 42 114 38 82Z',
  'M62 80C60 58 84 38 112 38c20 0 30-3 45 4 18 9 25 25 20 42-6 19-28 29-53 27C97 109 64 102 62 80Z',
];
const TRAIL_PATH = 'M26 128c22 2 20-24 40-22s22 18 40 12 6-30 14-43 34-6 46-16 4-26 20-30 18-2 28-10';

/** A trail across the contour lines of a hill, with an icon on the summit. */
export function ContourIllustration({ icon, tone }: { icon: IconName; tone: StatusTone }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={240} height={150} fill="none">
        {CONTOUR_PATHS.map((path) => (
          <Path key={path} d={path} stroke={palette.edge} strokeWidth={2} />
        ))}
        <Path
          d={TRAIL_PATH}
          stroke={palette[tone]}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <Circle cx={26} cy={128} r={6} fill={palette.primary} />
        <Circle cx={214} cy={19} r={6} fill={palette.background} stroke={palette[tone]} strokeWidth={3.5} />
      </Svg>
      <View className="absolute">
        <IconTile icon={icon} tone={tone} size={56} />
      </View>
    </View>
  );
}
