import { describeTurn } from './describeTurn';

const TURN = {
  direction: 'left',
  bearingChangeDeg: -90,
  isTurnaround: false,
  pathName: 'River Path',
} as const;

it.each([
  [TURN, 'Turn left onto River Path'],
  [{ ...TURN, pathName: null }, 'Turn left'],
  [{ ...TURN, direction: 'u_turn', bearingChangeDeg: 160 }, 'Hairpin right onto River Path'],
  [{ ...TURN, direction: 'u_turn', isTurnaround: true }, 'Turn around'],
  [{ ...TURN, direction: 'arrive' }, 'Finish'],
] as const)('describes %j as %j', (turn, expectedText) => {
  expect(describeTurn(turn)).toBe(expectedText);
});
