import '@test/mocks/asyncStorage';
import { notifeeNativeModule } from '@test/mocks/notifeeNativeModule';
import notifee, { AuthorizationStatus, EventType, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { FakeAppStateMonitor } from '@test/fakes/core/deviceState';
import { flushPromises } from '@test/waitUntil';
import { Platform } from 'react-native';
import { createNotifications } from '.';

const CONTENT = { title: 'Title', body: 'Body' };
const PAUSE_EVENT = { type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'pause' } } };
const MORNING_EVENT = { type: EventType.DELIVERED, detail: { notification: { id: 'morning' } } };

function createAdapter() {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  return {
    notifications: createNotifications(new FakeAppStateMonitor()),
    emitBackgroundEvent: onBackgroundEvent.mock.calls[0][0],
    emitForegroundEvent: onForegroundEvent.mock.calls[0][0],
  };
}

beforeEach(() => jest.clearAllMocks());

describe('events', () => {
  it('delivers an action that is pressed in the foreground', () => {
    const { notifications, emitForegroundEvent } = createAdapter();
    const listener = jest.fn();
    notifications.subscribeToRunActions(listener);

    emitForegroundEvent(PAUSE_EVENT);

    expect(listener.mock.calls).toEqual([['pause']]);
  });

  it('delivers an action that arrives before the first subscriber', async () => {
    const { notifications, emitBackgroundEvent } = createAdapter();
    const listener = jest.fn();
    const headlessTask = emitBackgroundEvent(PAUSE_EVENT);
    await flushPromises();

    notifications.subscribeToRunActions(listener);
    await headlessTask;

    expect(listener.mock.calls).toEqual([['pause']]);
  });

  it('keeps the headless task running until a later subscriber has handled the morning trigger', async () => {
    const { notifications, emitBackgroundEvent } = createAdapter();
    const finishRefresh = jest.fn();
    const headlessTask = emitBackgroundEvent(MORNING_EVENT);

    notifications.subscribeToMorningTrigger(() => flushPromises().then(finishRefresh));
    await headlessTask;

    expect(finishRefresh).toHaveBeenCalledTimes(1);
  });

  it('does not treat the delivery of another notification as the morning trigger', async () => {
    const { notifications, emitBackgroundEvent } = createAdapter();
    const listener = jest.fn();
    notifications.subscribeToMorningTrigger(listener);

    await emitBackgroundEvent({ type: EventType.DELIVERED, detail: { notification: { id: 'run' } } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('completes the headless task when a listener rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { notifications, emitBackgroundEvent } = createAdapter();
    notifications.subscribeToMorningTrigger(() => Promise.reject(new Error('Refresh failed')));

    await expect(emitBackgroundEvent(MORNING_EVENT)).resolves.toBeUndefined();
  });
});

describe('permission', () => {
  it('is undetermined before the first request', async () => {
    expect(await createAdapter().notifications.getPermission()).toBe('undetermined');
  });

  it('is denied after a refused request', async () => {
    expect(await createAdapter().notifications.requestPermission()).toBe('denied');
  });

  it('is granted without a request when the system already authorizes notifications', async () => {
    notifeeNativeModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    expect(await createAdapter().notifications.requestPermission()).toBe('granted');
    expect(notifeeNativeModule.requestPermission).not.toHaveBeenCalled();
  });
});

it('schedules the morning trigger daily without an exact alarm', async () => {
  const timestamp = Date.now() + 3_600_000;

  await createAdapter().notifications.scheduleMorningTrigger(timestamp, CONTENT);

  expect(notifeeNativeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'morning', ...CONTENT }),
    { type: TriggerType.TIMESTAMP, timestamp, repeatFrequency: RepeatFrequency.DAILY },
  );
});

it('offers saver mode in the battery warning', async () => {
  await createAdapter().notifications.showBatteryWarning({ ...CONTENT, offersSaverMode: true });

  expect(notifeeNativeModule.displayNotification.mock.calls[0][0]).toMatchObject(
    Platform.OS === 'ios'
      ? { ios: { categoryId: 'saver' } }
      : { android: { actions: [{ pressAction: { id: 'enable_saver' } }] } },
  );
});

it('escapes text only on Android, where Notifee parses it as HTML', async () => {
  const body = 'Fish & <Chips> Lane\nNext';

  await createAdapter().notifications.showWorkout({ title: 'Title', body });

  expect(notifeeNativeModule.displayNotification.mock.calls[0][0].body).toBe(
    Platform.OS === 'ios' ? body : 'Fish &amp; &lt;Chips&gt; Lane<br>Next',
  );
});
