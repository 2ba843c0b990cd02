import './panel.css';
import { useState, type ReactNode } from 'react';
import type { Services } from '@/services';
import { DEV_FEATURES } from '../features';
import { reinstallApp } from '../installation';
import { ButtonRow, LogSection, PanelSection } from './controls';

/** Beside the app on a wide window; behind a toggle at phone width. */
export function DevPanel({ services }: { services: Services }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        id="dev-toggle"
        type="button"
        aria-label="Toggle dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        DEV
      </button>
      <aside id="dev-panel" aria-label="Dev panel" data-open={isOpen}>
        <div className="sections">
          <PanelSection title="Data">
            <ButtonRow
              actions={{
                'Fresh install': () => reinstallApp(services, 'fresh'),
                'Demo data': () => reinstallApp(services, 'demo'),
              }}
            />
          </PanelSection>
          <LogSection title="Spoken cues" name="spokenCues" />
          {DEV_FEATURES.map(
            ({ Controls }, index) => Controls && <Controls key={index} services={services} />,
          )}
          <LogSection title="Device events" name="deviceEvents" />
        </div>
      </aside>
    </>
  );
}
