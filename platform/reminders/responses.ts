import * as Notifications from 'expo-notifications';

import type { Clock } from '@/ports/clock';
import type { NotificationTap, Scheduler } from '@/ports/scheduler';
import { reminderTargetSchema } from '@/types/reminder';
import type { Instant } from '@/types/units';

/** Returns null unless the response is the default action on one of the app's own reminders. */
function parseTap(
  { actionIdentifier, notification }: Notifications.NotificationResponse,
  receivedAt: Instant,
): NotificationTap | null {
  const { identifier, content, trigger } = notification.request;
  // On Android, the library reports a launch intent with FCM extras as a response to a push.
  const isLocal = trigger !== null && 'type' in trigger && trigger.type !== 'push';
  const isDefaultAction = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  const target = reminderTargetSchema.safeParse(content.data?.target).data;
  if (!isLocal || !isDefaultAction || !target) return null;
  return { firingId: `${identifier}@${notification.date}`, target, receivedAt };
}

/** Subscribes immediately and buffers the launch tap, so its `receivedAt` predates a slow launch. */
export function subscribeToResponses(clock: Clock): Scheduler['onTap'] {
  let bufferedTap: NotificationTap | null = null;
  let tapListener: ((tap: NotificationTap) => void) | null = null;

  function handleResponse(response: Notifications.NotificationResponse): void {
    // The library returns its last response until it is cleared.
    Notifications.clearLastNotificationResponse();
    const tap = parseTap(response, clock.now());
    if (!tap) return;
    if (tapListener) tapListener(tap);
    else bufferedTap = tap;
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return (listener) => {
    tapListener = listener;
    if (bufferedTap) listener(bufferedTap);
    bufferedTap = null;
    return () => {
      tapListener = null;
    };
  };
}
