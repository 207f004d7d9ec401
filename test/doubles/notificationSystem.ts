import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const IOS_MAX_PENDING = 64;
const INEXACT_ALARM_DELAY_MS = 20 * 60_000;
const isAndroid = Platform.OS === 'android';

/** The trigger's next date in the current time zone. Its `weekday` 1 is Sunday. */
function getTriggerDate(trigger, now) {
  if (trigger.type === 'date') return trigger.date;
  if (!(trigger.weekday >= 1 && trigger.weekday <= 7)) throw new RangeError('Invalid weekday');
  const date = new Date(now);
  date.setHours(trigger.hour, trigger.minute, 0, 0);
  while (date.getDay() + 1 !== trigger.weekday || date <= now) date.setDate(date.getDate() + 1);
  return date.getTime();
}

/** The native side of expo-notifications 57, on the platform of the jest preset. */
export class NotificationSystem {
  /** `{ request, scheduledAt, dueAt }` by identifier. */
  pending = new Map();
  channels = new Map();
  /** `{ request, date, hasSound, hasBanner }` for each displayed notification. */
  displayed = [];
  permission = 'undetermined';
  promptResponse = 'granted';
  promptCount = 0;
  canScheduleExactAlarms = true;

  // Process state, which `killProcess` clears.
  events = new EventEmitter();
  handler = null;
  lastResponse = null;
  isInForeground = true;

  constructor(clock) {
    this.clock = clock;
  }

  showPrompt() {
    if (isAndroid && this.channels.size === 0) return;
    this.promptCount += 1;
    this.permission = this.promptResponse;
  }

  scheduleRequest(request) {
    const scheduledAt = this.clock.now();
    const triggerDate = getTriggerDate(request.trigger, scheduledAt);
    if (triggerDate <= scheduledAt && !isAndroid) throw new Error('Time interval must be positive');
    this.pending.delete(request.identifier);
    if (triggerDate <= scheduledAt || (!isAndroid && this.pending.size >= IOS_MAX_PENDING)) return;
    const dueAt = triggerDate + (this.canScheduleExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS);
    this.pending.set(request.identifier, { request, scheduledAt, dueAt });
  }

  /** Only an iOS weekly trigger follows a time zone change. The others are fixed instants. */
  getDueAt({ request, scheduledAt, dueAt }) {
    return isAndroid ? dueAt : getTriggerDate(request.trigger, scheduledAt);
  }

  /** Advances the clock to the earliest pending request, and fires it. */
  async advanceToNextFiring() {
    const [entry] = [...this.pending.values()].sort((a, b) => this.getDueAt(a) - this.getDueAt(b));
    const { request } = entry;
    this.clock.advance(this.getDueAt(entry) - this.clock.now());
    this.pending.delete(request.identifier);
    if (request.trigger.type === 'weekly') this.scheduleRequest(request);

    const notification = { request, date: isAndroid ? this.clock.now() : this.clock.now() / 1000 };
    let behavior = { shouldShowBanner: true, shouldPlaySound: true };
    if (this.isInForeground) {
      this.events.emit('received', notification);
      behavior = await this.handler?.handleNotification(notification);
    }
    if (behavior) this.displayed.push({ ...notification, ...this.getEffects(request, behavior) });
  }

  /** An omitted `sound` means the default sound, in both the content and the channel. */
  getEffects({ content, trigger }, { shouldShowBanner, shouldPlaySound }) {
    const hasContentSound = content.sound !== false;
    if (!isAndroid) {
      return { hasSound: shouldPlaySound && hasContentSound, hasBanner: shouldShowBanner };
    }
    const channel = this.channels.get(trigger.channelId);
    const hasSound = shouldPlaySound && (hasContentSound || channel?.sound !== null);
    const hasVibration = shouldPlaySound && Boolean(channel?.vibrationPattern);
    return { hasSound, hasBanner: shouldShowBanner && (hasSound || hasVibration) };
  }

  /** One tap is both emitted and stored as `lastResponse`. */
  tapNotification(notification = this.displayed.at(-1), action = DEFAULT_ACTION_IDENTIFIER) {
    this.lastResponse = { actionIdentifier: action, notification };
    this.events.emit('response', this.lastResponse);
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  killProcess() {
    this.events.removeAllListeners();
    Object.assign(this, { handler: null, lastResponse: null, isInForeground: false });
  }
}
