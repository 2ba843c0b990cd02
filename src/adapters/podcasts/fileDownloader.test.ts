import path from 'node:path';
import { Platform } from 'react-native';
import { flushPromises } from '@test/waitUntil';
import { fileStorage } from '../core/fileStorage';
import { createFileDownloader } from './fileDownloader';

const URL = 'https://audio.example/1.mp3';
const PATH = 'partial/1.part';
const NATIVE_OPTIONS = expect.objectContaining({ headers: { 'User-Agent': 'Farstride/1.0.0' } });

/** Only the native task is mocked. The library's JavaScript state machine runs unchanged. */
const nativeMockPath = path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem');
const nativeTask = jest.requireActual(nativeMockPath).FileSystemDownloadTask.prototype;

function startTransfer(resumeData?: string) {
  const operation = { resolve: (_uri: string | null) => {}, reject: (_error: Error) => {} };
  const pendingResult = new Promise((resolve, reject) => Object.assign(operation, { resolve, reject }));
  jest.spyOn(nativeTask, 'start').mockReturnValue(pendingResult);
  jest.spyOn(nativeTask, 'resume').mockReturnValue(pendingResult);
  jest.spyOn(nativeTask, 'cancel');
  const addListener = jest.spyOn(nativeTask, 'addListener');
  const pause = new AbortController();
  const cancel = new AbortController();
  const onProgress = jest.fn();

  const result = createFileDownloader('Farstride/1.0.0').downloadFile({
    url: URL,
    path: PATH,
    resumeData,
    onProgress,
    pauseSignal: pause.signal,
    cancelSignal: cancel.signal,
  });

  async function finishWithFile(byteCount: number) {
    await fileStorage.writeBytes(PATH, new Uint8Array(byteCount));
    operation.resolve(await fileStorage.getUri(PATH));
    return result;
  }

  const emitProgress = addListener.mock.calls[0][1] as (event: object) => void;
  return { result, operation, pause, cancel, onProgress, emitProgress, finishWithFile };
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await fileStorage.deleteFile(PATH);
});

it('downloads to the path in file storage', async () => {
  const { finishWithFile } = startTransfer();

  expect(await finishWithFile(10)).toEqual({ status: 'completed' });
  expect(nativeTask.start).toHaveBeenCalledWith(URL, expect.anything(), NATIVE_OPTIONS);
  expect(nativeTask.start.mock.calls[0][1].uri).toBe(await fileStorage.getUri(PATH));
});

it('keeps reporting the declared length when the file ends early', async () => {
  const { emitProgress, finishWithFile, onProgress } = startTransfer();
  emitProgress({ bytesWritten: 2, totalBytes: 10 });

  await finishWithFile(6);

  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 6, totalBytes: 10 });
});

it('keeps a finished task for 5 s, so that iOS lets the queue continue in the background', async () => {
  const release = jest.spyOn(nativeTask, 'release');
  await startTransfer().finishWithFile(10);
  expect(release).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(5000);

  expect(release).toHaveBeenCalled();
});

it('reports an unknown length as null', () => {
  const { emitProgress, onProgress } = startTransfer();

  emitProgress({ bytesWritten: 2, totalBytes: -1 });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 2, totalBytes: null });
});

it.each([
  ['Unable to download a file: HTTP 404', 404],
  ['Unable to download a file: server returned HTTP 503', 503],
  ['Unable to download a file: unexpected end of stream', null],
])('reads the status from the native error "%s"', async (message, httpStatus) => {
  const { result, operation } = startTransfer();

  operation.reject(new Error(message));

  expect(await result).toEqual({ status: 'failed', httpStatus });
});

it.each(['4', null])('returns the resume data %j of a pause', async (resumeData) => {
  const { result, operation, pause } = startTransfer();
  jest.spyOn(nativeTask, 'pause').mockReturnValue({ resumeData });

  pause.abort();
  operation.resolve(null);

  expect(await result).toEqual({ status: 'paused', resumeData });
});

it('resumes with saved resume data', async () => {
  await fileStorage.writeBytes(PATH, new Uint8Array(4));

  startTransfer('4');

  expect(nativeTask.resume).toHaveBeenCalledWith(URL, expect.anything(), '4', NATIVE_OPTIONS);
});

it('resumes without a partial file only on iOS, which keeps its own', () => {
  startTransfer('4');

  expect(Platform.OS === 'ios' ? nativeTask.resume : nativeTask.start).toHaveBeenCalled();
});

it('resolves a cancellation that the native task never settles', async () => {
  const { result, cancel } = startTransfer();

  cancel.abort();

  expect(await result).toEqual({ status: 'cancelled' });
  expect(nativeTask.cancel).toHaveBeenCalled();
});

it('does not touch the released task when cancelled after a pause', async () => {
  const { operation, pause, cancel } = startTransfer();
  pause.abort();
  operation.resolve(null);
  await flushPromises();

  cancel.abort();

  expect(nativeTask.cancel).not.toHaveBeenCalled();
});
