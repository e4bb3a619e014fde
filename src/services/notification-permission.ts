import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { NotifierStatus } from '../../libs/platform';
import { runPermissionPrompt } from './app-state';

/** Android reports DENIED both before the first prompt and after a refusal; this key separates them. */
const PROMPT_SHOWN_KEY = 'notificationPromptShown';
const FIRST_API_LEVEL_WITH_PROMPT = 33;

export function isAuthorized({
  authorizationStatus,
}: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export function isExactAlarmMissing(settings: NotificationSettings): boolean {
  return (
    Platform.OS === 'android' &&
    settings.android.alarm === AndroidNotificationSetting.DISABLED
  );
}

async function canShowPrompt({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT &&
      (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) === null
    );
  }
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
}

async function getPermission(
  settings: NotificationSettings,
): Promise<NotifierStatus['permission']> {
  if (isAuthorized(settings)) {
    return 'granted';
  }
  return (await canShowPrompt(settings)) ? 'undetermined' : 'denied';
}

export async function getStatus(): Promise<NotifierStatus> {
  const settings = await notifee.getNotificationSettings();
  return {
    permission: await getPermission(settings),
    isExactAlarmMissing: isExactAlarmMissing(settings),
    isBatteryOptimized:
      Platform.OS === 'android' &&
      (await notifee.isBatteryOptimizationEnabled()),
  };
}

export async function requestPermission(): Promise<void> {
  await runPermissionPrompt(() =>
    notifee.requestPermission({ alert: true, sound: true, badge: false }),
  );
  if (Platform.OS === 'android') {
    await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  }
}
