import type { Period } from '@tender/models';
import dayjs from 'dayjs';

/** Whole days in the device's zone, both included. Null leaves that end open. */
export interface Days {
  first: Date | null;
  last: Date | null;
}

const calendar =
  (unit: 'month' | 'year', back: number) =>
  (now: number): Days => {
    const within = dayjs(now).subtract(back, unit);
    return { first: within.startOf(unit).toDate(), last: within.endOf(unit).toDate() };
  };

export const periodPresets = {
  'Last 12 months': (now: number): Days => ({
    first: dayjs(now).subtract(1, 'year').add(1, 'day').toDate(),
    last: new Date(now),
  }),
  'This month': calendar('month', 0),
  'Last month': calendar('month', 1),
  'This year': calendar('year', 0),
  'Last year': calendar('year', 1),
  'All time': (): Days => ({ first: null, last: null }),
};
export type PeriodPreset = keyof typeof periodPresets;

export interface PeriodChoice extends Days {
  /** None where the dates are set one by one. */
  preset?: PeriodPreset;
  error?: string;
  choose: (preset: PeriodPreset) => void;
  setDays: (days: Partial<Days>) => void;
}

export function periodOf({ first, last }: Days): Period {
  return {
    from: first ? dayjs(first).startOf('day').toISOString() : undefined,
    before: last ? dayjs(last).add(1, 'day').startOf('day').toISOString() : undefined,
  };
}

export const isBackwards = ({ first, last }: Days): boolean =>
  first !== null && last !== null && dayjs(last).isBefore(first, 'day');
