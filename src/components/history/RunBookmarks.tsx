import { useMemo, type ReactNode } from 'react';
import { getBookmarkDistanceM, measureTrace } from '@/domain/history/measuredTrace';
import type { Trace } from '@/domain/recording/types';
import { useRunBookmarks } from '@/hooks/routes/useBookmarks';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import { BookmarkList } from '../bookmarks/BookmarkList';
import { Section } from '../ui/Section';

export function RunBookmarks({ runId, trace }: { runId: string; trace: Trace }): ReactNode {
  const units = useUnits();
  const bookmarks = useRunBookmarks(runId).data ?? [];
  const measuredTrace = useMemo(() => measureTrace(trace), [trace]);
  if (bookmarks.length === 0) return null;
  return (
    <Section title="Bookmarks">
      <BookmarkList
        bookmarks={bookmarks}
        describePosition={(bookmark) => formatDistance(getBookmarkDistanceM(measuredTrace, bookmark), units)}
      />
    </Section>
  );
}
