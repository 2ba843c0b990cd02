import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { RestoreError, type RestoreErrorCode } from '@/domain/export/restoreError';
import type { RestoreState } from '@/hooks/data/useRestore';
import { useAndroidBackButton } from '@/hooks/useBackNavigation';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/errors';
import { ExportSummary } from './ExportSummary';
import { TransferProgress } from './TransferProgress';

const ADVICE: Record<RestoreErrorCode, string> = {
  foreign: 'Choose the zip file that Export all data created.',
  damaged: 'Copy it to this phone again, or create a new export.',
  newer_version: 'Update the app, then try again.',
  too_large: 'Farstride restores files of up to 512 MB whose contents fit in memory.',
};
const UNREADABLE_ADVICE = 'Save it to this phone first, then choose it here.';

interface RestoreStatusProps {
  state: RestoreState;
  onChooseFile: () => void;
}

/** The content of the restore screen at each step. */
export function RestoreStatus({ state, onChooseFile }: RestoreStatusProps): ReactNode {
  switch (state.step) {
    case 'choosing':
      return (
        <EmptyState
          icon="archive"
          title="Restore from export"
          message="Choose the zip file from Export all data. You'll see what it holds before anything changes."
        >
          <Button label="Choose export file" icon="folder-open" onPress={onChooseFile} />
        </EmptyState>
      );
    case 'checking':
      return (
        <EmptyState
          icon="shield-checkmark"
          title="Checking the file"
          message="Years of runs can take a few minutes."
        >
          <Spinner />
        </EmptyState>
      );
    case 'rejected':
      return <Rejection error={state.error} onChooseFile={onChooseFile} />;
    case 'reviewing':
      return <ExportSummary exportDocument={state.openedExport} />;
    case 'restoring':
      return <RestoreInProgress progress={state.progress} />;
    case 'restored':
      return (
        <EmptyState
          icon="checkmark"
          title="Your data is back"
          message="Your routes, runs and coach history are ready."
        >
          <Button label="Go to Routes" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      );
  }
}

function Rejection({ error, onChooseFile }: { error: unknown; onChooseFile: () => void }): ReactNode {
  const advice = error instanceof RestoreError ? ADVICE[error.code] : UNREADABLE_ADVICE;
  return (
    <EmptyState
      icon="archive"
      tone="danger"
      title={getErrorMessage(error, "Couldn't read the file")}
      message={`${advice} Nothing was changed.`}
    >
      <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />
    </EmptyState>
  );
}

/** Other screens could load nothing while the restore holds the database, so this one cannot be left. */
function RestoreInProgress({ progress }: { progress: number }): ReactNode {
  useAndroidBackButton(() => showToast('Wait for the restore to finish.', 'info'));
  return (
    <EmptyState
      icon="archive"
      title="Restoring your data"
      message="Keep Farstride open. If it closes early, nothing is changed."
    >
      <TransferProgress label="Routes and runs" progress={progress} />
    </EmptyState>
  );
}
