import { parseFeed, type ParsedFeed } from '@/domain/podcasts/parseFeed';
import type { CacheValidators } from '@/domain/podcasts/types';
import { resolveHttpUrl } from '@/domain/podcasts/urls';
import type { FeedFailure, FeedRequest } from '@/ports/podcasts';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';

export interface LoadedFeed extends ParsedFeed {
  validators: CacheValidators;
}

function describeHttpError(httpStatus: number): string {
  if (httpStatus === 404 || httpStatus === 410) return "There's no feed at that address.";
  if (httpStatus === 401 || httpStatus === 403)
    return 'The host refused access. A private feed may need a new link.';
  return `The host reported an error (${httpStatus}). Try again later.`;
}

function describeFailure(failure: FeedFailure): string {
  switch (failure.status) {
    case 'timeout':
      return 'The host took too long to answer.';
    case 'too_large':
      return 'That feed is larger than 50 MB.';
    case 'unreachable':
      return "Couldn't reach that address.";
    case 'http_error':
      return describeHttpError(failure.httpStatus);
  }
}

/** Fetches a feed and starts parsing it. Returns null when it has not been modified. */
export async function loadFeed(
  { adapters, networkStore }: CoreServices,
  request: FeedRequest,
): Promise<LoadedFeed | null> {
  if (!networkStore.getState().isOnline) throw new UserFacingError("You're offline. Connect and try again.");
  // A restored backup can hold any text as the URL.
  if (resolveHttpUrl(request.url) === null)
    throw new UserFacingError(describeFailure({ status: 'unreachable' }));
  const response = await adapters.feedClient.fetchFeed(request);
  request.signal.throwIfAborted();
  if (response.status === 'not_modified') return null;
  if (response.status !== 'ok') throw new UserFacingError(describeFailure(response));
  return { ...parseFeed(response.bytes, request.url), validators: response.validators };
}
