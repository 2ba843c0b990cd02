import { useState, type ReactNode } from 'react';
import { BOOKMARK_LABELS, type BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastStore';
import { BookmarkSheet } from '../bookmarks/BookmarkSheet';
import { Button } from '../ui/Button';

function AddBookmarkSheet({ position, onClose }: { position: Coordinate; onClose: () => void }): ReactNode {
  const { run, playHaptic } = useServices();
  const addBookmark = useAction(async (details: BookmarkDetails) => {
    await run.addBookmark(position, details);
    playHaptic('success');
    showToast(`${BOOKMARK_LABELS[details.type]} bookmark added`);
    onClose();
  }, "Couldn't save the bookmark.");
  return <BookmarkSheet isSaving={addBookmark.isPending} onSave={addBookmark.mutate} onClose={onClose} />;
}

/** Takes the position at the tap, because the runner moves on while typing the note. */
export function BookmarkButton(): ReactNode {
  const { run, playHaptic } = useServices();
  const [position, setPosition] = useState<Coordinate | null>(null);

  function openPicker(): void {
    const currentPosition = run.getBookmarkPosition();
    setPosition(currentPosition);
    if (currentPosition) return;
    playHaptic('error');
    showToast('Waiting for GPS', 'info');
  }

  return (
    <>
      <Button
        label="Bookmark"
        icon="bookmark"
        variant="neutral"
        onPress={openPicker}
        className="max-w-[44%]"
      />
      {position && <AddBookmarkSheet position={position} onClose={() => setPosition(null)} />}
    </>
  );
}
