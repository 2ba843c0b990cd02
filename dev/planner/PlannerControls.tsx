import type { ReactNode } from 'react';
import { PanelSection, StoreSelect } from '../panel/controls';
import { snapperStore } from './fakePathSnappers';

export function PlannerControls(): ReactNode {
  return (
    <PanelSection title="Planner">
      <StoreSelect
        label="Path snapper"
        store={snapperStore}
        field="mode"
        options={{ Real: 'real', 'Straight segments': 'straight', Slow: 'slow', Refusing: 'refusing' }}
      />
    </PanelSection>
  );
}
