import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import type { FeedRequest } from '@/ports/podcasts';
import { BYTES_PER_MB } from '@/utils/units';
import { createFeedClient } from './feedClient';

const BODY = Buffer.from('<rss>Caf\xe9</rss>', 'latin1');
const VALIDATORS = { etag: '"v1"', lastModified: 'Wed, 06 Jan 2027 06:00:00 GMT' };
const SHORT_TIMEOUT = { timeoutMs: 100, maxBytes: BYTES_PER_MB };
const SMALL_SIZE_LIMIT = { timeoutMs: 10_000, maxBytes: 1000 };

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
  jest.restoreAllMocks();
});

async function fetchFromServer(
  handleRequest: RequestListener,
  { limits, ...request }: Partial<FeedRequest> & { limits?: typeof SHORT_TIMEOUT } = {},
) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/feed`;
  return createFeedClient('Farstride/1.0.0', limits).fetchFeed({
    url,
    signal: new AbortController().signal,
    ...request,
  });
}

/** Combines React Native's `Request` and `Response`, which cannot stream, with a `fetch` that can, like Expo's. */
function installPhoneGlobals() {
  const { Request, Response } = jest.requireActual('whatwg-fetch');
  const nodeFetch = fetch;
  jest.spyOn(globalThis, 'Request').mockImplementation((...args) => new Request(...args));
  jest.spyOn(globalThis, 'Response').mockImplementation((...args) => new Response(...args));
  jest.spyOn(globalThis, 'fetch').mockImplementation((input) => {
    const { url, headers, signal } = input as globalThis.Request;
    return nodeFetch(url, { headers: [...headers], signal });
  });
}

it('returns the undecoded bytes and the validators', async () => {
  const result = await fetchFromServer((_request, response) =>
    response.writeHead(200, { ETag: VALIDATORS.etag, 'Last-Modified': VALIDATORS.lastModified }).end(BODY),
  );

  expect(result).toEqual({ status: 'ok', bytes: new Uint8Array(BODY), validators: VALIDATORS });
});

it('follows a redirect', async () => {
  const result = await fetchFromServer((request, response) =>
    request.url === '/moved' ? response.end(BODY) : response.writeHead(301, { Location: '/moved' }).end(),
  );

  expect(result).toMatchObject({ status: 'ok', bytes: new Uint8Array(BODY) });
});

it('gives up on a redirect loop', async () => {
  const result = await fetchFromServer((_request, response) =>
    response.writeHead(302, { Location: '/feed' }).end(),
  );

  expect(result).toEqual({ status: 'unreachable' });
});

it('reports 304 for validators that the server accepts', async () => {
  const result = await fetchFromServer(
    ({ headers }, response) => {
      const isCurrent =
        headers['if-none-match'] === VALIDATORS.etag &&
        headers['if-modified-since'] === VALIDATORS.lastModified;
      response.writeHead(isCurrent ? 304 : 200).end();
    },
    { validators: VALIDATORS },
  );

  expect(result).toEqual({ status: 'not_modified' });
});

it('sends no conditional headers for null validators', async () => {
  let headerNames: string[] = [];

  await fetchFromServer(
    (request, response) => {
      headerNames = Object.keys(request.headers);
      response.end(BODY);
    },
    { validators: { etag: null, lastModified: null } },
  );

  expect(headerNames).toContain('accept');
  expect(headerNames.filter((name) => name.startsWith('if-'))).toEqual([]);
});

it('reports 404', async () => {
  const result = await fetchFromServer((_request, response) => response.writeHead(404).end('Not found'));

  expect(result).toEqual({ status: 'http_error', httpStatus: 404 });
});

it('reports a body that ends before its declared length', async () => {
  const result = await fetchFromServer((_request, response) =>
    response.writeHead(200, { 'Content-Length': 500 }).write(BODY, () => response.destroy()),
  );

  expect(result).toEqual({ status: 'unreachable' });
});

it('ends an aborted request', async () => {
  const controller = new AbortController();

  expect(await fetchFromServer(() => controller.abort(), { signal: controller.signal })).toEqual({
    status: 'unreachable',
  });
});

describe.each([
  ["Node's", () => {}],
  ["React Native's", installPhoneGlobals],
])('with %s Request and Response', (_runtime, installGlobals) => {
  beforeEach(installGlobals);

  it('accepts a body of exactly the size limit', async () => {
    const result = await fetchFromServer((_request, response) => response.end(Buffer.alloc(1000)), {
      limits: SMALL_SIZE_LIMIT,
    });

    expect(result).toMatchObject({ status: 'ok', bytes: new Uint8Array(1000) });
  });

  it('times out when the server never answers', async () => {
    expect(await fetchFromServer(() => {}, { limits: SHORT_TIMEOUT })).toEqual({ status: 'timeout' });
  });

  it('times out when the body keeps trickling', async () => {
    const result = await fetchFromServer(
      (_request, response) => {
        const timer = setInterval(() => response.write(' '), 5);
        response.on('close', () => clearInterval(timer));
      },
      { limits: SHORT_TIMEOUT },
    );

    expect(result).toEqual({ status: 'timeout' });
  });

  it('refuses a declared length above 50 MB without waiting for the body', async () => {
    const result = await fetchFromServer((_request, response) =>
      response.writeHead(200, { 'Content-Length': 50 * BYTES_PER_MB + 1 }).flushHeaders(),
    );

    expect(result).toEqual({ status: 'too_large' });
  });

  it('stops reading an endless body at the size limit', async () => {
    const result = await fetchFromServer((_request, response) => response.write(Buffer.alloc(1001)), {
      limits: SMALL_SIZE_LIMIT,
    });

    expect(result).toEqual({ status: 'too_large' });
  });

  it('applies the size limit after decompression', async () => {
    const result = await fetchFromServer(
      (_request, response) =>
        response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5000))),
      { limits: SMALL_SIZE_LIMIT },
    );

    expect(result).toEqual({ status: 'too_large' });
  });
});
