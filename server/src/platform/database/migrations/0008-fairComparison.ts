import type { SchemaDialect } from './schemaDialect';

export const fairComparison = ({ rowNumber }: SchemaDialect): string[] => [
  `alter table tenders add column "privateBudget" integer not null default 0`,
  `alter table tenders add column requirements text not null default '[]'`,
  `alter table bids add column answers text`,
  `alter table bids add column "setAside" text`,
  `alter table bids add column adjustments text not null default '[]'`,
  `alter table bids add column "messageCount" integer not null default 0`,
  `alter table bids add column "lastMessageFrom" text`,
  `alter table notifications add column "bidId" text`,
  `create table messages (
    num ${rowNumber},
    id text not null unique,
    "bidId" text not null references bids,
    author text not null,
    "createdAt" bigint not null,
    text text not null
  )`,
  `create index "messagesOfBid" on messages ("bidId", num)`,
];
