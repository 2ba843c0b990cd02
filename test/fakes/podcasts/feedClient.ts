import type { FeedClient, FeedFailure, FeedRequest, FeedResponse } from '@/ports/podcasts';

/** Serves documents by URL, with an ETag that changes on each `setDocument`. Other URLs give 404. */
export class FakeFeedClient implements FeedClient {
  readonly requests: FeedRequest[] = [];
  /** When set, every request fails with it. */
  failure: FeedFailure | null = null;
  private readonly documents = new Map<string, { text: string; version: number }>();

  setDocument(url: string, text: string) {
    this.documents.set(url, { text, version: (this.documents.get(url)?.version ?? 0) + 1 });
  }

  async fetchFeed(request: FeedRequest): Promise<FeedResponse> {
    this.requests.push(request);
    if (this.failure) return this.failure;
    const document = this.documents.get(request.url);
    if (!document) return { status: 'http_error', httpStatus: 404 };
    const etag = `"v${document.version}"`;
    if (request.validators?.etag === etag) return { status: 'not_modified' };
    return {
      status: 'ok',
      bytes: new TextEncoder().encode(document.text),
      validators: { etag, lastModified: null },
    };
  }
}
