import type { ReactNode } from 'react';
import { ExportContents } from '@/components/data/ExportContents';
import { TransferProgress } from '@/components/data/TransferProgress';
import { AppText } from '@/components/ui/AppText';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { useExportAllData } from '@/hooks/data/useExportAllData';

export default function ExportScreen(): ReactNode {
  const { progress, startExport, cancelExport } = useExportAllData();
  const footer =
    progress === null ? (
      <Button label="Create export" icon="share-outline" onPress={startExport} />
    ) : (
      <>
        <TransferProgress label="Packing. Keep Farstride open." progress={progress} />
        <Button label="Cancel" variant="neutral" onPress={cancelExport} />
      </>
    );

  return (
    <ScrollScreen topBar={<BackBar />} footer={footer}>
      <Header overline="Your data" title="Export all data" />
      <AppText tone="secondary" className="px-1">
        Nothing is backed up to a cloud. This file is your backup, and your way to a new phone.
      </AppText>
      <ExportContents />
    </ScrollScreen>
  );
}
