import { z } from 'zod';

export const INVALID_URL_MESSAGE = 'Enter a web address, such as example.com/feed.xml';

const MAX_URL_LENGTH = 4096;

/** An http or https URL that needs no escaping. Testing for it avoids the slow `URL` polyfill. */
const CLEAN_HTTP_URL = /^https?:\/\/[a-z\d][\w.:-]*(?:[/?][\w.~:/?@!$&'()*+,;=-]*)?$/;

/** What `URL` leaves in a path or query although `java.net.URI`, used by the Android downloader, rejects it. */
const UNESCAPED_CHARACTER = /[[\]\\^`{|}]|%(?![\da-f]{2})/gi;

/** Subscription links: `feed://host/path`, `podcast://host/path`, `feed:https://host/path`. */
const SUBSCRIPTION_SCHEME = /^(?:feed|podcasts?|pcast|itpc):\s*(?:\/\/)?\s*/i;

/** A colon followed by a digit starts a port. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

function parseHttpUrl(text: string, baseUrl?: string): URL | null {
  if (text === '' || text.length > MAX_URL_LENGTH) return null;
  try {
    const url = new URL(text, baseUrl);
    url.hash = '';
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}

/** Resolves and escapes a link in a feed. Returns null for every scheme but http and https. */
export function resolveHttpUrl(link: string, baseUrl?: string): string | null {
  if (link.length <= MAX_URL_LENGTH && CLEAN_HTTP_URL.test(link)) return link;
  const url = parseHttpUrl(link, baseUrl);
  if (!url) return null;
  url.pathname = url.pathname.replace(UNESCAPED_CHARACTER, encodeURIComponent);
  url.search = url.search.replace(UNESCAPED_CHARACTER, encodeURIComponent);
  return url.href;
}

/** Converts typed or pasted text to an http or https URL, or returns null. The default scheme is https. */
export function normalizeFeedUrl(text: string): string | null {
  const address = text
    .trim()
    .replace(SUBSCRIPTION_SCHEME, '')
    .replace(/:\/\/\s+/, '://');
  const hasScheme = SCHEME.test(address);
  const url = parseHttpUrl(hasScheme ? address : `https://${address}`);
  // Browsers escape a space in the host instead of rejecting it.
  if (!url || url.hostname.includes('%')) return null;
  return hasScheme || url.hostname.includes('.') ? url.href : null;
}

/** Normalized URLs that differ only in scheme, `www.` or a trailing slash have the same key. */
export function getFeedUrlKey(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/, '').replace(/\/$/, '');
}

export const feedUrlSchema = z
  .string()
  .transform(normalizeFeedUrl)
  .pipe(z.string({ error: INVALID_URL_MESSAGE }));
