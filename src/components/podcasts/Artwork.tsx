import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { useArtworkUri } from '@/hooks/podcasts/useArtworkUri';
import { usePalette } from '@/hooks/useTheme';
import { clamp } from '@/utils/math';

/** The placeholder's sound waves, in a view box of 100 × 100. */
const WAVES = [
  { radius: 33, opacity: 0.28 },
  { radius: 45, opacity: 0.16 },
  { radius: 57, opacity: 0.09 },
];

interface ArtworkProps {
  /** A cached image in `FileStorage`. Remote URLs are never loaded. */
  path: string | null;
  size: number;
}

/** Decorative. The placeholder stays visible when there is no image or it cannot be decoded. */
export function Artwork({ path, size }: ArtworkProps): ReactNode {
  const uri = useArtworkUri(path);
  const { info } = usePalette();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-info-tint"
      style={{ width: size, height: size, borderRadius: clamp(size * 0.16, 10, 24) }}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {WAVES.map(({ radius, opacity }) => (
          <Circle key={radius} cx={50} cy={50} r={radius} fill="none" stroke={info} opacity={opacity} />
        ))}
      </Svg>
      <Icon name="mic" tone="info" size={Math.round(size * 0.42)} />
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
