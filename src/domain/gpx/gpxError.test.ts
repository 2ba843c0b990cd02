import { createGpxBytes, createTrackXml, TWO_TRACK_POINTS } from '@test/factories/gpx';
import { assertGpxSize, parseGpx, parseGpxTrace } from './parseGpx';

const INVALID_MESSAGE = "File isn't valid GPX";
const VALID_POINT = '<trkpt lat="1" lon="2"><ele>3</ele></trkpt>';

it.each([
  ['plain text', 'Shopping list'],
  ['an empty file', ''],
  ['another XML format', '<kml><Document/></kml>'],
  ['two root elements', `<gpx>${createTrackXml()}</gpx><gpx></gpx>`],
])('rejects %s as invalid', (_, text) => {
  expect(() => parseGpx(Buffer.from(text))).toThrow(INVALID_MESSAGE);
});

it('rejects a file that is truncated at any byte', () => {
  const bytes = createGpxBytes(createTrackXml(TWO_TRACK_POINTS + VALID_POINT.repeat(3)));

  for (let length = 0; length < bytes.length; length++) {
    expect(() => parseGpx(bytes.subarray(0, length))).toThrow(INVALID_MESSAGE);
  }
});

it.each([
  '<trkpt lat="90.1" lon="0"/>',
  '<trkpt lat="0" lon="-180.1"/>',
  '<trkpt lat="57,68" lon="11,94"/>',
  '<trkpt lat=" " lon="0"/>',
  '<trkpt lat="1"/>',
  '<trkpt lat="1" lon="2"><ele>3</time></trkpt>',
  '<trkpt lat="1" lon="2"><ele>3</trkpt>',
])('rejects %s among valid points', (trackPoint) => {
  const bytes = createGpxBytes(createTrackXml(VALID_POINT.repeat(3) + trackPoint + TWO_TRACK_POINTS));

  expect(() => parseGpx(bytes)).toThrow(INVALID_MESSAGE);
});

it('rejects a waypoint that is out of range', () => {
  expect(() => parseGpx(createGpxBytes(`<wpt lat="91" lon="0"/>${createTrackXml()}`))).toThrow(
    INVALID_MESSAGE,
  );
});

it('rejects a trace whose points have no time', () => {
  expect(() => parseGpxTrace(createGpxBytes(createTrackXml()))).toThrow(INVALID_MESSAGE);
});

it.each([
  ['no content', ''],
  ['only waypoints', '<wpt lat="1" lon="2"/><wpt lat="3" lon="4"/>'],
  ['one repeated point', createTrackXml(VALID_POINT.repeat(3))],
])('finds no line in a file with %s', (_, content) => {
  expect(() => parseGpx(createGpxBytes(content))).toThrow('No track or route found');
});

it('accepts 50,000 points beside a waypoint', () => {
  const bytes = createGpxBytes(`<wpt lat="1" lon="2"/>${createTrackXml(TWO_TRACK_POINTS.repeat(25_000))}`);

  expect(parseGpx(bytes).points).toHaveLength(50_000);
});

it.each([
  ['track points', createTrackXml('<trkpt lat="1" lon="2"/>'.repeat(50_001))],
  ['route points', `<rte>${'<rtept lat="1" lon="2"/>'.repeat(50_001)}</rte>`],
  ['waypoints', '<wpt lat="1" lon="2"/>'.repeat(50_001) + createTrackXml()],
])('rejects 50,001 %s', (_, content) => {
  expect(() => parseGpx(createGpxBytes(content))).toThrow('File has more than 50,000 points');
});

it('limits the size to 20 × 1024² bytes', () => {
  expect(() => assertGpxSize(20_971_520)).not.toThrow();
  expect(() => assertGpxSize(20_971_521)).toThrow('File is larger than 20 MB');
});

it('does not expand the entities of a DOCTYPE', () => {
  const xml = `<!DOCTYPE gpx [<!ENTITY a "text"><!ENTITY b "&a;&a;&a;&a;">]>
    <gpx><metadata><name>&b;</name></metadata>${createTrackXml()}</gpx>`;

  expect(parseGpx(Buffer.from(xml)).name).toBe('&b;');
});
