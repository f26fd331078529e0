import { addUsage, COUNTED_DAYS, usageOf } from './usage';
import type { Meter } from '../platform/database/meter';
import type { Db } from '../platform/database/tables';
import { conflict, storageFull, type Refusal } from '../platform/refusal';
import { MB, type Room } from '../platform/storage/room';

/** A write below this is a small step, such as an award. Steps are added up in memory until they reach it together. */
const STEP_BYTES = 64 * 1024;

/** Thousands of versions of a bid with one price, and dozens of one that prices 1,000 items. */
const ORDINARY_BID_BYTES = 5 * MB;
/** A supplier that has stored less today bids down to the last byte of the disk. */
const ORDINARY_DAY_BYTES = 2 * MB;

/** Decides whether an account may store what a write of its own has stored, before that write commits. */
export class Quota {
  /** By account: the steps that the database has not been told of. A restart forgives them. */
  private readonly unsettled = new Map<string, number>();

  constructor(
    private readonly bytes: number,
    private readonly room: Room,
  ) {}

  /** Throws if the write may not stand. Otherwise it gives a function to call once the write has committed. */
  async charge(db: Db, userId: string, meter: Meter, now: number): Promise<() => void> {
    const earlier = this.unsettled.get(userId) ?? 0;
    const { bytes, fileBytes, deletedFrom } = meter;
    const isStep = bytes < STEP_BYTES && fileBytes === 0;
    const makesRoom = deletedFrom.has('attachments') || deletedFrom.has('tenders');
    if (isStep && (earlier + bytes < STEP_BYTES || makesRoom)) return () => this.unsettled.set(userId, earlier + bytes);

    const isBid = meter.insertedInto.has('receipts');
    const used = await usageOf(db, userId, now, meter.tenderId);
    if (!makesRoom) {
      const isOrdinaryBid = isBid && fileBytes === 0 && used.underTender < ORDINARY_BID_BYTES;
      // The write's own files are among those summed.
      if (!isOrdinaryBid && used.total + earlier + bytes > (isStep ? this.bytesForSteps : this.bytes))
        throw this.refusal();
      const isOrdinaryDay = isBid && used.today < ORDINARY_DAY_BYTES;
      if (!isOrdinaryDay && !this.room.fitsRows(isBid ? 'bid' : isStep ? 'step' : 'tender', bytes)) throw storageFull();
    }
    // Never under a draft, or removing that would forgive them.
    meter.add(earlier, isBid ? meter.tenderId : '');
    await addUsage(db, userId, meter.bytesByTender, now);
    return () => this.unsettled.delete(userId);
  }

  /** Spares the slow copying of files that `charge` would then refuse. */
  async requireRoomFor(db: Db, userId: string, fileBytes: number, now: number): Promise<void> {
    if (fileBytes > 0 && (await usageOf(db, userId, now)).total + fileBytes > this.bytes) throw this.refusal();
  }

  /** An account at its quota can still answer, award, cancel and withdraw. */
  private get bytesForSteps(): number {
    return this.bytes + Math.max(this.bytes / 10, MB);
  }

  private refusal(): Refusal {
    return conflict(
      'quota_reached',
      `An account can store at most ${this.bytes / MB} MB in ${COUNTED_DAYS} days, so this was not saved. Remove some of your files or drafts, or ask whoever runs the server for more room.`,
    );
  }
}
