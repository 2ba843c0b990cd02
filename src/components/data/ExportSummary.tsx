import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stat, StatCard } from '@/components/ui/Stat';
import { useNow } from '@/hooks/useDeviceState';
import { useProfile } from '@/hooks/useSettings';
import type { ExportDocument } from '@/services/data/exportFormat';
import { formatInteger } from '@/utils/formatCount';
import { formatShortDate, formatTimeOfDay } from '@/utils/formatDate';
import { calculateSum } from '@/utils/math';
import { METERS_PER_UNIT } from '@/utils/units';

/** What a validated export holds. */
export function ExportSummary({ exportDocument }: { exportDocument: ExportDocument }): ReactNode {
  const { routes, runs, bookmarks, coachMessages, healthSamples, podcastFeeds } = exportDocument.records;
  const { units } = exportDocument.settings.profile;
  const exportedAt = Date.parse(exportDocument.exportedAt);
  const totalDistanceM = calculateSum(runs.map((run) => run.distanceM));
  const isOnboarded = useProfile() !== null;
  const now = useNow();

  return (
    <>
      <Header overline="Your data" title="Ready to restore" />
      <AppText tone="secondary" className="px-1">
        {`Exported on ${formatShortDate(exportedAt, now)} at ${formatTimeOfDay(exportedAt)}, with your profile and settings.`}
      </AppText>
      <StatCard>
        <Stat value={formatInteger(routes.length)} label={routes.length === 1 ? 'route' : 'routes'} />
        <Stat value={formatInteger(runs.length)} label={runs.length === 1 ? 'run' : 'runs'} />
        <Stat value={formatInteger(totalDistanceM / METERS_PER_UNIT[units])} label={`${units} run`} />
      </StatCard>
      <RowGroup>
        <ListRow icon="bookmark" label="Bookmarks" value={formatInteger(bookmarks.length)} />
        <ListRow icon="pulse" label="Coach messages" value={formatInteger(coachMessages.length)} />
        <ListRow icon="heart" label="Health readings" value={formatInteger(healthSamples.length)} />
        <ListRow icon="mic" label="Podcasts" value={formatInteger(podcastFeeds.length)} />
      </RowGroup>
      {isOnboarded && (
        <Notice
          icon="warning"
          tone="warning"
          message="This replaces the data on this phone. Offline maps and your own audio files stay."
        />
      )}
    </>
  );
}
