import {
  counted,
  isolated,
  MAX_INVITATIONS_PER_CALL,
  type Contact,
  type OwnTender,
  type OwnTenderDetail,
} from '@tender/models';

import { useFeed } from '@/hooks/core/useFeed';
import { useKept } from '@/hooks/core/useKept';
import { useSearch, type Search } from '@/hooks/core/useSearch';
import { useTask } from '@/hooks/core/useTask';
import { inviteeCalls } from '@/services/entities/invitees';
import { tenderCalls } from '@/services/entities/tenders';
import { batchesOf } from '@/utils/batches';
import { Failure, isFailure, problemIn } from '@/utils/failure';
import { reportUnless } from '@/utils/report';
import { toastSuccess } from '@/utils/toast';
import type { Feed, Task } from '@/utils/viewState';

import { contactPick, deletedAmong, distinct, invitedAmong, picksFromEarlier, type InvitePick } from './picks';

export interface Inviting {
  /** The latest first. They stay picked through any search, and a restart. */
  picks: InvitePick[];
  add: (picks: InvitePick[]) => void;
  drop: (picks: InvitePick[]) => void;
  /** Picks contacts that were just saved, but for those already invited. */
  addSaved: (contacts: Contact[]) => void;
  /** Keeps a pick true to its contact after that was edited or deleted. */
  followContact: (id: string, changed?: Contact) => void;
  pickFrom: Task<[earlierTenderId: string]>;
  send: Task;
}

export function useInviting({ id: tenderId, status }: OwnTenderDetail, onSent: () => void): Inviting {
  const draft = `picks ${tenderId}`;
  const [picks, changePicks] = useKept<InvitePick[]>(draft, []);
  const add = (more: InvitePick[]): void => changePicks((current) => distinct([...more, ...current]));
  function drop(unwanted: InvitePick[]): void {
    const ids = new Set(unwanted.map(({ id }) => id));
    changePicks((current) => current.filter(({ id }) => !ids.has(id)));
  }

  function addSaved(contacts: Contact[]): void {
    const saved = contacts.map(contactPick);
    add(saved);
    // If this fails they stay picked, which is harmless: the server invites nobody twice.
    invitedAmong(saved, tenderId).then(drop, reportUnless(isFailure));
  }

  function followContact(id: string, changed?: Contact): void {
    const before = picks.filter(({ contactId }) => contactId === id);
    drop(before);
    if (changed && before.length > 0) add([contactPick(changed)]);
  }

  async function pickFrom(earlierId: string): Promise<void> {
    const earlier = await picksFromEarlier(earlierId, tenderId);
    if (earlier.length === 0) throw new Failure('refused', 'That tender has no invited suppliers left to add.');
    add(earlier);
    toastSuccess(`Picked ${counted(earlier.length, 'supplier')}`);
  }

  async function dropDeleted(error: unknown): Promise<never> {
    const deleted = problemIn(error)?.code === 'not_found' ? await deletedAmong(picks) : [];
    if (deleted.length === 0) throw error;
    drop(deleted);
    const names = deleted.map(({ name }) => isolated(name)).join(', ');
    throw new Failure('refused', `No longer in My suppliers, and so unpicked: ${names}. Send again for the rest.`);
  }

  /** Says what came of it. */
  async function send(): Promise<string> {
    let byHand = 0;
    for (const batch of batchesOf(picks, MAX_INVITATIONS_PER_CALL)) {
      const contactIds = batch.flatMap(({ contactId }) => contactId ?? []);
      const supplierIds = batch.filter(({ contactId }) => !contactId).map(({ id }) => id);
      const { items } = await inviteeCalls
        .invite(tenderId, { contactIds, supplierIds }, { drafts: [{ name: draft, values: { value: batch } }] })
        .catch(dropDeleted);
      byHand += items.filter(({ url }) => url).length;
      drop(batch);
    }
    if (status === 'draft') return `Added ${counted(picks.length, 'supplier')} to the draft`;
    return byHand > 0
      ? `${counted(byHand, 'invitation')} ready for you to send`
      : `Invited ${counted(picks.length, 'supplier')}`;
  }

  return {
    picks,
    add,
    drop,
    addSaved,
    followContact,
    pickFrom: useTask(pickFrom, { toast: true, readOnly: true }),
    send: useTask(send, { toast: true, done: (outcome) => outcome, onDone: onSent }),
  };
}

export function useEarlierTenders(): { feed: Feed<OwnTender>; search: Search } {
  const search = useSearch();
  return { feed: useFeed(tenderCalls.own({ q: search.q })), search };
}
