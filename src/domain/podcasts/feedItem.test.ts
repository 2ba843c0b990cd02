import { readFeed, writeFeed, writeItem } from '@test/factories/feeds';

function readItem(fields: Parameters<typeof writeItem>[1]) {
  return readFeed(writeFeed([writeItem(1, fields)])).items[0];
}

it('reads the fields of an item', () => {
  expect(readItem({ 'itunes:duration': '52:00', description: '&lt;p&gt;Notes&lt;/p&gt;' })).toEqual({
    guid: 'guid-1',
    title: 'Episode 1',
    audioUri: 'https://audio.example/1.mp3',
    publishedAt: Date.UTC(2010, 0, 1, 6),
    durationS: 3120,
    sizeBytes: 44_000_000,
    chapters: [],
    descriptionHtml: '<p>Notes</p>',
  });
});

it.each([
  ['a numeric title', '007', '007'],
  ['an HTML entity', 'Caf&eacute; &#8211; stop', 'Café – stop'],
  ['an undefined entity', 'Hills &undefined; more', 'Hills &undefined; more'],
  ['a bare ampersand', 'Q&A', 'Q&A'],
  ['double escaping', 'Salt &amp;amp; water', 'Salt & water'],
  ['CDATA beside text and a comment', 'Up <![CDATA[<10%]]> hills<!-- draft -->', 'Up <10% hills'],
  ['line breaks', '\n  Long\n  run\n', 'Long run'],
  ['no text', '', 'Untitled episode'],
])('reads a title with %s', (_irregularity, title, expected) => {
  expect(readItem({ title }).title).toBe(expected);
});

it('prefers the plain title to an earlier itunes:title', () => {
  expect(readItem({ extraXml: '<itunes:title>Short</itunes:title>' }).title).toBe('Episode 1');
});

it('reads a field under an unusual namespace prefix', () => {
  expect(readItem({ 'ns0:duration': '60' }).durationS).toBe(60);
});

it('reads a date with no-break spaces', () => {
  expect(readItem({ pubDate: '6\u00a0Jan\u00a02027 10:30 GMT' }).publishedAt).toBe(
    Date.UTC(2027, 0, 6, 10, 30),
  );
});

it('keeps an item without a guid or a date', () => {
  expect(readItem({ guid: null, pubDate: null })).toMatchObject({ guid: null, publishedAt: null });
});

it('decodes thousands of escaped entities', () => {
  expect(readItem({ description: '&amp;'.repeat(20_000) }).descriptionHtml).toBe('&'.repeat(20_000));
});

it('tolerates unescaped, unclosed HTML in a description', () => {
  expect(readItem({ description: '<p>One<br>Two' }).descriptionHtml).toBe('<p>One<br>Two');
});

it('prefers content:encoded to the description', () => {
  const item = readItem({ description: 'Short', 'content:encoded': '<![CDATA[<p>A &lt; B</p>]]>' });

  expect(item.descriptionHtml).toBe('<p>A &lt; B</p>');
});

it.each([
  ['x-audio/mp3', 'https://audio.example/1'],
  ['AUDIO/MPEG', 'https://audio.example/1'],
  ['application/octet-stream', 'https://audio.example/1.m4a?a=1'],
  ['', 'https://audio.example/1.mp3'],
])('accepts the type %j for %s', (type, url) => {
  expect(readItem({ type, url }).audioUri).toBe(url);
});

it.each([
  ['video/mp4', 'https://audio.example/1.mp4'],
  ['image/jpeg', 'https://audio.example/1.jpg'],
  ['audio/mpeg', 'file:///private/1.mp3'],
  ['audio/mpeg', ''],
])('skips an item of type %s at %j', (type, url) => {
  expect(readItem({ type, url })).toBeUndefined();
});

it('keeps a query parameter that looks like an entity', () => {
  expect(readItem({ url: '/1.mp3?a=1&amp;b=2&copy=3' }).audioUri).toBe(
    'https://feeds.example/1.mp3?a=1&b=2&copy=3',
  );
});

it('sorts chapters and skips one without a valid start', () => {
  const item = readItem({
    'psc:chapters': `<psc:chapter start="8:26.250" title="Hills &amp; more"/>
      <psc:chapter start="0" title="Welcome"/><psc:chapter start="soon" title="Broken"/>`,
  });

  expect(item.chapters).toEqual([
    { startS: 0, title: 'Welcome' },
    { startS: 506.25, title: 'Hills & more' },
  ]);
});

it('keeps an unescaped < in a title', () => {
  expect(readItem({ title: 'Sub <3 marathon' }).title).toBe('Sub <3 marathon');
});

it('reads a date in lower-case pubdate', () => {
  expect(readItem({ pubDate: null, pubdate: '6 Jan 2027 00:00' }).publishedAt).toBe(Date.UTC(2027, 0, 6));
});

it('reads Media RSS audio when an item has no enclosure', () => {
  const item = '<item><media:content url="https://audio.example/1" type="audio/mpeg"/></item>';

  expect(readFeed(writeFeed([item])).items).toMatchObject([{ audioUri: 'https://audio.example/1' }]);
});
