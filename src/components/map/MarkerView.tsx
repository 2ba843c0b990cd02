import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MARKER_SIZE } from '@/constants/mapStyles';
import type { ColorName } from '@/constants/theme';
import type { MapMarker } from '@/domain/map/types';
import { usePalette } from '@/hooks/useTheme';
import type { Units } from '@/utils/units';
import { BOOKMARK_STYLES } from '../bookmarks/bookmarkStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ARROW_PATH = 'M22 9L31.5 32L22 27L12.5 32Z';
const FLAG_PATH = 'M2.5 11V1.5H10L8 4.25L10 7H2.5';
/** Three digits and a unit are wider than a marker. */
const MAX_VALUE_WITH_UNIT = 99;

interface DiscProps {
  size: number;
  fill: ColorName;
  outline?: ColorName;
}

function Disc({ size, fill, outline = 'mapBackground', children }: PropsWithChildren<DiscProps>): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-full border-2 px-0.5"
      style={{ minWidth: size, height: size, backgroundColor: palette[fill], borderColor: palette[outline] }}
    >
      {children}
    </View>
  );
}

function WaypointSymbol({ number, isHighlighted }: { number: number; isHighlighted: boolean }): ReactNode {
  const contrastColor = isHighlighted ? 'onFill' : 'mapBackground';
  return (
    <Disc size={32} fill={isHighlighted ? 'accentFill' : 'primary'} outline={contrastColor}>
      <AppText variant="numberSmall" allowFontScaling={false} style={{ color: usePalette()[contrastColor] }}>
        {number}
      </AppText>
    </Disc>
  );
}

/** A tag with its unit, so that it is not mistaken for a numbered waypoint. */
function DistanceSymbol({ value, units }: { value: number; units: Units }): ReactNode {
  return (
    <View className="rounded-md border border-accent bg-map-background px-[3px]">
      <AppText variant="tab" allowFontScaling={false} numberOfLines={1} style={{ textTransform: 'none' }}>
        {value <= MAX_VALUE_WITH_UNIT ? `${value} ${units}` : value}
      </AppText>
    </View>
  );
}

function PositionSymbol({ hasHeading }: { hasHeading: boolean }): ReactNode {
  const palette = usePalette();
  const center = MARKER_SIZE / 2;
  const paint = { fill: palette.info, stroke: palette.mapBackground, strokeWidth: 2 };
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Circle cx={center} cy={center} r={center} fill={palette.info} fillOpacity={0.22} />
      {hasHeading ? (
        <Path d={ARROW_PATH} strokeLinejoin="round" {...paint} />
      ) : (
        <Circle cx={center} cy={center} r={8} {...paint} />
      )}
    </Svg>
  );
}

function FinishFlag(): ReactNode {
  const color = usePalette().mapBackground;
  return (
    <Svg width={12} height={12}>
      <Path
        d={FLAG_PATH}
        fill={color}
        stroke={color}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function MarkerSymbol({ marker }: { marker: MapMarker }): ReactNode {
  switch (marker.kind) {
    case 'start':
      return <Disc size={18} fill="primary" />;
    case 'finish':
      return (
        <Disc size={26} fill="primary">
          <FinishFlag />
        </Disc>
      );
    case 'cursor':
      return <Disc size={20} fill="info" outline="primary" />;
    case 'waypoint':
      return <WaypointSymbol number={marker.number} isHighlighted={marker.isHighlighted} />;
    case 'bookmark':
      return (
        <Disc size={32} fill={`${BOOKMARK_STYLES[marker.type].tone}Fill`} outline="onFill">
          <Icon name={BOOKMARK_STYLES[marker.type].icon} size={16} tone="onFill" />
        </Disc>
      );
    case 'distance':
      return <DistanceSymbol value={marker.value} units={marker.units} />;
    case 'position':
      return <PositionSymbol hasHeading={marker.headingDeg !== null} />;
  }
}

/** A marker as both maps show it. */
export function MarkerView({ marker }: { marker: MapMarker }): ReactNode {
  return (
    <View
      aria-hidden
      collapsable={false}
      className="items-center justify-center"
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      <MarkerSymbol marker={marker} />
    </View>
  );
}
