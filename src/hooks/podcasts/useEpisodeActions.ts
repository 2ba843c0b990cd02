import type { EpisodeSummary } from '@/domain/podcasts/types';
import { requestConfirmation } from '@/store/dialogStore';
import { formatBytes } from '@/utils/formatCount';
import { useCommandRunner } from '../useAction';
import { useServices } from '../useServices';

interface EpisodeActions {
  togglePlayback: () => void;
  playFrom: (positionS: number) => void;
  togglePlayed: () => void;
  /** Starts, resumes or retries the download. On mobile data it asks first. */
  requestDownload: () => void;
  pauseDownload: () => void;
  cancelDownload: () => void;
  /** Asks first for a local audio file, which cannot be downloaded again. */
  deleteEpisode: () => void;
}

function confirmMobileData({ sizeBytes }: EpisodeSummary): Promise<boolean> {
  const size = sizeBytes === null ? '' : ` This episode is about ${formatBytes(sizeBytes)}.`;
  return requestConfirmation({
    title: 'Use mobile data?',
    message: `You're not on Wi-Fi.${size} Download it now, or wait until you're back on Wi-Fi.`,
    confirmLabel: 'Download',
    cancelLabel: 'Wait',
  });
}

function confirmFileDeletion({ title }: EpisodeSummary): Promise<boolean> {
  return requestConfirmation({
    title: 'Delete audio file?',
    message: `This removes Farstride's copy of “${title}”. The original stays where it is.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

export function useEpisodeActions(episode: EpisodeSummary): EpisodeActions {
  const { podcasts, audio } = useServices();
  const { downloads } = podcasts;
  const { player } = audio;
  const runCommand = useCommandRunner("Couldn't do that. Try again.");

  function isCurrentEpisode(): boolean {
    return player.store.getState().episode?.id === episode.id;
  }

  async function playFrom(positionS: number): Promise<void> {
    if (isCurrentEpisode()) await player.seekTo(positionS);
    else await podcasts.saveProgress(episode.id, { positionS, isPlayed: false });
    await player.playEpisode(episode.id);
  }

  async function togglePlayed(): Promise<void> {
    await podcasts.saveProgress(episode.id, { isPlayed: !episode.isPlayed, positionS: 0 });
  }

  async function requestDownload(): Promise<void> {
    const needsConsent = downloads.store.getState().networkAccess === 'needs_consent';
    const isMobileDataAllowed = needsConsent && (await confirmMobileData(episode));
    await downloads.requestDownload(episode.id, { isMobileDataAllowed });
  }

  async function deleteEpisode(): Promise<void> {
    if (episode.feedId !== null || (await confirmFileDeletion(episode)))
      await podcasts.deleteEpisode(episode.id);
  }

  return {
    togglePlayback: () =>
      runCommand(() => (isCurrentEpisode() ? player.togglePlayback() : player.playEpisode(episode.id))),
    playFrom: (positionS) => runCommand(() => playFrom(positionS)),
    togglePlayed: () => runCommand(togglePlayed),
    requestDownload: () => runCommand(requestDownload),
    pauseDownload: () => runCommand(() => downloads.pauseDownload(episode.id)),
    cancelDownload: () => runCommand(() => downloads.cancelDownload(episode.id)),
    deleteEpisode: () => runCommand(deleteEpisode),
  };
}
