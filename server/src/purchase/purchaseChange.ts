import { TenderChange, type TenderRow } from './change';
import type { Context } from './context';
import { purchaseOf, takesPartInDecision, type Purchase } from './parts';
import { write, type Write } from './write';
import type { Database } from '../platform/database/database';
import type { Db } from '../platform/database/tables';
import { conflict, found } from '../platform/refusal';

/** What an opened final round has in common with its contest. */
const sharedResult = ['status', 'awardedBidId', 'wentOutside', 'messageToOthers', 'reviewedAt'] as const;

/** A write in progress on a purchase, all of whose parts are locked. */
export class PurchaseChange {
  readonly db: Db;

  private constructor(
    readonly database: Database,
    readonly parts: TenderChange[],
    /** The part that the call named. */
    readonly asked: TenderChange,
  ) {
    this.db = asked.db;
  }

  /** The first part is locked first, so no two such changes deadlock, and no part is added in the meantime. */
  static async lock(context: Context, current: Write, tenderId: string): Promise<PurchaseChange> {
    const { database } = context;
    const tenders = current.db.selectFrom('tenders');
    const named = await tenders.select('purchaseId').where('id', '=', tenderId).executeTakeFirst();
    const { purchaseId } = found(named, 'tender');
    const first = await TenderChange.lock(context, current, purchaseId);
    const followUps = tenders.selectAll().where('purchaseId', '=', purchaseId).where('id', '<>', purchaseId);
    const rows = await database.locking(followUps.orderBy('num')).execute();
    const parts = [first, ...rows.map((row) => TenderChange.of(context, current, row))];
    const asked = parts.find(({ tender }) => tender.id === tenderId);
    // Otherwise it is a draft that has just been deleted, or made a tender of its own.
    return asked ? new PurchaseChange(database, parts, asked) : PurchaseChange.lock(context, current, tenderId);
  }

  /** As it stands by now. */
  get purchase(): Purchase {
    const { purchaseId } = this.asked.tender;
    return purchaseOf(this.parts.map(({ tender }) => tender).filter((part) => part.purchaseId === purchaseId));
  }

  get contest(): TenderChange {
    return this.on(this.purchase.contest.id);
  }

  /** The part that the named one follows. */
  get earlier(): TenderChange | undefined {
    const { follows } = this.asked.tender;
    return follows === null ? undefined : this.on(follows);
  }

  on(partId: string): TenderChange {
    return this.parts.find(({ tender }) => tender.id === partId)!;
  }

  /** For a step of the decision, which can be taken on either round. */
  requireRound(): void {
    if (takesPartInDecision(this.purchase, this.asked.tender)) return;
    throw conflict(
      'wrong_status',
      'The purchase does not go on in this part of it. Take this step on the current one.',
    );
  }

  /** The one place that writes what follows from how the parts relate: which leads, and a final round's result. */
  async arrange(): Promise<void> {
    const { parts, contest, rounds, lead } = this.purchase;
    for (const { id, isLead } of parts) {
      const leads = id === lead.id ? 1 : 0;
      if (isLead !== leads) await this.on(id).update({ isLead: leads });
    }
    for (const round of rounds.filter((each) => sharedResult.some((column) => each[column] !== contest[column]))) {
      const result: Partial<TenderRow> = Object.fromEntries(sharedResult.map((column) => [column, contest[column]]));
      const updatedAt = round.status === contest.status ? round.updatedAt : contest.updatedAt;
      await this.on(round.id).update({ ...result, updatedAt });
    }
  }
}

/** Features go through `changePurchase`, which also applies the deadlines. */
export function withLockedPurchase<Result>(
  context: Context,
  tenderId: string,
  work: (change: PurchaseChange) => Promise<Result>,
): Promise<Result> {
  async function arranged(current: Write): Promise<Result> {
    const change = await PurchaseChange.lock(context, current, tenderId);
    const result = await work(change);
    await change.arrange();
    return result;
  }
  return write(context, arranged, tenderId);
}
