import { answerText, bidderName, costOfWaiting, counted, valueCost, type ComparedBid } from '@tender/models';

import { cells, type Cell, type Section } from './document';
import type { RecordFacts } from './facts';

/** A table with some rows for each bid, or nothing if it has none. */
function tableByBid(
  { bids }: RecordFacts,
  { title, caption, header }: Pick<Section, 'title' | 'caption'> & { header: string[] },
  rowsOf: (bid: ComparedBid) => Cell[][],
): Section[] {
  const rows = bids.flatMap((bid) => rowsOf(bid).map((row) => [bidderName(bid), ...row]));
  return rows.length > 0 ? [{ title, caption, header: ['Supplier', ...header], slices: [rows] }] : [];
}

function setAsideSections(facts: RecordFacts): Section[] {
  const table = {
    title: 'Set aside',
    caption: 'The buyer took these bids out of the comparison. They count in no mark, figure or basket.',
    header: [`Price (${facts.tender.currency})`, 'Reason'],
  };
  return tableByBid(facts, table, (bid) => (bid.setAside === null ? [] : [[cells.money(bid.price), bid.setAside]]));
}

function answerSections(facts: RecordFacts): Section[] {
  const requirements = new Map(facts.tender.requirements.map((requirement) => [requirement.id, requirement]));
  return tableByBid(facts, { title: 'Answers', header: ['Requirement', 'Kind', 'Answer'] }, ({ answers }) =>
    answers.map((answer) => {
      const { text = '', kind } = requirements.get(answer.requirementId) ?? {};
      return [text, kind === 'must_have' ? 'Must-have' : 'Question', answerText(answer)];
    }),
  );
}

function valueSections(facts: RecordFacts): Section[] {
  if (facts.bids.every(({ adjustments }) => adjustments.length === 0)) return [];
  const dayValue = facts.request.sort === 'value' ? facts.request.dayValue : 0;
  const table = {
    title: 'Best value',
    caption: "The buyer's adjustments put the bids on one footing. They change no price.",
    header: ['Part', `Amount (${facts.tender.currency})`],
  };
  return tableByBid(facts, table, (bid) => {
    if (!bid.counts && bid.adjustments.length === 0) return [];
    const waiting = [`${counted(bid.deliveryDays, 'day')} of delivery`, cells.money(costOfWaiting(bid, dayValue))];
    return [
      ['Price', cells.money(bid.price)],
      ...bid.adjustments.map(({ label, amount }) => [label, cells.money(amount)]),
      ...(bid.counts && dayValue > 0 ? [waiting] : []),
      ...(bid.counts ? [['Best value', cells.money(valueCost(bid, dayValue), true)]] : []),
    ];
  });
}

function threadSections(facts: RecordFacts): Section[] {
  return tableByBid(
    facts,
    { title: 'Messages', header: ['Time', 'From', 'Message'] },
    ({ id, firstBidId = id, thread }) =>
      (thread ? facts.messages : [])
        .filter(({ bidId }) => bidId === firstBidId)
        .map(({ createdAt, from, text }) => [cells.time(createdAt), from === 'buyer' ? 'Buyer' : 'Supplier', text]),
  );
}

/** How the buyer came to her choice. A tender that used none of this has none of these. */
export function assessmentSections(facts: RecordFacts): Section[] {
  return [setAsideSections, answerSections, valueSections, threadSections].flatMap((sectionsOf) => sectionsOf(facts));
}
