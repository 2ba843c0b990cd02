import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getReadinessBand, HIGHEST_SCORE, READINESS_BANDS } from '@/domain/coach/readiness';
import { usePalette } from '@/hooks/useTheme';
import { AppText } from '../ui/AppText';
import { BAND_STYLES } from './coachStyles';

const SIZES = {
  large: { diameter: 84, strokeWidth: 8, textVariant: 'number' },
  small: { diameter: 48, strokeWidth: 4.5, textVariant: 'numberSmall' },
} as const;

/** Returns the arc of the band at `index`, clockwise from the top, leaving a gap between the round caps. */
function createSegmentPath(index: number, diameter: number, strokeWidth: number): string {
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const segmentRad = (2 * Math.PI) / READINESS_BANDS.length;
  const insetRad = (0.75 * strokeWidth) / radius;
  const formatPoint = (angleRad: number): string =>
    `${center + radius * Math.sin(angleRad)} ${center - radius * Math.cos(angleRad)}`;
  const start = formatPoint(index * segmentRad + insetRad);
  const end = formatPoint((index + 1) * segmentRad - insetRad);
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

/** One segment per band, lit up to the band of `score`, so that the highest score closes the ring. */
export function ReadinessRing({
  score,
  size = 'large',
}: {
  score: number;
  size?: keyof typeof SIZES;
}): ReactNode {
  const palette = usePalette();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const band = getReadinessBand(score);
  const { name, tone } = BAND_STYLES[band];
  return (
    <View
      accessible
      role="img"
      aria-label={`Readiness ${score} of ${HIGHEST_SCORE}: ${name}`}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} fill="none" style={StyleSheet.absoluteFill}>
        {READINESS_BANDS.map((segmentBand, index) => (
          <Path
            key={segmentBand}
            d={createSegmentPath(index, diameter, strokeWidth)}
            stroke={index <= READINESS_BANDS.indexOf(band) ? palette[tone] : palette.edge}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <AppText variant={textVariant}>{score}</AppText>
    </View>
  );
}
