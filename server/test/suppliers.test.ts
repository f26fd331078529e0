import { expect, test } from 'vitest';

import { sharedWorld } from './support/world';

const world = sharedWorld();
const namesOf = (items) => items.map(({ orgName }) => orgName);

test('suggestions put suitable suppliers first and say why', async () => {
  const [buyer, otherBuyer] = [await world.buyer({ city: 'Köln' }), await world.buyer()];
  const cast = [
    // name, category, city, stars from another buyer, has won this buyer's tender
    ['Allround', 'Packaging', 'KOLN', 5, true],
    ['Old hand', 'Packaging', 'Bonn', null, true],
    ['Good and near', 'Packaging', 'Köln', 4],
    ['Best but far', 'Packaging', 'Kiel', 5],
    ['Good but far', 'Packaging', 'Kiel', 4],
    ['Near', 'Packaging', 'Köln', 3],
    ['Newcomer', 'Packaging', 'Kiel'],
    ['Our printer', 'Printing', 'Kiel', null, true],
    ['Star caterer', 'Catering and food', 'Köln', 5],
    ['Already invited', 'Packaging', 'Köln', 5],
    ['Leaving', 'Packaging', 'Köln', 5],
    ['Sealed bidder', 'Printing', 'Kiel'],
  ];
  const suppliers = {};
  for (const [orgName, category, city, stars, hasWon] of cast) {
    const supplier = (suppliers[orgName] = await world.supplier({ orgName, categories: [category], city }));
    if (stars) await world.reviewed(otherBuyer, supplier, { stars });
    if (hasWon) await world.awarded(buyer, supplier);
  }
  const tender = await world.publish(buyer, { category: 'Packaging' });
  await world.invite(buyer, tender, suppliers['Already invited']);
  await suppliers.Leaving.post('/account/deletion');
  await world.bid(suppliers['Sealed bidder'], tender);

  const { items } = await buyer.get(`/tenders/${tender.id}/suggestions`);
  expect(items.map(({ orgName, reasons }) => [orgName, ...reasons])).toEqual([
    ['Allround', 'same_category', 'worked_with', 'well_rated', 'same_city'],
    ['Old hand', 'same_category', 'worked_with'],
    ['Good and near', 'same_category', 'well_rated', 'same_city'],
    ['Best but far', 'same_category', 'well_rated'],
    ['Good but far', 'same_category', 'well_rated'],
    ['Near', 'same_category', 'same_city'],
    ['Newcomer', 'same_category'],
    ['Our printer', 'worked_with'],
  ]);
  expect(await buyer.all(`/suppliers?category=Packaging&minRating=4.5&tenderId=${tender.id}`, 2)).toMatchObject([
    { orgName: 'Allround', invited: false },
    { orgName: 'Already invited', invited: true },
    { orgName: 'Best but far', invited: false },
  ]);
  expect(namesOf(await buyer.all(`/suppliers?invitedTo=${tender.id}`))).toEqual(['Already invited']);
});

test('search finds a name, category or city from the first letter, in any script', async () => {
  const buyer = await world.buyer();
  await world.supplier({ orgName: 'María López Metals', city: 'Zaragoza' });
  await world.supplier({ orgName: 'Østfold Łódź Straße', categories: ['Chemicals'] });
  const renamed = await world.supplier({ orgName: 'Before' });
  await renamed.patch('/account', { orgName: 'Χάλυβας Ёлка' });

  const expected = {
    maria: 'María',
    z: 'María',
    'LOP zarag': 'María',
    ostfold: 'Østfold',
    'lodz strasse': 'Østfold',
    chemi: 'Østfold',
    ΧΑΛΥΒΑΣ: 'Χάλυβας',
    ел: 'Χάλυβας',
  };
  for (const [q, name] of Object.entries(expected)) {
    expect(namesOf(await buyer.all(`/suppliers?q=${encodeURIComponent(q)}`)), q).toEqual([
      expect.stringContaining(name),
    ]);
  }
  expect(await buyer.all('/suppliers?q=before')).toEqual([]);
});
