import { isolated, type ComparedTerm, type Item, type OfferedTender } from '@tender/models';

import { itemAmountText } from '@/components/items/wording';
import { quantityText } from '@/components/tenders/wording';
import type { Corrected } from '@/hooks/corrections/useCorrection';
import { moneyText } from '@/utils/numberText';
import { momentText } from '@/utils/timeText';

export interface ChangeLine {
  label: string;
  now: string;
  was?: string;
}

type Wording = [label: string, textOf: (tender: OfferedTender) => string | null];

const amount: Wording = ['Quantity', quantityText];
const termWordings: Record<ComparedTerm, Wording> = {
  title: ['Title', ({ title }) => title],
  description: ['Description', ({ description }) => description],
  category: ['Category', ({ category }) => category],
  quantity: amount,
  unit: amount,
  currency: ['Currency', ({ currency }) => currency],
  budget: ['Budget', ({ budget, currency }) => (budget === null ? null : moneyText(budget, currency))],
  partialBids: ['Part bids', ({ partialBids }) => (partialBids ? 'Allowed' : 'Not allowed')],
  deliveryPlace: ['Deliver to', ({ deliveryPlace }) => deliveryPlace],
  deadline: ['Deadline', ({ deadline }) => momentText(deadline)],
};

const itemText = (item: Item): string =>
  `${[item.code, item.description].flatMap((part) => (part ? isolated(part) : [])).join(' ')}, ${itemAmountText(item)}`;

function listLines<Entry>(
  noun: string,
  { added, removed }: { added: Entry[]; removed: Entry[] },
  textOf: (entry: Entry) => string,
): ChangeLine[] {
  return [
    ...added.map((entry) => ({ label: `New ${noun}`, now: textOf(entry) })),
    ...removed.map((entry) => ({ label: `Removed ${noun}`, now: textOf(entry) })),
  ];
}

/** The items come last, as there can be thousands. */
export function changeLines(tender: OfferedTender, { earlier, changes }: Corrected): ChangeLine[] {
  return [
    ...[...new Set(changes.terms.map((term) => termWordings[term]))].map(([label, textOf]) => ({
      label,
      now: textOf(tender) ?? 'Not given',
      was: textOf(earlier) ?? 'Not given',
    })),
    ...listLines('requirement', changes.requirements, ({ text }) => text),
    ...listLines('file', changes.files, ({ fileName }) => fileName),
    ...changes.items.requantified.map(({ item, was }) => ({
      label: 'New quantity',
      now: itemText(item),
      was: itemAmountText({ ...item, quantity: was }),
    })),
    ...listLines('item', changes.items, itemText),
  ];
}
