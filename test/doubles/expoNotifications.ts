// Replaces the expo-notifications module, and delegates to the current `NotificationSystem`.
import { NotificationSystem } from './notificationSystem';

export { DEFAULT_ACTION_IDENTIFIER } from './notificationSystem';

let system;

export function createNotificationSystem(clock) {
  system = new NotificationSystem(clock);
  return system;
}

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly' };

export const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});
export const requestPermissionsAsync = async () => system.showPrompt();

export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
/** Android keeps the settings of an existing channel. */
export const setNotificationChannelAsync = async (id, channel) =>
  system.channels.set(id, system.channels.get(id) ?? channel);

export const scheduleNotificationAsync = async (request) => system.scheduleRequest(request);
export const cancelScheduledNotificationAsync = async (id) => system.pending.delete(id);
export const getAllScheduledNotificationsAsync = async () =>
  [...system.pending.values()].map(({ request }) => request);

export const setNotificationHandler = (handler) => void (system.handler = handler);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);
export const addNotificationReceivedListener = (listener) =>
  system.addListener('received', listener);
export const addNotificationResponseReceivedListener = (listener) =>
  system.addListener('response', listener);
