import { summarizeSleep } from './sleep';

const MIDNIGHT = new Date(2027, 2, 10).getTime();

/** Hours count from the midnight that starts 10 March. */
function createInterval(startHour: number, endHour: number, source = 'watch') {
  return { startTime: MIDNIGHT + startHour * 3_600_000, endTime: MIDNIGHT + endHour * 3_600_000, source };
}

it('assigns sleep before midnight to the wake date', () => {
  const samples = summarizeSleep([createInterval(-2, -1), createInterval(-1, 6)]);

  expect(samples).toMatchObject([{ kind: 'sleep_minutes', date: '2027-03-10', value: 480 }]);
});

it('counts time that two sources recorded once', () => {
  const samples = summarizeSleep([createInterval(0, 7), createInterval(-1, 6, 'ring')]);

  expect(samples).toMatchObject([{ value: 480, source: 'ring, watch' }]);
});

it('adds nothing for an interval inside another', () => {
  const samples = summarizeSleep([createInterval(0, 7), createInterval(1, 2), createInterval(3, 4)]);

  expect(samples).toMatchObject([{ value: 420 }]);
});

it('excludes time awake during the night', () => {
  const samples = summarizeSleep([createInterval(-2, -0.5), createInterval(1, 6)]);

  expect(samples).toMatchObject([{ date: '2027-03-10', value: 390 }]);
});

it('excludes an afternoon nap', () => {
  const samples = summarizeSleep([createInterval(0, 6), createInterval(14, 15)]);

  expect(samples).toMatchObject([{ value: 360 }]);
});

it('does not take a nap for the night when the night was not recorded', () => {
  expect(summarizeSleep([createInterval(14, 15)])).toEqual([]);
});

it("counts a shift worker's daytime sleep", () => {
  expect(summarizeSleep([createInterval(8, 15)])).toMatchObject([{ value: 420 }]);
});

it('returns one sample for each night of unordered intervals', () => {
  const samples = summarizeSleep([createInterval(23, 30), createInterval(0, 6)]);

  expect(samples).toMatchObject([
    { date: '2027-03-10', value: 360 },
    { date: '2027-03-11', value: 420 },
  ]);
});

it('ignores an interval that ends before it starts', () => {
  expect(summarizeSleep([createInterval(6, 0)])).toEqual([]);
});
