import fc from 'fast-check';
import { createPoints, type Offset } from '@test/factories/geo';
import { CORNER_OFFSETS, densifyOffsets } from '@test/factories/routes';
import { RADIANS_PER_DEGREE } from '../geo/coordinate';
import { describeTurn } from './describeTurn';
import { generateTurns } from './generateTurns';

const OUT_AND_BACK: Offset[] = [
  [0, 0],
  [0, 300],
  [0, 0],
];

/** 200 m north, then 200 m at `angleDeg` to the right. */
function createCorner(angleDeg: number): Offset[] {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return [
    [0, 0],
    [0, 200],
    [200 * Math.sin(angleRad), 200 + 200 * Math.cos(angleRad)],
  ];
}

/** Moves each offset by up to `amplitudeM` on each axis, reproducibly. */
function addJitter(offsets: Offset[], amplitudeM: number): Offset[] {
  return offsets.map(([eastM, northM], index) => [
    eastM + amplitudeM * Math.sin(index ** 2),
    northM + amplitudeM * Math.cos(3 * index ** 2),
  ]);
}

/** Without the finish. */
const getTurns = (offsets: Offset[]) => generateTurns(createPoints(offsets)).slice(0, -1);
const getInstructions = (offsets: Offset[]) => getTurns(offsets).map(describeTurn);

describe.each([
  ['sparse', (offsets: Offset[]) => offsets],
  ['dense', (offsets: Offset[]) => densifyOffsets(offsets, 1)],
])('on a %s line', (_, sampleLine) => {
  it.each([
    [29, []],
    [30, ['slight_right']],
    [60, ['slight_right']],
    [61, ['right']],
    [150, ['right']],
    [151, ['u_turn']],
    [-45, ['slight_left']],
    [-90, ['left']],
  ])('classifies a corner of %d° as %j', (angleDeg, expectedDirections) => {
    expect(getTurns(sampleLine(createCorner(angleDeg))).map((turn) => turn.direction)).toEqual(
      expectedDirections,
    );
  });

  it.each([45, 90, 160, 180])('puts the one turn of a %d° corner at its apex', (angleDeg) => {
    expect(getTurns(sampleLine(createCorner(angleDeg)))).toMatchObject([
      { distanceM: expect.closeTo(200, 1) },
    ]);
  });

  it('keeps two right turns 30 m apart separate', () => {
    expect(
      getInstructions(
        sampleLine([
          [0, 0],
          [0, 200],
          [30, 200],
          [30, 0],
        ]),
      ),
    ).toEqual(['Turn right', 'Turn right']);
  });

  it('keeps a right and a left turn 15 m apart separate', () => {
    const turns = getTurns(
      sampleLine([
        [0, 0],
        [0, 200],
        [15, 200],
        [15, 400],
      ]),
    );

    expect(turns.map((turn) => Math.sign(turn.bearingChangeDeg))).toEqual([1, -1]);
  });

  it('names the side of each hairpin of a switchback', () => {
    const switchback: Offset[] = [
      [0, 0],
      [40, 5],
      [0, 10],
      [40, 15],
      [0, 20],
    ];

    expect(getInstructions(sampleLine(switchback))).toEqual([
      'Hairpin left',
      'Hairpin right',
      'Hairpin left',
    ]);
  });

  it('says to turn around at the end of a short spur', () => {
    const spur: Offset[] = [
      [0, 0],
      [0, 200],
      [35, 200],
      [0, 200],
      [0, 400],
    ];

    expect(getInstructions(sampleLine(spur))).toEqual(['Turn right', 'Turn around', 'Turn right']);
  });
});

describe('on a recorded line', () => {
  it('finds only the real corners among jitter', () => {
    expect(getInstructions(addJitter(densifyOffsets(CORNER_OFFSETS, 3), 1))).toEqual([
      'Turn right',
      'Turn left',
    ]);
  });

  it('finds one turnaround on an out-and-back', () => {
    expect(getInstructions(addJitter(densifyOffsets(OUT_AND_BACK, 3), 1))).toEqual(['Turn around']);
  });

  it('finds no turn where the recorder stood still', () => {
    const line = densifyOffsets(
      [
        [0, 0],
        [0, 600],
      ],
      3,
    );
    line.splice(100, 0, ...addJitter(Array(120).fill(line[100]), 2));

    expect(getInstructions(line)).toEqual([]);
  });

  it('finds the corner at which the recorder stood still', () => {
    const line = densifyOffsets(CORNER_OFFSETS, 3);
    line.splice(100, 0, ...addJitter(Array(120).fill(line[100]), 2));

    expect(getInstructions(line)).toEqual(['Turn right', 'Turn left']);
  });
});

it('merges a long bend into one turn', () => {
  const bend = Array.from({ length: 61 }, (_, index): Offset => {
    const angleRad = (index * Math.PI) / 60;
    return [30 - 30 * Math.cos(angleRad), 100 + 30 * Math.sin(angleRad)];
  });

  expect(getInstructions([[0, 0], ...bend, [60, 0]])).toEqual(['Slight right']);
});

it('ignores repeated points', () => {
  expect(getInstructions(CORNER_OFFSETS.flatMap((offset) => [offset, offset]))).toEqual([
    'Turn right',
    'Turn left',
  ]);
});

it.each([
  ['across the antimeridian', { lat: -16.8, lon: 179.999 }],
  ['at a high latitude', { lat: 82, lon: 15 }],
])('finds the same turns %s', (_, origin) => {
  expect(generateTurns(createPoints(CORNER_OFFSETS, origin))).toMatchObject([
    { direction: 'right', distanceM: expect.closeTo(300, 0) },
    { direction: 'left', distanceM: expect.closeTo(600, 0) },
    { direction: 'arrive', distanceM: expect.closeTo(900, 0) },
  ]);
});

it('returns turns in order, ending with the finish, for any line', () => {
  const offset = fc.tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -60, max: 60 }));

  fc.assert(
    fc.property(fc.array(offset, { minLength: 2, maxLength: 60 }), (offsets) => {
      const turns = generateTurns(createPoints(offsets));

      const pointIndexes = turns.map((turn) => turn.pointIndex);
      expect(pointIndexes).toEqual([...new Set(pointIndexes)].sort((first, second) => first - second));
      expect(turns.at(-1)).toMatchObject({ direction: 'arrive', pointIndex: offsets.length - 1 });
    }),
    { seed: 1 },
  );
});
