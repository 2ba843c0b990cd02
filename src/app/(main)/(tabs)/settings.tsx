import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CoachSettings } from '@/components/settings/CoachSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { LibrarySettings } from '@/components/settings/LibrarySettings';
import { PermissionSettings } from '@/components/settings/PermissionSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { RunSettings } from '@/components/settings/RunSettings';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Header overline="No account · no server" title="Settings" />
      <ProfileCard />
      <LibrarySettings />
      <RunSettings />
      <DisplaySettings />
      <CoachSettings />
      <PermissionSettings />
      <DataSettings />
      <Section title="Farstride">
        <RowGroup>
          <ListRow icon="lock-closed" label="Privacy" onPress={() => router.navigate('/privacy')} />
          <ListRow icon="information-circle" label="About" onPress={() => router.navigate('/about')} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
