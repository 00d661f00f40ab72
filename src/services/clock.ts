import { lightFormat } from 'date-fns/lightFormat';

/** The local time of day, "HH:mm". */
export function localTime(moment: Date | number | string): string {
  return lightFormat(moment, 'HH:mm');
}

/** "HH:mm" in the form of the device's clock. */
export function timeInWords(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}
