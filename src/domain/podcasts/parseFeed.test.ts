import { readFeed, writeFeed, writeItem, writeItems } from '@test/factories/feeds';
import { parseFeed, takeItems } from './parseFeed';

const SMALL_FEED = writeFeed(
  [writeItem(2, { title: 'Smörgås à la carte' }), writeItem(1)],
  '<title>Café run</title>',
);

function addShowField(fieldXml: string) {
  return SMALL_FEED.replace('<item>', `${fieldXml}<item>`);
}

const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom">
  <title>Contour Lines</title>
  <author><name>Trail Audio</name></author>
  <logo>/cover.png</logo>
  <entry>
    <id>urn:1</id>
    <title>Ridges</title>
    <updated>2027-01-07T00:00:00Z</updated>
    <published>2027-01-06T00:00:00Z</published>
    <content type="html">&lt;p&gt;Notes&lt;/p&gt;</content>
    <link href="https://show.example/1"/>
    <link rel="enclosure" type="audio/mpeg" href="https://audio.example/1.mp3"/>
  </entry>
</feed>`;

it("reads the show's details", () => {
  const channelXml = `<title>1972</title><itunes:author>Trail Audio</itunes:author>
    <description><![CDATA[<p>About <b>running</b></p>]]></description>
    <image><title>Logo</title><url>https://images.example/small.png</url></image>
    <itunes:image href="https://images.example/large.png"/>`;

  expect(readFeed(writeFeed([], channelXml))).toEqual({
    title: '1972',
    author: 'Trail Audio',
    description: 'About running',
    artworkUrl: 'https://images.example/large.png',
    items: [],
  });
});

it('ignores artwork that is not http or https', () => {
  expect(readFeed(writeFeed([], '<itunes:image href="file:///cover.png"/>')).artworkUrl).toBeNull();
});

it('reads Atom', () => {
  expect(readFeed(ATOM_FEED)).toMatchObject({
    title: 'Contour Lines',
    author: 'Trail Audio',
    artworkUrl: 'https://feeds.example/cover.png',
    items: [
      {
        guid: 'urn:1',
        title: 'Ridges',
        audioUri: 'https://audio.example/1.mp3',
        publishedAt: Date.UTC(2027, 0, 6),
        descriptionHtml: '<p>Notes</p>',
      },
    ],
  });
});

it.each([
  ['a UTF-8 byte order mark', `\ufeff${SMALL_FEED}`],
  ['UTF-16', Buffer.from(`\ufeff${SMALL_FEED.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
  ['ISO-8859-1', Buffer.from(SMALL_FEED.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['CRLF line ends', SMALL_FEED.replaceAll('\n', '\r\n')],
  ['no line breaks', SMALL_FEED.replaceAll('\n', '')],
  ['indentation inside every element', SMALL_FEED.replaceAll('>', '>\n\t')],
  ['single quotes', SMALL_FEED.replaceAll('"', "'")],
  ['a server warning before it', `<br><b>Warning</b>: it's slow\n${SMALL_FEED}`],
  ['a root tag in a comment before it', `<!-- <feed > -->${SMALL_FEED}`],
  ['unescaped HTML in a field of the show', addShowField('<itunes:keywords>a<br>b</itunes:keywords>')],
  [
    'an unescaped address in a field of the show',
    addShowField('<webMaster>Jo <jo@show.example></webMaster>'),
  ],
  ['an unescaped < in a field of the show', addShowField("<copyright>We <3 it, don't copy</copyright>")],
  ['an item tag in a field of the show', addShowField('<docs><![CDATA[<item>]]></docs>')],
  ['a script after it', `${SMALL_FEED}<script>if (a <b) track('`],
])('reads a copy with %s identically', (_irregularity, document) => {
  expect(readFeed(document)).toEqual(readFeed(SMALL_FEED));
});

it.each([
  ['a web page', '<!DOCTYPE html><html><body>Listen</body></html>', "That's a web page"],
  ['JSON', '{"items": []}', "isn't a podcast feed"],
  ['other XML', '<?xml version="1.0"?><gpx></gpx>', "isn't a podcast feed"],
  ['an empty body', '', "isn't a podcast feed"],
  ['a feed cut after an item', SMALL_FEED.slice(0, SMALL_FEED.lastIndexOf('<item>')), 'damaged or cut short'],
  ['an unclosed CDATA section', writeFeed([writeItem(1, { title: '<![CDATA[A' })]), 'damaged or cut short'],
])('rejects %s', (_content, document, message) => {
  expect(() => readFeed(document)).toThrow(message);
});

describe('a feed of several slices', () => {
  const ITEM_COUNT = 2000;
  const EXPECTED_GUIDS = Array.from({ length: ITEM_COUNT }, (_, index) => `guid-${ITEM_COUNT - index}`);

  it.each([
    ['lists the newest first', writeItems(ITEM_COUNT)],
    ['lists the oldest first', writeItems(ITEM_COUNT).reverse()],
    [
      'quotes the closing tag in CDATA',
      writeItems(ITEM_COUNT, () => ({ description: '<![CDATA[</item>]]>' })),
    ],
    ['has items inside comments', writeItems(ITEM_COUNT).map((item) => `${item}<!-- ${item}${item} -->`)],
  ])('gives each item once, newest first, when it %s', (_layout, items) => {
    expect(readFeed(writeFeed(items)).items.map((item) => item.guid)).toEqual(EXPECTED_GUIDS);
  });

  it('gives its first page without parsing the middle of the document', () => {
    const items = writeItems(ITEM_COUNT * 2).with(ITEM_COUNT, '<item><title>Unclosed</item>');
    const { pages } = parseFeed(Buffer.from(writeFeed(items)));

    expect(takeItems(pages, 50)[0].title).toBe('Episode 4000');
    expect(() => takeItems(pages)).toThrow('damaged');
  });

  it('starts at the newest end when an old trailer is pinned above it', () => {
    const { pages } = parseFeed(Buffer.from(writeFeed([writeItem(0), ...writeItems(ITEM_COUNT)])));

    expect(takeItems(pages, 50).map((item) => item.guid)).toContain(EXPECTED_GUIDS[0]);
  });

  it('finds a title that follows the items', () => {
    expect(readFeed(writeFeed([...writeItems(ITEM_COUNT), '<title>Last</title>'], '')).title).toBe('Last');
  });
});
