import { DAY, HOUR, MINUTE } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { mailWorld, newAddress } from './support/mailWorld';

const subjectsTo = (post, { user }) =>
  post
    .to(user.email)
    .filter(({ link }) => !link.includes('/app/confirm#'))
    .map(({ subject }) => subject);

const tally = (fates) =>
  Object.fromEntries([...new Set(fates)].map((one) => [one, fates.filter((fate) => fate === one).length]));

/** With the mail server away, what passes the caps stays queued, and no time goes into sending it. */
async function withMailHeld() {
  const scene = await mailWorld();
  const { world, post, confirmed, inviteAddresses, fates } = scene;
  const [buyer, other, supplier] = [await confirmed('buyer'), await confirmed('buyer'), await confirmed('supplier')];
  post.hooks.onRecipient = () => new Promise(() => undefined);
  async function fatesOf(sender, ...addresses) {
    const tender = await world.publish(sender);
    await inviteAddresses(sender, tender, ...addresses);
    return tally(await fates(sender, tender));
  }
  return { ...scene, buyer, other, supplier, fatesOf };
}

describe("a buyer's mail to contacts", () => {
  test('reaches 200 new addresses a day, and known ones up to 1,000 mails', async () => {
    const { world, buyer, other, fatesOf } = await withMailHeld();
    const [extra, ...known] = Array.from({ length: 201 }, newAddress);
    expect(await fatesOf(buyer, ...known)).toEqual({ queued: 200 });
    expect([await fatesOf(buyer, extra), await fatesOf(buyer, known[0])]).toEqual([{ daily_limit: 1 }, { queued: 1 }]);
    for (let round = 0; round < 3; round++) await fatesOf(buyer, ...known);
    expect(await fatesOf(buyer, ...known)).toEqual({ queued: 199, daily_limit: 1 });
    expect(await fatesOf(buyer, known[1])).toEqual({ daily_limit: 1 });
    expect(await fatesOf(other, known[1])).toEqual({ queued: 1 });
    world.advance(DAY);
    expect(await fatesOf(buyer, extra, known[1])).toEqual({ queued: 2 });
  });

  test('reaches one address 10 times a day, whether or not it has an account, and then gives her the link', async () => {
    const { world, buyer, supplier, inviteAddresses, fates } = await withMailHeld();
    for (const address of [newAddress(), supplier.user.email]) {
      await world.invite(buyer, await world.publish(buyer), supplier);
      const tender = await world.publish(buyer);
      for (let round = 0; round < 10; round++) {
        expect((await inviteAddresses(buyer, tender, address))[0].url).toBeUndefined();
        await buyer.delete(`/invite-links/${(await buyer.all(`/tenders/${tender.id}/invitees`))[0].id}`);
      }
      expect(await inviteAddresses(buyer, tender, address)).toMatchObject([
        { url: expect.stringContaining('/app/join#') },
      ]);
      expect(await fates(buyer, tender)).toEqual(['daily_limit']);
    }
  });
});

test('an account is mailed 30 invitations of one buyer a day, and told of the rest in the app', async () => {
  const { world, buyer, supplier, fates } = await withMailHeld();
  const all = [];
  for (let round = 0; round < 31; round++) {
    const tender = await world.publish(buyer);
    await world.invite(buyer, tender, supplier);
    all.push(...(await fates(buyer, tender)));
  }
  expect([tally(all), (await supplier.told()).length]).toEqual([{ queued: 30, daily_limit: 1 }, 31]);
});

test("an invitee is mailed one buyer's news 30 times a day, and without limit once it has bid", async () => {
  const { world, post, confirmed, drain, rowsOf } = await mailWorld();
  const [buyer, invitee, bidder] = [await confirmed('buyer'), await confirmed('supplier'), await confirmed('supplier')];
  const tender = await world.publish(buyer, { deadline: world.inHours(100) });
  await world.invite(buyer, tender, invitee);
  await world.bid(bidder, tender);
  const extend = () => buyer.post(`/tenders/${tender.id}/extend`, { deadline: world.inHours(101) });
  const extensionsTo = (reader) => subjectsTo(post, reader).filter((subject) => subject.includes('extended')).length;
  await extend();
  await drain(MINUTE);
  // Sending all 30 would take long, so the first stands for 28 more.
  const first = (await rowsOf('sendings')).find(({ target }) => target === invitee.id);
  const more = Array.from({ length: 28 }, (_, index) => ({ ...first, id: String(index) }));
  await world.context.db.insertInto('sendings').values(more).execute();
  for (let round = 0; round < 2; round++) await extend().then(() => drain(MINUTE));
  expect([extensionsTo(invitee), extensionsTo(bidder)]).toEqual([2, 3]);
  world.advance(DAY);
  await extend();
  await drain(MINUTE);
  expect(extensionsTo(invitee)).toBe(3);
});

