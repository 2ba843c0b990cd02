import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHealthAccess } from '@/hooks/health/useHealthAccess';
import { LOCATION_ACCESS_TEXTS, useLocationAccess } from '@/hooks/run/useLocationAccess';
import { usePermission } from '@/hooks/settings/usePermission';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { RowContent, type RowContentProps } from '../ui/RowContent';
import { ScrollScreen } from '../ui/Screen';
import { StepBar } from './StepBar';

interface PermissionCardProps extends RowContentProps {
  isGranted: boolean;
  actionLabel: string;
  onRequest: () => void;
}

function PermissionCard({
  isGranted,
  actionLabel,
  onRequest,
  ...contentProps
}: PermissionCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <RowContent {...contentProps} />
      </View>
      {isGranted ? (
        <Notice tone="accent" icon="checkmark-circle" message={`${contentProps.label} allowed`} />
      ) : (
        <Button label={actionLabel} variant="neutral" onPress={onRequest} />
      )}
    </Card>
  );
}

interface PermissionsStepProps {
  onBack: () => void;
  onContinue: () => void;
}

export function PermissionsStep({ onBack, onContinue }: PermissionsStepProps): ReactNode {
  const { access = 'undetermined', fixAccess } = useLocationAccess();
  const motion = usePermission('pedometer');
  const health = useHealthAccess();

  return (
    <ScrollScreen
      topBar={<StepBar stepNumber={2} onBack={onBack} />}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Header overline="Step 2 of 3" title="Permissions" />
      <AppText tone="secondary" className="px-1">
        Skip any for now and allow it later in Settings.
      </AppText>
      <PermissionCard
        icon="navigate"
        label="Location"
        description="To call out turns and record your run. Only while you use the app."
        isGranted={access === 'granted'}
        actionLabel={access === 'granted' ? '' : LOCATION_ACCESS_TEXTS[access].actionLabel}
        onRequest={fixAccess}
      />
      <PermissionCard
        icon="footsteps"
        tone="info"
        label="Motion"
        description="To show steps and cadence after a run, if your phone counts them."
        isGranted={motion.status === 'granted'}
        actionLabel={motion.status === 'denied' ? 'Open settings' : 'Allow motion'}
        onRequest={motion.requestPermission}
      />
      {health.actionLabel !== null && (
        <PermissionCard
          icon="fitness"
          tone="danger"
          label="Health data"
          description="So the coach can weigh your sleep, HRV, heart rate and VO2 Max. Read only."
          isGranted={health.isConnected}
          actionLabel={health.actionLabel}
          onRequest={health.resolveAccess}
        />
      )}
    </ScrollScreen>
  );
}
