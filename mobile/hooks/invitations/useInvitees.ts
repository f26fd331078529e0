import { useFocusEffect } from '@react-navigation/native';
import { isReminderDue, MINUTE, SECOND, type Invitee, type InviteePage } from '@tender/models';
import { useCallback } from 'react';

import { useClock } from '@/hooks/core/useClock';
import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { inviteeCalls } from '@/services/entities/invitees';
import { refreshAll } from '@/stores/cache';
import type { Feed, Task } from '@/utils/viewState';

export interface InviteList extends Feed<Invitee, InviteePage> {
  /** How many are invited or wait for Publish, once that is known. A revoked link is neither. */
  count: number | undefined;
}

/** Nothing announces what became of a mail, so the screen reads again, ever more rarely, while one is on its way. */
function useMailWatch(queued: number): void {
  useFocusEffect(
    useCallback(() => {
      if (queued === 0) return;
      let timer: ReturnType<typeof setTimeout>;
      function readAfter(pause: number): void {
        timer = setTimeout(() => {
          refreshAll();
          readAfter(Math.min(MINUTE, 2 * pause));
        }, pause);
      }
      readAfter(SECOND);
      return () => clearTimeout(timer);
    }, [queued]),
  );
}

export function useInvitees(tenderId: string | undefined): InviteList {
  const feed = useFeed(tenderId ? inviteeCalls.list(tenderId) : null);
  useMailWatch(feed.items.filter(({ mail }) => mail === 'queued').length);
  const totals = feed.data?.totals;
  return { ...feed, count: totals && Object.values(totals).reduce((sum, count) => sum + count) - totals.revoked };
}

export const useTakingOff = (id: string): Task =>
  useTask(() => inviteeCalls.takeOff(id), { toast: true, done: 'Taken off the draft' });

/** Whether several may be due a reminder. Rows that are not loaded yet are taken to be. */
export function useAreSeveralDue({ items, data }: InviteList): boolean {
  const undecided = data ? data.totals.sent + data.totals.viewed : 0;
  const loaded = items.filter(({ status }) => status === 'sent' || status === 'viewed');
  return useClock((now) => undecided - loaded.filter((one) => !isReminderDue(one, now)).length > 1);
}

export const useRemindingAll = (tenderId: string, onDone: () => void): Task =>
  useTask(() => inviteeCalls.remindAll(tenderId), { done: 'Reminders sent to those who were due one', onDone });
