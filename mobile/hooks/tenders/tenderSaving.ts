import type { OwnTenderDetail } from '@tender/models';

import type { FileSave } from '@/hooks/attachments/useFileSaving';
import type { ItemSave } from '@/hooks/items/itemSaving';
import { draftName } from '@/services/core/drafts';
import { drafts, type WriteOptions } from '@/services/core/writes';
import { tenderCalls, tenderDraftKinds } from '@/services/entities/tenders';
import { forgetFiles } from '@/stores/unsentFiles';
import { Failure } from '@/utils/failure';
import { only } from '@/utils/fieldRules';

import type { Intent, TenderFormOutput } from './tenderFormValues';
import { keepTender } from './useTender';

export interface Saved {
  tender: OwnTenderDetail;
  intent: Intent;
}

/** What one press of a button sends. */
export interface TenderSave {
  output: TenderFormOutput;
  changed: string[];
  options: WriteOptions;
  items: ItemSave | undefined;
  files: FileSave;
}

function unfinishedOf(intent: Intent, isMoreToSave: boolean): string | undefined {
  if (intent === 'publish') return 'Saving the tender went through, but it is not published yet.';
  if (isMoreToSave) return 'Saving the tender went through in part. Open it to save the rest.';
  return undefined;
}

async function saveTerms(stored: OwnTenderDetail | undefined, save: TenderSave): Promise<OwnTenderDetail> {
  const { output, changed, items, files } = save;
  const { intent, ...terms } = output;
  const { saveId } = files;
  const options = {
    ...save.options,
    saveId,
    unfinished: unfinishedOf(intent, files.hasWork || (!stored && items !== undefined)),
  };
  if (!stored) {
    const draft = keepTender(await tenderCalls.create(terms, options));
    return items ? keepTender(await items.send(draft, saveId)) : draft;
  }

  // The items go first, as the server holds the quantity at one lot for as long as there are any.
  const tender = items ? keepTender(await items.send(stored, saveId)) : stored;
  // A tender that loses its list takes these from the form, typed anew or not.
  const freed = stored.itemCount > 0 && tender.itemCount === 0 ? ['quantity', 'unit', 'partialBids'] : [];
  const names = [...changed, ...freed].filter((name) => name !== 'deadline' || tender.status === 'draft');
  return keepTender(await tenderCalls.edit(tender.id, only(terms, names), { ...options, replaces: tender.version }));
}

/** The tender and its items are saved, then its files change, and only then is it published. */
export async function saveTender(stored: OwnTenderDetail | undefined, save: TenderSave): Promise<Saved> {
  const { intent } = save.output;
  const tender = await saveTerms(stored, save);
  const isDraft = tender.status === 'draft';
  const filesUndone = await save.files.finish({
    formId: tender.id,
    owner: { ownerType: 'tender', ownerId: tender.id },
    attached: tender.attachments,
    onAttached: (attachments) => keepTender({ ...tender, attachments }),
    replaces: tender.version,
  });
  const undone = filesUndone ?? save.items?.undone(tender.id);
  if (undone) throw new Failure('refused', `The terms are saved${isDraft ? ' as a draft' : ''}, but ${undone}`);
  // It is published already if only the answer to an earlier try was lost.
  if (intent !== 'publish' || !isDraft) return { tender, intent };
  return { tender: keepTender(await tenderCalls.publish(tender)), intent };
}

/** Throws away all that a tender's form holds unsent. */
export function discardTenderForm(id: string): void {
  forgetFiles(id);
  for (const kind of tenderDraftKinds) drafts.discard(draftName(kind, id));
}
