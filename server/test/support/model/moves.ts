// What each move needs and does, by the rules. A move is undefined where there is nothing to try it on.
import { DAY, HOUR, toTimestamp } from '@tender/models';

import { BUYER, Offer, Part, Quote, sum } from './purchase';
import { quoting } from './quoting';
import { offerOf, pathOf, pricing, step, type Move } from './requests';

const isRunning = (part) => part.phase === 'published';

export function withdraw(purchase, offer) {
  offer.isLive = false;
  purchase.tell([BUYER], 'bid_withdrawn');
}

const bidding = {
  invite: (purchase, { part, supplier, supplierId }) =>
    !purchase.leaving.has(supplier) && {
      request: step(part, 'invitations', { supplierIds: [supplierId] }),
      needs: [[isRunning(part)], [part.kind !== 'final_round']],
      effect() {
        if (!part.invited.has(supplier)) purchase.tell([supplier], 'invited');
        part.invited.add(supplier);
      },
    },
  bid: (purchase, { part, supplier, lines }) => ({
    request: [supplier, 'POST', `${pathOf(part)}/bids`, offerOf(purchase, part, lines)],
    needs: [
      [part.isSeenBy(supplier), 404],
      [isRunning(part)],
      [!part.offers[supplier]?.isLive],
      [!purchase.leaving.has(supplier)],
    ],
    effect({ id }) {
      part.offers[supplier] = Object.assign(new Offer(part, supplier, lines), { id });
      part.locked = true;
      purchase.tell([BUYER], 'bid_received');
    },
  }),
  editBid: (purchase, { bid: offer, lines }) =>
    offer && {
      request: [offer.supplier, 'PATCH', `/bids/${offer.id}`, pricing(purchase, offer.part, lines)],
      needs: [[isRunning(offer.part)], [offer.isLive], [!purchase.leaving.has(offer.supplier)]],
      effect: () => (offer.lines = lines),
    },
  withdraw: (purchase, { bid: offer }) =>
    offer && {
      request: [offer.supplier, 'POST', `/bids/${offer.id}/withdraw`],
      needs: [[isRunning(offer.part)], [offer.isLive]],
      effect: () => withdraw(purchase, offer),
    },
  editTerms: (purchase, { part, serial }) => ({
    request: [BUYER, 'PATCH', pathOf(part), { deliveryPlace: `Gate ${100 + serial}` }],
    needs: [[isRunning(part) || part.phase === 'draft'], [!part.locked]],
    effect() {
      if (part === purchase.contest) purchase.carryQuotesOver();
      purchase.tell(part.followers, 'edited');
    },
  }),
  extend: (purchase, { part }) => ({
    request: step(part, 'extend', { deadline: toTimestamp(part.deadline + HOUR) }),
    needs: [[isRunning(part)]],
    effect() {
      for (const each of [part, ...draftsAfter(purchase, part)]) each.deadline += HOUR;
      purchase.tell(part.followers, 'extended');
    },
  }),
  notice: (purchase, { part }) => ({
    request: step(part, 'notices', { text: 'Use gate 3.' }),
    needs: [[isRunning(part)]],
    effect: () => purchase.tell(part.followers, 'notice_posted'),
  }),
};

const draftsAfter = ({ parts }, part) => parts.filter(({ earlier, phase }) => earlier === part && phase === 'draft');

function endRunningRound({ round }) {
  if (round && !round.wasOpened) round.phase = 'cancelled';
}

export function cancelPurchase(purchase) {
  endRunningRound(purchase);
  purchase.contest.phase = 'cancelled';
  purchase.tell(purchase.contest.followers, 'cancelled');
}

function publish(purchase, part) {
  const { kind, earlier } = part;
  Object.assign(part, { phase: 'published', wasPublished: true });
  if (kind === 'final_round') purchase.tell((part.invited = new Set(part.finalists)), 'final_round');
  if (kind !== 'correction') return;
  earlier.phase = 'cancelled';
  purchase.contest = part;
  purchase.carryQuotesOver();
  purchase.tell(earlier.followers, 'corrected');
  part.invited = new Set(earlier.invited);
  purchase.tell(part.invited, 'reinvited');
}

