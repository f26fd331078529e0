/** Making a format costs far more than using one. */
const formats = new Map<string, Intl.DateTimeFormat>();

/** Such as "8 Mar 2027, 13:00 CET". */
export function timeWithZone(time: number, zone: string | null): string {
  const timeZone = zone?.toLowerCase() ?? 'utc';
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    });
  formats.set(timeZone, format);
  return format.format(time);
}
