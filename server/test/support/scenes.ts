import { signUp } from './client';
import { itemScenesOn } from './itemScenes';

const HOUR = 3_600_000;

/** Common situations, set up through the API of any server. */
export function scenesOn(server: { url: string; now: () => number; advance?: (ms: number) => unknown }) {
  const inHours = (hours) => new Date(server.now() + hours * HOUR).toISOString();
  const terms = (overrides = {}) => ({
    title: 'Steel tube for the new hall',
    description: 'Welded square tube, 40 by 40 by 3, in six-metre lengths.',
    category: 'Metals',
    visibility: 'open',
    currency: 'EUR',
    quantity: 40,
    unit: 't',
    deliveryPlace: 'Gate 2, Leeds',
    deadline: inHours(2),
    ...overrides,
  });

  const scenes = {
    inHours,
    terms,
    buyer: (profile?) => signUp(server, 'buyer', profile),
    supplier: (profile?) => signUp(server, 'supplier', profile),
    suppliers: (count) =>
      Promise.all(Array.from({ length: count }, (_, index) => scenes.supplier({ orgName: `Supplier ${index + 1}` }))),
    draft: (buyer, overrides?) => buyer.post('/tenders', terms(overrides)),
    publish: async (buyer, overrides?) => buyer.post(`/tenders/${(await scenes.draft(buyer, overrides)).id}/publish`),
    invite: (buyer, tender, ...suppliers) =>
      buyer.post(`/tenders/${tender.id}/invitations`, { supplierIds: suppliers.map(({ id }) => id) }),
    bid: (supplier, tender, offer = {}) =>
      supplier.post(`/tenders/${tender.id}/bids`, { price: 1500, deliveryDays: 10, validityDays: 30, ...offer }),
    passDeadline: async (tender) => server.advance(Math.max(0, Date.parse(tender.deadline) - server.now())),

    /** A tender past its deadline, with one new supplier's bid for each offer. */
    async opened(buyer, offers, overrides?) {
      const tender = await scenes.publish(buyer, overrides);
      const suppliers = [];
      const bids = [];
      for (const { orgName = `Supplier ${bids.length + 1}`, ...offer } of offers) {
        suppliers.push(await scenes.supplier({ orgName }));
        bids.push(await scenes.bid(suppliers.at(-1), tender, offer));
      }
      await scenes.passDeadline(tender);
      return { tender, suppliers, bids };
    },

    async awarded(buyer, supplier, overrides?) {
      const tender = await scenes.publish(buyer, overrides);
      const bid = await scenes.bid(supplier, tender);
      await scenes.passDeadline(tender);
      return buyer.post(`/tenders/${tender.id}/award`, { bidId: bid.id });
    },

    completed: async (buyer, supplier, completion = {}) =>
      buyer.post(`/tenders/${(await scenes.awarded(buyer, supplier)).id}/complete`, completion),
    reviewed: async (buyer, supplier, review, completion?) =>
      buyer.post(`/tenders/${(await scenes.completed(buyer, supplier, completion)).id}/review`, review),
  };
  return Object.assign(scenes, itemScenesOn({ ...scenes, advance: (ms) => server.advance(ms) }));
}
