import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

/** What an export holds and what it leaves out. */
export function ExportContents(): ReactNode {
  return (
    <Section title="In the zip file">
      <RowGroup>
        <ListRow icon="map" label="Routes and runs" description="As GPX files that other apps can read" />
        <ListRow
          icon="pulse"
          label="History and settings"
          description="Bookmarks, coach messages, health data and your profile"
        />
        <ListRow icon="mic" label="Podcasts" description="Subscriptions as OPML, and where you stopped" />
      </RowGroup>
      <Notice message="Audio and offline maps are left out. Download or import them again after a restore." />
      <Notice
        icon="lock-open"
        tone="warning"
        message="The file isn't encrypted. It shows where you run and holds your health data, so keep it somewhere private."
      />
    </Section>
  );
}
