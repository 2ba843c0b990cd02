import { DownloadTask, type DownloadTaskOptions, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileDownloader, TransferRequest, TransferResult } from '@/ports/podcasts';
import { logError } from '@/utils/errors';
import { prepareStoredFile } from '../core/storedFiles';

/** The caller's time to store a finished file and start the next download. iOS allows 25 s. */
const BACKGROUND_PROCESSING_MS = 5000;

/** Both platforms report the status of a refused request only in the error message. */
function readHttpStatus(error: unknown): number | null {
  const match = error instanceof Error ? /\bHTTP (\d{3})\b/.exec(error.message) : null;
  return match && Number(match[1]);
}

/** Android's resume data is a file offset, and a shorter file would be padded with zeros up to it. */
function canResume(resumeData: string, file: File): boolean {
  return Platform.OS !== 'android' || (file.exists && file.size >= Number(resumeData));
}

function createTask({ url, path, resumeData, onProgress }: TransferRequest, userAgent: string): DownloadTask {
  const file = prepareStoredFile(path);
  let declaredBytes: number | undefined;
  const options: DownloadTaskOptions = {
    headers: { 'User-Agent': userAgent },
    deferBackgroundSessionCompletion: true,
    onProgress({ bytesWritten, totalBytes }) {
      // The last event repeats the file's size as its total, which would hide a truncated body.
      declaredBytes ??= totalBytes;
      onProgress({ receivedBytes: bytesWritten, totalBytes: declaredBytes > 0 ? declaredBytes : null });
    },
  };
  return resumeData && canResume(resumeData, file)
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : new DownloadTask(url, file, options);
}

async function runTask(task: DownloadTask): Promise<TransferResult> {
  try {
    const file = await (task.state === 'paused' ? task.resumeAsync() : task.downloadAsync());
    return file
      ? { status: 'completed' }
      : { status: 'paused', resumeData: task.savable().resumeData ?? null };
  } catch (error) {
    return { status: 'failed', httpStatus: readHttpStatus(error) };
  }
}

/** iOS wakes a suspended app for a finished download, and suspends it again once that is acknowledged. */
function releaseTask(task: DownloadTask): void {
  if (task.state !== 'completed') return task.release();
  setTimeout(() => {
    task
      .acknowledgeBackgroundCompletionAsync()
      .finally(() => task.release())
      .catch((error: unknown) => logError('acknowledgeDownload', error));
  }, BACKGROUND_PROCESSING_MS);
}

export function createFileDownloader(userAgent: string): FileDownloader {
  return {
    async downloadFile(request) {
      const { pauseSignal, cancelSignal, resumeData = null } = request;
      if (cancelSignal.aborted) return { status: 'cancelled' };
      if (pauseSignal?.aborted) return { status: 'paused', resumeData };

      const task = createTask(request, userAgent);
      pauseSignal?.addEventListener('abort', () => {
        if (task.state === 'active') task.pause();
      });
      // Android never settles a task that is cancelled between two reads of the body.
      const cancellation = new Promise<TransferResult>((resolve) => {
        cancelSignal.addEventListener('abort', () => {
          resolve({ status: 'cancelled' });
          if (task.state === 'active') task.cancel();
        });
      });
      return Promise.race([cancellation, runTask(task)]).finally(() => releaseTask(task));
    },
  };
}
