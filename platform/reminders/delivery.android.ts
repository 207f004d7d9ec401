import { androidSystem } from '@/modules/tinroof-system/androidSystem';
import type { Delivery } from '@/ports/scheduler';

/** Without the exact-alarm permission, expo-notifications silently falls back to inexact alarms. */
export function getDelivery(): Delivery {
  if (androidSystem.canScheduleExactAlarms()) return { kind: 'exact' };
  return { kind: 'inexact', openSetting: () => androidSystem.openExactAlarmSetting() };
}
