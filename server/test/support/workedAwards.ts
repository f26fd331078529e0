/**
 * A worked example for the overview of awards.
 *
 * | Tender     | Awarded                 | Budget       | Median bid                                  |
 * | Tubes      | Alder 900.10            | 1,200        | 1,000.20, without the bid that is set aside |
 * | Cartons    | Alder 100 + Birch 360   | 450          | 120 + 380, as Cedar priced only one item    |
 * | Tapes      | Cedar 50                | part unbought| 60, for the one item bought                 |
 * | Sheet      | Birch 1,900, final round| 2,000        | 2,200, of the first round                   |
 * | Wires (GBP)| =1+1 70                 | none         | a sole bid                                  |
 *
 * In EUR: 3,310.10 awarded; 3,650 - 3,260.10 = 389.90 under budget; 3,760.20 - 3,310.10 = 450.10 under the median.
 * A struck award and a sealed tender count for nothing.
 */
export async function workedAwards(server) {
  const buyer = await server.buyer();
  const suppliers = [];
  for (const orgName of ['Alder', 'Birch', 'Cedar', '=1+1'])
    suppliers.push(await server.supplier({ orgName, city: 'Leeds' }));

  /** One offer, or null, for each supplier in turn: a price, or unit prices. */
  async function bidsOn(tender, offers) {
    const bids = [];
    for (const [index, offer] of offers.entries()) {
      if (Array.isArray(offer)) bids[index] = await server.bidLines(suppliers[index], tender, offer);
      else if (offer) bids[index] = await server.bid(suppliers[index], tender, { price: offer });
    }
    await server.passDeadline(tender);
    return bids.map(({ id }) => id);
  }
  const award = ({ id }, body) => buyer.post(`/tenders/${id}/award`, body);
  const split = (tender, bidIds) =>
    award(tender, { items: bidIds.map((bidId, index) => ({ itemId: tender.items[index].id, bidId })) });
  const list = [
    { description: 'Small', quantity: 10 },
    { description: 'Large', quantity: 20 },
  ];
  const packaging = { category: 'Packaging', partialBids: true };

  const tube = await server.publish(buyer, { title: 'Tubes', budget: 1200 });
  const tubeBids = await bidsOn(tube, [900.1, 1000.2, 1300, 10]);
  await buyer.succeed('PUT', `/bids/${tubeBids[3]}/assessment`, { setAside: 'Wrong grade' });
  await award(tube, { bidId: tubeBids[0] });
  await buyer.post(`/tenders/${tube.id}/complete`);

  const cartons = await server.listed(buyer, list, { ...packaging, title: 'Cartons', budget: 450 });
  await split(
    cartons,
    (
      await bidsOn(cartons, [
        [10, 20],
        [12, 18],
        [15, null],
      ])
    ).slice(0, 2),
  );

  const tape = await server.listed(buyer, list, { ...packaging, title: 'Tapes', budget: 5000 });
  await split(tape, [(await bidsOn(tape, [[7, 100], null, [5, null]]))[2]]);

  const sheet = await server.publish(buyer, { title: 'Sheet', budget: 2000 });
  const bidIds = (await bidsOn(sheet, [2100, 2200, 2600])).slice(0, 2);
  const draft = await buyer.post(`/tenders/${sheet.id}/follow-up`, {
    kind: 'final_round',
    bidIds,
    deadline: server.inHours(2),
  });
  const round = await buyer.post(`/tenders/${draft.id}/publish`);
  await award(round, { bidId: (await bidsOn(round, [2000, 1900]))[1] });

  const wire = await server.publish(buyer, { title: 'Wires', currency: 'GBP' });
  await award(wire, { bidId: (await bidsOn(wire, [null, null, null, 70]))[3] });

  const struck = await server.publish(buyer, { title: 'Struck' });
  const [bidId] = await bidsOn(struck, [555]);
  await award(struck, { bidId });
  await buyer.post(`/bids/${bidId}/fall-through`, { reason: 'No stock', backedOut: true });
  await server.bid(suppliers[0], await server.publish(buyer, { title: 'Sealed' }));
  return { buyer, suppliers };
}
