// A purchase among three suppliers and a buyer, and what follows from it by the rules. It is written apart from the server.
export const SUPPLIERS = [0, 1, 2];
export const BUYER = 3;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export class Offer {
  id;
  isLive = true;

  /** `lines` has each item's total, or null where it is left out. A single price is a list of one. */
  constructor(
    public part,
    public supplier,
    public lines,
  ) {}

  get price() {
    return sum(this.lines.map((line) => line ?? 0));
  }

  get items() {
    return this.lines.flatMap((line, item) => (line === null ? [] : [item]));
  }

  get isOpened() {
    return this.isLive && this.part.wasOpened;
  }
}

/** Its supplier has no account, so it stands for itself. */
export class Quote extends Offer {
  isConfirmed = true;
  awardsBefore;

  constructor({ contest, awards }, id, lines) {
    super(contest, id, lines);
    Object.assign(this, { id, awardsBefore: awards.length });
  }

  get isOpened() {
    return this.isConfirmed && super.isOpened;
  }
}

export class Part {
  id;
  itemIds;
  /** draft, published, opened, cancelled or gone. */
  phase = 'draft';
  wasPublished = false;
  wasOpened = false;
  locked = false;
  invited = new Set();
  /** Each supplier's latest. */
  offers = [];
  kind;
  earlier;
  finalists;

  constructor(
    public closed,
    public deadline,
    followUp = {},
  ) {
    Object.assign(this, followUp);
  }

  get liveOffers() {
    return this.offers.filter((offer) => offer?.isLive);
  }

  get followers() {
    const inherited = this.kind === 'correction' ? this.earlier.followers : [];
    const follows = (supplier) => this.offers[supplier] || this.invited.has(supplier) || inherited.includes(supplier);
    return this.wasPublished ? SUPPLIERS.filter(follows) : [];
  }

  isSeenBy(supplier) {
    return this.wasPublished && (!this.closed || this.invited.has(supplier));
  }
}

export class Purchase {
  parts;
  /** The part that no correction has replaced. */
  contest;
  awards = [];
  quotes = [];
  isDoneWithoutFreed = false;
  setAside = new Set();
  reviewed = new Set();
  detachedCount = 0;
  /** When each person's account is due to go. */
  leaving = new Map();
  /** For each account that is gone, how many awards there were by then. */
  deleted = new Map();
  told = [[], [], [], []];
  /** One step tells each person one thing: the last that is said to them. */
  private news = new Map();

  constructor(
    public terms: { closed: boolean; isList: boolean; partialBids: boolean },
    deadline,
  ) {
    this.parts = [(this.contest = new Part(terms.closed, deadline))];
  }

  get items() {
    return this.terms.isList ? [0, 1, 2] : [0];
  }

  get round() {
    return this.parts.find(
      ({ kind, phase, wasOpened }) => kind === 'final_round' && (wasOpened || ['draft', 'published'].includes(phase)),
    );
  }

  get standingAwards() {
    return this.awards.filter(({ isStruck }) => !isStruck);
  }

  get unbought() {
    return this.items.filter((item) => !this.standingAwards.some(({ items }) => items.includes(item)));
  }

  get freed() {
    if (this.standingAwards.length === 0 || this.isDoneWithoutFreed) return [];
    return this.unbought.filter((item) => this.awards.some(({ items }) => items.includes(item)));
  }

  get status() {
    if (this.contest.phase !== 'opened') return this.contest.phase;
    if (this.standingAwards.length === 0) return 'evaluating';
    const isDelivered = this.standingAwards.every((award) => award.isDelivered);
    return isDelivered && this.freed.length === 0 ? 'completed' : 'awarded';
  }

  get isUndecided() {
    return this.status === 'evaluating' || this.freed.length > 0;
  }

  get isDecided() {
    return ['awarded', 'completed'].includes(this.status);
  }

  get standingOffers() {
    const finalOf = (supplier) => this.round?.offers.find((offer) => offer?.supplier === supplier && offer.isOpened);
    const bids = this.contest.liveOffers.map((first) => finalOf(first.supplier) ?? first);
    return this.contest.wasOpened ? [...bids, ...this.quotes.filter(({ isOpened }) => isOpened)] : [];
  }

  get liveQuotes() {
    return this.quotes.filter(({ isLive }) => isLive);
  }

  get takesQuotes() {
    return this.status === 'published' || this.isUndecided;
  }

  isFixed({ supplier, awardsBefore }) {
    const wasWeighed = this.standingAwards.length > 0 && this.awards.length > awardsBefore;
    return !this.takesQuotes || wasWeighed || this.awardsOf(supplier).length > 0;
  }

  carryQuotesOver() {
    for (const quote of this.quotes) Object.assign(quote, { part: this.contest, isConfirmed: false });
  }

  statusOf(part) {
    return part.wasOpened ? this.status : part.phase;
  }

  decidesOn(part) {
    return part === this.contest || part === this.round;
  }

  awardsOf(supplier) {
    return this.awards.filter(({ offer }) => offer.supplier === supplier);
  }

  hasFallenThrough(supplier) {
    return this.awardsOf(supplier).some(({ isStruck }) => isStruck);
  }

  isBarred(supplier) {
    return this.setAside.has(supplier) || this.hasFallenThrough(supplier) || this.deleted.has(supplier);
  }

  counts({ supplier }) {
    if (this.setAside.has(supplier) || this.hasFallenThrough(supplier)) return false;
    if (!this.deleted.has(supplier)) return true;
    return (
      this.isDecided &&
      !this.isUndecided &&
      this.deleted.get(supplier) > this.awards.indexOf(this.standingAwards.at(-1))
    );
  }

  canWin({ supplier, isConfirmed = true }) {
    return (
      isConfirmed &&
      !this.isBarred(supplier) &&
      ['evaluating', 'awarded'].includes(this.status) &&
      this.unbought.length > 0
    );
  }

  /** How the purchase has gone for a supplier with a live bid on the contest. */
  resultOf(supplier) {
    if (this.awardsOf(supplier).some(({ isStruck }) => !isStruck)) return 'awarded';
    if (this.hasFallenThrough(supplier)) return 'fell_through';
    if (this.isDecided) return 'lost';
    return this.status === 'cancelled' ? 'cancelled' : 'submitted';
  }

  outcomeOf(offer) {
    const result = this.resultOf(offer.supplier);
    const hasWon = this.standingAwards.some((award) => award.offer === offer);
    return result === 'awarded' && !hasWon ? 'other_offer_won' : result;
  }

  tell(people, kind) {
    for (const person of people) this.news.set(person, kind);
  }

  deliverNews() {
    for (const [person, kind] of this.news) this.told[person]?.push(kind);
    this.news.clear();
  }
}
