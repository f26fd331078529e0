import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { otherApps } from './support/otherApps';
import { fill, lacks, openAs, sees, serverForEachTest, tap } from './support/phone';
import { itemScenesOn } from '../../server/test/support/itemScenes';

const current = serverForEachTest();

const line = (number) => `Unit price of line ${number}`;
const price = (unitPrices) => fill(Object.fromEntries(unitPrices.map((typed, index) => [line(index + 1), typed])));

test('a list is imported and typed, priced, awarded in a split, delivered and reviewed', async () => {
  const { server } = current;
  const [buyer, suppliers] = [await server.buyer(), await server.suppliers(2)];
  const { id } = await server.draft(buyer);
  await openAs(buyer, `/tenders/${id}/edit`);
  await tap(/Make a list/);
  otherApps.documents = { 'parts.csv': 'Description;Quantity;Unit\nHex bolt;3;box\nSquare tube;12,5;m\n' };
  await tap('Pick a spreadsheet');
  await tap('Add 2 items');
  await tap('Add an item');
  await act(async () => fireEvent.changeText(screen.getAllByLabelText('Description').at(-1), 'Washer'));
  await fill({ Quantity: '100' });
  await tap('Add');
  await tap('Close');
  await tap('Allow part bids', 'checkbox');
  await tap('Publish');
  await sees('0 sealed bids');

  const offers = [
    { unitPrices: ['0.335', '8', '0.10'], coverage: '3 of 3 priced', total: '111.01' },
    { unitPrices: ['', '6,40'], coverage: '1 of 3 priced', total: '80.00' },
  ];
  for (const [index, { unitPrices, coverage, total }] of offers.entries()) {
    await openAs(suppliers[index], `/tenders/${id}/bid`);
    await price(unitPrices);
    await sees(coverage);
    await sees(`Total ${total}`);
    await fill({ 'Delivery days': '10' });
    await tap('Send bid');
    await sees('Your bid was received');
  }
  await sees('for 1 of 3 items');

  await server.passDeadline(await buyer.get(`/tenders/${id}`));
  await openAs(buyer, `/tenders/${id}/compare`);
  await tap(/^Two: 91\.01, saving 20\.00/);
  await sees('Your award: 91.01');
  await tap('Award');
  await sees('Award to 2 suppliers?');
  await tap('Award');
  await sees('Awarded: 91.01');

  for (const name of ['Supplier 1', 'Supplier 2']) {
    await openAs(buyer, `/tenders/${id}`);
    await tap(`Complete ${name}`);
    await tap('Complete');
    await tap('4 stars, Very good', 'radio');
    await tap('Post review');
    await sees(`Your review of ${name}`);
  }
  await sees('Completed');

  await openAs(suppliers[0], `/tenders/${id}`);
  await sees('Your bid won 2 lines, for 11.01');
  await sees("The buyer's review");
  await tap('Print order');
  await screen.findByRole('button', { name: 'Print order', busy: false });
  const html = otherApps.received.at(-1).text;
  expect(html).toContain('Washer');
  expect(html).not.toContain('Square tube');
});

test("the number pad's Next moves down a list of which only the start is drawn, and leaves room to type", async () => {
  const { server } = current;
  const tender = await itemScenesOn(server).listed(await server.buyer(), 1000);
  const listen = jest.spyOn(Keyboard, 'addListener');
  await openAs(await server.supplier(), `/tenders/${tender.id}/bid`);
  await price(['2']);
  expect(screen.getAllByLabelText(/^Unit price/).length).toBeLessThan(50);

  await act(async () => fireEvent(screen.getByLabelText(line(1)), 'submitEditing'));
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(line(2));

  await act(async () => listen.mock.calls.findLast(([event]) => event === 'keyboardDidShow')[1]());
  await lacks('Send bid');
  await sees('1 of 1000 priced');
});
