import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { GpxError, type GpxErrorCode } from '@/domain/gpx/gpxError';
import { getErrorMessage } from '@/utils/errors';
import { ChooseFileButton } from './ChooseFileButton';

const ADVICE: Record<GpxErrorCode, string> = {
  invalid: 'It may be damaged, incomplete or in another format. Export it again as GPX.',
  no_line: 'The file has no line to follow. Export the track or route itself, not only its waypoints.',
  too_large: 'Export a shorter part, or a version without heart rate and other recorded data.',
  too_many_points: 'Simplify the route or split it into stages in the app that made it.',
};
const UNREADABLE_ADVICE = 'Save it to this phone first, then choose it here.';

export function ImportFailure({ error }: { error: unknown }): ReactNode {
  const advice = error instanceof GpxError ? ADVICE[error.code] : UNREADABLE_ADVICE;
  return (
    <EmptyState
      icon="document"
      tone="danger"
      title={getErrorMessage(error, "Couldn't read the file")}
      message={`${advice} Nothing was saved.`}
    >
      <ChooseFileButton label="Choose another file" />
    </EmptyState>
  );
}
