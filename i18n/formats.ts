import type { Region } from '@/ports/device';
import type { Instant, Seconds } from '@/types/units';

/** A time of day as the device writes it: "11:40 PM" or "23:40". */
export function clockText(moment: Date | Instant, { locale, uses24HourClock }: Region): string {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return new Date(moment).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });
}

/** A length of time: "0:07", "27:12" or "1:30:00". */
export function lengthText(length: Seconds): string {
  const whole = Math.round(length);
  const [hours, minutes, seconds] = [
    Math.floor(whole / 3600),
    Math.floor(whole / 60) % 60,
    whole % 60,
  ];
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}
