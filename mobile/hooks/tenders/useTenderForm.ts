import type { Currency, OwnTenderDetail, Terms } from '@tender/models';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { useItemList, type ItemListDraft, type ItemSave } from '@/hooks/items/useItemList';
import { tenderCalls } from '@/services/entities/tenders';
import { moveNewFilesTo } from '@/stores/unsentFiles';
import { keepForm, useUnsentForms } from '@/stores/unsentForms';
import { moveNewLinesTo } from '@/stores/unsentItems';
import { Failure } from '@/utils/failure';

import {
  tenderFormSchema,
  tenderFormValues,
  type Intent,
  type TenderFormOutput,
  type TenderFormValues,
} from './tenderFormValues';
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

interface Saved {
  tender: OwnTenderDetail;
  intent: Intent;
}

const confirmations = { draft: 'Draft saved', publish: 'Tender published', edit: 'Changes saved' };

const formName = (id = 'new'): string => `tender ${id}`;

/** What the form of a new tender still holds unsent goes on under the draft's id. */
async function createDraft(formId: string, terms: Terms, saveId: string): Promise<OwnTenderDetail> {
  const typed = (): object | undefined => useUnsentForms.getState().forms[formName()];
  const sent = typed();
  const draft = await tenderCalls.create(formId, terms, { saveId });
  if (typed() !== sent) keepForm(formName(draft.id), typed());
  keepForm(formName());
  moveNewFilesTo(draft.id);
  moveNewLinesTo(draft.id);
  return draft;
}

/** The items go first, as the server holds the quantity at one lot for as long as there are any. */
async function saveEdits(
  stored: OwnTenderDetail,
  changed: Partial<TenderFormOutput>,
  saveId: string,
  items?: ItemSave,
): Promise<OwnTenderDetail> {
  const tender = items ? keepTender(await items.send(stored, saveId)) : stored;
  const edits = { ...changed, intent: undefined, deadline: tender.status === 'draft' ? changed.deadline : undefined };
  return keepTender(await tenderCalls.edit(tender.id, edits, { saveId, replaces: tender.version }));
}

/** The tender and its items are saved, then its files change, and only then is it published. A retry carries on with the same draft. */
export function useTenderForm(existing: OwnTenderDetail | undefined, onSaved: (saved: Saved) => void): TenderForm {
  const [id, setId] = useState(existing?.id);
  const [formId] = useState(randomUUID);
  const stored = useTender<OwnTenderDetail>(existing ? undefined : id).data ?? existing;
  const files = useFileQueue(id, stored?.attachments ?? []);
  const list = useItemList(stored);

  async function saveNew(terms: Terms, saveId: string, items?: ItemSave): Promise<OwnTenderDetail> {
    const draft = keepTender(await createDraft(entry.form.getValues('formId'), terms, saveId));
    setId(draft.id);
    return items ? keepTender(await items.send(draft, saveId)) : draft;
  }

  async function send({ intent, ...terms }: TenderFormOutput, changed: Partial<TenderFormOutput>): Promise<Saved> {
    const items = list.beginSave();
    const { saveId, finish } = files.beginSave();
    const { quantity, unit, partialBids } = terms;
    // A tender that loses its list takes these from the form, typed anew or not.
    const edits = items && !list.hasItems ? { ...changed, quantity, unit, partialBids } : changed;
    const tender = await (stored ? saveEdits(stored, edits, saveId, items) : saveNew(terms, saveId, items));
    const itemsUndone = items?.finish(tender.id);
    const isDraft = tender.status === 'draft';
    const filesUndone = await finish({
      tenderId: tender.id,
      owner: { ownerType: 'tender', ownerId: tender.id },
      attached: tender.attachments,
      onAttached: (attachments) => keepTender({ ...tender, attachments }),
      replaces: tender.version,
    });
    const undone = filesUndone ?? itemsUndone;
    if (undone) throw new Failure('refused', `The terms are saved${isDraft ? ' as a draft' : ''}, but ${undone}`);
    // It is published already if only the answer to an earlier try was lost.
    if (intent !== 'publish' || !isDraft) return { tender, intent };
    return { tender: keepTender(await tenderCalls.publish(tender)), intent };
  }

  const entry: TenderForm['entry'] = useEntry({
    schema: tenderFormSchema(list.hasItems),
    initial: tenderFormValues(formId, existing),
    keepAs: formName(id),
    keepOnlyChanged: id !== undefined,
    neverKeep: ['intent'],
    staysForMore: true,
    send,
    done: ({ intent }) => confirmations[intent],
    onDone: onSaved,
  });

  return {
    entry: {
      ...entry,
      failure: list.isMended(entry.failure) ? undefined : entry.failure,
      discard: files.discardWith(list.discardWith(entry.discard)),
    },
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
