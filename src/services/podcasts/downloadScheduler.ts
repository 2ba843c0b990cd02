import { getIdleStatus, type Download } from '@/domain/podcasts/download';
import type { DownloadStore } from '@/store/downloadStore';
import type { CoreServices } from '../core';
import { runDownloadJob } from './downloadJob';
import type { TransferControls } from './transferAudio';

const MAX_ACTIVE_DOWNLOAD_COUNT = 2;

interface DownloadScheduler {
  /** Pauses the jobs that may no longer run and starts the next downloads that may. */
  scheduleJobs(): void;
  /** Resolves when the episode's job, if any, has ended. */
  cancelJob(episodeId: string): Promise<void>;
  /** Resolves when every job has saved its resume data. */
  pauseAllJobs(): Promise<void>;
}

export function createDownloadScheduler(core: CoreServices, store: DownloadStore): DownloadScheduler {
  const jobs = new Map<string, { controls: TransferControls; completion: Promise<void> }>();

  function startJob(download: Download): void {
    const controls = { pause: new AbortController(), cancel: new AbortController() };
    const completion = runDownloadJob(core, store, download, controls).then(() => {
      jobs.delete(download.episodeId);
      scheduleJobs();
    });
    jobs.set(download.episodeId, { controls, completion });
  }

  function scheduleJobs(): void {
    const { downloads, networkAccess } = store.getState();
    for (const download of downloads) {
      const job = jobs.get(download.episodeId);
      if (getIdleStatus(download, networkAccess) !== 'queued') job?.controls.pause.abort();
      else if (!job && jobs.size < MAX_ACTIVE_DOWNLOAD_COUNT) startJob(download);
    }
    store.setState({ activeEpisodeIds: [...jobs.keys()] });
  }

  return {
    scheduleJobs,
    async cancelJob(episodeId) {
      const job = jobs.get(episodeId);
      job?.controls.cancel.abort();
      await job?.completion;
    },
    async pauseAllJobs() {
      const runningJobs = [...jobs.values()];
      for (const job of runningJobs) job.controls.pause.abort();
      await Promise.all(runningJobs.map((job) => job.completion));
    },
  };
}
