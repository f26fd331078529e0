import { expect, test } from './support/fixtures';

/** Stores values as release 0.3.0 did: zustand's envelope, cut into eight pieces of 600,000 characters. */
async function openWithSaved(open, account, states, path) {
  const app = await open(account, '/');
  await app.page.evaluate((saved) => {
    for (const [name, state] of Object.entries(saved)) {
      const text = JSON.stringify({ state, version: 0 });
      for (let index = 0; index < 8; index++)
        localStorage.setItem(index === 0 ? name : `${name} ${index}`, text.slice(index * 6e5, (index + 1) * 6e5));
    }
  }, states);
  await app.goTo(path);
  return app;
}

const attempt = (fields) => ({ sentAt: Date.now(), sending: false, doubted: true, amendable: false, ...fields });
const oldKeys = (app) =>
  app.page.evaluate(() => Object.keys(localStorage).filter((key) => /^(unsent-|attempts)/.test(key)));

test('a supplier’s forms, files and unconfirmed writes of release 0.3.0 are taken over', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const [listed, single] = [await server.listed(buyer, 2), await server.publish(buyer)];
  const bid = await server.bid(supplier, single, { price: 1500, deliveryDays: 10, validityDays: 30 });
  const conditions = { deliveryDays: '10', validityDays: '30', note: 'From stock', termsVersion: single.termsVersion };
  const url = `/tenders/${single.id}/questions`;
  const question = { name: 'Your question', method: 'POST', url, data: { text: 'Is it painted?' }, adds: true };
  const forms = {
    [`bid ${listed.id}`]: {
      ...conditions,
      termsVersion: listed.termsVersion,
      price: '',
      lines: { [listed.items[1].id]: { price: '22', note: '', quantity: listed.items[1].quantity } },
    },
    [`files ${listed.id}`]: { picked: [{ key: 'k', name: 'offer.pdf', size: 9 }], removedIds: [], triedBeside: {} },
    [`bid ${single.id}`]: { ...conditions, price: '900.00', lines: {} },
    [`question ${single.id}`]: question.data,
  };
  const attempts = [
    attempt({ ...question, id: 'a', key: 'key-a', subject: JSON.stringify(['POST', url, question.data]) }),
  ];
  const saved = { 'unsent-forms': { ownerId: supplier.user.id, forms }, attempts: { attempts } };
  const app = await openWithSaved(open, supplier, saved, `/tenders/${listed.id}/bid`);

  await expect(app.field('Unit price of line 2')).toHaveValue('22');
  await app.sees('offer.pdf', 'Pick it again', 'Your question is not confirmed yet');
  await app.lacks('changed the terms');
  expect(await oldKeys(app)).toEqual([]);
  await app.tap('Retry');
  await app.sees('Your question went through');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('painted');

  // That release kept whole forms, so nobody knows whether the 900 was typed.
  await app.goTo(`/tenders/${single.id}/bid`);
  await app.sees('This was changed elsewhere too', '900.00', '1500.00');
  await app.tap('Take the saved one');
  await app.tap('Save bid');
  await app.sees('Your bid was received');
  expect(await supplier.get(`/bids/${bid.id}`)).toMatchObject({ price: 1500, note: 'From stock' });
});

test('a buyer’s lists of release 0.3.0 are taken over whole, and a tender that was made is not made again', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const listed = await server.listed(buyer, 2);
  const data = { title: 'Made already' };
  const made = (await buyer.call('POST', '/tenders', data, { 'idempotency-key': 'key-a' })).body;
  const create = { name: 'Saving the tender', method: 'POST', url: '/tenders', data, subject: 'draft f' };
  const line = (description, quantity = '1', unit = '') => ({ description, quantity, unit, code: '', section: '' });
  // It fits into the browser's storage only once.
  const long = Array.from({ length: 1000 }, (_, index) => line(`Part ${index} ${'drilled, '.repeat(300)}cut`));
  const [{ description, quantity, unit }] = listed.items;
  const saved = {
    'unsent-forms': { ownerId: buyer.user.id, forms: { 'tender new': { ...data, formId: 'f' } } },
    'unsent-items': { lists: { new: long, [listed.id]: [line(description, String(quantity), unit), line('Bolt')] } },
    attempts: { attempts: [attempt({ ...create, id: 'a', key: 'key-a', amendable: true, hidden: true, taken: true })] },
  };
  const app = await openWithSaved(open, buyer, saved, `/tenders/${listed.id}/edit`);

  await app.sees('Saving the tender went through', 'Part 2');
  await app.tap('Keep mine');
  await app.tap('Save changes');
  await app.sees('Changes saved');
  await app.lacks('cannot keep');
  expect((await buyer.get(`/tenders/${listed.id}/items`)).items).toMatchObject([
    { description },
    { description: 'Bolt' },
  ]);
  await app.goTo(`/tenders/${made.id}/edit`);
  await app.sees(/^1,?000 items/);
  await app.goTo('/tenders/new');
  await expect(app.field('Title')).toHaveValue('');
});

test('what release 0.3.0 kept for another account is not taken over', async ({ server, open }) => {
  const saved = { 'unsent-forms': { ownerId: 'another', forms: { 'tender new': { title: 'A secret plan' } } } };
  const app = await openWithSaved(open, await server.buyer(), saved, '/tenders/new');
  await expect(app.field('Title')).toHaveValue('');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('secret');
});
