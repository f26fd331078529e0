export const itemLists = (): string[] => [
  `create table items (
    "tenderId" text not null references tenders (id) on delete cascade,
    position integer not null,
    id text not null,
    quantity bigint not null,
    unit text not null,
    code text not null,
    section text not null,
    description text not null,
    primary key ("tenderId", position)
  )`,
  `create table "linePrices" ("bidId" text primary key references bids on delete cascade, prices text not null)`,
  `alter table tenders add column "itemCount" integer not null default 0`,
  `alter table tenders add column "partialBids" integer not null default 0`,
  `alter table bids add column "pricedItems" integer`,
  `alter table bids add column "itemCount" integer`,
  `alter table awards add column "itemIds" text not null default '[]'`,
];
