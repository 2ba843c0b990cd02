import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { RunNotificationAction } from '@/ports/notifications';
import { ButtonRow, PanelSection } from '../panel/controls';
import {
  fireMorningTrigger,
  morningTriggerStore,
  notificationTrayStore,
  runActions,
  type DisplayedNotification,
} from './notifications';

const ACTION_LABELS: Record<RunNotificationAction, string> = {
  pause: 'Pause',
  resume: 'Resume',
  bookmark: 'Bookmark',
  enable_saver: 'Use battery saver',
};

function TrayEntry({ label, title, body, actions }: DisplayedNotification & { label: string }): ReactNode {
  const buttons = actions.map((action) => [ACTION_LABELS[action], () => runActions.emit(action)]);
  return (
    <div role="group" aria-label={label}>
      <p>
        {title} <output>{body}</output>
      </p>
      <ButtonRow actions={Object.fromEntries(buttons)} />
    </div>
  );
}

export function NotificationTray(): ReactNode {
  const { runStatus, batteryWarning } = useStore(notificationTrayStore);
  const morningContent = useStore(morningTriggerStore, (state) => state.content);
  return (
    <PanelSection title="Notifications">
      {runStatus ? <TrayEntry label="Run notification" {...runStatus} /> : <p>No run notification</p>}
      {batteryWarning && <TrayEntry label="Battery notification" {...batteryWarning} />}
      {morningContent && (
        <ButtonRow actions={{ 'Fire morning trigger': () => fireMorningTrigger(morningContent) }} />
      )}
    </PanelSection>
  );
}
