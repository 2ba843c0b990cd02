import { INTERVAL_WORKOUT } from '@test/factories/watchWorkouts';
import { createCoreFakes } from '@test/fakes/core';
import { createRunFakes } from '@test/fakes/run';
import { Platform } from 'react-native';
import { encodeAppleWorkout } from '@/domain/watch/appleWorkout';
import { encodeFitWorkout } from '@/domain/watch/fitWorkout';
import { createWatchLink } from './watchLink';

function createLink(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const core = { ...createCoreFakes(), createId: () => 'uuid' };
  const { notifications } = createRunFakes();
  return {
    core,
    link: createWatchLink(core, notifications),
    showWorkout: jest.spyOn(notifications, 'showWorkout'),
    requestPermission: jest.spyOn(notifications, 'requestPermission').mockResolvedValue('granted'),
  };
}

it('shares a .workout file for an Apple Watch', async () => {
  const { link, core } = createLink('ios');

  expect(await link.sendWorkout(INTERVAL_WORKOUT, 'apple')).toBe('handed_over');
  expect(core.shareSheet.sharedFiles).toMatchObject([
    { name: 'farstride-intervals.workout', bytes: encodeAppleWorkout(INTERVAL_WORKOUT, 'uuid') },
  ]);
});

it('shares a FIT file for a Garmin', async () => {
  const { link, core } = createLink('android');

  expect(await link.sendWorkout(INTERVAL_WORKOUT, 'garmin')).toBe('handed_over');
  expect(core.shareSheet.sharedFiles).toMatchObject([
    { name: 'farstride-intervals.fit', bytes: encodeFitWorkout(INTERVAL_WORKOUT, core.clock.now()) },
  ]);
});

it('posts the steps as a notification for another watch', async () => {
  const { link, showWorkout } = createLink('android');

  await link.sendWorkout(INTERVAL_WORKOUT, 'other');

  expect(showWorkout).toHaveBeenCalledWith({
    title: 'Intervals · 20 min',
    body: [
      'Warm-up: 10:00 at 110–128 bpm',
      'Interval 1 of 1: 2:00 at 165–183 bpm',
      'Recovery: 1:30 at 92–110 bpm',
      'Cool-down: 6:30 at 110–128 bpm',
    ].join('\n'),
  });
});

it('posts nothing when notifications are denied', async () => {
  const { link, showWorkout, requestPermission } = createLink('android');
  requestPermission.mockResolvedValue('denied');

  expect(await link.sendWorkout(INTERVAL_WORKOUT, 'other')).toBe('notifications_denied');
  expect(showWorkout).not.toHaveBeenCalled();
});

it.each([null, 'apple'] as const)('reports watch %s as not paired on Android', async (watch) => {
  expect(await createLink('android').link.sendWorkout(INTERVAL_WORKOUT, watch)).toBe('not_paired');
});

it('rejects when the file cannot be written', async () => {
  const { link, core } = createLink('ios');
  jest.spyOn(core.fileStorage, 'writeBytes').mockRejectedValue(new Error('No space left on device'));

  await expect(link.sendWorkout(INTERVAL_WORKOUT, 'garmin')).rejects.toThrow('No space left');
});
