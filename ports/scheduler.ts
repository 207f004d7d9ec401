import type { Reminder, ReminderTarget } from '@/types/reminder';
import type { Instant } from '@/types/units';

import type { Unsubscribe } from './listener';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationTap {
  /** Identifies one firing of one notification. It differs for each week of a weekly reminder. */
  firingId: string;
  /** The target that the notification displayed, even if the reminder was edited afterwards. */
  target: ReminderTarget;
  /** When the adapter received the tap, which can be before the app has finished launching. */
  receivedAt: Instant;
}

/** Delivery accuracy. Android is `inexact` until the user grants the exact-alarm permission. */
export type Delivery = { kind: 'exact' | 'whileOpen' } | { kind: 'inexact'; openSetting(): void };

/** Soundless local notifications. */
export interface Scheduler {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Android's settings display `channelName`. */
  requestPermission(channelName: string): Promise<boolean>;
  getDelivery(): Delivery;
  /** Idempotent: a second call replaces the notifications and returns the same IDs. */
  schedule(reminder: Reminder, text: NotificationText): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Emitted when a notification fires with the app in the foreground. */
  onDue(listener: () => void): Unsubscribe;
  /** Also emits the tap that launched the app. One tap can be emitted more than once. */
  onTap(listener: (tap: NotificationTap) => void): Unsubscribe;
}
