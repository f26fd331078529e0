// What a supplier was typing when a correction replaced the tender. It goes on in the correction's form.
import { keepsSinglePrice, pairedItems, pairedRequirements, type Item, type OfferedTender } from '@tender/models';
import { useEffect, useSyncExternalStore } from 'react';

import { carriedBid } from '@/hooks/bids/bidSender';
import { useItems } from '@/hooks/items/useItems';
import { answerName } from '@/hooks/requirements/answerFields';
import { useTender } from '@/hooks/tenders/useTender';
import { draftName } from '@/services/core/drafts';
import { drafts } from '@/services/core/writes';
import { changeFiles, fileChangesOf, filesName, forgetFiles } from '@/stores/unsentFiles';
import { lineName, type Draft } from '@/utils/drafts';
import { stillToDo, withCarried } from '@/utils/fileChanges';

type Listed = OfferedTender & { items: Item[] };

/** No version of any terms, so the form asks for the correction's to be read. */
const UNREAD_TERMS = { termsVersion: 0 };

/** Each field that still holds, by its name in the earlier form, with its name in the later one. */
function carriedNames(later: Listed, earlier: Listed): Map<string, string> {
  const names = new Map(['deliveryDays', 'validityDays', 'note'].map((name) => [name, name]));
  if (keepsSinglePrice(later, earlier)) names.set('price', 'price');
  for (const [requirement, same] of pairedRequirements(later.requirements, earlier.requirements))
    if (same) names.set(answerName(same), answerName(requirement));
  if (later.currency !== earlier.currency || later.itemCount === 0) return names;
  // A line that has left the list stays in the draft, so that the form can say how many were lost.
  const laterIds = new Set(later.items.map(({ id }) => id));
  for (const { id } of earlier.items) if (!laterIds.has(id)) names.set(lineName(id), lineName(id));
  for (const [item, same] of pairedItems(later.items, earlier.items))
    if (same) names.set(lineName(same.id), lineName(item.id));
  return names;
}

function carriedDraft(draft: Draft | undefined, names: Map<string, string>): Draft | undefined {
  const changes = Object.entries(draft?.changes ?? {}).flatMap(([name, change]) => {
    const carried = names.get(name);
    return carried ? [[carried, change] as const] : [];
  });
  return changes.length > 0 ? { changes: Object.fromEntries(changes), context: UNREAD_TERMS } : undefined;
}

function carryOver(later: Listed, earlier: Listed): void {
  const { picked, removedIds } = stillToDo(fileChangesOf(earlier.id), earlier.myBid?.attachments ?? []);
  changeFiles(later.id, (now) => {
    const started = withCarried(now, carriedBid(later)?.attachments ?? []);
    const kept = started.picked.filter(({ key }) => !removedIds.includes(key));
    return { ...started, picked: [...kept, ...picked.filter(({ isCopy }) => !isCopy)] };
  });
  forgetFiles(earlier.id);
  const name = draftName('bid', earlier.id);
  drafts.revise(name, (draft) => carriedDraft(draft, carriedNames(later, earlier)));
  drafts.move(name, draftName('bid', later.id));
}

const hasDraft = (id: string): boolean => [draftName('bid', id), filesName(id)].some((name) => drafts.read(name).draft);

/** In the bid form of a running correction, takes over what was typed for the tenders that it replaces. */
export function useTypedBid(tender: OfferedTender | undefined): void {
  const takesOver = tender?.followUpKind === 'correction' && tender.status === 'published';
  const replaced = takesOver ? tender.parts.filter(({ status }) => status === 'cancelled') : [];
  const earlierId = useSyncExternalStore(drafts.subscribe, () => replaced.findLast(({ id }) => hasDraft(id))?.id);
  const earlier = useTender<OfferedTender>(earlierId).data;
  const [before, now] = [useItems(earlier), useItems(earlier && tender)];
  const [itemsBefore, items] = [before, now].map(({ data, isStale }) => (isStale ? undefined : data?.items));
  useEffect(() => {
    if (tender && earlier && items && itemsBefore) carryOver({ ...tender, items }, { ...earlier, items: itemsBefore });
  }, [tender, earlier, items, itemsBefore]);
}
