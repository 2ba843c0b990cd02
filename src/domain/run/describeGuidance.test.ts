import { parseOffsets, replayPath } from '@test/factories/courses';
import { TEST_ORIGIN } from '@test/factories/geo';
import { describeDirection, describeGuidance } from './describeGuidance';

const pointer = { target: TEST_ORIGIN, distanceM: 61, bearingDeg: 350, relativeBearingDeg: -80 };

it.each([
  [10, 'ahead'],
  [100, 'to your right'],
  [-170, 'behind you'],
  [-80, 'to your left'],
  [null, 'to the north'],
])('describes a relative bearing of %s as "%s"', (relativeBearingDeg, expected) => {
  expect(describeDirection({ ...pointer, relativeBearingDeg })).toBe(expected);
});

it('titles a turn with its distance', () => {
  const { guidance } = replayPath(parseOffsets('0,0 0,500 -300,500'), parseOffsets('0,0 0,420'));

  expect(describeGuidance(guidance, 'km')).toEqual({ title: '80 m', detail: 'Turn left' });
});

it('gives the way back in feet with miles', () => {
  expect(describeGuidance({ type: 'off_route', pointer }, 'mi')).toEqual({
    title: 'Off route',
    detail: 'Route is 200 ft to your left',
  });
});
