import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { EpisodeState } from '@/hooks/podcasts/useEpisodeState';

interface DownloadControl {
  label: string;
  icon: IconName;
  tone: Tone;
  action: 'requestDownload' | 'pauseDownload' | 'cancelDownload';
}

const CANCEL_CONTROL: DownloadControl = {
  label: 'Cancel download',
  icon: 'close-circle-outline',
  tone: 'secondary',
  action: 'cancelDownload',
};

/** The main download control in each state. */
export const DOWNLOAD_CONTROLS: Record<NonNullable<EpisodeState['downloadStatus']>, DownloadControl> = {
  not_requested: {
    label: 'Download',
    icon: 'arrow-down-circle-outline',
    tone: 'secondary',
    action: 'requestDownload',
  },
  downloading: {
    label: 'Pause download',
    icon: 'stop-circle-outline',
    tone: 'info',
    action: 'pauseDownload',
  },
  paused: { label: 'Resume download', icon: 'arrow-down-circle', tone: 'info', action: 'requestDownload' },
  failed: { label: 'Retry download', icon: 'refresh', tone: 'danger', action: 'requestDownload' },
  queued: CANCEL_CONTROL,
  waiting_for_connection: CANCEL_CONTROL,
  waiting_for_wifi: CANCEL_CONTROL,
};
