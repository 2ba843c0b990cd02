import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { FlatIconButton } from '@/components/ui/IconButton';
import { useLibrary } from '@/hooks/podcasts/useFeeds';
import { useExportOpml, useImportOpml } from '@/hooks/podcasts/usePodcastFiles';
import { RefreshButton } from './RefreshControls';

/** The top bar's Refresh button and OPML menu. */
export function LibraryActions(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasFeeds = Boolean(useLibrary().data?.feeds.length);
  const importOpml = useImportOpml();
  const exportOpml = useExportOpml();

  const importAction: SheetAction = {
    icon: 'download-outline',
    label: 'Import OPML',
    description: 'Bring your shows from another podcast app',
    onPress: () => importOpml.mutate(),
  };
  const exportAction: SheetAction = {
    icon: 'share-outline',
    label: 'Export OPML',
    description: 'Save or share your list of shows',
    onPress: () => exportOpml.mutate(),
  };

  return (
    <>
      {hasFeeds && <RefreshButton />}
      <FlatIconButton icon="ellipsis-horizontal" label="Import and export" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Import and export"
          actions={hasFeeds ? [importAction, exportAction] : [importAction]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
