import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { BOOKMARK_LABELS, type BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import { BOOKMARK_STYLES } from './bookmarkStyles';

interface BookmarkRowProps {
  bookmark: BookmarkDetails;
  /** Where the bookmark is: "2.4 km". */
  position?: string;
  onPress: () => void;
}

export function BookmarkRow({ bookmark: { type, note }, position, onPress }: BookmarkRowProps): ReactNode {
  return (
    <ListRow
      {...BOOKMARK_STYLES[type]}
      label={BOOKMARK_LABELS[type]}
      description={note ?? undefined}
      value={position}
      onPress={onPress}
    />
  );
}
