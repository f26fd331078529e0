// What a buyer was typing when the first bid locked the terms. It waits, and starts the correction.
import type { OwnTenderDetail } from '@tender/models';
import { useEffect, useSyncExternalStore } from 'react';

import { discardTenderForm } from '@/hooks/tenders/tenderSaving';
import { useTender } from '@/hooks/tenders/useTender';
import { draftName } from '@/services/core/drafts';
import { drafts } from '@/services/core/writes';
import { tenderDraftKinds } from '@/services/entities/tenders';
import { changeFiles, fileChangesOf, forgetFiles } from '@/stores/unsentFiles';
import { without } from '@/utils/drafts';
import { forCopy } from '@/utils/fileChanges';

function useHasEdits(id: string | null): boolean {
  const hasDraft = (kind: string): boolean => id !== null && drafts.read(draftName(kind, id)).draft !== undefined;
  return useSyncExternalStore(drafts.subscribe, () => tenderDraftKinds.some(hasDraft));
}

/** Gives the way to throw them away, if there are any. */
export function useUnsentEdits(id: string): (() => void) | undefined {
  return useHasEdits(id) ? () => discardTenderForm(id) : undefined;
}

function carryOver(original: OwnTenderDetail, correction: OwnTenderDetail): void {
  const carried = forCopy(fileChangesOf(original.id), original.attachments, correction.attachments);
  changeFiles(correction.id, ({ picked, removedIds }) => ({
    picked: [...picked, ...carried.picked],
    removedIds: [...new Set([...removedIds, ...carried.removedIds])],
  }));
  forgetFiles(original.id);
  // A correction keeps the visibility of its original.
  drafts.revise(draftName('tender', original.id), (draft) => without(draft, 'visibility'));
  for (const kind of tenderDraftKinds) drafts.move(draftName(kind, original.id), draftName(kind, correction.id));
}

/** In the form of a correction that is still a draft, takes over the edits to its original. */
export function useEditsOfOriginal(tender: OwnTenderDetail | undefined): void {
  const originalId = tender?.followUpKind === 'correction' && tender.status === 'draft' ? tender.follows : null;
  const hasEdits = useHasEdits(originalId);
  const original = useTender<OwnTenderDetail>((hasEdits && originalId) || undefined).data;
  useEffect(() => original && tender && carryOver(original, tender), [original, tender]);
}
