import { lightFormat } from 'date-fns/lightFormat';

/** The local date, "YYYY-MM-DD". With no argument, today. */
export function localDate(moment: Date | number = Date.now()): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The month, "YYYY-MM", of a local date. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}
