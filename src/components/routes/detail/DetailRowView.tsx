import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Turn } from '@/domain/routes/types';
import { formatCount } from '@/utils/formatCount';
import { COLLAPSED_ROW_COUNT, type DetailRow, type SectionName } from './detailRows';
import { RouteBookmarkRow } from './RouteBookmarkRow';
import { SectionCardBottom, SectionCardRow, SectionCardTop } from './SectionCard';
import { TurnRow } from './TurnRow';

export interface DetailRowHandlers {
  onPressTurn: (turn: Turn) => void;
  onPressBookmark: (bookmark: Bookmark) => void;
  locateBookmark: (bookmark: Bookmark) => number | null;
}

interface DetailRowViewProps extends DetailRowHandlers {
  row: DetailRow;
  onToggleSection: (section: SectionName) => void;
}

function getSectionTitle(section: SectionName, itemCount: number): string {
  if (section === 'turns') return 'Turns';
  return itemCount === 0 ? 'Bookmarks' : formatCount(itemCount, 'bookmark');
}

export function DetailRowView({
  row,
  onToggleSection,
  onPressTurn,
  onPressBookmark,
  locateBookmark,
}: DetailRowViewProps): ReactElement {
  switch (row.kind) {
    case 'top':
      return (
        <SectionCardTop title={getSectionTitle(row.section, row.itemCount)}>
          {row.itemCount > COLLAPSED_ROW_COUNT && (
            <TextButton
              label={row.isExpanded ? 'Show fewer' : 'Show all'}
              onPress={() => onToggleSection(row.section)}
            />
          )}
        </SectionCardTop>
      );
    case 'turn':
      return (
        <SectionCardRow>
          <TurnRow turn={row.turn} onPress={() => onPressTurn(row.turn)} />
        </SectionCardRow>
      );
    case 'bookmark':
      return (
        <SectionCardRow>
          <RouteBookmarkRow
            bookmark={row.bookmark}
            locateBookmark={locateBookmark}
            onPress={() => onPressBookmark(row.bookmark)}
          />
        </SectionCardRow>
      );
    case 'no_bookmarks':
      return (
        <SectionCardRow>
          <AppText variant="caption" tone="secondary" className="px-4">
            Tap Bookmark during a run to mark water, a view or a place to rest.
          </AppText>
        </SectionCardRow>
      );
    case 'bottom':
      return <SectionCardBottom />;
  }
}
