// How a run's steps are drawn.
import { DAY, HOUR } from '@tender/models';
import fc from 'fast-check';

import { moves } from './moves';

/** How likely each move is at each stage. One step in five is any move, on any of the purchase's ids. */
const weights = {
  draft: { publish: 8, editTerms: 1, deleteDraft: 2, detach: 2, wait: 1 },
  published: {
    bid: 8,
    invite: 2,
    wait: 3,
    withdraw: 1,
    editBid: 1,
    editTerms: 1,
    extend: 1,
    notice: 1,
    correct: 2,
    enterQuote: 2,
    confirmQuote: 1,
    supplierLeaves: 1,
  },
  asking: { bid: 8, wait: 6, withdraw: 1, cancel: 1, setAside: 1, award: 1, enterQuote: 1, supplierLeaves: 1 },
  evaluating: {
    award: 2,
    split: 5,
    finalRound: 4,
    setAside: 2,
    bringBack: 1,
    enterQuote: 2,
    editQuote: 1,
    confirmQuote: 1,
    removeQuote: 1,
    supplierLeaves: 1,
    wait: 1,
  },
  awarded: { fallThrough: 5, deliver: 3, split: 1, review: 1, supplierLeaves: 1, wait: 1 },
  freed: {
    award: 3,
    split: 3,
    deliver: 3,
    doWithout: 2,
    fallThrough: 1,
    setAside: 1,
    bringBack: 1,
    enterQuote: 1,
    editQuote: 1,
    wait: 1,
  },
  completed: { review: 3, buyerLeaves: 1, wait: 1 },
  cancelled: { buyerLeaves: 1, wait: 1 },
};

const number = fc.noBias(fc.nat(10_000));
const step = fc.record({
  picks: fc.tuple(number, number, number, number, number),
  choices: fc.tuple(number, number, number),
  isLikely: fc.constantFrom(true, true, true, true, false),
  duration: fc.constantFrom(1, HOUR / 2, 2 * HOUR - 1, 2 * HOUR, 2 * HOUR, 3 * HOUR, 14 * DAY),
});

const scripted = (...names) =>
  names.map(([forced, supplier = 0, duration = 3 * HOUR]) => ({
    forced,
    picks: [0, 0, supplier, 0, 0],
    choices: [1 + supplier, 6 - supplier, 3 + 4 * supplier],
    isLikely: true,
    duration,
  }));
const bidsIn = [
  ['publish'],
  ...[0, 1, 2].flatMap((each) => [
    ['invite', each],
    ['bid', each],
  ]),
];
const quoted = [...bidsIn, ['enterQuote']];
const opened = [...bidsIn, ['open']];
const asked = [...opened, ['finalRound'], ['publish'], ['bid', 1]];

/** Runs start at each of these stages, as chance alone seldom gets far. */
const starts = [
  [],
  [...quoted, ['correct']],
  opened,
  [...quoted, ['open'], ['supplierLeaves'], ['wait', 0, 14 * DAY]],
  [...opened, ['split'], ['fallThrough'], ['enterQuote']],
  asked,
  [...asked, ['open']],
  [...asked, ['open'], ['split']],
];

export const runs = fc.record({
  terms: fc.record({
    closed: fc.boolean(),
    isList: fc.constantFrom(true, true, true, false),
    partialBids: fc.constantFrom(true, true, true, false),
  }),
  /** The longer one lets an account go while its bid is still sealed. */
  biddingTime: fc.constantFrom(2 * HOUR, 2 * HOUR, 2 * HOUR, 15 * DAY),
  start: fc.constantFrom(...starts.map((names) => scripted(...names))),
  steps: fc.array(step, { minLength: 15, maxLength: 30, size: 'max' }),
});

const oneOf = (list, pick) => list[pick % list.length];

function stageOf(purchase, latest) {
  if (latest.phase === 'draft') return 'draft';
  if (latest.phase === 'published') return latest.kind === 'final_round' ? 'asking' : 'published';
  return purchase.freed.length > 0 ? 'freed' : purchase.status;
}

function linesOf({ terms, items }, choices) {
  const isLeftOut = (item) => terms.isList && terms.partialBids && item > 0 && choices[item] % 5 === 0;
  return items.map((item) => (isLeftOut(item) ? null : 1 + (choices[item] % 4)));
}

/** What a drawn step means in the purchase as it stands: a move's name, and whom and what it is about. */
export function choiceOf(purchase, { forced, picks, choices, isLikely }) {
  const parts = purchase.parts.filter(({ phase }) => phase !== 'gone');
  const unfinished = parts.findLast(({ phase }) => phase === 'draft' || phase === 'published');
  const rounds = parts.filter((part) => purchase.decidesOn(part));
  const stage = stageOf(purchase, unfinished ?? purchase.contest);
  const likely = Object.entries(weights[stage]).flatMap(([name, weight]) => Array(weight).fill(name));
  const bids = (isLikely ? rounds : parts).flatMap((part) => part.offers.filter(Boolean));
  const quotes = isLikely ? purchase.liveQuotes : purchase.quotes;
  const name = forced ?? oneOf(isLikely ? likely : Object.keys(moves), picks[0]);
  return {
    name: name === 'split' && !purchase.terms.isList ? 'award' : name,
    part: isLikely ? (unfinished ?? oneOf(rounds, picks[1])) : oneOf(parts, picks[1]),
    supplier: picks[2] % 3,
    bid: oneOf(bids, picks[3]),
    quote: oneOf(quotes, picks[3]),
    offer: oneOf([...bids, ...quotes], picks[3]),
    award: oneOf(isLikely ? purchase.standingAwards : purchase.awards, picks[4]),
    lines: linesOf(purchase, choices),
    choices,
    isLikely,
  };
}
