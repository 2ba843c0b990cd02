import { createPlan, formatLine, parseLine } from '@test/factories/planner';
import { addReturnLeg } from './planEdits';
import { resolveSegment } from './planHistory';
import { restorePlan } from './planLine';
import { createPlanMapLines, createWaypointMarkers } from './planOverlays';

function createPartlySnappedPlan() {
  const plan = createPlan('0,0 0,500 400,500');
  return resolveSegment({ plan, undoStack: [] }, plan.segments[0], parseLine('20,0 20,500')).plan;
}

it('starts a dashed segment where its snapped neighbor ends', () => {
  const lines = createPlanMapLines(createPartlySnappedPlan());

  expect(lines.map(({ kind, points }) => `${kind} ${formatLine(points)}`)).toEqual([
    'route 20,0 20,500',
    'straight 20,500 400,500',
  ]);
});

it('draws the waypoints of a snapped segment on the path', () => {
  expect(formatLine(createWaypointMarkers(createPartlySnappedPlan(), undefined))).toBe('20,0 20,500 400,500');
});

it('draws a retraced dashed segment once', () => {
  expect(createPlanMapLines(addReturnLeg(createPlan('0,0 0,500')))).toHaveLength(1);
});

it('draws one marker for the start and finish of a saved loop', () => {
  const loop = restorePlan({ points: parseLine('0,0 0,500 400,500 0,0'), waypointIndexes: [0, 1, 2, 3] });

  expect(formatLine(createWaypointMarkers(loop, undefined))).toBe('0,0 0,500 400,500');
});
