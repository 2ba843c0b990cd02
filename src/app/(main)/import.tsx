import type { ReactNode } from 'react';
import { ChooseFileButton } from '@/components/routes/import/ChooseFileButton';
import { ImportFailure } from '@/components/routes/import/ImportFailure';
import { ImportPreview } from '@/components/routes/import/ImportPreview';
import { ImportProgress } from '@/components/routes/import/ImportProgress';
import { BackBar } from '@/components/ui/BackBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useGpxPreview } from '@/hooks/routes/useGpxImport';

export default function ImportScreen(): ReactNode {
  const { query, step } = useGpxPreview();

  if (query.isSuccess) return <ImportPreview preview={query.data} />;
  return (
    <ScrollScreen topBar={<BackBar />}>
      {query.isLoading && <ImportProgress step={step} />}
      {query.isError && <ImportFailure error={query.error} />}
      {!query.isEnabled && (
        <EmptyState
          icon="download"
          title="Import a route"
          message="Choose a GPX file from a route planner, a race organiser or your watch."
        >
          <ChooseFileButton label="Choose a file" />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
