import { expect, test } from 'vitest';

import { tenderChanges } from '../src/tenderChanges';

const withId = (entry) => ({ id: crypto.randomUUID(), ...entry });
const item = (description, quantity, unit = 'pcs') => withId({ description, quantity, unit });
const file = (fileName, sizeBytes) => withId({ fileName, sizeBytes });
const edition = (more = {}) => ({
  title: 'Fasteners',
  deliveryPlace: 'Gate 2',
  budget: null,
  items: [item('Bolt', 10), item('Nut', 20)],
  requirements: [withId({ kind: 'must_have', text: 'ISO 9001' })],
  attachments: [file('plan.pdf', 100)],
  ...more,
});
const none = { added: [], removed: [] };

test('new ids and a new order of the items are no change', () => {
  expect(tenderChanges(edition(), edition({ items: [item('Nut', 20), item('Bolt', 10)] }))).toEqual({
    terms: [],
    items: { ...none, requantified: [] },
    requirements: none,
    files: none,
  });
});

test('the terms that differ are named', () => {
  expect(tenderChanges(edition(), edition({ deliveryPlace: 'Gate 3', budget: 5 })).terms).toEqual([
    'budget',
    'deliveryPlace',
  ]);
});

test('an item with a new quantity is kept, and one with a new unit or a repeat is new', () => {
  const items = [item('Bolt', 15), item('Nut', 20, 'kg'), item('Bolt', 3)];
  expect(tenderChanges(edition(), edition({ items })).items).toMatchObject({
    added: [items[1], items[2]],
    removed: [{ description: 'Nut', unit: 'pcs' }],
    requantified: [{ item: items[0], was: 10 }],
  });
});

test('a requirement of another kind and a file of another size count as replaced', () => {
  const later = {
    requirements: [withId({ kind: 'question', text: 'ISO 9001' })],
    attachments: [file('plan.pdf', 120)],
  };
  expect(tenderChanges(edition(), edition(later))).toMatchObject({
    requirements: { added: [{ kind: 'question' }], removed: [{ kind: 'must_have' }] },
    files: { added: [{ sizeBytes: 120 }], removed: [{ sizeBytes: 100 }] },
  });
});