const issuing = {
  publish: (purchase, { part, now }) => ({
    request: step(part, 'publish'),
    needs: [
      [part.phase === 'draft'],
      [part.deadline >= now + HOUR, 400],
      [!purchase.leaving.has(BUYER)],
      [part.kind !== 'correction' || isRunning(part.earlier)],
      [part.kind !== 'final_round' || !part.finalists.some((supplier) => purchase.isBarred(supplier))],
    ],
    effect: () => publish(purchase, part),
  }),
  correct: (purchase, { part }) => ({
    request: step(part, 'follow-up', { kind: 'correction' }),
    needs: [[isRunning(part)], [part.kind !== 'final_round'], [draftsAfter(purchase, part).length === 0]],
    effect: ({ id }) =>
      purchase.parts.push(new Part(part.closed, part.deadline, { id, kind: 'correction', earlier: part })),
  }),
  finalRound(purchase, { part, choices, deadline }) {
    const offers = [
      ...new Set(choices.map((choice) => purchase.contest.liveOffers.at(choice % purchase.contest.liveOffers.length))),
    ];
    if (!offers[0]) return undefined;
    const finalists = offers.map(({ supplier }) => supplier);
    const followUp = { kind: 'final_round', earlier: part, finalists, locked: true };
    return {
      request: step(part, 'follow-up', {
        kind: 'final_round',
        bidIds: offers.map(({ id }) => id),
        deadline: toTimestamp(deadline),
      }),
      needs: [
        [part === purchase.contest && purchase.status === 'evaluating'],
        [!purchase.round],
        [!finalists.some((supplier) => purchase.isBarred(supplier))],
      ],
      effect: ({ id }) => purchase.parts.push(new Part(true, deadline, { id, ...followUp })),
    };
  },
  deleteDraft: (purchase, { part }) =>
    (part !== purchase.contest || part.phase !== 'draft') && {
      request: [BUYER, 'DELETE', pathOf(part)],
      needs: [[part.phase === 'draft']],
      effect: () => (part.phase = 'gone'),
    },
  detach: (purchase, { part }) => ({
    request: step(part, 'detach'),
    needs: [[part.phase === 'draft' && part.kind === 'correction']],
    effect: () => ((part.phase = 'gone'), purchase.detachedCount++),
  }),
  cancel: (purchase, { part }) => ({
    request: step(part, 'cancel'),
    needs: [[['draft', 'published', 'evaluating'].includes(purchase.statusOf(part))]],
    effect() {
      if (part === purchase.contest || part.wasOpened) return cancelPurchase(purchase);
      part.phase = 'cancelled';
      purchase.tell(part.followers, 'round_called_off');
    },
  }),
};

/** `shares` gives each winning offer its items. */
function awarding(purchase, part, shares: Map<Offer, number[]>, body, needs): Move {
  const winners = [...shares.keys()];
  return {
    request: step(part, 'award', { ...body, acceptExpired: true, shareRank: true }),
    needs: [
      [purchase.decidesOn(part)],
      [winners.every(({ isOpened }) => isOpened), 404],
      [winners.every((offer) => purchase.canWin(offer))],
      [
        [...shares.values()].every(
          (items) => items.length > 0 && items.every((item) => purchase.unbought.includes(item)),
        ),
      ],
      ...needs,
    ],
    effect({ awards }) {
      const bidders = purchase.standingOffers.map(({ supplier }) => supplier);
      if (purchase.status === 'evaluating')
        purchase.tell(
          bidders.filter((supplier) => !purchase.hasFallenThrough(supplier)),
          'lost',
        );
      endRunningRound(purchase);
      for (const [offer, items] of shares) {
        purchase.tell([offer.supplier], purchase.awardsOf(offer.supplier).length > 0 ? 'award_grew' : 'awarded');
        const isNew = ({ id, bidId }) => bidId === offer.id && !purchase.awards.some((award) => award.id === id);
        const price = sum(items.map((item) => offer.lines[item]));
        purchase.awards.push({ id: awards.find(isNew).id, offer, items, price });
      }
    },
  };
}

const assessing =
  (setAside) =>
  (purchase, { offer }) =>
    offer && {
      request: [BUYER, 'PUT', `/bids/${offer.id}/assessment`, { setAside }],
      needs: [[offer.isOpened, 404], [purchase.isUndecided], [purchase.awardsOf(offer.supplier).length === 0]],
      effect: () => purchase.setAside[setAside ? 'add' : 'delete'](offer.supplier),
    };

