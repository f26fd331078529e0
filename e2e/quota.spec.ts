import { expect, test } from './support/fixtures';
import { untilRefused } from '../server/test/support/floods';

test.use({ settings: { ACCOUNT_QUOTA_MB: '1' } });

test('a save beyond the quota says so and keeps the form, which is taken once there is room', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  for (const description of ['字'.repeat(3000), ''])
    await untilRefused(() => buyer.call('POST', '/tenders', { description }), 200);
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('Steel tube');
  await app.tap('Save draft');
  await app.sees('An account can store at most 1 MB in 30 days');

  const drafts = await buyer.all('/tenders');
  for (const { id } of drafts) await buyer.delete(`/tenders/${id}`);
  await app.tap('Save draft');
  await expect.poll(() => buyer.all('/tenders')).toMatchObject([{ title: 'Steel tube' }]);
});
