import type { SchemaDialect } from './schemaDialect';

export const quotes = ({ addable }: SchemaDialect): string[] => [
  `alter table bids alter column "supplierId" drop not null`,
  `create table quotes (
    id text primary key references bids on delete cascade,
    "contactId" text references contacts on delete set null,
    "awardsBefore" integer not null,
    currency text not null,
    quantity bigint not null,
    unit text not null,
    "supplierName" text not null,
    requirements text not null
  )`,
  `create index "quotesOfContact" on quotes ("contactId")`,
  `alter table winners add column "isQuote" integer not null default 0`,
  `alter table tenders add column "quoteCount" integer not null default 0`,
  `alter table tenders add column "wentOutside" integer not null default 0`,
  `drop index "tendersOfBuyerByNeed"`,
  `alter table tenders drop column need`,
  `alter table tenders add column need text generated always as (case
    when "isLead" = 0 then null
    when status = 'evaluating' and "bidCount" + "quoteCount" > 0 then 'award'
    when status = 'awarded' then 'complete'
    when status = 'completed' and "reviewedAt" is null then 'review'
  end) ${addable}`,
  `create index "tendersOfBuyerByNeed" on tenders ("buyerId", need, "listOrder", id) where need is not null`,
];