const deciding = {
  setAside: assessing('Unsound'),
  bringBack: assessing(null),
  award(purchase, { part, offer }) {
    if (!offer) return undefined;
    const items = offer.items.filter((item) => !purchase.isDecided || purchase.freed.includes(item));
    return awarding(purchase, part, new Map([[offer, items]]), { bidId: offer.id }, []);
  },
  /** Each item that is asked for goes to one of the offers that priced it, or stays unbought. */
  split(purchase, { part, choices, isLikely }) {
    const every = [...purchase.contest.liveOffers, ...(purchase.round?.liveOffers ?? []), ...purchase.liveQuotes];
    const offers = isLikely ? every.filter((offer) => offer.isOpened && purchase.canWin(offer)) : every;
    const shares = new Map();
    for (const item of isLikely ? purchase.unbought : purchase.items) {
      const priced = offers.filter(({ items }) => items.includes(item));
      const offer = choices[item] % 7 > 0 && priced[choices[item] % priced.length];
      if (offer) shares.set(offer, [...(shares.get(offer) ?? []), item]);
    }
    if (shares.size === 0) return undefined;
    const items = [...shares].flatMap(([{ id }, won]) =>
      won.map((item) => ({ itemId: part.itemIds[item], bidId: id })),
    );
    return awarding(purchase, part, shares, { items }, [
      [purchase.terms.partialBids || (shares.size === 1 && items.length === purchase.items.length), 400],
      [new Set([...shares.keys()].map(({ supplier }) => supplier)).size === shares.size],
    ]);
  },
  fallThrough: (purchase, { award, offer = award?.offer, isLikely }) => {
    const named = award && isLikely ? award.offer : offer;
    return (
      named && {
        request: [
          BUYER,
          'POST',
          `/bids/${named.id}/fall-through`,
          { awardId: award?.id, reason: 'Gone', backedOut: true },
        ],
        needs: [[named.isOpened, 404], [award?.offer === named && !award.isStruck && !award.isDelivered]],
        effect() {
          award.isStruck = true;
          purchase.tell([named.supplier], 'fell_through');
        },
      }
    );
  },
  deliver: (purchase, { part, award }) =>
    award && {
      request: step(part, 'complete', { awardId: award.id }),
      needs: [[purchase.decidesOn(part)], [purchase.status === 'awarded'], [!award.isStruck && !award.isDelivered]],
      effect() {
        award.isDelivered = true;
        purchase.tell([award.offer.supplier], 'completed');
      },
    },
  doWithout: (purchase, { part }) =>
    purchase.standingAwards.every(({ isDelivered }) => isDelivered) && {
      request: step(part, 'complete'),
      needs: [[purchase.decidesOn(part)], [purchase.status === 'awarded']],
      effect: () => (purchase.isDoneWithoutFreed = true),
    },
  review: (purchase, { part, award }) =>
    award && {
      request: step(part, 'review', { bidId: award.offer.id, stars: 4 }),
      needs: [
        [purchase.decidesOn(part)],
        [!purchase.isDecided || purchase.resultOf(award.offer.supplier) === 'awarded', 404],
        [purchase.awardsOf(award.offer.supplier).some(({ isDelivered }) => isDelivered)],
        [!purchase.reviewed.has(award.offer.supplier)],
        [!(award.offer instanceof Quote)],
      ],
      effect() {
        purchase.reviewed.add(award.offer.supplier);
        purchase.tell([award.offer.supplier], 'reviewed');
      },
    },
};

const leave = (purchase, person, now) =>
  !purchase.leaving.has(person) && {
    request: [person, 'POST', '/account/deletion'],
    needs: [],
    effect: () => purchase.leaving.set(person, now + 14 * DAY),
  };

export const moves: Record<string, (purchase, choice) => Move | false | undefined> = {
  ...bidding,
  ...issuing,
  ...deciding,
  ...quoting,
  supplierLeaves: (purchase, { supplier, now }) => leave(purchase, supplier, now),
  buyerLeaves: (purchase, { now }) => leave(purchase, BUYER, now),
};
