import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import type { FeedClient, FeedFailure, FeedResponse } from '@/ports/podcasts';
import { BYTES_PER_MB } from '@/utils/units';
import { createSizeLimitedFetch, SizeLimitError } from './sizeLimitedFetch';

const DEFAULT_LIMITS = { timeoutMs: 10_000, maxBytes: 50 * BYTES_PER_MB };
const NOT_MODIFIED = 304;

function convertResponse({ status, data, headers }: AxiosResponse<ArrayBuffer>): FeedResponse {
  if (status === NOT_MODIFIED) return { status: 'not_modified' };
  if (status >= 300) return { status: 'http_error', httpStatus: status };
  const validators = { etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null };
  return { status: 'ok', bytes: new Uint8Array(data), validators };
}

function convertError(error: unknown): FeedFailure {
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) return { status: 'timeout' };
  if (isAxiosError(error) && error.cause instanceof SizeLimitError) return { status: 'too_large' };
  return { status: 'unreachable' };
}

export function createFeedClient(userAgent: string, { timeoutMs, maxBytes } = DEFAULT_LIMITS): FeedClient {
  const client = axios.create({
    // Unlike XMLHttpRequest's on iOS, this adapter's timeout covers the whole request, not only idle time.
    adapter: 'fetch',
    env: { fetch: createSizeLimitedFetch(maxBytes) },
    timeout: timeoutMs,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: {
      Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
      'User-Agent': userAgent,
    },
  });

  return {
    fetchFeed({ url, validators, signal }) {
      const headers = { 'If-None-Match': validators?.etag, 'If-Modified-Since': validators?.lastModified };
      return client.get<ArrayBuffer>(url, { headers, signal }).then(convertResponse, convertError);
    },
  };
}
