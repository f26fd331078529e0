import type { SchemaDialect } from './schemaDialect';

const followUps = [
  ...['follows', 'followUpKind', 'followedBy', 'finalistBidIds', 'followUpMessage', 'cancelReason'].map(
    (column) => `alter table tenders add column "${column}" text`,
  ),
  `alter table tenders add column "finalRoundAt" bigint`,
  `alter table tenders add column "decidedElsewhereAt" bigint`,
];

// While a final round stands, it waits for the award in place of the first tender, even if no final offer came.
const needs = ({ addable }: SchemaDialect): string[] => [
  `drop index "tendersOfBuyerByNeed"`,
  `alter table tenders drop column need`,
  `alter table tenders add column need text generated always as (case
    when status = 'evaluating' and "finalRoundAt" is null and ("bidCount" > 0 or "followUpKind" = 'final_round') then 'award'
    when status = 'awarded' then 'complete'
    when status = 'completed' and "reviewedAt" is null then 'review'
  end) ${addable}`,
  `create index "tendersOfBuyerByNeed" on tenders ("buyerId", need, "listOrder", id) where need is not null`,
];

const struckAwards = [
  `alter table awards add column "grownAt" bigint`,
  `alter table awards add column "struckReason" text`,
  `alter table awards add column "backedOut" integer not null default 0`,
  `alter table users add column "backedOutCount" integer not null default 0`,
  `alter table bids add column "backedOutCountAtAward" integer not null default 0`,
];

const notices = ({ rowNumber }: SchemaDialect): string[] => [
  `create table notices (
    num ${rowNumber},
    id text not null unique,
    "tenderId" text not null references tenders (id),
    "createdAt" bigint not null,
    text text not null
  )`,
  `create index "noticesOfTender" on notices ("tenderId", num)`,
];

export function secondChances(dialect: SchemaDialect): string[] {
  return [...followUps, ...needs(dialect), ...struckAwards, ...notices(dialect)];
}
