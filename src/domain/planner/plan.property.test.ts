import fc from 'fast-check';
import { createPlan, createPoint, formatLine } from '@test/factories/planner';
import { interpolateCoordinate, offsetCoordinate, type Coordinate } from '../geo/coordinate';
import { getLineLengthM } from '../geo/line';
import type { Plan } from './plan';
import * as edits from './planEdits';
import { recordEdit, resolveSegment, undoEdit, type PlanHistory } from './planHistory';
import { createPlanLine, restorePlan } from './planLine';

const INITIAL_PLAN = createPlan('0,0 0,500 500,500');

const EDITS: ((plan: Plan, segmentIndex: number, point: Coordinate) => Plan)[] = [
  (plan, _, point) => edits.addWaypoint(plan, point),
  (plan, index, point) => edits.moveWaypoint(plan, plan.waypoints[index], point),
  (plan, index) => edits.deleteWaypoint(plan, plan.waypoints[index]),
  (plan, index) => edits.insertWaypoint(plan, edits.getSegmentMidpoint(plan, index)),
  edits.closeLoop,
  edits.reversePlan,
  edits.addReturnLeg,
];

/** Snaps every pending segment to a bent path that ends 10 m from its waypoints. */
function snapPendingSegments(history: PlanHistory) {
  const pendingSegments = history.plan.segments.filter(({ status }) => status === 'pending');
  return pendingSegments.reduce((result, segment) => {
    const bend = offsetCoordinate(interpolateCoordinate(segment.from, segment.to, 0.4), 0, 30);
    const path = [segment.from, bend, segment.to].map((point) => offsetCoordinate(point, 10, 0));
    return resolveSegment(result, segment, path);
  }, history);
}

const step = fc.record({
  edit: fc.constantFrom(...EDITS),
  index: fc.nat(),
  eastM: fc.nat(5000),
  northM: fc.nat(5000),
});

const editedHistory = fc.array(step, { maxLength: 8 }).map((steps) =>
  steps.reduce<PlanHistory>(
    (history, { edit, index, eastM, northM }) => {
      const plan = edit(history.plan, index % history.plan.segments.length, createPoint(eastM, northM));
      return plan.segments.length > 0 ? snapPendingSegments(recordEdit(history, plan)) : history;
    },
    { plan: INITIAL_PLAN, undoStack: [] },
  ),
);

function assertAfterAnyEdits(assertHistory: (history: PlanHistory) => void) {
  fc.assert(fc.property(editedHistory, assertHistory), { seed: 1 });
}

it('joins each waypoint to the next with one segment', () => {
  assertAfterAnyEdits(({ plan: { waypoints, segments } }) => {
    expect(segments.map(({ from }) => from)).toEqual(waypoints.slice(0, -1));
    expect(segments.map(({ to }) => to)).toEqual(waypoints.slice(1));
  });
});

it('restores the first plan when every edit is undone', () => {
  assertAfterAnyEdits((history) => {
    expect(history.undoStack.reduce(undoEdit, history)).toEqual({ plan: INITIAL_PLAN, undoStack: [] });
  });
});

it('doubles the distance with an out-and-back', () => {
  assertAfterAnyEdits(({ plan }) => {
    const distanceM = getLineLengthM(createPlanLine(edits.addReturnLeg(plan)).points);

    expect(distanceM).toBeCloseTo(2 * getLineLengthM(createPlanLine(plan).points), 0);
  });
});

it('keeps the line when a saved plan is opened again', () => {
  assertAfterAnyEdits(({ plan }) => {
    const savedLine = createPlanLine(plan);

    expect(formatLine(createPlanLine(restorePlan(savedLine)).points)).toBe(formatLine(savedLine.points));
  });
});
