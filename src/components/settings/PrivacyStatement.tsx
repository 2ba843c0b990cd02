import type { ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function PrivacyStatement(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed"
        label="Your data stays on this phone"
        description="Routes, runs and health data are never uploaded. The coach works on the phone itself."
      />
      <ListRow
        icon="eye-off"
        label="No account, no tracking"
        description="There is no server and no analytics, so we collect nothing."
      />
      <ListRow
        icon="cloud-offline"
        label="Online only for maps and podcasts"
        description="Everything else works in airplane mode."
      />
    </RowGroup>
  );
}
