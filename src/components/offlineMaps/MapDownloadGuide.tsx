import type { ReactNode } from 'react';
import { MAX_MAP_FILE_MB } from '@/services/maps/mapImporter';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function MapDownloadGuide(): ReactNode {
  return (
    <Section title="How to get a map">
      <RowGroup>
        <ListRow
          icon="globe-outline"
          label="1. Choose your area"
          description="In your browser, open extract.bbbike.org and draw a box around where you run. Many cities are ready-made at download.bbbike.org. Both are free."
        />
        <ListRow
          icon="cloud-download-outline"
          label="2. Download it as PBF"
          description={`The file name ends in .osm.pbf. It can be up to ${MAX_MAP_FILE_MB} MB, which is enough for most cities.`}
        />
        <ListRow
          icon="phone-portrait-outline"
          label="3. Import it here"
          description="Farstride reads the file on your phone and contacts no website. You can delete the download afterwards."
        />
      </RowGroup>
      <AppText variant="caption" tone="secondary" className="px-1">
        Map data © OpenStreetMap contributors, under the Open Database License: openstreetmap.org/copyright
      </AppText>
    </Section>
  );
}
