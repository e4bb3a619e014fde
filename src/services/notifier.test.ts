import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { PlannedNotification } from '../../libs/core/notification-plan';
import { buildNotification } from './notification-payload';
import { createNotifier } from './notifier';

// Only the native module is mocked, so notifee's own validators check every payload.
jest.mock('@notifee/react-native', () => {
  const methodNames =
    `addListener removeListeners cancelAllNotifications cancelAllNotificationsWithIds
    cancelDisplayedNotification cancelTriggerNotificationsWithIds createChannel createTriggerNotification
    displayNotification getDisplayedNotifications getInitialNotification getTriggerNotificationIds
    getTriggerNotifications isBatteryOptimizationEnabled`.split(/\s+/);
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
  };
  return jest.requireActual('@notifee/react-native');
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => ({ openSettings: jest.fn() }));

const native = NativeModules.NotifeeApiModule;
const describeAndroid = Platform.OS === 'android' ? describe : describe.skip;
const describeIos = Platform.OS === 'ios' ? describe : describe.skip;

const ALERT: PlannedNotification = {
  id: '2099-01-01-fajr',
  fireAt: Date.UTC(2099, 0, 1, 3),
  title: 'Fajr',
  body: 'Fajr is at 05:40',
  sound: 'adhan_najaf',
  channelName: 'Adhan',
  target: { kind: 'adhan', prayer: 'fajr', date: '2099-01-01' },
  prayer: 'fajr',
  isMutedInForeground: true,
};
const TAP = { id: ALERT.id, target: ALERT.target };

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  jest
    .spyOn(notifee, 'getNotificationSettings')
    .mockResolvedValue({ authorizationStatus, android: { alarm } } as never);
}

function setUpNotifier() {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const notifier = createNotifier();
  const createEvent = (type: EventType, planned: PlannedNotification) => ({
    type,
    detail: { notification: buildNotification(planned) },
  });
  return {
    ...notifier,
    emitInBackground: (type: EventType, planned = ALERT) =>
      onBackgroundEvent.mock.calls[0][0](createEvent(type, planned)),
    emitInForeground: (type: EventType, planned = ALERT) =>
      onForegroundEvent.mock.calls[0][0](createEvent(type, planned)),
  };
}

const flushPromises = () => new Promise(resolve => setTimeout(resolve));
const getScheduledCall = () => native.createTriggerNotification.mock.calls[0];

beforeEach(async () => {
  jest.clearAllMocks();
  Object.values(native).forEach(
    method => jest.isMockFunction(method) && method.mockResolvedValue(null),
  );
  native.getTriggerNotificationIds.mockResolvedValue([]);
  native.getDisplayedNotifications.mockResolvedValue([]);
  jest.spyOn(notifee, 'requestPermission').mockResolvedValue({} as never);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  setSettings(AuthorizationStatus.AUTHORIZED);
  await AsyncStorage.clear();
});

