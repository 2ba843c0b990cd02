import type { IconName } from '@/components/ui/Icon';
import type { StatusTone } from '@/constants/theme';
import type { BookmarkType } from '@/domain/bookmarks/types';

export const BOOKMARK_STYLES = {
  water: { icon: 'water', tone: 'info' },
  scenic: { icon: 'camera', tone: 'warning' },
  rest: { icon: 'cafe', tone: 'danger' },
  other: { icon: 'bookmark', tone: 'accent' },
} as const satisfies Record<BookmarkType, { icon: IconName; tone: StatusTone }>;
