/** Sends until it is refused, and gives that answer with the number that were taken. */
export async function untilRefused(send, most = 100) {
  for (let taken = 0; taken < most; taken++) {
    const answer = await send(taken);
    if (answer.status >= 300) return { ...answer, taken };
  }
  throw new Error(`All ${most} were taken.`);
}

/** Ways to store much without a file, on any server that has the common scenes. */
export function floodsOn(server) {
  return {
    /** A draft of about 3,000 bytes an item. */
    async longDraft(buyer, count) {
      const draft = await server.draft(buyer);
      const items = Array.from({ length: count }, (_, index) => ({
        description: `Part ${index} ${'of steel '.repeat(330)}`,
        quantity: 1,
      }));
      await buyer.succeed('PUT', `/tenders/${draft.id}/items`, { items });
      return draft;
    },

    /** Edits a bid, each time with a note on every line, until that is refused. */
    async editUntilRefused(supplier, tender) {
      const bid = await server.bidLines(
        supplier,
        tender,
        tender.items.map(() => 1),
      );
      const pricedAt = (unitPrice) => tender.items.map(({ id }) => ({ itemId: id, unitPrice, note: 'n'.repeat(200) }));
      const refused = await untilRefused((round) =>
        supplier.call('PATCH', `/bids/${bid.id}`, { prices: pricedAt(round + 2) }),
      );
      return { bid, refused };
    },
  };
}
