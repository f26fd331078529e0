import { expect, test } from './support/fixtures';

test('a profile adds up the reviews of several buyers, and shows a reply', async ({ server, open }) => {
  const [first, second, third, account] = [
    await server.buyer(),
    await server.buyer(),
    await server.buyer(),
    await server.supplier({ orgName: 'Alder' }),
  ];
  await server.reviewed(first, account, { stars: 5, comment: 'Faultless' }, { onTime: true });
  await server.reviewed(first, account, { stars: 5 }, { onTime: true });
  await server.reviewed(second, account, { stars: 4 }, { onTime: true });
  const tender = await server.awarded(third, account);

  const buyer = await open(third, `/tenders/${tender.id}`);
  await buyer.tap('Complete');
  await buyer.choose('Late');
  await buyer.tap('Complete');
  await buyer.tap('Post review');
  await buyer.sees('Choose from 1 to 5 stars.', 'public and final');
  await buyer.page.getByRole('radio', { name: '3 stars, Good' }).press('Space');
  await buyer.fill({ Comment: 'Nine days late' });
  await buyer.sees('14 / 1000');
  await buyer.page.route(
    '**/review',
    (route) => (route.request().method() === 'POST' ? route.fulfill({ status: 502 }) : route.continue()),
    { times: 1 },
  );
  await buyer.tap('Post review');
  await buyer.tap('Retry');
  await buyer.sees('Your review', 'Nine days late');

  const supplier = await open(account, '/profile');
  await supplier.tap('My reviews and public profile');
  await supplier.button('Reply').first().click();
  await supplier.fill({ 'Your reply': 'The port was closed.' });
  await supplier.tap('Post reply');
  await buyer.sees('The port was closed.');
  await supplier.button('Steel tube for the new hall A buyer').first().click();
  await expect(supplier.page).toHaveURL(new RegExp(`/tenders/${tender.id}$`));

  const reader = await open(first, '/suppliers');
  await reader.tap(/Alder/);
  for (const name of [
    '4.3 of 5 stars, 4 reviews',
    '5 stars: 2 reviews',
    '4 stars: 1 review',
    '3 stars: 1 review',
    '1 star: 0 reviews',
  ]) {
    await expect(reader.page.getByRole('img', { name })).toBeVisible();
  }
  await reader.sees('3 buyers', '75%', '2 bids on your opened tenders, 2 won', 'Faultless');
  await reader.tick('3 stars');
  await reader.lacks('Faultless');
  await reader.sees('Nine days late', 'The port was closed.');
});
