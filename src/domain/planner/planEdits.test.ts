import { createPlan, createPoint, formatLine, parseLine } from '@test/factories/planner';
import { endsAtStart, type Plan } from './plan';
import {
  addReturnLeg,
  addWaypoint,
  closeLoop,
  deleteWaypoint,
  findSegmentPosition,
  getSegmentMidpoint,
  insertWaypoint,
  moveWaypoint,
  resnapStraightSegments,
  reversePlan,
} from './planEdits';
import { createPlanLine, restorePlan } from './planLine';

/** A snapped segment round a corner, then a straight one. */
const MIXED_PLAN = restorePlan({
  points: parseLine('0,0 0,300 100,300 500,300'),
  waypointIndexes: [0, 2, 3],
});

function listStatuses({ segments }: Plan) {
  return segments.map(({ status }) => status);
}

function formatPlan(plan: Plan) {
  return formatLine(createPlanLine(plan).points);
}

it('recomputes only the new segment when a waypoint is added', () => {
  expect(listStatuses(addWaypoint(MIXED_PLAN, createPoint(0, 900)))).toEqual([
    'snapped',
    'straight',
    'pending',
  ]);
});

it('recomputes only the two segments beside a moved waypoint', () => {
  const plan = createPlan('0,0 0,100 0,200 0,300 0,400');

  const editedPlan = moveWaypoint(plan, plan.waypoints[2], createPoint(50, 200));

  expect(listStatuses(editedPlan)).toEqual(['straight', 'pending', 'pending', 'straight']);
});

it('joins the neighbors of a deleted waypoint', () => {
  expect(formatPlan(deleteWaypoint(MIXED_PLAN, MIXED_PLAN.waypoints[1]))).toBe('0,0 500,300');
});

it('inserts a waypoint without recomputing the line', () => {
  const position = findSegmentPosition(MIXED_PLAN, createPoint(8, 120), 10);

  const editedPlan = insertWaypoint(MIXED_PLAN, position!);

  expect(formatPlan(editedPlan)).toBe('0,0 0,120 0,300 100,300 500,300');
  expect(listStatuses(editedPlan)).toEqual(['snapped', 'snapped', 'straight']);
});

it('finds no position for a tap away from the line', () => {
  expect(findSegmentPosition(MIXED_PLAN, createPoint(12, 120), 10)).toBeNull();
});

it('measures the midpoint of a segment along its line', () => {
  expect(formatLine([getSegmentMidpoint(MIXED_PLAN, 0).coordinate])).toBe('0,200');
});

it('keeps a loop closed when its start moves', () => {
  const loop = closeLoop(MIXED_PLAN);

  const editedPlan = moveWaypoint(loop, loop.waypoints[0], createPoint(50, 0));

  expect(formatLine(editedPlan.waypoints)).toBe('50,0 100,300 500,300 50,0');
  expect(endsAtStart(editedPlan)).toBe(true);
});

it('returns along the same line in an out-and-back', () => {
  expect(formatPlan(addReturnLeg(MIXED_PLAN))).toBe('0,0 0,300 100,300 500,300 100,300 0,300 0,0');
});

it('shortens an out-and-back when its turning point is deleted', () => {
  const editedPlan = deleteWaypoint(addReturnLeg(MIXED_PLAN), MIXED_PLAN.waypoints[2]);

  expect(formatLine(editedPlan.waypoints)).toBe('0,0 100,300 0,0');
});

it('reverses the line', () => {
  expect(formatPlan(reversePlan(MIXED_PLAN))).toBe('500,300 100,300 0,300 0,0');
});

it('snaps only the straight segments again', () => {
  expect(listStatuses(resnapStraightSegments(MIXED_PLAN))).toEqual(['snapped', 'pending']);
});
