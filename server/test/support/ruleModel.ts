// The rules of tenders for three suppliers and a buyer, written apart from the server.
import { HOUR } from '@tender/models';

export const BUYER = 3;
const SUPPLIERS = [0, 1, 2];
const CANCELLABLE = ['draft', 'published', 'evaluating'];

class Tender {
  status = 'draft';
  locked = false;
  invited = new Set();
  /** The status of each supplier's latest bid. */
  bids = [null, null, null];
  setAside = new Set();
  struck = new Set();
  reviewed = false;
  kind;
  finalists;
  earlier;
  later;

  constructor(
    public closed,
    public deadline,
    followUp = {},
  ) {
    Object.assign(this, followUp);
  }

  get bidders() {
    return SUPPLIERS.filter((supplier) => this.bids[supplier] && this.bids[supplier] !== 'withdrawn');
  }

  get followers() {
    const inherited = this.kind === 'correction' && this.status !== 'draft' ? this.earlier.followers : [];
    return SUPPLIERS.filter(
      (supplier) => this.bids[supplier] || this.invited.has(supplier) || inherited.includes(supplier),
    );
  }

  get finalRound() {
    return this.later?.kind === 'final_round' && this.later.status !== 'cancelled' ? this.later : undefined;
  }
}

export class Rules {
  tenders;
  told = [[], [], [], []];
  profiles = SUPPLIERS.map(() => ({ completedCount: 0, backedOutCount: 0, ratingCount: 0 }));
  /** One step tells each person one thing: the last that is said to them. */
  private news = new Map();

  constructor(closed, deadline) {
    this.tenders = [new Tender(closed, deadline)];
  }

  /** Applies a step, and says whether the server must take it. */
  take(name, tender, supplier, now) {
    const [allowed, effect] = {
      ...this.bidding(tender, supplier),
      ...this.issuing(tender, supplier, now),
      ...this.deciding(tender, supplier),
    }[name];
    if (allowed) effect();
    this.deliver();
    return Boolean(allowed);
  }

  wait(now) {
    for (const tender of this.tenders.filter(({ status, deadline }) => status === 'published' && now >= deadline)) {
      tender.status = 'evaluating';
      this.tell([BUYER, ...tender.bidders], 'opened');
      this.deliver();
    }
  }

  private tell(people, kind) {
    for (const person of people) this.news.set(person, kind);
  }

  private deliver() {
    for (const [person, kind] of this.news) this.told[person].push(kind);
    this.news.clear();
  }

  private bidding(tender, supplier) {
    const open = tender.status === 'published';
    const hasBid = tender.bidders.includes(supplier);
    const isFinal = tender.kind === 'final_round';
    return {
      invite: [
        open && !isFinal,
        () => tender.invited.has(supplier) || (tender.invited.add(supplier), this.tell([supplier], 'invited')),
      ],
      bid: [
        open && !hasBid && (!tender.closed || tender.invited.has(supplier)),
        () => ((tender.bids[supplier] = 'submitted'), (tender.locked = true), this.tell([BUYER], 'bid_received')),
      ],
      editBid: [open && hasBid, () => undefined],
      withdraw: [open && hasBid, () => ((tender.bids[supplier] = 'withdrawn'), this.tell([BUYER], 'bid_withdrawn'))],
      editTerms: [(open || tender.status === 'draft') && !tender.locked, () => this.tell(tender.followers, 'edited')],
      extend: [open, () => ((tender.deadline += HOUR), this.tell(tender.followers, 'extended'))],
      notice: [open, () => this.tell(tender.followers, 'notice_posted')],
    };
  }

  private issuing(tender, supplier, now) {
    const { status, kind, earlier, later } = tender;
    const canBeFollowed = kind !== 'final_round' && (!later || later.status === 'cancelled');
    const follow = (closed, deadline, more) =>
      this.tenders.push((tender.later = new Tender(closed, deadline, { earlier: tender, ...more })));
    const finalists = tender.bidders.filter((each) => each <= supplier);
    const canBeIssued = {
      correction: earlier?.status === 'published',
      final_round: earlier?.status === 'evaluating' && !tender.finalists?.some((each) => earlier.setAside.has(each)),
    };
    return {
      publish: [
        status === 'draft' && tender.deadline >= now + HOUR && (!kind || canBeIssued[kind]),
        () => this.publish(tender),
      ],
      correct: [
        status === 'published' && canBeFollowed,
        () => follow(tender.closed, tender.deadline, { kind: 'correction' }),
      ],
      finalRound: [
        status === 'evaluating' &&
          canBeFollowed &&
          finalists.length > 0 &&
          !finalists.some((each) => tender.setAside.has(each)),
        () => follow(true, now + 2 * HOUR, { kind: 'final_round', finalists, locked: true }),
      ],
      deleteDraft: [status === 'draft', () => ((tender.status = 'deleted'), earlier && (earlier.later = undefined))],
      cancel: [CANCELLABLE.includes(status), () => this.cancel(tender)],
    };
  }

  private publish(tender) {
    const { kind, earlier } = tender;
    tender.status = 'published';
    if (kind === 'correction') {
      earlier.status = 'cancelled';
      this.tell(earlier.followers, 'corrected');
      this.tell((tender.invited = new Set(earlier.invited)), 'reinvited');
    }
    if (kind === 'final_round') this.tell((tender.invited = new Set(tender.finalists)), 'final_round');
  }

  private cancel(tender) {
    if (tender.finalRound) this.cancel(tender.finalRound);
    this.tell(tender.followers, 'cancelled');
    tender.status = 'cancelled';
  }

  private deciding(tender, supplier) {
    const choosing = tender.status === 'evaluating' && tender.bidders.includes(supplier);
    const winner = tender.bids.indexOf('awarded');
    return {
      setAside: [choosing && !tender.struck.has(supplier), () => tender.setAside.add(supplier)],
      award: [choosing && !tender.setAside.has(supplier), () => this.award(tender, supplier)],
      fallThrough: [tender.status === 'awarded' && winner === supplier, () => this.strike(tender, supplier)],
      complete: [
        tender.status === 'awarded',
        () => ((tender.status = 'completed'), this.profiles[winner].completedCount++, this.tell([winner], 'completed')),
      ],
      review: [
        tender.status === 'completed' && !tender.reviewed,
        () => ((tender.reviewed = true), this.profiles[winner].ratingCount++, this.tell([winner], 'reviewed')),
      ],
    };
  }

  private award(tender, winner) {
    const unstruck = (each) => each.bidders.filter((bidder) => !each.struck.has(bidder));
    const first = tender.kind === 'final_round' && tender.earlier.status !== 'cancelled' && tender.earlier;
    if (tender.finalRound) tender.finalRound.status = 'cancelled';
    if (first) {
      first.status = 'cancelled';
      for (const bidder of first.bidders) if (!tender.invited.has(bidder)) first.bids[bidder] = 'lost';
      this.tell(unstruck(first), 'lost');
    }
    tender.status = 'awarded';
    for (const bidder of unstruck(tender))
      this.tell([bidder], (tender.bids[bidder] = bidder === winner ? 'awarded' : 'lost'));
  }

  private strike(tender, winner) {
    tender.status = 'evaluating';
    tender.struck.add(winner);
    tender.setAside.add(winner);
    for (const bidder of tender.bidders) tender.bids[bidder] = tender.struck.has(bidder) ? 'lost' : 'submitted';
    this.profiles[winner].backedOutCount++;
    this.tell([winner], 'fell_through');
  }
}
