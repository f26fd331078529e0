export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const twoDigits = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
const datesByDay = new Map<number, string>();

/** The same as `Date.toISOString`, which a list of tenders or bids would spend a tenth of its time in. */
export function toTimestamp(time: number): string;
export function toTimestamp(time: number | null): string | null;
export function toTimestamp(time: number | null): string | null {
  if (time === null) return null;
  const day = Math.floor(time / DAY);
  let date = datesByDay.get(day);
  if (!date) {
    if (datesByDay.size > 10_000) datesByDay.clear();
    datesByDay.set(day, (date = new Date(time).toISOString().slice(0, -'00:00:00.000Z'.length)));
  }
  const sinceMidnight = Math.floor(time - day * DAY);
  const part = (unit: number): string | undefined => twoDigits[Math.floor(sinceMidnight / unit) % 60];
  return `${date}${part(HOUR)}:${part(MINUTE)}:${part(SECOND)}.${String(sinceMidnight % SECOND).padStart(3, '0')}Z`;
}

export function daysAfter(timestamp: string, days: number): string {
  return toTimestamp(Date.parse(timestamp) + days * DAY);
}
