import { describe, expect, test } from 'vitest';

import { manySuppliers } from './support/crowd';
import { pdf } from './support/files';
import { refusal, sharedWorld, statusesOf } from './support/world';

const world = sharedWorld();

describe('inviting', () => {
  test('opens a closed tender, its files and its questions to the invitee alone', async () => {
    const [buyer, invitee, other] = [await world.buyer(), await world.supplier(), await world.supplier()];
    const tender = await world.publish(buyer, { visibility: 'closed' });
    const file = await buyer.upload('tender', tender.id, 'drawing.pdf', pdf());
    await world.invite(buyer, tender, invitee);
    for (const path of [`/tenders/${tender.id}`, `/tenders/${tender.id}/questions`, `/attachments/${file.id}`]) {
      expect([(await invitee.call('GET', path)).status, (await other.call('GET', path)).status]).toEqual([200, 404]);
    }
    await expect(world.bid(other, tender)).rejects.toThrow('404');
    for (const path of [
      `/tenders/${tender.id}/invitations`,
      `/suppliers?invitedTo=${tender.id}`,
      `/suppliers?tenderId=${tender.id}`,
    ]) {
      expect((await invitee.call('GET', path)).status).toBeGreaterThanOrEqual(403);
    }
  });

  test('200 suppliers is all or nothing, and repeats add nothing', async () => {
    const [buyer, suppliers] = [await world.buyer(), await manySuppliers(world, 201)];
    const tender = await world.publish(buyer);
    const invited = () => buyer.all(`/tenders/${tender.id}/invitations`);
    await expect(world.invite(buyer, tender, ...suppliers)).rejects.toThrow('At most 200');
    await expect(world.invite(buyer, tender, ...suppliers.slice(2), buyer)).rejects.toThrow('Nobody was invited');
    expect(await invited()).toEqual([]);

    await Promise.all([1, 2].map(() => world.invite(buyer, tender, ...suppliers.slice(1))));
    await world.invite(buyer, tender, suppliers[1], suppliers[1]);
    expect(await invited()).toHaveLength(200);
    expect([await suppliers[1].told(), await suppliers[200].told()]).toEqual([['invited'], ['invited']]);
  });

  test('stops at 1,000 a tender', async () => {
    const [buyer, suppliers] = [await world.buyer(), await manySuppliers(world, 1202, 'Goole')];
    const tender = await world.publish(buyer);
    for (let start = 0; start < 1000; start += 200)
      await world.invite(buyer, tender, ...suppliers.slice(start, start + 200));
    await expect(world.invite(buyer, tender, suppliers[1000])).rejects.toThrow('at most 1000');
    // So many matches take the other search plan.
    expect(await buyer.all('/suppliers?q=mil+goole')).toHaveLength(1202);
  });

  test('is only for a published tender', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    for (const tender of [await world.draft(buyer), (await world.opened(buyer, [])).tender])
      await expect(world.invite(buyer, tender, supplier)).rejects.toThrow('409');
  });

  test('shows viewed and declined, but a bid changes nothing', async () => {
    const [buyer, [bidder, viewer, decliner]] = [await world.buyer(), await world.suppliers(3)];
    const tender = await world.publish(buyer, { visibility: 'closed' });
    const { items } = await world.invite(buyer, tender, bidder, viewer, decliner);
    await world.bid(bidder, tender);
    await viewer.get(`/tenders/${tender.id}`);
    expect(await viewer.call('POST', `/invitations/${items[2].id}/decline`)).toMatchObject(refusal(404));
    for (const reason of ['Fully booked', 'Again'])
      await decliner.post(`/invitations/${items[2].id}/decline`, { reason });

    expect((await decliner.get(`/tenders/${tender.id}`)).myInvitation.status).toBe('declined');
    expect(await buyer.get(`/tenders/${tender.id}/invitations`)).toMatchObject({
      items: [{ status: 'sent' }, { status: 'viewed' }, { status: 'declined', reason: 'Fully booked' }],
      totals: { sent: 1, viewed: 1, declined: 1 },
    });
    expect(await buyer.told()).toEqual(['bid_received', 'declined']);
  });
});

describe('an invite link', () => {
  async function scene() {
    const buyer = await world.buyer({ orgName: 'Hall Works' });
    const tender = await world.publish(buyer, { visibility: 'closed' });
    const link = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'The mill in Hull' });
    const claim = (claimer) => claimer.call('POST', '/invite-links/claim', { token: link.token });
    return { buyer, tender, link, claim };
  }

  test('can be looked at freely, and of two claims one wins', async () => {
    const { buyer, tender, link, claim } = await scene();
    expect(link).toMatchObject({ url: `${world.url}/app/join#${link.token}`, reachable: false });
    expect(await world.stranger.post('/invite-links/preview', { token: link.token })).toMatchObject({
      title: tender.title,
      buyerName: 'Hall Works',
      deadline: tender.deadline,
    });
    expect(JSON.stringify(await world.context.db.selectFrom('linkTokens').selectAll().execute())).not.toContain(
      link.token,
    );

    const suppliers = await world.suppliers(2);
    const answers = await Promise.all(suppliers.map(claim));
    expect(statusesOf(answers)).toEqual([200, 409]);
    const winner = suppliers[answers.findIndex(({ status }) => status === 200)];
    expect((await claim(winner)).body.supplierId).toBe(winner.id);
    expect(await buyer.all(`/tenders/${tender.id}/invite-links`)).toMatchObject([
      { status: 'claimed', claimedBy: { id: winner.id } },
    ]);
    expect(await buyer.all(`/tenders/${tender.id}/invitations`)).toMatchObject([
      { supplierId: winner.id, status: 'sent' },
    ]);
    expect(await buyer.told()).toEqual(['link_claimed']);
  });

  test('says whether it is used, revoked, late or not for a buyer', async () => {
    const supplier = await world.supplier();
    const [used, revoked, late] = [await scene(), await scene(), await scene()];
    expect(await used.claim(used.buyer)).toMatchObject(refusal(403, 'wrong_role'));
    await used.claim(await world.supplier());
    expect(await used.claim(supplier)).toMatchObject(refusal(409, 'link_used'));
    expect(await used.buyer.call('DELETE', `/invite-links/${revoked.link.id}`)).toMatchObject(refusal(404));
    await revoked.buyer.delete(`/invite-links/${revoked.link.id}`);
    expect(await revoked.claim(supplier)).toMatchObject(refusal(409, 'link_revoked'));
    await world.passDeadline(late.tender);
    expect(await late.claim(supplier)).toMatchObject(refusal(409, 'link_expired'));
  });
});
