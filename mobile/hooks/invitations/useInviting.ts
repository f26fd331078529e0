import { counted, MAX_INVITATIONS_PER_CALL, MAX_PAGE, type OwnTender, type Suggestion } from '@tender/models';
import { useState } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useRemote } from '@/hooks/core/useRemote';
import { useSearch, type Search } from '@/hooks/core/useSearch';
import { useTask } from '@/hooks/core/useTask';
import { read } from '@/services/core/calls';
import { invitationCalls } from '@/services/entities/invitations';
import { supplierCalls } from '@/services/entities/suppliers';
import { tenderCalls } from '@/services/entities/tenders';
import { Failure } from '@/utils/failure';
import { toastSuccess } from '@/utils/toast';
import type { Feed, Task } from '@/utils/viewState';

export interface Inviting {
  suggestions: Suggestion[];
  /** The names of the picked suppliers, by id. They stay picked through any search. */
  picked: ReadonlyMap<string, string>;
  toggle: (supplier: { id: string; orgName: string }) => void;
  /** Picks those who were invited to an earlier tender, and are not yet invited to this one. */
  pickFrom: Task<[earlierTenderId: string]>;
  send: Task;
}

export function useInviting(tenderId: string, onSent: () => void): Inviting {
  const [picked, setPicked] = useState<ReadonlyMap<string, string>>(new Map());

  async function pickFrom(invitedTo: string): Promise<void> {
    const earlier: [string, string][] = [];
    let cursor: string | undefined;
    do {
      const page = await read(supplierCalls.search({ invitedTo, tenderId }), { cursor, limit: MAX_PAGE });
      for (const { id, orgName, invited } of page.items) if (!invited) earlier.push([id, orgName]);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    if (earlier.length === 0) throw new Failure('refused', 'That tender has no invited suppliers left to add.');
    setPicked((current) => new Map([...current, ...earlier]));
    toastSuccess(`Picked ${counted(earlier.length, 'supplier')}`);
  }

  async function send(): Promise<number> {
    const ids = [...picked.keys()];
    for (let start = 0; start < ids.length; start += MAX_INVITATIONS_PER_CALL) {
      await invitationCalls.invite(tenderId, ids.slice(start, start + MAX_INVITATIONS_PER_CALL));
    }
    setPicked((current) => new Map([...current].filter(([id]) => !picked.has(id))));
    return ids.length;
  }

  return {
    suggestions: useRemote(supplierCalls.suggested(tenderId)).data?.items ?? [],
    picked,
    toggle: ({ id, orgName }) =>
      setPicked((current) => {
        const next = new Map(current);
        return next.delete(id) ? next : next.set(id, orgName);
      }),
    pickFrom: useTask(pickFrom, { toast: true, readOnly: true }),
    send: useTask(send, { toast: true, done: (count) => `Invited ${counted(count, 'supplier')}`, onDone: onSent }),
  };
}

export function useEarlierTenders(): { feed: Feed<OwnTender>; search: Search } {
  const search = useSearch();
  return { feed: useFeed(tenderCalls.own({ q: search.q })), search };
}
