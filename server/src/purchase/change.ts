import {
  canMove,
  tenderMoves,
  waysOn,
  type AudienceKind,
  type HistoryEvent,
  type PersonalKind,
  type TenderMove,
} from '@tender/models';
import type { Updateable } from 'kysely';

import { timeOf, type Context, type Sending } from './context';
import { oweNews } from './linkNews';
import type { Notice } from './notifications';
import { write, type Write } from './write';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Db, Row, Tables } from '../platform/database/tables';
import { conflict, found } from '../platform/refusal';

export type TenderRow = Row<'tenders'>;
type TenderValues = Updateable<Tables['tenders']>;

const moveEvents: Record<TenderMove, HistoryEvent> = {
  publish: 'published',
  open: 'opened',
  award: 'awarded',
  reopen: 'reopened',
  complete: 'completed',
  cancel: 'cancelled',
};

/** What the buyer can do, for a refusal. A part that was replaced or called off is not the end of its purchase. */
export function wayOn({ status, isLead }: TenderRow): string {
  return status === 'cancelled' && isLead === 0 ? "You can go on from the purchase's current part." : waysOn[status];
}

const lockedTender = prepared((database, slot: Slots<{ id: string }>) =>
  database.locking(database.db.selectFrom('tenders').selectAll().where('id', '=', slot('id'))),
);

const addToHistory = prepared(({ db }, slot: Slots<{ tenderId: string; event: HistoryEvent; at: number }>) =>
  db.insertInto('history').values({ tenderId: slot('tenderId'), event: slot('event'), at: slot('at') }),
);

/** A write in progress on one locked tender, or on something under it. */
export class TenderChange {
  readonly db: Db;
  readonly sending: Sending | undefined;
  readonly sendsMail: boolean;

  private constructor(
    private readonly context: Context,
    private readonly write: Write,
    /** Kept up to date by `update`. */
    public tender: TenderRow,
    /** When the write arrived; for the server's own work, when it got the lock. */
    readonly now: number,
  ) {
    this.db = write.db;
    this.sending = context.sending;
    this.sendsMail = context.sendsMail;
  }

  static async lock(context: Context, write: Write, tenderId: string): Promise<TenderChange> {
    const [stored] = await lockedTender(context.database, { id: tenderId }, write.db);
    return TenderChange.of(context, write, found(stored, 'tender'));
  }

  /** For a row that this transaction has locked. */
  static of(context: Context, write: Write, tender: TenderRow): TenderChange {
    // A write that had to wait for the opening must not seem to come before it.
    return new TenderChange(context, write, tender, Math.max(timeOf(context), tender.openedAt ?? 0));
  }

  /** For what is counted across all of the buyer's tenders. */
  lockBuyer(): Promise<Row<'users'>> {
    const buyer = this.db.selectFrom('users').selectAll().where('id', '=', this.tender.buyerId);
    return this.context.database.locking(buyer).executeTakeFirstOrThrow();
  }

  async update(values: TenderValues): Promise<void> {
    this.tender = await this.db
      .updateTable('tenders')
      .set(values)
      .where('num', '=', this.tender.num)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  requireMove(move: TenderMove): void {
    const { status } = this.tender;
    if (canMove(status, move)) return;
    throw conflict(
      'wrong_status',
      `This tender is ${status}, so it cannot be ${moveEvents[move]} now. ${wayOn(this.tender)}`,
    );
  }

  /** A write that names the version it replaces is refused once another has come between, so a late one undoes nothing. */
  requireVersion(current: number, what: 'bid' | 'tender'): void {
    if ((this.sending?.replaces ?? current) !== current)
      throw conflict(
        'changed_meanwhile',
        `This ${what} has been changed since. Look at it as it is now, then try again.`,
      );
  }

  /** Changes the status, if the rules allow it, and adds the move to the history. */
  async move(move: TenderMove, values: TenderValues = {}): Promise<void> {
    this.requireMove(move);
    await this.update({ status: tenderMoves[move].to, remindAt: null, updatedAt: this.now, ...values });
    await this.record(moveEvents[move]);
  }

  async record(event: HistoryEvent): Promise<void> {
    await addToHistory(this.context.database, { tenderId: this.tender.id, event, at: this.now }, this.db);
  }

  /** A change tells each user one thing: the last for which the user is named. */
  notify(userIds: readonly string[], kind: PersonalKind, bidId?: string): void {
    this.addNotices(userIds, { kind, bidId });
  }

  /** The only way to tell the audience's news, so none reaches accounts and misses links. audience.ts names the accounts. */
  async broadcast(userIds: readonly string[], kind: AudienceKind, textId?: string): Promise<void> {
    this.addNotices(userIds, { kind, textId });
    if (this.sendsMail) await oweNews(this.db, { tenderId: this.tender.id, kind, textId }, this.now);
  }

  private addNotices(userIds: readonly string[], about: Omit<Notice, 'tenderId' | 'createdAt'>): void {
    const notice = { ...about, tenderId: this.tender.id, createdAt: this.now };
    for (const userId of userIds) this.write.notices.set(userId, notice);
    if (this.tender.buyerId === this.sending?.senderId) this.write.ownNews.add(this.tender.id);
  }
}

/** Features go through `changeTender`, which also applies the deadline. */
export function withLockedTender<Result>(
  context: Context,
  tenderId: string,
  work: (change: TenderChange) => Promise<Result>,
): Promise<Result> {
  return write(context, async (current) => work(await TenderChange.lock(context, current, tenderId)), tenderId);
}
