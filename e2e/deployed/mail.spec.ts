import { MINUTE } from '@tender/models';

import { Client, PASSWORD } from '../../server/test/support/client';
import { MB, pdf } from '../../server/test/support/files';
import { expect, test } from '../support/deployment';

const [BUYER, MILL, YARD] = ['buying@hall.example', 'sales@mill.example', 'yard@steel.example'];
const PRICE = /48[,. ]?213\.57/;

test('from a paste, through the links in real mails, to a win and a stop', async ({ server, mailpit, open }) => {
  test.slow();
  const [buyer, supplier] = [await open(), await open()];

  await test.step('the buyer signs up and confirms her address', async () => {
    await buyer.signUp('Buyer', 'Hall Works', BUYER);
    await buyer.page.goto((await mailpit.waitFor(BUYER, /Confirm/)).links[0]);
    await buyer.sees('Your address is confirmed');
  });

  const account = new Client(server, await server.stranger.post('/auth/login', { email: BUYER, password: PASSWORD }));
  const tender = await server.publish(account, { title: 'Steel tube', visibility: 'closed' });
  await account.upload('tender', tender.id, 'drawing.pdf', pdf('A drawing'));

  await test.step('she pastes two suppliers and invites them', async () => {
    await buyer.goTo(`/tenders/${tender.id}`);
    await buyer.tap('Invite');
    await buyer.tap('Paste a list');
    await buyer.fill({ 'Names and addresses': `"Mill, Sales" <${MILL}>; ${YARD}` });
    await buyer.tap('Save 2 suppliers');
    await buyer.tap('Send 2 invitations');
    await expect(buyer.text(/^Mailed$/)).toHaveCount(2);
  });

  await test.step('one follows its link, reads the tender, joins and bids with a file of 20 MB', async () => {
    const invitation = await mailpit.waitFor(MILL, /Steel tube/);
    expect(invitation).toMatchObject({ from: 'tenders@example.com', text: expect.stringContaining('Hall Works') });
    await supplier.page.goto(invitation.links[0]);
    await supplier.sees('Hall Works', tender.description);
    expect((await supplier.download(/^drawing/)).bytes).toEqual(pdf('A drawing'));

    await supplier.tap('Start my bid');
    await supplier.fillBid('48213.57', '10');
    await supplier.attach({ 'offer.pdf': pdf('An offer', 20 * MB) });
    await supplier.sees('offer.pdf');
    await supplier.tap('Send bid');
    await supplier.sees('Your bid was received');
    await supplier.page.goto('about:blank');
  });

  await test.step('after the deadline she awards', async () => {
    await server.passDeadline(tender);
    await buyer.goTo(`/tenders/${tender.id}/compare`);
    await buyer.sees(PRICE);
    await buyer.tap('Award to Mill, Sales');
    await buyer.tap('Award');
    await expect(buyer.rows).toHaveText([/Awarded/]);
    const { awardedBidId } = await account.get(`/tenders/${tender.id}`);
    expect((await account.get(`/bids/${awardedBidId}`)).attachments).toMatchObject([{ sizeBytes: 20 * MB }]);
  });

  await server.advance(2 * MINUTE);
  const win = await mailpit.waitFor(MILL, /won/);

  await test.step('the mail that tells of the win opens the tender, and no mail holds the price', async () => {
    await supplier.page.goto(win.links[0]);
    await expect(supplier.page).toHaveURL(`${server.url}/app/tenders/${tender.id}`);
    await supplier.sees('Steel tube', 'Awarded');
    const mails = JSON.stringify(await Promise.all([BUYER, MILL, YARD].map(mailpit.inbox)));
    expect(mails).not.toMatch(PRICE);
    expect(mails).not.toContain('offer.pdf');
  });

  await test.step('after its stop link, the next invitation goes only to the other supplier', async () => {
    await supplier.page.goto(win.links.at(-1));
    await supplier.tap('Stop the mail');
    await supplier.sees('The mail has stopped');
    const before = await mailpit.inbox(MILL);

    const next = await server.publish(account, { title: 'Copper wire', visibility: 'closed' });
    const contactIds = (await account.all('/contacts')).map(({ id }) => id);
    await account.post(`/tenders/${next.id}/invite-contacts`, { contactIds });
    await mailpit.waitFor(YARD, /Copper wire/);
    await expect
      .poll(() => account.all(`/tenders/${next.id}/invitees`))
      .toContainEqual(expect.objectContaining({ name: 'Mill, Sales', mail: 'stopped' }));
    expect(await mailpit.inbox(MILL)).toEqual(before);
  });
});
