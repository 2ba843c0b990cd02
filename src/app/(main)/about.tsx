import type { ReactNode } from 'react';
import { Logo } from '@/components/root/Logo';
import { AppText } from '@/components/ui/AppText';
import { BackBar } from '@/components/ui/BackBar';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/useServices';

export default function AboutScreen(): ReactNode {
  const { appVersion } = useServices().adapters.system;
  return (
    <ScrollScreen topBar={<BackBar />}>
      <Logo height={160} />
      <Header overline={`Version ${appVersion}`} title="Farstride" />
      <AppText tone="secondary" className="px-1">
        Routes, spoken turns, podcasts and a daily plan, all on your phone. The coach gives training
        suggestions, not medical advice.
      </AppText>
      <Section title="Credits">
        <RowGroup>
          <ListRow
            icon="map"
            label="© OpenStreetMap contributors"
            description="Offline maps. Open Database License, openstreetmap.org/copyright"
          />
          <ListRow
            icon="search"
            label="GeoNames"
            description="Towns in place search, adapted. CC BY 4.0, geonames.org"
          />
          <ListRow icon="text" label="JetBrains Mono" description="Numerals. SIL Open Font License 1.1" />
          <ListRow
            icon="shapes"
            label="Ionicons and Material Icons"
            description="MIT License and Apache License 2.0"
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
