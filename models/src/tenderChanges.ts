import { pairedItems, pairedWithEarlier } from './followUp';
import type { Item } from './item';
import type { TenderDetail } from './tender';

const comparedTerms = [
  'title',
  'description',
  'category',
  'quantity',
  'unit',
  'currency',
  'budget',
  'partialBids',
  'deliveryPlace',
  'deadline',
] as const;
export type ComparedTerm = (typeof comparedTerms)[number];

/** A tender as one reader sees it, with its list. */
export type TenderEdition = Pick<TenderDetail, ComparedTerm | 'requirements' | 'attachments'> & { items: Item[] };

interface ListChanges<Entry> {
  added: Entry[];
  removed: Entry[];
}

export interface TenderChanges {
  terms: ComparedTerm[];
  /** A reworded item is one removed and one added, as its price does not carry over. */
  items: ListChanges<Item> & { requantified: { item: Item; was: number }[] };
  requirements: ListChanges<TenderEdition['requirements'][number]>;
  files: ListChanges<TenderEdition['attachments'][number]>;
}

function listChanges<Entry>(earlier: readonly Entry[], pairs: [Entry, Entry | undefined][]): ListChanges<Entry> {
  const kept = new Set(pairs.map(([, same]) => same));
  return {
    added: pairs.flatMap(([entry, same]) => (same ? [] : [entry])),
    removed: earlier.filter((entry) => !kept.has(entry)),
  };
}

function changesBy<Entry>(earlier: Entry[], later: Entry[], keyOf: (entry: Entry) => string): ListChanges<Entry> {
  return listChanges(earlier, pairedWithEarlier(later, earlier, keyOf));
}

/** What a correction changed. Its items, requirements and files have new ids, so they are matched by what they say. */
export function tenderChanges(earlier: TenderEdition, later: TenderEdition): TenderChanges {
  const pairs = pairedItems(later.items, earlier.items);
  return {
    terms: comparedTerms.filter((term) => earlier[term] !== later[term]),
    items: {
      ...listChanges(earlier.items, pairs),
      requantified: pairs.flatMap(([item, same]) =>
        same && same.quantity !== item.quantity ? [{ item, was: same.quantity }] : [],
      ),
    },
    requirements: changesBy(earlier.requirements, later.requirements, ({ kind, text }) => `${kind} ${text}`),
    files: changesBy(earlier.attachments, later.attachments, ({ fileName, sizeBytes }) => `${sizeBytes} ${fileName}`),
  };
}
