import type { Currency, OwnTenderDetail } from '@tender/models';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry, type EntryBasis } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { useEditsOfOriginal } from '@/hooks/corrections/useUnsentEdits';
import { useItemList, type ItemListDraft } from '@/hooks/items/useItemList';
import type { Write } from '@/services/core/attempts';
import { read } from '@/services/core/calls';
import { draftName } from '@/services/core/drafts';
import { writer } from '@/services/core/writes';
import { NEW_TENDER, tenderCalls } from '@/services/entities/tenders';

import { newTenderFields, storedTenderFields } from './tenderFields';
import {
  tenderFormSchema,
  tenderFormValues,
  type Intent,
  type TenderFormOutput,
  type TenderFormValues,
} from './tenderFormValues';
import { saveTender, type Saved } from './tenderSaving';
import { keepTender, useTender } from './useTender';

interface TenderForm {
  entry: Entry<TenderFormValues, TenderFormOutput>;
  files: FileQueue;
  list: ItemListDraft;
  currencies: Currency[];
  isPublished: boolean;
  save: (intent: Intent) => void;
  /** That of the last `save`. */
  intent: Intent;
}

type TenderBasis = EntryBasis<TenderFormValues, TenderFormOutput, Saved>;

const confirmations = { draft: 'Draft saved', publish: 'Tender published', edit: 'Changes saved' };

/** The form of a new tender goes on with the draft that it made, whenever that is confirmed. */
function useTenderId(existingId: string | undefined): [id: string | undefined, latest: () => string | undefined] {
  const [id, setId] = useState(existingId);
  const latest = useRef(id);
  useEffect(() => {
    if (id) return;
    function follow({ subject }: Write, answer: unknown): void {
      if (subject === NEW_TENDER) setId((latest.current = keepTender(answer as OwnTenderDetail).id));
    }
    writer.outcomes.on('confirmed', follow);
    return () => void writer.outcomes.off('confirmed', follow);
  }, [id]);
  return [id, () => latest.current];
}

export function useTenderForm(existing: OwnTenderDetail | undefined, onSaved: (saved: Saved) => void): TenderForm {
  const [id, latestId] = useTenderId(existing?.id);
  const stored = useTender<OwnTenderDetail>(existing ? undefined : id).data ?? existing;
  const files = useFileQueue(id, stored?.attachments ?? []);
  const list = useItemList(stored);
  useEditsOfOriginal(stored);

  const over = (tender: OwnTenderDetail | undefined): TenderBasis => ({
    initial: tenderFormValues(tender),
    fields: tender ? storedTenderFields : newTenderFields,
    send: (output, options, changed) =>
      saveTender(tender, { output, options, changed, items: list.beginSave(), files: files.beginSave() }),
  });

  async function reread(): Promise<TenderBasis | undefined> {
    const madeId = latestId();
    const now = madeId ? keepTender(await read(tenderCalls.one<OwnTenderDetail>(madeId))) : undefined;
    // What was typed for a draft is not laid over a tender that has been published meanwhile.
    return now?.status === (stored?.status ?? 'draft') ? over(now) : undefined;
  }

  const entry = useEntry({
    ...over(stored),
    reread,
    schema: tenderFormSchema(list.hasItems),
    keepAs: draftName('tender', id),
    neverKeep: ['intent'],
    parts: [list, files],
    staysForMore: true,
    done: ({ intent }) => confirmations[intent],
    onDone: onSaved,
  });

  return {
    entry: { ...entry, failure: list.isMended(entry.failure) ? undefined : entry.failure },
    files,
    list,
    currencies: useRemote(tenderCalls.currencies).data?.items ?? [],
    isPublished: stored?.status === 'published',
    intent: useWatch({ control: entry.form.control, name: 'intent' }),
    save(intent) {
      entry.form.setValue('intent', intent);
      void entry.run();
    },
  };
}
