import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useLocationAccess } from '@/hooks/run/useLocationAccess';
import { useRunControls } from '@/hooks/run/useRunControls';
import { usePreference, useUnits } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { AppText, type TextVariant } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SURFACES } from '../ui/surfaces';
import { getCue, type Cue } from './cue';

/** Longer texts are set one size smaller, to fit a 360-point screen. */
const MAX_LARGE_TITLE_LENGTH = 12;
const MAX_LARGE_DETAIL_LENGTH = 22;
/** Ionicons are solid shapes, which look as heavy as an arrow at this fraction of its size. */
const SOLID_ICON_SCALE = 0.65;

function getDetailVariant({ detail, action, isTitleNumeric }: Cue, isCompact: boolean): TextVariant {
  if (detail.length <= MAX_LARGE_DETAIL_LENGTH) return 'subheading';
  return action || (isCompact && isTitleNumeric) ? 'label' : 'cardTitle';
}

function CueIcon({
  cue: { icon, iconRotationDeg = 0, variant },
  size,
}: {
  cue: Cue;
  size: number;
}): ReactNode {
  const iconSize = typeof icon === 'string' ? size * SOLID_ICON_SCALE : size;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, transform: [{ rotate: `${iconRotationDeg}deg` }] }}
    >
      <Icon name={icon} size={iconSize} tone={SURFACES[variant].contentTone} />
    </View>
  );
}

function CueTitle({ cue: { title, isTitleNumeric, action }, tone }: { cue: Cue; tone: Tone }): ReactNode {
  if (!isTitleNumeric) {
    const variant = action || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
    return (
      <AppText variant={variant} tone={tone} numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {title}
      </AppText>
    );
  }
  // The smaller unit leaves room for the arrow of a chained turn.
  const [value, unit] = title.split(' ');
  return (
    <View className="flex-row items-baseline gap-2">
      <AppText variant="metricHero" tone={tone}>
        {value}
      </AppText>
      <AppText variant="numberLarge" tone={tone}>
        {unit}
      </AppText>
    </View>
  );
}

function CueButton({ action }: Pick<Cue, 'action'>): ReactNode {
  const { reverseRun, retryTracking } = useRunControls();
  const { access, fixAccess } = useLocationAccess();
  if (action === 'reverse') {
    return <Button label="Reverse" icon="swap-vertical" variant="neutral" onPress={reverseRun} />;
  }
  return access === 'granted' ? (
    <Button label="Retry" icon="refresh" variant="neutral" onPress={retryTracking} />
  ) : (
    <Button label="Turn on" icon="locate" variant="neutral" onPress={fixAccess} />
  );
}

interface CueCardProps {
  run: RunSnapshot;
  elapsedS: number;
  isCompact: boolean;
}

/** What to do next. Its height is fixed, so that a new cue never moves the map. */
export function CueCard({ run, elapsedS, isCompact }: CueCardProps): ReactNode {
  const [mapOrientation] = usePreference('mapOrientation');
  const units = useUnits();
  const mapHeadingDeg = mapOrientation === 'heading_up' ? (run.headingDeg ?? 0) : 0;
  const cue = getCue(run, { units, elapsedS, mapHeadingDeg });
  const iconTone = SURFACES[cue.variant].contentTone;
  const textTone = iconTone === 'onFill' ? 'onFill' : 'primary';

  return (
    <Card
      role="group"
      aria-label="Guidance"
      variant={cue.variant}
      isPadded={false}
      className={`flex-row items-center gap-3 pr-3 ${cue.action ? 'pl-5' : 'pl-3'} ${isCompact ? 'h-[108px]' : 'h-[132px]'}`}
    >
      {!cue.action && <CueIcon cue={cue} size={isCompact ? 64 : 80} />}
      <View accessible className="flex-1">
        <View className="flex-row items-center justify-between">
          <CueTitle cue={cue} tone={textTone} />
          {cue.chainedIcon && (
            <View className="rounded-chip bg-on-fill/15 p-1">
              <Icon name={cue.chainedIcon} size={30} tone={iconTone} />
            </View>
          )}
        </View>
        <AppText
          variant={getDetailVariant(cue, isCompact)}
          tone={textTone}
          numberOfLines={isCompact && cue.isTitleNumeric ? 1 : 2}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.1}
          className="mb-1"
        >
          {cue.detail}
        </AppText>
      </View>
      {cue.action && <CueButton action={cue.action} />}
    </Card>
  );
}
