import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { battery } from './battery';

jest.mock('expo-battery');

it('reports a 32-bit level of 15% as exactly 0.15', async () => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(Math.fround(0.15));

  expect((await battery.getState()).level).toBe(0.15);
});

it('reports an unknown level as null', async () => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(-1);

  expect((await battery.getState()).level).toBeNull();
});

it.each([
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', false],
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
] as const)('maps the state %s to isCharging %s', async (state, isCharging) => {
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState[state]);

  expect(await battery.getState()).toMatchObject({ isCharging });
});
