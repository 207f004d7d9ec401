import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';

/** One short pulse. Android shows no banner for a notification without sound or vibration. */
export const VIBRATION_PATTERN_MS = [0, 120];

const hasChannels = Platform.OS === 'android';

export async function hasPermission(): Promise<boolean> {
  // On Android, `granted` can be true while notifications are disabled. `status` covers both.
  const { status } = await Notifications.getPermissionsAsync();
  const channel = hasChannels ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export async function requestPermission(channelName: string): Promise<boolean> {
  // Android shows no prompt until the app has a channel.
  if (hasChannels) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      vibrationPattern: VIBRATION_PATTERN_MS,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
  }
  return hasPermission();
}
