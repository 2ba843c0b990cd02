import type { ReactNode } from 'react';
import { PrivacyStatement } from '@/components/settings/PrivacyStatement';
import { BackBar } from '@/components/ui/BackBar';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen topBar={<BackBar />}>
      <Header overline="Our promise" title="Privacy" />
      <PrivacyStatement />
      <Section title="What goes online">
        <RowGroup>
          <ListRow
            icon="map"
            tone="info"
            label="Map tiles"
            description="Google sees which area you view on its map. Switch to the offline map and nothing is requested."
          />
          <ListRow
            icon="mic"
            tone="info"
            label="Podcasts"
            description="A show's host sees requests for its feed, artwork and audio, as with any podcast app."
          />
        </RowGroup>
      </Section>
      <Section title="Backups">
        <RowGroup>
          <ListRow
            icon="archive"
            tone="warning"
            label="Not in your cloud backup"
            description="Farstride is left out of iCloud and Google backups. Export your data before you change phones."
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
