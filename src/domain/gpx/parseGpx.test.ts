import { createGpxBytes, createTrackXml, TWO_TRACK_POINTS } from '@test/factories/gpx';
import { parseGpx } from './parseGpx';

const ROUTE_XML =
  '<rte><name>Route name</name><rtept lat="1" lon="2"><ele>5</ele></rtept><rtept lat="3" lon="4"/></rte>';
const NAMED_TRACK_XML = `<trk><name>Track name</name><trkseg>${TWO_TRACK_POINTS}</trkseg></trk>`;

const parseContent = (content: string) => parseGpx(createGpxBytes(content), 'File name.GPX');
const parseName = (nameXml: string) =>
  parseContent(`<metadata><name>${nameXml}</name></metadata>${createTrackXml()}`).name;

describe('the line', () => {
  it('merges tracks and segments in order', () => {
    const { points } = parseContent(`
      <trk><trkseg><trkpt lat="1" lon="0"/></trkseg><trkseg/><trkseg><trkpt lat="2" lon="0"/></trkseg></trk>
      <trk><trkseg><trkpt lat="3" lon="0"/></trkseg></trk>`);

    expect(points.map((point) => point.lat)).toEqual([1, 2, 3]);
  });

  it('ignores a route beside a track', () => {
    expect(parseContent(ROUTE_XML + createTrackXml()).points.map((point) => point.lat)).toEqual([
      57.68, 57.69,
    ]);
  });

  it('uses the route when no track has points', () => {
    expect(parseContent(ROUTE_XML + createTrackXml('')).points).toEqual([
      { lat: 1, lon: 2, ele: 5 },
      { lat: 3, lon: 4, ele: null },
    ]);
  });

  it("includes Garmin's geometry between route points", () => {
    const { points } = parseContent(`<rte>
      <rtept lat="1" lon="0"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="0"/><gpxx:rpt lat="3" lon="0"/>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="0"/></rte>`);

    expect(points.map((point) => point.lat)).toEqual([1, 2, 3, 4]);
  });

  it('reads prefixed elements', () => {
    const xml = `<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:trk><g:trkseg>
      <g:trkpt lon='2' lat='1'><g:ele>7</g:ele></g:trkpt><g:trkpt lat="3" lon="4"/></g:trkseg></g:trk></g:gpx>`;

    expect(parseGpx(Buffer.from(xml)).points[0]).toEqual({ lat: 1, lon: 2, ele: 7 });
  });

  it('accepts namespace prefixes that differ only in a digit', () => {
    const xml = `<gpx xmlns:ns2="urn:first" xmlns:ns3="urn:second">${createTrackXml()}</gpx>`;

    expect(parseGpx(Buffer.from(xml)).points).toHaveLength(2);
  });

  it('accepts a line break before the XML declaration', () => {
    const xml = `\r\n<?xml version="1.0"?>\r\n<gpx>${createTrackXml()}</gpx>`;

    expect(parseGpx(Buffer.from(xml)).points).toHaveLength(2);
  });

  it('reports only the gaps above 200 m between merged tracks', () => {
    const tracks = [0, 0.001, 0.011].map((lat) => createTrackXml(`<trkpt lat="${lat}" lon="0"/>`));

    expect(parseContent(tracks.join('')).gapsM).toEqual([expect.closeTo(1112, 0)]);
  });

  it.each([
    ['<ele>\n -12.5 </ele>', -12.5],
    ['<ele>0</ele>', 0],
    ['<ele><![CDATA[31]]></ele>', 31],
    ['<!-- <ele>1</ele> --><ele>2</ele>', 2],
    ['<ele></ele>', null],
    ['<ele />', null],
    ['<ele>NaN</ele>', null],
    ['<ele>-32768</ele>', null],
    ['<extensions><elevation>4</elevation></extensions>', null],
  ])('reads the elevation of %j as %s', (content, expectedElevation) => {
    const trackXml = createTrackXml(`<trkpt lat="1" lon="2">${content}</trkpt>${TWO_TRACK_POINTS}`);

    expect(parseContent(trackXml).points[0].ele).toBe(expectedElevation);
  });
});

describe('the name', () => {
  it.each([
    ['Metadata name', `<metadata><name>Metadata name</name></metadata>${ROUTE_XML}${NAMED_TRACK_XML}`],
    ['Track name', `<metadata><author><name>Author</name></author></metadata>${ROUTE_XML}${NAMED_TRACK_XML}`],
    ['Route name', `<metadata><name> </name></metadata>${ROUTE_XML}${createTrackXml()}`],
    ['File name', createTrackXml()],
  ])('is the first available one: %s', (expectedName, content) => {
    expect(parseContent(content).name).toBe(expectedName);
  });

  it.each([
    ['A &amp; B &#229; &#x1F3C3;', 'A & B å 🏃'],
    ['<![CDATA[A &amp; <B>]]>', 'A &amp; <B>'],
    ['Loop <![CDATA[&]]> back', 'Loop & back'],
    ['\n  Two\n  lines\n', 'Two lines'],
    ['007', '007'],
  ])('reads %j as %j', (nameXml, expectedName) => {
    expect(parseName(nameXml)).toBe(expectedName);
  });

  it('is truncated to 60 characters without splitting an emoji', () => {
    expect(parseName('🏃'.repeat(70))).toBe('🏃'.repeat(60));
  });
});

describe('a waypoint', () => {
  const parseWaypoint = (content: string) =>
    parseContent(`<wpt lat="1" lon="2">${content}</wpt>${createTrackXml()}`).waypoints[0];

  it.each([
    ['<sym>Drinking Water</sym><name>Summit</name>', 'water'],
    ['<sym>Flag</sym><type>AID_STATION</type>', 'water'],
    ['<name>Lake view</name>', 'scenic'],
    ['<name>Waterfall</name>', 'scenic'],
    ['<sym>Restroom</sym>', 'rest'],
    ['<name>Waterloo forest</name>', 'other'],
    ['<name>No water here</name><type>other</type>', 'other'],
  ])('with %s gets the type %s', (content, expectedType) => {
    expect(parseWaypoint(content).type).toBe(expectedType);
  });

  it('has its description as the note when it has no name', () => {
    expect(parseWaypoint('<desc>Gate</desc>').note).toBe('Gate');
  });

  it('has its note truncated to 140 characters', () => {
    expect(parseWaypoint(`<name>${'a'.repeat(200)}</name>`).note).toHaveLength(140);
  });
});
