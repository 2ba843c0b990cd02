import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { useRunStatus } from '@/hooks/run/useActiveRun';
import { LOCATION_ACCESS_TEXTS, useLocationAccess } from '@/hooks/run/useLocationAccess';
import { useOpenRunScreen } from '@/hooks/run/useRunNavigation';
import { useStartRun } from '@/hooks/run/useStartRun';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { GpsPreview } from './GpsPreview';

const RUN_IN_PROGRESS_TEXTS = {
  title: 'Run in progress',
  message: 'Guidance and recording carry on while you use the rest of the app.',
  actionLabel: 'Back to run',
};

const RUN_STATUS_TEXTS = {
  active: RUN_IN_PROGRESS_TEXTS,
  paused: { ...RUN_IN_PROGRESS_TEXTS, message: 'The timer is stopped until you resume.' },
  ended: {
    title: 'Your last run is waiting',
    message: 'Save or discard it before you start another.',
    actionLabel: 'Open summary',
  },
};

interface PromptCardProps {
  icon: IconName;
  tone: StatusTone;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function PromptCard({ icon, tone, title, message, actionLabel, onPress }: PromptCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={44} />
        <AppText role="heading" variant="cardTitle" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText tone="secondary">{message}</AppText>
      <Button label={actionLabel} onPress={onPress} />
    </Card>
  );
}

/** Starts a free run, or shows what stands in its way and the button that resolves it. */
export function StartCard(): ReactNode {
  const status = useRunStatus();
  const { access, fixAccess } = useLocationAccess();
  const openRunScreen = useOpenRunScreen();
  const startRun = useStartRun();

  if (status && !startRun.isPending) {
    return <PromptCard icon="navigate" tone="accent" {...RUN_STATUS_TEXTS[status]} onPress={openRunScreen} />;
  }
  if (access && access !== 'granted') {
    const tone = access === 'undetermined' ? 'info' : 'danger';
    return <PromptCard icon="location" tone={tone} {...LOCATION_ACCESS_TEXTS[access]} onPress={fixAccess} />;
  }
  return (
    <Card isPadded={false} className="gap-2.5 p-2.5">
      <GpsPreview />
      <Button
        label="Start free run"
        icon="play"
        isLoading={startRun.isPending}
        onPress={() => startRun.mutate({})}
      />
    </Card>
  );
}
