import { PASSWORD } from '../../server/test/support/client';
import { pdf } from '../../server/test/support/files';
import { DESK } from '../support/engines/drivenApp';
import { engines } from '../support/engines/engines';
import { expect, test } from '../support/engines/fixtures';

const list = [
  { description: 'Angle 40×40×4', quantity: 100, unit: 'm', code: 'A-40' },
  { description: 'Flat bar 50×6', quantity: 10, unit: 'm' },
  { description: 'Washer M10', quantity: 1000, unit: 'pcs' },
];

for (const engine of engines) {
  test.describe(`in ${engine.name}`, () => {
    test.use({ engine });

    test("an invite link leads through sign-up and a bid with a file to the buyer's comparison", async ({
      server,
      app,
    }) => {
      const buyer = await server.buyer({ orgName: 'Hall Works' });
      const tender = await server.publish(buyer, { visibility: 'closed' });
      const path = `/tenders/${tender.id}`;
      const { token } = await buyer.post(`${path}/invite-links`, { label: 'The mill' });
      const rival = await server.supplier({ orgName: 'Alder' });
      await server.invite(buyer, tender, rival);
      await server.bid(rival, tender, { price: 1600 });
      const offer = pdf('Our offer', 200_000);

      await test.step('a visitor follows the link and signs up', async () => {
        await app.goTo(`/join#${token}`);
        await app.sees('Hall Works', tender.title);
        await app.picture('invitation');
        await app.tap('Sign up to bid');
        await app.fill({
          'Organisation name': 'Hull Mill',
          City: 'Hull',
          Email: 'mill@example.com',
          Password: PASSWORD,
        });
        await app.picture('sign-up');
        await app.tap('Create account');
        await app.sees('Next: send a sealed bid');
        await app.picture('tender');
      });

      await test.step('the new supplier bids, with a file', async () => {
        await app.tap('Bid');
        await app.type(/^Price in/, '1450.50');
        await app.type('Delivery days', '12');
        await app.attach('offer.pdf', offer);
        await app.sees('offer.pdf');
        await app.picture('bid-form');
        await app.tap('Send bid');
        await app.sees('Your bid was received', '1,450.50');
        await app.picture('bid-received');
      });

      await test.step('the buyer sees no price until the deadline, and then compares', async () => {
        await app.signInAs(buyer);
        await app.tap(new RegExp(tender.title));
        await app.sees(tender.description, '2 sealed bids');
        expect(await app.text()).not.toMatch(/1,450|1,600/);
        await app.picture('sealed');
        await server.passDeadline(tender);
        await app.goTo(path);
        await app.tap('Compare Bids');
        await app.seesRows(/^Hull Mill.*1,450\.50.*Lowest price/, /^Alder.*1,600\.00/);
        await app.picture('comparison');
      });

      const [lowest] = await buyer.all(`${path}/bids`);
      const { attachments } = await buyer.get(`/bids/${lowest.id}`);
      expect(attachments).toMatchObject([{ fileName: 'offer.pdf' }]);
      expect((await buyer.call('GET', `/attachments/${attachments[0].id}`)).bytes.equals(offer)).toBe(true);
    });

    test('prices typed for items reach the price grid, on a phone and at a desk', async ({ server, app }) => {
      const buyer = await server.buyer({ orgName: 'Hall Works' });
      const tender = await server.listed(buyer, list, { partialBids: true });
      const path = `/tenders/${tender.id}`;
      await server.bidLines(await server.supplier({ orgName: 'Birch' }), tender, [6, 15, 0.2]);
      await server.bidLines(await server.supplier({ orgName: 'Cedar' }), tender, [4, null, null]);

      await app.signInAs(await server.supplier({ orgName: 'Alder' }));
      await app.tap(new RegExp(tender.title));
      await app.tap('Bid');
      await app.fill({ 'Unit price of line 1': '5', 'Unit price of line 2': '20', 'Unit price of line 3': '0.1' });
      await app.sees(/Total 800\.00\sEUR/);
      await app.picture('item-bid');
      await app.type('Delivery days', '10');
      await app.tap('Send bid');
      await app.sees('Your bid was received');
      await server.passDeadline(tender);

      await app.signInAs(buyer);
      await app.tap(new RegExp(tender.title));
      await app.tap('Compare Bids');
      // The baskets push the button down as they load.
      await app.sees('One supplier: 800.00.');
      await app.tap('Prices by item');
      const rows = [
        /5\.00500\.006\.00600\.004\.00400\.00Lowest$/,
        /200\.00.*150\.00LowestNot priced$/,
        /100\.00Lowest.*200\.00Not priced$/,
        /^Total.*800\.00950\.00400\.00/,
      ];
      await app.seesRows(...rows);
      await app.picture('price-grid');
      await app.resize(DESK);
      await app.seesRows(...rows);
      await app.picture('price-grid-desk');
      await app.goTo(`${path}/compare`);
      await app.seesRows(/^Alder.*800\.00/, /^Birch.*950\.00/, /^Cedar.*400\.00/);
      await app.picture('comparison-desk');
    });

    test("a deadline is typed into the browser's own date field", async ({ server, app }) => {
      const buyer = await server.buyer();
      const draft = await server.draft(buyer);
      await app.signInAs(buyer);
      await app.sees(draft.title);
      await app.goTo(`/tenders/${draft.id}/edit`);
      const [year, month, day] = server.inHours(72).slice(0, 10).split('-');
      await app.type('Deadline', [month, day, year, '03', '30', 'P'].join(engine.nextDatePart));
      await app.picture('deadline');
      await app.tap('Publish');
      await app.sees('0 sealed bids');
      expect(await buyer.get(`/tenders/${draft.id}`)).toMatchObject({
        deadline: `${year}-${month}-${day}T15:30:00.000Z`,
      });
    });
  });
}
