import { concatenateBytes } from '@/utils/bytes';

export class SizeLimitError extends Error {}

async function readBody({ body, headers }: Response, maxBytes: number): Promise<ArrayBuffer | null> {
  if (!body) return null;
  const declaredBytes = Number(headers.get('content-length')) || 0;
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (Math.max(declaredBytes, byteCount) <= maxBytes) {
    const { done, value } = await reader.read();
    if (done) return concatenateBytes(chunks).buffer;
    chunks.push(value);
    byteCount += value.length;
  }
  await reader.cancel();
  throw new SizeLimitError(`Response body exceeds maxBytes (${maxBytes})`);
}

/**
 * Returns a `fetch` that stops reading a body above `maxBytes`. axios's `maxContentLength` would buffer a
 * chunked or compressed body in full on a phone: it detects streaming on React Native's `Response`, which
 * has none, although the responses of Expo's global `fetch` do.
 */
export function createSizeLimitedFetch(maxBytes: number): typeof fetch {
  return async (input, init) => {
    // Cookies would let a host recognize the phone. axios's `withCredentials` has no effect in React Native.
    const response = await fetch(input, { ...init, credentials: 'omit' });
    const { status, headers } = response;
    return new Response(await readBody(response, maxBytes), { status, headers });
  };
}
