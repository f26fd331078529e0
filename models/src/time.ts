export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toTimestamp(time: number): string;
export function toTimestamp(time: number | null): string | null;
export function toTimestamp(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function daysAfter(timestamp: string, days: number): string {
  return toTimestamp(Date.parse(timestamp) + days * DAY);
}
