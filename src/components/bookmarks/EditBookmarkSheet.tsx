import type { ReactNode } from 'react';
import { TextButton } from '@/components/ui/TextButton';
import type { Bookmark } from '@/domain/bookmarks/types';
import { useDeleteBookmark, useUpdateBookmark } from '@/hooks/routes/useBookmarks';
import { requestConfirmation } from '@/store/dialogStore';
import { BookmarkSheet } from './BookmarkSheet';

interface EditBookmarkSheetProps {
  bookmark: Bookmark;
  onClose: () => void;
}

/** Edits or deletes a stored bookmark. */
export function EditBookmarkSheet({ bookmark, onClose }: EditBookmarkSheetProps): ReactNode {
  const updateBookmark = useUpdateBookmark(bookmark.id);
  const deleteBookmark = useDeleteBookmark(bookmark.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this bookmark?',
      message: "It won't be shown or announced again.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteBookmark.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <BookmarkSheet
      bookmark={bookmark}
      isSaving={updateBookmark.isPending}
      onSave={(details) => updateBookmark.mutate(details, { onSuccess: onClose })}
      onClose={onClose}
    >
      <TextButton label="Delete bookmark" tone="danger" onPress={confirmDeletion} />
    </BookmarkSheet>
  );
}
