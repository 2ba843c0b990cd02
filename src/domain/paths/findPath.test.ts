import fc from 'fast-check';
import { createWayCells } from '@test/factories/maps';
import { createPoint, formatLine, parseLine } from '@test/factories/planner';
import { getDistanceM } from '../geo/coordinate';
import { getLineLengthM } from '../geo/line';
import { WAY_CLASS, type WayClass } from '../ways/types';
import { buildPathGraph } from './buildPathGraph';
import { findPath } from './findPath';

function createWay(line: string, wayClass: WayClass = WAY_CLASS.path) {
  return { points: parseLine(line), wayClass };
}

function findPathOnWays(ways: Parameters<typeof createWayCells>[0], ends: string) {
  const [from, to] = parseLine(ends);
  return findPath(buildPathGraph(createWayCells(ways)), from, to);
}

it('snaps to the nearest points on the segments, not to their ends', () => {
  const ways = [createWay('0,0 100,0'), createWay('100,0 100,100')];

  expect(formatLine(findPathOnWays(ways, '30,-20 120,70'))).toBe('30,0 100,0 100,70');
});

it.each([
  ['20,5 105,80', '20,0 100,0 100,80'],
  ['105,80 20,5', '100,80 100,0 20,0'],
  ['70,5 20,5', '70,0 20,0'],
])('stays within one edge between %s', (ends, expectedLine) => {
  expect(formatLine(findPathOnWays([createWay('0,0 100,0 100,100')], ends))).toBe(expectedLine);
});

it('passes the seam of a closed way when that is shorter', () => {
  const ring = createWay('0,0 100,0 100,100 0,100 0,0');

  expect(formatLine(findPathOnWays([ring], '20,0 0,20'))).toBe('20,0 0,0 0,20');
});

it('turns at a junction in the middle of two ways', () => {
  const ways = [createWay('0,0 100,0 200,0'), createWay('100,-100 100,0 100,100')];

  expect(formatLine(findPathOnWays(ways, '0,0 100,100'))).toBe('0,0 100,0 100,100');
});

it('does not turn where a bridge crosses without a shared point', () => {
  const ways = [createWay('-410,0 400,0'), createWay('0,-430 0,400')];

  expect(findPathOnWays(ways, '-400,0 0,400')).toBeNull();
});

it('prefers a somewhat longer footpath to a main road', () => {
  const ways = [createWay('0,0 100,0', WAY_CLASS.majorRoad), createWay('0,0 50,50 100,0')];

  expect(formatLine(findPathOnWays(ways, '0,0 100,0'))).toBe('0,0 50,50 100,0');
});

it('takes the main road when the footpath is a long detour', () => {
  const ways = [createWay('0,0 100,0', WAY_CLASS.majorRoad), createWay('0,0 50,150 100,0')];

  expect(formatLine(findPathOnWays(ways, '0,0 100,0'))).toBe('0,0 100,0');
});

it('starts on a footpath beside a slightly nearer main road', () => {
  const ways = [createWay('0,0 0,100', WAY_CLASS.majorRoad), createWay('20,0 20,100 0,100')];

  expect(formatLine(findPathOnWays(ways, '7,10 20,90'))).toBe('20,10 20,90');
});

it('ignores a nearer way that is isolated', () => {
  const ways = [createWay('0,0 0,200 0,400'), createWay('30,0 30,20')];

  expect(formatLine(findPathOnWays(ways, '28,10 0,400'))).toBe('0,10 0,200 0,400');
});

it('follows a way across map cells', () => {
  const path = findPathOnWays([createWay('0,0 4000,0 4000,3000')], '0,0 4000,3000');

  expect(getLineLengthM(path!)).toBeCloseTo(7000, -1);
});

it.each([
  ['an end is more than 150 m from every way', '0,0 100,160'],
  ['both ends snap to the same point', '50,20 50,40'],
])('finds no path when %s', (_, ends) => {
  expect(findPathOnWays([createWay('0,0 100,0')], ends)).toBeNull();
});

it('finds no path in an empty graph', () => {
  expect(findPathOnWays([], '0,0 100,0')).toBeNull();
});

it('finds the same distance as Bellman-Ford on any connected network', () => {
  const nodeCount = 12;
  const nodes = Array.from({ length: nodeCount }, (_, index) =>
    createPoint(500 * Math.cos(index * 2.4), 500 * Math.sin(index * 2.4)),
  );
  const nodeIndex = fc.nat(nodeCount - 1);
  const chain = nodes.slice(1).map((_, index) => [index, index + 1]);
  const shortcuts = fc.array(fc.uniqueArray(nodeIndex, { minLength: 2, maxLength: 2 }), { maxLength: 15 });

  fc.assert(
    fc.property(shortcuts, fc.integer({ min: 1, max: nodeCount - 1 }), (extraEdges, goal) => {
      const edges = [...chain, ...extraEdges];
      const distancesM = nodes.map((_, index) => (index === 0 ? 0 : Infinity));
      for (let round = 0; round < nodeCount; round++) {
        for (const [start, end] of edges.flatMap((edge) => [edge, [edge[1], edge[0]]])) {
          distancesM[end] = Math.min(
            distancesM[end],
            distancesM[start] + getDistanceM(nodes[start], nodes[end]),
          );
        }
      }
      const cells = createWayCells(edges.map((edge) => ({ points: edge.map((index) => nodes[index]) })));

      const path = findPath(buildPathGraph(cells), nodes[0], nodes[goal]);

      expect(Math.abs(getLineLengthM(path!) - distancesM[goal])).toBeLessThan(2);
    }),
    { seed: 1 },
  );
});