describe('of an unconfirmed buyer', () => {
  test('nothing is mailed to the category or to invitees, who are told in the app', async () => {
    const { world, post, confirmed, drain } = await mailWorld();
    const buyer = await world.buyer({ orgName: 'Your security team' });
    const [reader, invitee] = [await confirmed('supplier', { wantsNewTenders: true }), await confirmed('supplier')];
    const tender = await world.publish(buyer, { title: 'Sign in at bad.example', deadline: world.inHours(100) });
    await world.invite(buyer, tender, invitee);
    await buyer.patch(`/tenders/${tender.id}`, { unit: 'kg' });
    await drain();
    await drain(MINUTE);
    await buyer.post(`/tenders/${tender.id}/cancel`);
    await drain(MINUTE);
    expect([await reader.told(), await invitee.told()]).toEqual([['new_tender'], ['invited', 'edited', 'cancelled']]);
    expect([subjectsTo(post, reader), subjectsTo(post, invitee)]).toEqual([[], []]);

    await world.publish(await confirmed('buyer'));
    await drain();
    await drain(MINUTE);
    expect(subjectsTo(post, reader)).toEqual([expect.stringContaining('published “Steel tube')]);
    expect(post.mails.map(({ text }) => text).join()).not.toContain('bad.example');
  });

  test('bidders still get their news, through any number of corrections', async () => {
    const { world, post, confirmed, drain } = await mailWorld();
    const [buyer, bidder, invited] = [await world.buyer(), await confirmed('supplier'), await confirmed('supplier')];
    let tender = await world.publish(buyer);
    await world.invite(buyer, tender, invited);
    for (const supplier of [bidder, invited]) await world.bid(supplier, tender);
    await buyer.post(`/tenders/${tender.id}/notices`, { text: 'Use gate 3.' });
    for (let round = 0; round < 2; round++) {
      await drain(MINUTE);
      const { id } = await buyer.post(`/tenders/${tender.id}/follow-up`, { kind: 'correction' });
      tender = await buyer.post(`/tenders/${id}/publish`);
    }
    await drain(MINUTE);
    const expected = ['notice', 'corrected', 'corrected'].map((word) => expect.stringContaining(word));
    expect([subjectsTo(post, bidder), subjectsTo(post, invited)]).toEqual([expected, expected]);
  });
});

describe('news of open tenders', () => {
  test('is mailed once a day, of those still open, and holds up no other news', async () => {
    const { world, post, confirmed, drain } = await mailWorld();
    const [buyer, reader] = [await confirmed('buyer'), await confirmed('supplier', { wantsNewTenders: true })];
    async function publish(title, hours = 100) {
      const tender = await world.publish(buyer, { title, deadline: world.inHours(hours) });
      await drain();
      await drain(MINUTE);
      return tender;
    }
    const first = await publish('First lot');
    for (const [title, hours] of [['Second lot'], ['Brief lot', 2], ['Third lot']]) await publish(title, hours);
    await world.bid(reader, first);
    await buyer.post(`/tenders/${first.id}/cancel`);
    await drain(23 * HOUR);
    expect(subjectsTo(post, reader)).toEqual([
      expect.stringContaining('published “First lot”'),
      '“First lot” was cancelled',
    ]);

    await drain(HOUR);
    await drain(DAY);
    expect(subjectsTo(post, reader).slice(2)).toEqual([expect.stringMatching(/“Third lot”.*\(and 1 more\)/)]);
    expect(post.to(reader.user.email).at(-1).text).toContain('Second lot');
  });

  test('is not mailed once the tender is closed to the reader', async () => {
    const { world, post, confirmed, drain } = await mailWorld();
    const [buyer, reader] = [await confirmed('buyer'), await confirmed('supplier', { wantsNewTenders: true })];
    const tender = await world.publish(buyer);
    await reader.post(`/tenders/${tender.id}/questions`, { text: 'Is it painted?' });
    await buyer.post(`/tenders/${tender.id}/notices`, { text: 'Use gate 3.' });
    await drain();
    expect((await reader.told()).sort()).toEqual(['new_tender', 'notice_posted']);
    await buyer.patch(`/tenders/${tender.id}`, { visibility: 'closed', title: 'A secret purchase' });
    await drain(MINUTE);
    expect(subjectsTo(post, reader)).toEqual([]);
  });

  test("tells of 30 of a buyer's tenders a day, and the rest are in Browse", async () => {
    const { world, drain } = await mailWorld();
    const [buyer, reader] = [await world.buyer(), await world.supplier({ wantsNewTenders: true })];
    for (let count = 0; count < 31; count++) await world.publish(buyer);
    await drain();
    expect([(await reader.told()).length, (await reader.all('/tenders')).length]).toEqual([30, 31]);
    world.advance(DAY);
    await world.publish(buyer);
    await drain();
    expect(await reader.told()).toHaveLength(31);
  });
});
