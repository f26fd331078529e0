import { expect, test } from './support/relay';

async function linkTo(server, title) {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer, { title, visibility: 'closed' });
  const { token } = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'The mill' });
  return `/join#${token}`;
}

test('Join tries again when its preview and its claim are dropped', async ({ server, relay, open }) => {
  const path = await linkTo(server, 'Steel tube');
  const drops = [relay.dropBefore('POST /invite-links/preview'), relay.dropBefore('POST /invite-links/claim')];
  const app = await open(null, path);
  await app.tap('Sign up to bid');
  await app.fillSignUp('Hull Mill', 'mill@example.com');
  await app.sees('Next: send a sealed bid');
  expect(drops.flatMap((drop) => drop.lift())).toHaveLength(2);
});

test('a second link, opened in a tab that shows the first, is the one that is accepted', async ({ server, open }) => {
  const [first, second] = [await linkTo(server, 'Steel tube'), await linkTo(server, 'Copper wire')];
  const supplier = await server.supplier();
  const app = await open(supplier, first);
  await app.sees('Steel tube');
  await app.goTo(second);
  await app.sees('Copper wire');
  expect(app.page.url()).toBe(`${server.url}/app${second}`);
  await app.tap('Accept and open the tender');
  await app.sees('Next: send a sealed bid');
  expect(await supplier.all('/tenders')).toMatchObject([{ title: 'Copper wire' }]);
});

for (const screen of ['join', 'reset']) {
  test(`a dead ${screen} link says so at once, and has a way on`, async ({ server, open }) => {
    for (const [account, start] of [
      [null, 'Fair prices from the right suppliers'],
      [await server.buyer(), 'No tenders yet'],
    ]) {
      const app = await open(account, `/${screen}#${'x'.repeat(43)}`);
      await app.sees('This link cannot be used');
      await expect(app.field('New password')).toHaveCount(0);
      await app.tap('Go to the start');
      await app.sees(start);
    }
  });
}
