import { createEvents } from './events';

export function createTestDevice() {
  const events = createEvents();
  const device = {
    online: true,
    inForeground: true,
    screenHolds: 0,
    vibrations: [],
    settingsOpened: 0,
    onForeground: events.on('foreground'),
    onBackground: events.on('background'),
    isInForeground: () => device.inForeground,
    keepScreenOn() {
      device.screenHolds += 1;
      return () => void (device.screenHolds -= 1);
    },
    isOnline: async () => device.online,
    region: () => ({ locale: 'en-US', uses24HourClock: false, firstWeekday: 7 }),
    vibrate: (feel) => void device.vibrations.push(feel),
    openSettings: async () => void (device.settingsOpened += 1),
    foreground() {
      device.inForeground = true;
      events.emit('foreground');
    },
    background() {
      device.inForeground = false;
      events.emit('background');
    },
    kill() {
      events.clear();
      Object.assign(device, { inForeground: true, screenHolds: 0 });
    },
  };
  return device;
}
