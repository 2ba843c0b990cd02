import type { Coordinate } from '@/domain/geo/coordinate';
import { connectWaypoints } from '@/domain/planner/plan';
import { addWaypoint, moveWaypoint } from '@/domain/planner/planEdits';
import { createPlanLine } from '@/domain/planner/planLine';
import { createPlan, createPoint, formatLine, parseLine } from '@test/factories/planner';
import { createPlanSession, SNAP_TIMEOUT_MS } from './planSession';

const PATH = '0,0 50,250 0,500';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a session whose one segment waits for an answer that the test gives. */
async function startSnapping({ shouldSnap = true } = {}) {
  const requests: { resolve: (path: Coordinate[] | null) => void; reject: (error: Error) => void }[] = [];
  const session = createPlanSession(
    { snapSegment: () => new Promise((resolve, reject) => requests.push({ resolve, reject })) },
    createPlan('0,0'),
  );
  const getPlan = () => session.store.getState().plan;
  session.commitPlan(addWaypoint(getPlan(), createPoint(0, 500)), { shouldSnap });
  await jest.advanceTimersByTimeAsync(0);

  async function answerWithPath() {
    requests[0].resolve(parseLine(PATH));
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    session,
    requests,
    getPlan,
    answerWithPath,
    getLine: () => formatLine(createPlanLine(getPlan()).points),
  };
}

it('applies the path that the snapper finds', async () => {
  const { answerWithPath, getLine } = await startSnapping();

  await answerWithPath();

  expect(getLine()).toBe(PATH);
});

it('does not call the snapper while snapping is off', async () => {
  const { requests, getPlan } = await startSnapping({ shouldSnap: false });

  expect(requests).toHaveLength(0);
  expect(getPlan().segments[0].status).toBe('straight');
});

it('keeps the segment straight when the snapper refuses', async () => {
  const { requests, getPlan } = await startSnapping();

  requests[0].reject(new Error('refused'));
  await jest.advanceTimersByTimeAsync(0);

  expect(getPlan().segments[0].status).toBe('straight');
});

it('ignores an answer that takes more than 5 s', async () => {
  const { answerWithPath, getPlan } = await startSnapping();

  await jest.advanceTimersByTimeAsync(SNAP_TIMEOUT_MS);
  await answerWithPath();

  expect(getPlan().segments[0].status).toBe('straight');
});

it('does not request a pending segment again after another edit', async () => {
  const { session, requests, getPlan } = await startSnapping();

  session.commitPlan(addWaypoint(getPlan(), createPoint(0, 900)), { shouldSnap: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(2);
});

it('never overwrites a newer edit with a late answer', async () => {
  const { session, answerWithPath, getPlan, getLine } = await startSnapping();
  session.commitPlan(moveWaypoint(getPlan(), getPlan().waypoints[1], createPoint(700, 0)), {
    shouldSnap: true,
  });

  await answerWithPath();

  expect(getLine()).toBe('0,0 700,0');
});

it('shows a late answer once the newer edit is undone', async () => {
  const { session, answerWithPath, getLine } = await startSnapping();
  session.commitPlan(createPlan('0,0'), { shouldSnap: true });
  await answerWithPath();

  session.undoEdit();

  expect(getLine()).toBe(PATH);
});

it('refuses a plan of more than 300 waypoints', async () => {
  const { session, getPlan } = await startSnapping();
  const waypoints = Array.from({ length: 301 }, (_, index) => createPoint(index, 0));

  expect(() => session.commitPlan(connectWaypoints(waypoints, []), { shouldSnap: true })).toThrow(
    'up to 300 waypoints',
  );
  expect(getPlan().waypoints).toHaveLength(2);
});
