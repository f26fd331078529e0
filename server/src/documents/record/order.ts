import { lineTotal, nameAndCity, sectionsOf } from '@tender/models';

import { cells, documentOf, labelled, type Cell, type RecordDocument, type Section } from './document';
import type { OrderFacts } from './facts';
import { captionCells, itemCells, itemHeader } from './itemSections';

function linesSection({ tender, award, items, prices }: OrderFacts): Section {
  const won = new Set(award.itemIds);
  const byItem = new Map(prices.map((price) => [price.itemId, price]));
  const lines = items.map((item, index) => ({ ...item, number: index + 1 })).filter(({ id }) => won.has(id));
  const rowOf = (line: (typeof lines)[number]): Cell[] => {
    const { unitPrice, note = '' } = byItem.get(line.id)!;
    return [
      ...itemCells(line, line.number),
      cells.unitPrice(unitPrice),
      cells.money(lineTotal(line.quantity, unitPrice)),
      note,
    ];
  };
  const rows = sectionsOf(lines).flatMap(({ heading, items: some }) => [
    ...(heading ? [captionCells(heading)] : []),
    ...some.map(rowOf),
  ]);
  return {
    title: 'Items',
    header: [...itemHeader, 'Unit price', `Total (${tender.currency})`, 'Note'],
    slices: [[...rows, [...captionCells('Total'), '', cells.money(award.price, true)]]],
  };
}

/** What one winner is to deliver. Both parties get the same document, so it holds nothing of any other bid. */
export function orderOf(facts: OrderFacts): RecordDocument {
  const { tender, award, request } = facts;
  const hasItems = facts.items.length > 0;
  const summary = labelled('Order', [
    ['Number', award.number],
    ['Buyer', nameAndCity(facts.buyer)],
    ['Supplier', nameAndCity({ orgName: award.supplierName, city: award.supplierCity })],
    ['Quantity', hasItems ? '' : cells.quantity(tender.quantity)],
    ['Unit', hasItems ? '' : tender.unit],
    [`Total (${tender.currency}), before tax, delivered`, cells.money(award.price)],
    ['Awarded at', cells.time(award.awardedAt)],
    ['Expected delivery', cells.time(award.expectedDelivery)],
    ['Delivery place', tender.deliveryPlace],
  ]);
  return documentOf('Order', tender, request.timeZone, hasItems ? [summary, linesSection(facts)] : [summary]);
}
