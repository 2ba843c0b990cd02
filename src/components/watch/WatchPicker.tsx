import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WATCH_NAMES } from '@/hooks/health/useDeviceStatusTexts';
import { useServices } from '@/hooks/useServices';
import type { WatchKind } from '@/ports/health';
import { Icon, type IconName } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { ROW_CLASSES, RowContent } from '../ui/RowContent';

const WATCH_OPTIONS: Record<WatchKind, { icon: IconName; description: string }> = {
  apple: { icon: 'watch', description: 'Guided workout in the Workout app' },
  garmin: { icon: 'stopwatch', description: 'Guided workout, copied over USB' },
  other: { icon: 'notifications', description: 'Steps as a notification: Wear OS, COROS, Suunto, Polar' },
};

interface WatchPickerProps {
  value: WatchKind | null;
  onChange: (watch: WatchKind) => void;
}

export function WatchPicker({ value, onChange }: WatchPickerProps): ReactNode {
  const { supportedWatches } = useServices().adapters.watchLink;
  return (
    <View role="radiogroup" aria-label="Your watch" className="mt-2 gap-2">
      {supportedWatches.map((watch) => {
        const isSelected = watch === value;
        return (
          <PressableCard
            key={watch}
            role="radio"
            aria-checked={isSelected}
            aria-label={WATCH_NAMES[watch]}
            variant={isSelected ? 'accentOutline' : 'neutral'}
            isPadded={false}
            className={ROW_CLASSES}
            onPress={() => onChange(watch)}
          >
            <RowContent label={WATCH_NAMES[watch]} {...WATCH_OPTIONS[watch]} />
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isSelected ? 'accent' : 'secondary'}
            />
          </PressableCard>
        );
      })}
    </View>
  );
}
