import { expect, hurryTimeout, test } from './support/relay';
import { readyToWrite } from './support/writes';

const AWARD = 'POST /tenders/:id/award';
const WITHDRAW = 'POST /bids/:id/withdraw';
const EDIT_BID = 'PATCH /bids/:id';

/** Sends a write whose bytes the relay keeps, and waits until the app has given up on its answer and is online again. */
async function stall(relay, { app, button }, route) {
  const held = relay.hold(route);
  await hurryTimeout(app, route);
  await app.tap(button);
  await app.sees('is not confirmed yet');
  await app.lacks(/^Offline/);
  return held.first();
}

for (const order of ['after', 'just before']) {
  const cases = {
    [EDIT_BID]: {
      change: (app) => app.fillBid('950', '10'),
      read: async (as) => (await as.all('/bids'))[0].price,
      stands: 950,
    },
    'POST /tenders/:id/bids': {
      change: (app) => app.fillBid('950', '10'),
      read: async (as) => (await as.all('/bids')).map(({ price }) => price),
      stands: [950],
    },
    'PATCH /tenders/:id': {
      change: (app) => app.fill({ Quantity: '90' }),
      read: async (as) => (await as.all('/tenders'))[0].quantity,
      stands: 90,
    },
    'POST /tenders': {
      change: (app) => app.fill({ Title: 'Steel plate, cut' }),
      read: async (as) => (await as.all('/tenders')).map(({ title }) => title),
      stands: ['Steel plate, cut'],
    },
    'PATCH /account': {
      change: (app) => app.fill({ City: 'Leeds' }),
      read: async (as) => (await as.get('/account')).city,
      stands: 'Leeds',
    },
  };
  for (const [route, { change, read, stands }] of Object.entries(cases)) {
    test(`${route}: the later write stands when an earlier one lands ${order} it`, async ({ server, relay, open }) => {
      const write = await readyToWrite(route, server, open);
      const earlier = await stall(relay, write, route);
      if (order === 'just before') relay.trap(route, (later) => earlier.deliver().then(later.pass));
      await change(write.app);
      await write.app.tap(write.button);
      await write.app.sees(write.done);
      if (order === 'after') expect((await earlier.deliver()).status).toBe(409);
      expect(await read(write.as)).toEqual(stands);
      await write.app.lacks('not confirmed');
    });
  }
}

test('a withdrawal stands when a stalled edit lands just before it', async ({ server, relay, open }) => {
  const write = await readyToWrite(EDIT_BID, server, open);
  const edit = await stall(relay, write, EDIT_BID);
  await write.app.goTo(`/tenders/${(await write.as.all('/bids'))[0].tenderId}`);
  await write.app.sees('Your bid is not confirmed yet');
  relay.trap(WITHDRAW, (withdrawal) => edit.deliver().then(withdrawal.pass));
  await write.app.tap('Withdraw');
  await write.app.tap('Withdraw bid');
  await write.app.sees('Bid withdrawn');
  expect(await write.as.all('/bids')).toMatchObject([{ status: 'withdrawn', price: 900 }]);
});

test('an edit stands, as a new bid, when a stalled withdrawal lands just before it', async ({
  server,
  relay,
  open,
}) => {
  const write = await readyToWrite(WITHDRAW, server, open);
  const { app, as } = write;
  const withdrawal = await stall(relay, write, WITHDRAW);
  await app.tap('Keep it');
  await app.tap('Edit Bid');
  await app.fillBid('950', '10');
  relay.trap(EDIT_BID, (edit) => withdrawal.deliver().then(edit.pass));
  await app.tap('Save bid');
  await app.sees('Bid received');
  expect(await as.all('/bids?status=submitted')).toMatchObject([{ price: 950 }]);
});

test('a second question leaves an unconfirmed one in view, to be retried', async ({ server, relay, open }) => {
  const route = 'POST /tenders/:id/questions';
  const write = await readyToWrite(route, server, open);
  await stall(relay, write, route);
  await write.app.fill({ Question: 'And painted?' });
  await write.app.tap(write.button);
  await write.app.sees('Question sent', 'Your question is not confirmed yet');
  await write.app.tap('Retry');
  await expect.poll(write.held).toBe(2);
});

test('a write stays in view after its dialog is closed and after a restart, until it goes through', async ({
  server,
  relay,
  open,
}) => {
  const write = await readyToWrite(AWARD, server, open);
  const { app } = write;
  const award = await stall(relay, write, AWARD);
  await app.tap('Back');
  await app.sees('The award is not confirmed yet');
  await app.page.reload();
  await app.sees('The award is not confirmed yet');
  await award.deliver();
  await app.sees('The award went through');
  await app.lacks('not confirmed');
});

test('a refusal that comes after its dialog was closed is shown', async ({ server, relay, open }) => {
  const { app, as, button } = await readyToWrite(AWARD, server, open);
  const held = relay.hold(AWARD);
  await app.tap(button);
  await app.tap('Back');
  await as.post(`/tenders/${(await as.all('/tenders'))[0].id}/cancel`);
  const award = await held.first();
  const { message } = JSON.parse((await award.deliver()).bytes);
  await award.pass();
  await app.sees(message);
});

test('offline, a second tap does not say that nothing was sent', async ({ server, relay, open }) => {
  const { app, button } = await readyToWrite(AWARD, server, open);
  relay.trap('GET /health', (call) => call.cut(), Infinity);
  relay.dropAfter(AWARD);
  await app.tap(button);
  await app.sees('The award is not confirmed yet');
  await app.tap(button);
  await app.sees('What you sent earlier is still not confirmed', 'The award is not confirmed yet');
  await app.lacks('nothing was sent');
});

for (const status of [502, 503, 504]) {
  test(`a proxy's ${status} shows Offline, and the screen recovers by itself`, async ({ server, relay, open }) => {
    const app = await open(await server.buyer());
    await server.supplier({ orgName: 'Alder' });
    const outage = relay.trap('GET /.*', (call) => call.answer(status), Infinity);
    await app.tab('Suppliers');
    await app.sees(/^Offline/);
    outage.lift();
    await app.sees('Alder');
    await app.lacks(/^Offline/);
  });
}
