import { LINE_DECIMALS, type Item } from '@tender/models';

import { answerName } from '@/hooks/requirements/answerFields';
import { formNameOf, lineKeyIn } from '@/utils/drafts';
import { only, plainText, type FieldRules } from '@/utils/fieldRules';
import type { TypedLine } from '@/utils/typedLines';
import { numberIn } from '@/utils/typedNumbers';

import type { AskingTender, NamedOffer, Sender } from './sender';

export function bidFields({ held, tender: { currency, requirements } }: Sender, items: Item[] = []): FieldRules {
  const labels: Record<string, string> = {
    supplierName: 'Supplier',
    price: `Price in ${currency}`,
    deliveryDays: 'Delivery days',
    validityDays: 'Validity days',
    note: 'Note',
    ...Object.fromEntries(requirements.map((requirement) => [answerName(requirement), requirement.text])),
  };
  const amountIn = (typed: string): unknown => numberIn(typed, LINE_DECIMALS, currency) ?? typed.trim();
  const wordsOf = ({ price, note }: TypedLine): string => plainText([price, note]);
  return {
    isEdit: held !== null,
    meaningOf(name, value) {
      if (lineKeyIn(name) === undefined) return name === 'price' ? amountIn(value as string) : value;
      const { price, note } = value as TypedLine;
      return [amountIn(price), note.trim()];
    },
    labelOf(name) {
      const index = items.findIndex(({ id }) => id === lineKeyIn(name));
      return index < 0 ? labels[name] : `Line ${index + 1}: ${items[index]?.description}`;
    },
    textOf: (name, value) => (lineKeyIn(name) === undefined ? undefined : wordsOf(value as TypedLine)),
  };
}

/** What an edit sends. The server takes the prices and the answers only as whole lists. */
export function editsIn(bid: NamedOffer, { requirements }: AskingTender, changed: string[]): Partial<NamedOffer> {
  const names = changed.map(formNameOf);
  if (names.includes('lines')) names.push('prices');
  if (requirements.some((requirement) => names.includes(answerName(requirement)))) names.push('answers');
  return only(bid, [...names, 'termsVersion']);
}
