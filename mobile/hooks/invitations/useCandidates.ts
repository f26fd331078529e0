import type { Contact, ListedSupplier, SuggestionReason } from '@tender/models';
import { useState } from 'react';

import { useContacts } from '@/hooks/contacts/useContacts';
import { useRemote } from '@/hooks/core/useRemote';
import { useDirectory, type SupplierDirectory } from '@/hooks/suppliers/useSuppliers';
import { supplierCalls } from '@/services/entities/suppliers';
import type { SupplierList } from '@/utils/supplierLists';
import type { Feed } from '@/utils/viewState';

import { contactPick, distinct, supplierPick, type InvitePick } from './picks';

export type Candidate = InvitePick & { group: string } & (
    { contact: Contact } | { supplier: ListedSupplier & { reasons?: SuggestionReason[] } }
  );

export const isInvited = (candidate: Candidate): boolean =>
  Boolean('contact' in candidate ? candidate.contact.invited : candidate.supplier.invited);

interface Candidates {
  feed: Feed<Candidate>;
  directory: SupplierDirectory;
  /** Set to show one of the two lists alone. */
  only: SupplierList | undefined;
  setOnly: (list: SupplierList | undefined) => void;
}

const under = (group: string, suppliers: ListedSupplier[]): Candidate[] =>
  suppliers.map((supplier) => ({ ...supplierPick(supplier), group, supplier }));

/** Whom a buyer can invite, as one list: her contacts, then the suggestions, then the rest of the directory. */
export function useCandidates(tenderId: string): Candidates {
  const [only, setOnly] = useState<SupplierList>();
  const directory = useDirectory(tenderId);
  const book = useContacts(directory.search.q, tenderId);
  const suggestions = useRemote(supplierCalls.suggested(tenderId)).data?.items ?? [];

  // A contact has neither a category nor a rating to be filtered by.
  const hasBook = only !== 'directory' && !directory.category && !directory.minRating;
  const isBookUnfinished = book.data === undefined ? !book.failure : book.hasMore;
  const hasDirectory = only !== 'mine' && !(hasBook && isBookUnfinished);

  const mine = book.items.map((contact): Candidate => ({ ...contactPick(contact), group: 'My suppliers', contact }));
  const listed = [
    ...under('Suggested for this tender', directory.isFiltered ? [] : suggestions),
    ...under('From the directory', directory.feed.items),
  ];
  const last = hasDirectory ? directory.feed : book;
  const items = distinct([...(hasBook ? mine : []), ...(hasDirectory ? listed : [])]);
  return {
    feed: { ...last, items, failure: last.failure ?? book.failure },
    directory: {
      ...directory,
      filter(change) {
        if (only === 'mine') setOnly(undefined);
        directory.filter(change);
      },
    },
    only,
    setOnly(list) {
      if (list === 'mine') directory.filter({ category: undefined, minRating: undefined });
      setOnly(list);
    },
  };
}
