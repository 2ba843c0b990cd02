import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useAllowMobileData, useDownloadCount } from '@/hooks/podcasts/useDownloads';
import { useIsOnline } from '@/hooks/useDeviceState';
import { formatCount } from '@/utils/formatCount';

/** Says that the phone is offline, or asks whether waiting downloads may use mobile data. */
export function ConnectionNotice(): ReactNode {
  const isOnline = useIsOnline();
  const waitingCount = useDownloadCount('waiting_for_wifi');
  const allowMobileData = useAllowMobileData();
  if (!isOnline)
    return <Notice icon="cloud-offline" message="You're offline. Downloaded episodes still play." />;
  if (waitingCount === 0) return null;
  return (
    <Notice
      icon="wifi"
      tone="warning"
      message={`${formatCount(waitingCount, 'download is', 'downloads are')} waiting for Wi-Fi.`}
      action={{ label: 'Use mobile data', onPress: () => allowMobileData.mutate() }}
    />
  );
}
