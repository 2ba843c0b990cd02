import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { PressableCard } from '@/components/ui/PressableCard';
import { BOOKMARK_LABELS } from '@/domain/bookmarks/bookmarkDetails';
import { BOOKMARK_TYPES, type BookmarkType } from '@/domain/bookmarks/types';
import { BOOKMARK_STYLES } from './bookmarkStyles';

interface BookmarkTypePickerProps {
  value: BookmarkType;
  onChange: (type: BookmarkType) => void;
}

/** Large tiles, because the runner picks one while moving. */
export function BookmarkTypePicker({ value, onChange }: BookmarkTypePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Bookmark type" className="flex-row gap-2">
      {BOOKMARK_TYPES.map((type) => (
        <PressableCard
          key={type}
          role="radio"
          aria-checked={type === value}
          aria-label={BOOKMARK_LABELS[type]}
          onPress={() => onChange(type)}
          variant={type === value ? 'accentOutline' : 'neutral'}
          isPadded={false}
          containerClassName="flex-1"
          className="items-center gap-2 py-3"
        >
          <IconTile {...BOOKMARK_STYLES[type]} size={44} />
          <AppText variant="chip" tone={type === value ? 'accent' : 'primary'} numberOfLines={1}>
            {BOOKMARK_LABELS[type]}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}
