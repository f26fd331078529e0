import type { RequirementInput, Terms } from '@tender/models';

import type { FieldRules } from '@/utils/fieldRules';
import { momentText } from '@/utils/timeText';
import { numberIn } from '@/utils/typedNumbers';

const labels: Record<string, string> = {
  title: 'Title',
  description: 'Description',
  category: 'Category',
  quantity: 'Quantity',
  unit: 'Unit',
  deliveryPlace: 'Delivery place',
  partialBids: 'Allow part bids',
  requirements: 'Requirements',
  currency: 'Currency',
  budget: 'Budget',
  privateBudget: 'Keep the budget private',
  visibility: 'Visibility',
  deadline: 'Deadline',
  message: 'Message to suppliers',
} satisfies Record<keyof Terms | 'message', string>;

const requirementsIn = (value: unknown): RequirementInput[] =>
  (value as RequirementInput[]).map(({ text, kind }) => ({ text, kind }));

export const newTenderFields: FieldRules = {
  labelOf: (name) => labels[name],
  meaningOf(name, value) {
    if (name === 'budget' || name === 'quantity') return numberIn(value as string, name === 'budget' ? 2 : 3) ?? value;
    // The server gives each an id.
    return name === 'requirements' ? requirementsIn(value) : value;
  },
  textOf(name, value) {
    if (name === 'deadline') return momentText(value as string);
    if (name === 'visibility') return value === 'open' ? 'Open' : 'Closed';
    if (name !== 'requirements') return undefined;
    return requirementsIn(value)
      .map(({ text }) => text)
      .join('\n');
  },
};

export const storedTenderFields: FieldRules = { ...newTenderFields, isEdit: true };
