import type { SchemaDialect } from './schemaDialect';

// All three tables are derived, and are filled as the server starts under new text rules.
export const winnersAndWords = ({ rowNumber, searched, searchIndex }: SchemaDialect): string[] => [
  `create table winners (
    "tenderId" text primary key references tenders (id),
    "buyerId" text not null references users,
    "supplierName" text not null,
    "moreCount" integer not null,
    total bigint not null,
    "awardedAt" bigint not null,
    "searchText" text not null
  )`,
  `create index "winnersOfBuyer" on winners ("buyerId", "awardedAt", "tenderId"${searched})`,
  `create table "tenderWords" (
    num ${rowNumber},
    "tenderId" text not null,
    position integer not null,
    "searchText" text not null,
    unique ("tenderId", position)
  )`,
  ...searchIndex('tenderWords'),
  `create table "staleWords" ("tenderId" text primary key, "changeId" text not null)`,
];
