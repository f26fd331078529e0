const awards = [
  `create table awards (
    "bidId" text primary key references bids,
    "tenderId" text not null references tenders (id),
    amount bigint not null,
    "awardedAt" bigint not null,
    "deliveredAt" bigint,
    delivery text,
    "struckAt" bigint,
    reason text
  )`,
  `create index "awardsOfTender" on awards ("tenderId")`,
  // Completing was the last thing that set a tender's "updatedAt".
  `insert into awards ("bidId", "tenderId", amount, "awardedAt", "deliveredAt", delivery, reason)
     select bids.id, tenders.id, price, "awardedAt",
       case when tenders.status = 'completed' then tenders."updatedAt" end, delivery, "awardReason"
     from tenders join bids on bids.id = "awardedBidId"`,
  ...['awardedAt', 'awardReason', 'delivery'].map((column) => `alter table tenders drop column "${column}"`),
];

// SQLite cannot drop the constraint that allowed one review for each tender, so the table is made anew.
const reviewsOfAwards = [
  `create table "awardReviews" (
    id text primary key,
    "bidId" text not null unique references awards,
    "tenderId" text not null references tenders (id),
    "buyerId" text not null references users,
    "supplierId" text not null references users,
    seq bigint not null,
    stars integer not null,
    comment text not null,
    reply text,
    "createdAt" bigint not null,
    unique ("supplierId", seq)
  )`,
  `insert into "awardReviews"
     select id, "bidId", reviews."tenderId", "buyerId", "supplierId", seq, stars, comment, reply, "createdAt"
     from reviews join awards on awards."tenderId" = reviews."tenderId"`,
  `drop table reviews`,
  `alter table "awardReviews" rename to reviews`,
  `create index "reviewsByStars" on reviews ("supplierId", stars, seq)`,
  `create index "reviewsOfBuyer" on reviews ("buyerId", "supplierId")`,
  `create index "reviewsOfTender" on reviews ("tenderId")`,
];

// Terms lock with the first bid, so every stored bid answers its tender's present version.
const answeredTerms = [
  `alter table bids add column "termsVersion" integer not null default 1`,
  `update bids set "termsVersion" = tenders."termsVersion"
     from tenders where tenders.id = bids."tenderId" and tenders."termsVersion" <> 1`,
];

const keyedBodies = [
  `alter table "retryKeys" drop column "bodyHash"`,
  `alter table "retryKeys" add column "bodyMac" text`,
];

export const awardRows = (): string[] => [...awards, ...reviewsOfAwards, ...answeredTerms, ...keyedBodies];
