import type { FileStorage } from '@/ports/files';
import type { FileDownloader, TransferRequest, TransferResult } from '@/ports/podcasts';

/** A transfer that its owner drives. As on Android, it writes a partial file and resumes from an offset. */
export class FakeTransfer {
  readonly result: Promise<TransferResult>;
  isActive = true;
  receivedBytes: number;
  private resolveResult: (result: TransferResult) => void = () => {};

  constructor(
    readonly request: TransferRequest,
    private readonly fileStorage: FileStorage,
  ) {
    this.receivedBytes = Number(request.resumeData ?? 0);
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
    this.endOnAbort(request.cancelSignal, () => ({ status: 'cancelled' }));
    this.endOnAbort(request.pauseSignal, () => ({
      status: 'paused',
      resumeData: String(this.receivedBytes),
    }));
  }

  /** Delivers `body` up to `receivedBytes`. The server declares the length of the whole `body`. */
  async receive(body: Uint8Array, receivedBytes: number) {
    await this.fileStorage.writeBytes(this.request.path, body.subarray(0, receivedBytes));
    this.receivedBytes = receivedBytes;
    if (this.isActive) this.request.onProgress({ receivedBytes, totalBytes: body.length });
  }

  /** A `receivedBytes` below the length of `body` simulates a truncated response. */
  async complete(body: Uint8Array, receivedBytes = body.length) {
    await this.receive(body, receivedBytes);
    this.end({ status: 'completed' });
  }

  /** Without `httpStatus`, the connection is lost. */
  fail(httpStatus: number | null = null) {
    this.end({ status: 'failed', httpStatus });
  }

  private end(result: TransferResult) {
    this.isActive = false;
    this.resolveResult(result);
  }

  private endOnAbort(signal: AbortSignal | undefined, getResult: () => TransferResult) {
    if (signal?.aborted) this.end(getResult());
    else signal?.addEventListener('abort', () => this.end(getResult()));
  }
}

export class FakeFileDownloader implements FileDownloader {
  readonly transfers: FakeTransfer[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  get activeTransfers() {
    return this.transfers.filter((transfer) => transfer.isActive);
  }

  downloadFile(request: TransferRequest) {
    const transfer = new FakeTransfer(request, this.fileStorage);
    this.transfers.push(transfer);
    return transfer.result;
  }
}
