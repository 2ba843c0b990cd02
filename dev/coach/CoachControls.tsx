import { FakeBackgroundRefresh } from '@test/fakes/coach/backgroundRefresh';
import type { ReactNode } from 'react';
import { ButtonRow, PanelSection } from '../panel/controls';

export const simulatedBackgroundRefresh = new FakeBackgroundRefresh();

export function CoachControls(): ReactNode {
  return (
    <PanelSection title="Coach">
      <ButtonRow actions={{ 'Background refresh': () => void simulatedBackgroundRefresh.runRefresh() }} />
    </PanelSection>
  );
}
