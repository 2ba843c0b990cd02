import { parseOpml, writeOpml } from './opml';

const parseText = (text: string) => parseOpml(Buffer.from(text));
const parseOutlines = (outlines: string) => parseText(`<opml version="2.0"><body>${outlines}</body></opml>`);

it('reads feeds inside categories', () => {
  const subscriptions = parseOutlines(
    '<outline text="Sport"><outline text="1972" xmlURL="feed://a.example/rss"/></outline>',
  );

  expect(subscriptions).toEqual([{ title: '1972', url: 'https://a.example/rss' }]);
});

it('names a feed without a title after its host', () => {
  expect(parseOutlines('<outline xmlUrl="https://a.example/rss"/>')[0].title).toBe('a.example');
});

it('skips repeated feeds and other schemes', () => {
  const subscriptions = parseOutlines(
    '<outline xmlUrl="https://a.example/rss"/><outline xmlUrl="http://a.example/rss/"/><outline xmlUrl="file:///rss"/>',
  );

  expect(subscriptions.map(({ url }) => url)).toEqual(['https://a.example/rss']);
});

it('reads back what it writes, with markup in titles and URLs', () => {
  const subscriptions = [{ title: `"Salt" &amp; <water> 走`, url: 'https://a.example/rss?a=1&b=2' }];

  expect(parseText(writeOpml(subscriptions))).toEqual(subscriptions);
});

it.each(['', 'Plain text', '<rss></rss>', '<opml><body><outline xmlUrl="https://a.example"/>'])(
  'rejects %j',
  (text) => {
    expect(() => parseText(text)).toThrow("File isn't valid OPML");
  },
);

it('rejects a file without feeds', () => {
  expect(() => parseOutlines('')).toThrow('No podcasts found');
});

it('rejects more than 1,000 feeds', () => {
  const outlines = Array.from(
    { length: 1001 },
    (_, index) => `<outline xmlUrl="https://a.example/${index}"/>`,
  );

  expect(() => parseOutlines(outlines.join(''))).toThrow('more than 1,000');
});
