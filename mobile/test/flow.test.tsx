import { screen, within } from '@testing-library/react-native';

import { otherApps } from './support/otherApps';
import { fill, lacks, openAs, pickDeadline, sees, serverForEachTest, tap } from './support/phone';
import { PASSWORD } from '../../server/test/support/client';

const current = serverForEachTest();

test('a buyer signs up and publishes, two suppliers bid, and the buyer awards, completes and reviews', async () => {
  const { server } = current;
  await openAs(null);
  await tap('Sign up');
  await tap('Buyer', 'radio');
  await fill({ 'Organisation name': 'Hall Works', City: 'Leeds', Email: 'ann@example.com', Password: PASSWORD });
  await tap(/^Categories/);
  await tap('Metals', 'checkbox');
  await tap('Done');
  await tap('Create account');
  await sees('No tenders yet');

  await tap('Create');
  await fill({
    Title: 'Steel tube',
    Description: 'Welded square tube in six-metre lengths.',
    Quantity: '40',
    Unit: 't',
    'Delivery place': 'Leeds',
  });
  await tap(/^Category/);
  await tap('Metals', 'radio');
  await pickDeadline(server.inHours(0.5));
  await tap('Publish');
  await sees('The deadline is too soon');
  await tap('3 days');
  await tap('Publish');
  await sees('0 sealed bids');

  const suppliers = await server.suppliers(2);
  for (const [index, supplier] of suppliers.entries()) {
    await openAs(supplier);
    await tap(/Steel tube/);
    await tap('Bid');
    await fill({ 'Price in GBP': ['1500.00', '1 700,50'][index], 'Delivery days': '10' });
    await tap('Send bid');
    await sees('Your bid was received');
    expect(screen.queryByRole('button', { name: 'Bid' })).toBeNull();
  }

  const buyer = await server.stranger.post('/auth/login', { email: 'ann@example.com', password: PASSWORD });
  await openAs(buyer);
  await tap(/Steel tube/);
  await sees('2 sealed bids');
  await lacks('1,500');
  await server.advance(4 * 86_400_000);
  await openAs(buyer);
  await tap(/Steel tube/);
  await sees('2 bids opened');
  await tap('Compare Bids');
  await tap(/^1,500\.00/);
  await tap('Award');
  await sees('Award to Supplier 1, Leeds?');
  await tap('Award');
  await sees('Lost');

  await openAs(buyer);
  await tap(/Steel tube/);
  await tap('Complete');
  await tap('Complete');
  await tap('4 stars, Very good', 'radio');
  await tap('Post review');
  await sees('Review posted');

  for (const [index, result] of ['Your bid won', 'was not chosen'].entries()) {
    await openAs(suppliers[index], '/notifications');
    await sees(result);
  }
});

test('the comparison opens by itself, sorts, shows bids side by side, awards a dearer one and exports the record', async () => {
  const { server } = current;
  const [buyer, suppliers] = [await server.buyer(), await server.suppliers(3)];
  const tender = await server.publish(buyer, { budget: 48_000 });
  const offers = [
    { price: 42_800, deliveryDays: 28 },
    { price: 44_640, note: 'From stock' },
    { price: 51_300, deliveryDays: 21 },
  ];
  for (const [index, offer] of offers.entries()) await server.bid(suppliers[index], tender, offer);
  await server.advance(Date.parse(tender.deadline) - server.now() - 12_000);
  await openAs(buyer, `/tenders/${tender.id}/compare`);
  await sees('3 sealed bids');
  await sees('Lowest price');

  const order = () =>
    within(screen.getByLabelText('Bids'))
      .getAllByText(/^Supplier \d/)
      .map(({ children }) => children.join('').at(-1))
      .join('');
  expect(order()).toBe('123');
  await tap('Sort by Delivery');
  expect(order()).toBe('231');
  await tap('Best value', 'radio');
  await fill({ 'What is a day of delivery worth to you?': '150' });
  expect(order()).toBe('213');
  await tap('Over budget: explain');
  await sees('3,300.00');
  await tap('Close');

  await tap('Side by side');
  for (const name of ['Supplier 1', 'Supplier 2']) await tap(name, 'checkbox');
  await tap('Show 2 side by side');
  await sees('From stock');
  await tap('Award to Supplier 2');
  await sees('+1,840.00, 18 days sooner');
  await fill({ Reason: 'The crane is booked' });
  await tap('Award');
  await sees('Lost');

  await tap('Print record');
  await tap('Export to Excel');
  await screen.findByRole('button', { name: 'Export to Excel', busy: false });
  await screen.findByRole('button', { name: 'Print record', busy: false });
  expect(otherApps.received.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
    { name: 'T-0001_record.pdf', by: 'share sheet', text: expect.stringContaining('The crane is booked') },
    { name: 'T-0001_record.xlsx' },
  ]);
});
