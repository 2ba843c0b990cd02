import fc from 'fast-check';
import { createPoints } from '@test/factories/geo';
import { CORNER_OFFSETS, createWaypoint } from '@test/factories/routes';
import { BOOKMARK_TYPES } from '../bookmarks/types';
import { parseGpx, parseGpxTrace } from './parseGpx';
import { writeRouteGpx, writeRunGpx } from './writeGpx';

const POINTS = createPoints(CORNER_OFFSETS);

/** Adding 0 turns -0, which has no decimal form of its own, into 0. */
const generateNumber = (limit: number) =>
  fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);

it('writes a name with markup and emoji that imports unchanged', () => {
  const name = `<Hill> & "dale" ]]> &amp; it's 🏃`;

  expect(parseGpx(Buffer.from(writeRouteGpx(name, POINTS))).name).toBe(name);
});

it('omits the characters that XML cannot hold', () => {
  expect(writeRouteGpx('Hill\u0000\u000b loop', POINTS)).toContain('<name>Hill loop</name>');
});

it('writes points that import unchanged', () => {
  const point = fc.record({
    lat: generateNumber(90),
    lon: generateNumber(180),
    ele: fc.option(generateNumber(9000)),
  });

  fc.assert(
    fc.property(fc.array(point), (generatedPoints) => {
      const points = [...POINTS, ...generatedPoints];

      expect(parseGpx(Buffer.from(writeRouteGpx('Loop', points))).points).toEqual(points);
    }),
    { seed: 1 },
  );
});

it('writes a coordinate near zero without an exponent', () => {
  expect(writeRouteGpx('Loop', [{ lat: 1e-7, lon: -1.25e-8, ele: null }])).toContain(
    'lat="0.0000001" lon="-0.0000000125"',
  );
});

it('writes bookmarks that import with the same type and note', () => {
  const waypoints = BOOKMARK_TYPES.flatMap((type) => [
    createWaypoint({ type, note: null }),
    createWaypoint({ type, note: 'Water & a view <3 🚰' }),
  ]);

  expect(parseGpx(Buffer.from(writeRouteGpx('Loop', POINTS, waypoints))).waypoints).toEqual(waypoints);
});

it('writes the elements in the order of the GPX 1.1 schema', () => {
  const gpx = writeRunGpx(
    'Run',
    [[{ lat: 1, lon: 2, ele: 3, t: 0, hr: 140 }]],
    [createWaypoint({ note: 'Tap' })],
  );

  expect(gpx.match(/(?<=<)[a-z]+(?=[ >])/g)?.join(' ')).toBe(
    'gpx metadata name wpt name sym type trk name type trkseg trkpt ele time extensions',
  );
});

it('writes a trace that imports with the same segments, times and heart rates', () => {
  const trace = [
    [
      { ...POINTS[0], ele: 12.5, t: 1_800_000_000_123, hr: 142 },
      { ...POINTS[1], t: 1_800_000_001_000, hr: null },
    ],
    [{ ...POINTS[2], t: 1_800_000_090_000, hr: 120 }],
  ];

  expect(parseGpxTrace(Buffer.from(writeRunGpx('Run', trace)))).toEqual(trace);
});
