// How the parts of a purchase relate: a tender, the corrections that replace it, and a final round.
import { toTimestamp, type FollowUpKind, type Part, type TenderDetail } from '@tender/models';
import { expressionBuilder, sql, type SqlBool } from 'kysely';

import type { TenderRow } from './change';
import { visibleTo, type Reader } from './visibility';
import type { Db, Tables } from '../platform/database/tables';

const tenders = expressionBuilder<Tables, 'tenders'>();

export interface Purchase {
  /** Oldest first. */
  parts: TenderRow[];
  /** The first part that no correction has replaced. All the bidders meet on it, and it holds the decision. */
  contest: TenderRow;
  /** Drafted, running or opened, and not called off. */
  finalRound: TenderRow | undefined;
  /** Those whose offers compete: the contest, and the final round once that has opened. */
  rounds: TenderRow[];
  /** Where the work goes on: in a running final round, and otherwise in the contest. */
  lead: TenderRow;
}

export const isFinalRound = ({ followUpKind }: Pick<TenderRow, 'followUpKind'>): boolean =>
  followUpKind === 'final_round';

export type Placed = Pick<TenderRow, 'status' | 'followUpKind' | 'publishedAt' | 'isLead'>;

export const isReplaced = (part: Placed): boolean =>
  part.status === 'cancelled' && part.isLead === 0 && part.publishedAt !== null && !isFinalRound(part);

export function purchaseOf(parts: TenderRow[]): Purchase {
  const contest =
    parts.findLast(({ followUpKind, publishedAt }) => followUpKind === 'correction' && publishedAt !== null) ??
    parts[0]!;
  const finalRound = parts.find((part) => part.id === contest.followedBy && isFinalRound(part));
  return {
    parts,
    contest,
    finalRound,
    rounds: finalRound && finalRound.openedAt !== null ? [contest, finalRound] : [contest],
    lead: finalRound?.status === 'published' ? finalRound : contest,
  };
}

export async function purchaseAround(db: Db, tender: TenderRow): Promise<Purchase> {
  const others = db.selectFrom('tenders').selectAll().where('purchaseId', '=', tender.purchaseId);
  const parts = [tender, ...(await others.where('id', '<>', tender.id).execute())];
  return purchaseOf(parts.sort((a, b) => a.num - b.num));
}

export const takesPartInDecision = ({ contest, finalRound }: Purchase, { id }: TenderRow): boolean =>
  id === contest.id || id === finalRound?.id;

/** The purchase whose bids and awards a part shows. One that was replaced or called off shows only its own. */
export const decidedWith = (purchase: Purchase, part: TenderRow): Purchase =>
  takesPartInDecision(purchase, part) ? purchase : purchaseOf([part]);

/** The parts whose notices and questions hold for this one: a correction takes over those of what it corrects. */
export function partsSharingNews({ parts }: Purchase, part: TenderRow): string[] {
  return (isFinalRound(part) ? [part] : parts.filter((other) => !isFinalRound(other))).map(({ id }) => id);
}

/** A final round that never opened, of a tender that has been awarded. */
export const wasDecidedElsewhere = (part: TenderRow, { contest }: Purchase): boolean =>
  isFinalRound(part) && part.status === 'cancelled' && contest.awardedBidId !== null;

/** The same, as a column of a list of `tenders`. */
export const decidedElsewhere = tenders
  .and([
    tenders('tenders.followUpKind', '=', 'final_round'),
    tenders('tenders.status', '=', 'cancelled'),
    tenders.exists(
      tenders
        .selectFrom('tenders as contest')
        .select('contest.id')
        .whereRef('contest.id', '=', 'tenders.follows')
        .where('contest.awardedBidId', 'is not', null),
    ),
  ])
  .as('decidedElsewhere');

export const isInFinalRound = (part: TenderRow, { contest, finalRound }: Purchase): boolean =>
  part.id === contest.id && finalRound !== undefined && finalRound.publishedAt !== null;

/** The same, as a column of a list of `tenders`. */
export const inFinalRound = sql<SqlBool>`(tenders."followedBy" is not null and exists (
  select 1 from tenders later
  where later.id = tenders."followedBy" and later."followUpKind" = 'final_round' and later."publishedAt" is not null
))`.as('inFinalRound');

export interface SeenPart {
  row: TenderRow;
  /** What it is to the part before it, if the reader can see that one. */
  kind: FollowUpKind | null;
}

/** The parts that a reader may know of, given one that it can see. To a supplier who was not asked, there is no round. */
export async function partsSeenBy(db: Db, reader: Reader, { parts, contest }: Purchase): Promise<SeenPart[]> {
  const visible = db.selectFrom('tenders').select('id').where('purchaseId', '=', contest.purchaseId);
  const seen = reader.role === 'buyer' || parts.length === 1 ? parts : await visible.where(visibleTo(reader)).execute();
  const ids = new Set<string | null>(seen.map(({ id }) => id));
  return parts
    .filter(({ id }) => ids.has(id))
    .map((row) => ({ row, kind: ids.has(row.follows) ? row.followUpKind : null }));
}

function partView({ row, kind }: SeenPart): Part {
  return { id: row.id, kind, status: row.status, deadline: toTimestamp(row.deadline), message: row.followUpMessage };
}

type Links = Pick<TenderDetail, 'follows' | 'followUpKind' | 'followedBy' | 'followedByKind' | 'parts' | 'leadId'>;

/** Where a part stands in its purchase, as far as this reader may know. */
export async function linksFor(db: Db, reader: Reader, purchase: Purchase, part: TenderRow): Promise<Links> {
  const seen = await partsSeenBy(db, reader, purchase);
  const find = (id: string | null): SeenPart | undefined => seen.find(({ row }) => row.id === id);
  const later = find(part.followedBy);
  return {
    follows: find(part.follows)?.row.id ?? null,
    followUpKind: find(part.id)?.kind ?? null,
    followedBy: later?.row.id ?? null,
    followedByKind: later?.kind ?? null,
    parts: seen.map(partView),
    leadId: (find(purchase.lead.id) ?? find(purchase.contest.id))?.row.id ?? part.id,
  };
}

/**
 * Each item's id on one round, by its id on the other where that differs. The rounds share one list, but a final round that format 3
 * or an earlier one stored has it under ids of its own.
 */
export async function itemAliases(db: Db, roundId: string, otherId: string | undefined): Promise<Map<string, string>> {
  if (otherId === undefined || otherId === roundId) return new Map();
  const pairs = await db
    .selectFrom('items')
    .innerJoin('items as other', 'other.position', 'items.position')
    .select(['other.id as alias', 'items.id'])
    .where('items.tenderId', '=', roundId)
    .where('other.tenderId', '=', otherId)
    .whereRef('other.id', '<>', 'items.id')
    .execute();
  return new Map(pairs.map(({ alias, id }) => [alias, id]));
}

/** For reading both rounds' prices and awards under the item ids of `part`. */
export function aliasesOn(db: Db, { contest, rounds }: Purchase, part: TenderRow): Promise<Map<string, string>> {
  const other = part.id === contest.id ? rounds[1] : contest;
  return itemAliases(db, part.id, part.itemCount > 0 ? other?.id : undefined);
}
