import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

const termsOf = (app) => app.page.getByRole('heading', { name: 'Terms' }).locator('../..').innerText();

for (const width of [390, 1440]) {
  test(`a draft's preview has the terms that a supplier gets, and no private budget, at ${width}`, async ({
    server,
    open,
  }) => {
    const buyer = await server.buyer();
    const { id } = await server.draft(buyer, { budget: 7654, privateBudget: true });
    const items = [{ description: 'Angle iron', quantity: 12, unit: 'm' }];
    await buyer.succeed('PUT', `/tenders/${id}/items`, { items });
    await buyer.upload('tender', id, 'drawing.pdf', pdf());
    const app = await open(buyer, `/tenders/${id}`, { viewport: { width, height: 900 } });
    await app.sees('7,654');
    await app.tap('Preview as a supplier');
    await app.sees('This is a preview', 'Angle iron', 'drawing.pdf');
    await app.lacks(/7,654|budget/i);
    const previewed = await termsOf(app);
    await app.page.reload();
    await app.tap('Back to the draft');
    await app.sees('Only you can see this draft');

    await buyer.post(`/tenders/${id}/publish`);
    expect(await termsOf(await open(await server.supplier(), `/tenders/${id}`))).toBe(previewed);
    await app.goTo(`/tenders/${id}/preview`);
    await app.sees('This is no longer a draft');
  });
}

test('an unfinished draft has a preview, with a budget that is not private', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { id } = await buyer.post('/tenders', { title: 'Steel tube', currency: 'GBP', budget: 7654 });
  const app = await open(buyer, `/tenders/${id}/preview`);
  await app.sees('This is a preview', 'No deadline yet', '7,654');
});
