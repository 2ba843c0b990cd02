import { summarizeWeek } from './weekSummary';

const WEDNESDAY = new Date(2027, 2, 10, 7).getTime();

function createRunEndedAt(endDate: Date, distanceM = 5000) {
  const endedAt = endDate.getTime();
  return { startedAt: endedAt - 1_800_000, endedAt, distanceM, movingTimeS: 1800 };
}

it('lists Monday to Sunday', () => {
  const { days } = summarizeWeek([], WEDNESDAY);

  expect([days[0].dayKey, days[6].dayKey]).toEqual(['2027-03-08', '2027-03-14']);
});

it('adds up the runs of one day', () => {
  const runs = [createRunEndedAt(new Date(2027, 2, 9, 8)), createRunEndedAt(new Date(2027, 2, 9, 19), 3000)];

  const summary = summarizeWeek(runs, WEDNESDAY);

  expect(summary.days.map((day) => day.distanceM)).toEqual([0, 8000, 0, 0, 0, 0, 0]);
  expect(summary).toMatchObject({ runCount: 2, distanceM: 8000, movingTimeS: 3600 });
});

it('ignores the runs of other weeks', () => {
  const runs = [
    createRunEndedAt(new Date(2027, 2, 7, 23, 59)),
    createRunEndedAt(new Date(2027, 2, 15, 0, 1)),
  ];

  expect(summarizeWeek(runs, WEDNESDAY).runCount).toBe(0);
});

it('counts a run across midnight on the day that it ended', () => {
  const { days } = summarizeWeek([createRunEndedAt(new Date(2027, 2, 8, 0, 10))], WEDNESDAY);

  expect(days[0].distanceM).toBe(5000);
});