describe('scheduleNotification', () => {
  test('sets an exact alarm when authorized', async () => {
    expect(await setUpNotifier().scheduleNotification(ALERT)).toBe('scheduled');
    expect(getScheduledCall()).toMatchObject([
      { id: ALERT.id, title: ALERT.title, body: ALERT.body },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: ALERT.fireAt,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  test.each([AuthorizationStatus.DENIED, AuthorizationStatus.NOT_DETERMINED])(
    'schedules nothing with authorization status %i',
    async status => {
      setSettings(status);
      expect(await setUpNotifier().scheduleNotification(ALERT)).toBe('denied');
      expect(native.createTriggerNotification).not.toHaveBeenCalled();
    },
  );

  test('accepts an empty body', async () => {
    expect(
      await setUpNotifier().scheduleNotification({ ...ALERT, body: '' }),
    ).toBe('scheduled');
  });

  test('rejects when the native call fails', async () => {
    native.createTriggerNotification.mockRejectedValue(new Error('disk full'));
    await expect(setUpNotifier().scheduleNotification(ALERT)).rejects.toThrow(
      'disk full',
    );
  });

  describe('with a timestamp that has just passed', () => {
    const scheduleOverdueAlert = () =>
      setUpNotifier().scheduleNotification({
        ...ALERT,
        fireAt: Date.now() - 1,
      });

    test('displays the notification', async () => {
      expect(await scheduleOverdueAlert()).toBe('scheduled');
      expect(native.displayNotification).toHaveBeenCalledTimes(1);
    });

    test('does not duplicate a pending notification', async () => {
      native.getTriggerNotificationIds.mockResolvedValue([ALERT.id]);
      await scheduleOverdueAlert();
      expect(native.displayNotification).not.toHaveBeenCalled();
    });

    test('does not duplicate a displayed notification', async () => {
      native.getDisplayedNotifications.mockResolvedValue([
        { notification: { id: ALERT.id } },
      ]);
      await scheduleOverdueAlert();
      expect(native.displayNotification).not.toHaveBeenCalled();
    });
  });
});

describeAndroid('on Android', () => {
  test('uses an inexact alarm without the exact alarm permission', async () => {
    setSettings(
      AuthorizationStatus.AUTHORIZED,
      AndroidNotificationSetting.DISABLED,
    );
    await setUpNotifier().scheduleNotification(ALERT);
    expect(getScheduledCall()[1].alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('creates a versioned channel for the sound', async () => {
    await setUpNotifier().scheduleNotification(ALERT);
    expect(native.createChannel.mock.calls[0][0]).toMatchObject({
      id: 'adhan_najaf-v1',
      name: 'Adhan',
      sound: 'adhan_najaf',
    });
  });

  test('creates the silent channel without a sound', async () => {
    await setUpNotifier().scheduleNotification({ ...ALERT, sound: 'silent' });
    expect(native.createChannel.mock.calls[0][0]).not.toHaveProperty('sound');
  });

  test('sets the channel, small icon and press action', async () => {
    await setUpNotifier().scheduleNotification(ALERT);
    expect(getScheduledCall()[0].android).toMatchObject({
      channelId: 'adhan_najaf-v1',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('reports a missing exact alarm permission and battery optimization', async () => {
    setSettings(
      AuthorizationStatus.AUTHORIZED,
      AndroidNotificationSetting.DISABLED,
    );
    native.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await setUpNotifier().getStatus()).toEqual({
      permission: 'granted',
      isExactAlarmMissing: true,
      isBatteryOptimized: true,
    });
  });

  test('reports undetermined before the first prompt', async () => {
    setSettings(AuthorizationStatus.DENIED);
    expect((await setUpNotifier().getStatus()).permission).toBe('undetermined');
  });

  test('reports denied after a refused prompt, also after a restart', async () => {
    setSettings(AuthorizationStatus.DENIED);
    await setUpNotifier().requestPermission();
    expect((await createNotifier().getStatus()).permission).toBe('denied');
  });

  test('reports denied on Android 12, which has no prompt', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    setSettings(AuthorizationStatus.DENIED);
    expect((await setUpNotifier().getStatus()).permission).toBe('denied');
  });

  test('reports the tap that launched the app', async () => {
    native.getInitialNotification.mockResolvedValue({
      notification: buildNotification(ALERT),
    });
    const listener = jest.fn();
    setUpNotifier().subscribeToTaps(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  test('removes an adhan clip that is delivered in the foreground', () => {
    setUpNotifier().emitInForeground(EventType.DELIVERED);
    expect(native.cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual([
      ALERT.id,
    ]);
  });

  test('keeps an unmuted alert that is delivered in the foreground', () => {
    setUpNotifier().emitInForeground(EventType.DELIVERED, {
      ...ALERT,
      isMutedInForeground: false,
    });
    expect(native.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
  });
});

describeIos('on iOS', () => {
  test('makes a prayer alert time-sensitive, with its sound file', async () => {
    await setUpNotifier().scheduleNotification(ALERT);
    expect(getScheduledCall()[0].ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'adhan_najaf.wav',
    });
  });

  test('does not make a reminder time-sensitive', async () => {
    await setUpNotifier().scheduleNotification({ ...ALERT, prayer: undefined });
    expect(getScheduledCall()[0].ios.interruptionLevel).toBe('active');
  });

  test('sets no sound on a silent alert', async () => {
    await setUpNotifier().scheduleNotification({ ...ALERT, sound: 'silent' });
    expect(getScheduledCall()[0].ios).not.toHaveProperty('sound');
  });

  test('mutes an adhan clip in the foreground', async () => {
    await setUpNotifier().scheduleNotification(ALERT);
    expect(getScheduledCall()[0].ios.foregroundPresentationOptions.sound).toBe(
      false,
    );
  });

  test.each([
    ['undetermined', AuthorizationStatus.NOT_DETERMINED],
    ['denied', AuthorizationStatus.DENIED],
    ['granted', AuthorizationStatus.AUTHORIZED],
    ['granted', AuthorizationStatus.PROVISIONAL],
  ])('reports %s for authorization status %i', async (permission, status) => {
    setSettings(status);
    expect(await setUpNotifier().getStatus()).toEqual({
      permission,
      isExactAlarmMissing: false,
      isBatteryOptimized: false,
    });
  });
});

describe('events', () => {
  test('reports a tap that came before the subscription', async () => {
    const { emitInBackground, subscribeToTaps } = setUpNotifier();
    const listener = jest.fn();
    await emitInBackground(EventType.PRESS);
    subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  test('reports a tap once when it arrives on every path', async () => {
    native.getInitialNotification.mockResolvedValue({
      notification: buildNotification(ALERT),
    });
    const { emitInBackground, emitInForeground, subscribeToTaps } =
      setUpNotifier();
    const listener = jest.fn();
    await emitInBackground(EventType.PRESS);
    subscribeToTaps(listener)();
    subscribeToTaps(listener);
    emitInForeground(EventType.PRESS);
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a tap on a later notification with the same id', () => {
    const { emitInForeground, subscribeToTaps } = setUpNotifier();
    const listener = jest.fn();
    subscribeToTaps(listener);
    emitInForeground(EventType.PRESS);
    emitInForeground(EventType.PRESS, { ...ALERT, fireAt: ALERT.fireAt + 1 });
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('keeps the background task alive until the delivery handler completes', async () => {
    const { emitInBackground, setDeliveryHandler } = setUpNotifier();
    const onComplete = jest.fn();
    setDeliveryHandler(() => flushPromises().then(onComplete));
    await emitInBackground(EventType.DELIVERED);
    expect(onComplete).toHaveBeenCalled();
  });

  test('does not run the delivery handler when a trigger is created', async () => {
    const { emitInBackground, setDeliveryHandler } = setUpNotifier();
    const handler = jest.fn();
    setDeliveryHandler(handler);
    await emitInBackground(EventType.TRIGGER_NOTIFICATION_CREATED);
    expect(handler).not.toHaveBeenCalled();
  });
});

test('requestPermission asks for alerts and sounds', async () => {
  await setUpNotifier().requestPermission();
  expect(notifee.requestPermission).toHaveBeenCalledWith({
    alert: true,
    sound: true,
    badge: false,
  });
});

test('listPendingNotifications returns ids and times', async () => {
  native.getTriggerNotifications.mockResolvedValue([
    { notification: buildNotification(ALERT) },
  ]);
  expect(await setUpNotifier().listPendingNotifications()).toEqual([
    { id: ALERT.id, fireAt: ALERT.fireAt },
  ]);
});

test('cancelNotifications cancels only triggers', async () => {
  const cancelTriggers = jest.spyOn(notifee, 'cancelTriggerNotifications');
  await setUpNotifier().cancelNotifications(['a']);
  expect(cancelTriggers).toHaveBeenCalledWith(['a']);
});

test('cancelAllNotifications cancels pending and displayed notifications', async () => {
  await setUpNotifier().cancelAllNotifications();
  expect(native.cancelAllNotifications).toHaveBeenCalled();
});

test("openNotificationSettings opens the app's notification page", async () => {
  await setUpNotifier().openNotificationSettings();
  expect(openSettings).toHaveBeenCalledWith('notifications');
});
