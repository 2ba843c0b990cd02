import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeleteAllData } from '@/hooks/data/useDeleteAllData';
import { useStorageUsage } from '@/hooks/settings/useStorageUsage';
import { formatBytes } from '@/utils/formatCount';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';

function StorageRow(): ReactNode {
  const { data: usage, isError } = useStorageUsage();
  if (!usage)
    return <ListRow icon="server" label="Storage used" value={isError ? 'Unknown' : 'Measuring…'} />;
  return (
    <ListRow
      icon="server"
      label="Storage used"
      description={`Routes, runs and maps ${formatBytes(usage.databaseBytes)}\nPodcasts ${formatBytes(usage.podcastBytes)}`}
      value={formatBytes(usage.databaseBytes + usage.podcastBytes)}
    />
  );
}

export function DataSettings(): ReactNode {
  const deleteAllData = useDeleteAllData();
  return (
    <Section title="Your data">
      <RowGroup>
        <StorageRow />
        <ListRow
          icon="share"
          label="Export all data"
          description="Your only backup: nothing goes to a cloud"
          onPress={() => router.navigate('/export')}
        />
        <ListRow icon="download" label="Restore from export" onPress={() => router.navigate('/restore')} />
        <ListRow
          icon="trash"
          tone="danger"
          label="Delete all data"
          trailing={deleteAllData.isPending && <Spinner />}
          onPress={() => deleteAllData.mutate()}
        />
      </RowGroup>
    </Section>
  );
}
