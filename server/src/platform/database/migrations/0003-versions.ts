import type { SchemaDialect } from './schemaDialect';

const versions = [
  `alter table tenders add column version integer not null default 1`,
  `alter table tenders add column "lastSaveId" text`,
  `alter table bids add column version integer not null default 1`,
  `alter table receipts add column "saveId" text`,
  `alter table inboxes add column revision bigint not null default 0`,
  `alter table questions add column "correctedAt" bigint`,
];

// The history does not say whose bid was withdrawn, so the time is known only where there was one withdrawal.
const withdrawals = [
  `alter table bids add column "withdrawnAt" bigint`,
  `update bids set "withdrawnAt" = (
     select min(at) from history where "tenderId" = bids."tenderId" and event = 'bid_withdrawn' having count(*) = 1
   ) where status = 'withdrawn'`,
];

// Removing a draft checks every table that refers to tenders, and a purge looks for a supplier's questions.
const indexes = [
  `create index "bidsOfTender" on bids ("tenderId", "supplierId")`,
  `create index "attachmentsOfTender" on attachments ("tenderId")`,
  `create index "notificationsOfTender" on notifications ("tenderId")`,
  `create index "questionsOfAsker" on questions ("askerId")`,
];

const queuedNotices = ({ rowNumber }: SchemaDialect): string =>
  `create table "queuedNotices" (
    num ${rowNumber},
    kind text not null,
    "tenderId" text not null references tenders (id),
    "createdAt" bigint not null,
    "userIds" text not null
  )`;

export function versionedWrites(dialect: SchemaDialect): string[] {
  return [...versions, ...withdrawals, ...indexes, queuedNotices(dialect)];
}
