import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Bookmark } from '@/domain/bookmarks/types';
import { BookmarkRow } from './BookmarkRow';
import { EditBookmarkSheet } from './EditBookmarkSheet';

interface BookmarkListProps {
  bookmarks: readonly Bookmark[];
  /** Returns the text at the end of a row: "2.4 km". */
  describePosition?: (bookmark: Bookmark) => string;
}

/** A card of the bookmarks of one run. Pressing a row edits or deletes it. */
export function BookmarkList({ bookmarks, describePosition }: BookmarkListProps): ReactNode {
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  return (
    <>
      <RowGroup>
        {bookmarks.map((bookmark) => (
          <BookmarkRow
            key={bookmark.id}
            bookmark={bookmark}
            position={describePosition?.(bookmark)}
            onPress={() => setEditedBookmark(bookmark)}
          />
        ))}
      </RowGroup>
      {editedBookmark && (
        <EditBookmarkSheet bookmark={editedBookmark} onClose={() => setEditedBookmark(null)} />
      )}
    </>
  );
}
