import { createEvents } from './events';

export function createTestDevice() {
  const events = createEvents();
  const device = {
    online: true,
    vibrations: [],
    settingsOpened: 0,
    onForeground: events.on('foreground'),
    onBackground: events.on('background'),
    isOnline: async () => device.online,
    region: () => ({ locale: 'en-US', uses24HourClock: false, firstWeekday: 7 }),
    vibrate: (feel) => void device.vibrations.push(feel),
    openSettings: async () => void (device.settingsOpened += 1),
    foreground: () => events.emit('foreground'),
    background: () => events.emit('background'),
    kill: events.clear,
  };
  return device;
}
