import { DAY, HOUR, MINUTE, SECOND } from '@tender/models';
import dayjs from 'dayjs';

type Time = string | number;

let zoneFormat: Intl.DateTimeFormat | undefined;

/** The reader's zone at that time, such as CET or GMT-8. */
function zoneName(time: Time): string {
  zoneFormat ??= new Intl.DateTimeFormat('en-GB', { hour: 'numeric', hour12: false, timeZoneName: 'short' });
  return zoneFormat.format(new Date(time)).replace(/^\S+\s/, '');
}

export const dayText = (time: Time): string => dayjs(time).format('D MMM YYYY');
export const clockText = (time: Time): string => `${dayjs(time).format('HH:mm')} ${zoneName(time)}`;
export const momentText = (time: Time): string => `${dayText(time)}, ${clockText(time)}`;
export const exactMomentText = (time: Time): string =>
  `${dayjs(time).format('D MMM YYYY, HH:mm:ss')} ${zoneName(time)}`;

/** The month in UTC: a review's public date is the first of its month there, which is still the month before in America. */
export const monthText = (timestamp: string): string =>
  dayjs(timestamp.slice(0, 'YYYY-MM-DD'.length)).format('MMMM YYYY');

export function timeLeftText(left: number): string {
  if (left <= 0) return 'Ended';
  const parts = (large: number, largeName: string, small: number, smallName: string): string =>
    `${Math.floor(left / large)} ${largeName} ${Math.floor((left % large) / small)} ${smallName} left`;
  if (left >= DAY) return parts(DAY, 'd', HOUR, 'h');
  return left >= HOUR ? parts(HOUR, 'h', MINUTE, 'min') : parts(MINUTE, 'min', SECOND, 's');
}
