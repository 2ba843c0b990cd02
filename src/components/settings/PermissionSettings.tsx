import type { ReactNode } from 'react';
import { useLocationAccess } from '@/hooks/run/useLocationAccess';
import { usePermission } from '@/hooks/settings/usePermission';
import type { LocationAccess } from '@/ports/run';
import { ListRow } from '../ui/ListRow';
import type { RowContentProps } from '../ui/RowContent';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const STATUS_TEXTS: Record<LocationAccess, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Not allowed',
  approximate: 'Not precise',
  services_disabled: 'Switched off',
};

interface PermissionRowProps extends RowContentProps {
  status: LocationAccess | undefined;
  onRequest: () => void;
}

function PermissionRow({ status, onRequest, ...contentProps }: PermissionRowProps): ReactNode {
  const isGranted = status === 'granted';
  return (
    <ListRow
      {...contentProps}
      value={status && STATUS_TEXTS[status]}
      valueTone={isGranted ? 'accent' : 'warning'}
      onPress={isGranted ? undefined : onRequest}
    />
  );
}

export function PermissionSettings(): ReactNode {
  const location = useLocationAccess();
  const motion = usePermission('pedometer');
  return (
    <Section title="Permissions">
      <RowGroup>
        <PermissionRow
          icon="navigate"
          label="Location"
          status={location.access}
          onRequest={location.fixAccess}
        />
        <PermissionRow
          icon="footsteps"
          label="Motion"
          status={motion.status}
          onRequest={motion.requestPermission}
        />
      </RowGroup>
    </Section>
  );
}
