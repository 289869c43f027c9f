import dayjs from 'dayjs';

/** Returns local midnight of a `YYYY-MM-DD` date, or now for null. `new Date(value)` would read it as UTC. */
export function parseLocalDate(value: string | null): Date {
  return dayjs(value ?? undefined).toDate();
}

export function formatLocalDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}
