import { summarizeTrace } from '@/domain/recording/traceAnalysis';
import type { RunServices } from '@/services/run';
import { parseOffsets } from '@test/factories/courses';
import { TEST_ORIGIN } from '@test/factories/geo';
import { startTestRun } from '@test/startTestRun';

type TestRun = Awaited<ReturnType<typeof startTestRun>>;

async function getStoredDistanceM({ services, getSnapshot }: TestRun) {
  return summarizeTrace(await services.run.getTrace(getSnapshot().id)).distanceM;
}

function countTransactions({ fakes }: TestRun) {
  return fakes.sqlConnection.executedStatements.filter((statement) => statement === 'COMMIT').length;
}

it.each(['high', 'saver'] as const)('makes two transactions a minute in %s mode', async (gpsMode) => {
  const run = await startTestRun();
  await run.services.settings.updateProfile({ gpsMode });
  const initialCount = countTransactions(run);

  await run.playPath(parseOffsets('0,0 0,1800'));

  expect(countTransactions(run) - initialCount).toBe(20);
});

it('makes no transactions while paused', async () => {
  const run = await startTestRun();
  await run.services.run.pauseRun();
  const initialCount = countTransactions(run);

  await run.playPath([[0, 0], { standS: 120 }]);

  expect(countTransactions(run)).toBe(initialCount);
});

it.each<[string, (run: RunServices) => Promise<void>]>([
  ['Pause', (run) => run.pauseRun()],
  ['End', (run) => run.endRun()],
  ['Bookmark', (run) => run.addBookmark(TEST_ORIGIN, { type: 'water', note: null })],
])('writes at once on %s', async (_action, performAction) => {
  const run = await startTestRun();
  await run.playPath(parseOffsets('0,0 0,45'));

  await performAction(run.services.run);

  expect(await getStoredDistanceM(run)).toBeCloseTo(45, 0);
});

describe('on a full disk', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function runOnFullDisk() {
    const run = await startTestRun();
    run.fakes.sqlConnection.failurePattern = /^COMMIT/;
    await run.playPath(parseOffsets('0,0 0,300'));
    return run;
  }

  it('tells the runner once', async () => {
    const { fakes, getSnapshot } = await runOnFullDisk();

    expect(fakes.speech.spokenTexts).toEqual(["Your run can't be saved right now. Free up some storage"]);
    expect(fakes.notifications.runStatus?.body).toBe("Can't save your run. Free up some storage.");
    expect(getSnapshot().hasWriteFailed).toBe(true);
  });

  it('stores each kept point once when a retry succeeds', async () => {
    const run = await runOnFullDisk();

    run.fakes.sqlConnection.failurePattern = null;
    await run.playPath([[0, 300], { standS: 30 }]);

    expect(await getStoredDistanceM(run)).toBe(run.getSnapshot().distanceM);
    expect(run.getSnapshot().hasWriteFailed).toBe(false);
  });

  it('can still end the run, and save all of it later', async () => {
    const { services, fakes } = await runOnFullDisk();
    await services.run.endRun();
    await expect(services.run.saveRun({ sessionType: 'easy' })).rejects.toThrow('disk is full');

    fakes.sqlConnection.failurePattern = null;
    const savedRun = await services.run.saveRun({ sessionType: 'easy' });

    expect(summarizeTrace(await services.run.getTrace(savedRun!.id)).distanceM).toBeCloseTo(300, 0);
  });
});
