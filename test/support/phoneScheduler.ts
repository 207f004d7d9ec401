import { createScheduler } from '@/platform/reminders/scheduler';
import { createNotificationSystem } from '@/test/doubles/expoNotifications';

import { createPhone } from './phone';

let mockSystem;
export const mockOpenExactAlarmSetting = jest.fn();

jest.mock('expo-notifications', () => jest.requireActual('@/test/doubles/expoNotifications'));
jest.mock('@/modules/tinroof-system/androidSystem', () => ({
  androidSystem: {
    canScheduleExactAlarms: () => mockSystem.canScheduleExactAlarms,
    openExactAlarmSetting: () => mockOpenExactAlarmSetting(),
  },
}));

/** Starts a new process: a new instance of the real `Scheduler` adapter, and the app on it. */
export function startProcess(phone) {
  mockSystem.isInForeground = true;
  phone.adapters.scheduler = createScheduler(phone.clock);
  return phone.launch();
}

export async function killProcess(phone) {
  await phone.archive.flush();
  phone.kill();
  mockSystem.killProcess();
}

export async function launchWithPhoneScheduler() {
  const phone = createPhone();
  mockSystem = createNotificationSystem(phone.clock);
  await startProcess(phone);
  return { phone, system: mockSystem };
}
