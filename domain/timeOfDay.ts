import { lightFormat } from 'date-fns/lightFormat';

/** Returns `time`, as HH:mm, on an arbitrary local day that has no daylight saving transition. */
export function parseTimeOfDay(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2027, 0, 15, hour, minute);
}

export function formatTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
