import type { SchemaDialect } from './schemaDialect';

const IS_ROUND = `"followUpKind" = 'final_round'`;

const parts = [
  `alter table tenders add column "purchaseId" text not null default ''`,
  `alter table tenders add column "formerReference" integer`,
  `alter table tenders add column "isLead" integer not null default 1`,
  `update tenders set "purchaseId" = id where follows is null`,
  `with recursive chain (id, "purchaseId", reference) as (
     select id, id, reference from tenders where follows is null and id in (select follows from tenders)
     union all
     select later.id, chain."purchaseId", chain.reference from tenders later join chain on later.follows = chain.id
   )
   update tenders set "purchaseId" = chain."purchaseId", reference = chain.reference, "formerReference" = tenders.reference
   from chain where chain.id = tenders.id and tenders.follows is not null`,
  `create index "partsOfPurchase" on tenders ("purchaseId", num)`,
];

// An award used to cancel the other round. `joined` pairs each opened final round that still counts with its first.
// A round's reason for cancelling was written for its finalists, so it stays with the round.
const rounds = [
  `create table joined ("firstId" text primary key, "roundId" text not null unique, "decidedIn" text not null)`,
  `insert into joined
     select earlier.id, later.id, case when earlier."decidedElsewhereAt" is null then earlier.id else later.id end
     from tenders later join tenders earlier on earlier.id = later.follows
     where later.${IS_ROUND} and later."openedAt" is not null
       and (earlier."followedBy" = later.id or exists (select 1 from awards where "tenderId" = later.id))`,
  `delete from history where event = 'cancelled' and "tenderId" in (
     select "roundId" from joined where "decidedIn" = "firstId"
     union select "firstId" from joined where "decidedIn" = "roundId")`,
  `update history set "tenderId" = "firstId" from joined where "roundId" = history."tenderId"
     and event not in ('published', 'edited', 'extended', 'notice_posted', 'bid_received', 'bid_withdrawn', 'opened')`,
  `update tenders set status = decided.status, "awardedBidId" = decided."awardedBidId", "reviewedAt" = decided."reviewedAt",
       "messageToOthers" = decided."messageToOthers",
       "cancelReason" = case when tenders.id = "roundId" then decided."cancelReason" end,
       "updatedAt" = case when tenders.status = decided.status then tenders."updatedAt" else decided."updatedAt" end
     from joined join tenders decided on decided.id = "decidedIn"
     where tenders.id = case when "decidedIn" = "firstId" then "roundId" else "firstId" end`,
  `update tenders set "followedBy" = "roundId" from joined where "firstId" = tenders.id`,
  `update tenders set "followedBy" = null where "followedBy" in (
     select id from tenders where ${IS_ROUND} and status = 'cancelled' and "openedAt" is null)`,
  `update winners set "tenderId" = "firstId" from joined where "roundId" = winners."tenderId"`,
  `update tenders set "isLead" = 0
     where (follows is not null and ("publishedAt" is null or (${IS_ROUND} and status <> 'published')))
       or id in (select follows from tenders where "followUpKind" = 'correction' and "publishedAt" is not null)
       or id in (select follows from tenders where ${IS_ROUND} and status = 'published')`,
  `create index "otherPartsOfBuyer" on tenders ("buyerId") where "isLead" = 0`,
];

const needs = ({ addable }: SchemaDialect): string[] => [
  `drop index "tendersOfBuyerByNeed"`,
  ...['need', 'finalRoundAt', 'decidedElsewhereAt'].map((column) => `alter table tenders drop column "${column}"`),
  `alter table tenders add column need text generated always as (case
    when "isLead" = 0 then null
    when status = 'evaluating' and "bidCount" > 0 then 'award'
    when status = 'awarded' then 'complete'
    when status = 'completed' and "reviewedAt" is null then 'review'
  end) ${addable}`,
  `create index "tendersOfBuyerByNeed" on tenders ("buyerId", need, "listOrder", id) where need is not null`,
];

const names = [
  `delete from parties where "tenderId" in (select id from tenders where ${IS_ROUND})`,
  `update parties set "tenderId" = "purchaseId" from tenders where tenders.id = "tenderId" and follows is not null`,
  `alter table parties rename column "tenderId" to "purchaseId"`,
];

const atAward = ['starSum', 'ratingCount', 'onTimeCount', 'lateCount', 'backedOutCount'].map(
  (name) => `"${name}AtAward"`,
);
const bidderColumns = ['"setAside"', 'adjustments', '"messageCount"', '"lastMessageFrom"', '"sharedRank"', ...atAward];

// The offers of a round that was cancelled by itself after its opening stay apart, each as a bidder of its own.
const bidders = [
  `alter table bids add column "bidderId" text not null default ''`,
  `update bids set "bidderId" = id`,
  `update bids set "bidderId" = earlier.id
     from tenders later join bids earlier on earlier."tenderId" = later.follows and earlier.status <> 'withdrawn'
     where later.id = bids."tenderId" and earlier."supplierId" = bids."supplierId" and later.${IS_ROUND}
       and (later."openedAt" is null or exists (select 1 from joined where "roundId" = later.id))`,
  `create table bidders (
    id text primary key references bids,
    "messageCount" integer not null default 0,
    "lastMessageFrom" text,
    "sharedRank" integer,
    ${atAward.map((column) => `${column} integer not null default 0`).join(', ')},
    "setAside" text,
    adjustments text not null default '[]'
  )`,
  `insert into bidders (id, ${bidderColumns.join(', ')})
     select bids.id, "setAside", adjustments, "messageCount", "lastMessageFrom", "sharedRank",
       ${atAward.map((column) => `coalesce(${column}, 0)`).join(', ')}
     from bids join tenders on tenders.id = "tenderId"
     where "openedAt" is not null and bids.status <> 'withdrawn' and "bidderId" = bids.id`,
  `update bidders set "setAside" = coalesce(later."setAside", bidders."setAside"),
       adjustments = case when later.adjustments = '[]' then bidders.adjustments else later.adjustments end,
       "sharedRank" = coalesce(later."sharedRank", bidders."sharedRank")
     from bids later
     where later."bidderId" = bidders.id and later.id <> bidders.id and later.status <> 'withdrawn'`,
  // That an award fell through is no longer stored a second time, as a reason for setting aside.
  `update bidders set "setAside" = null where id in (select "bidderId" from bids join awards on "bidId" = bids.id)`,
];

const ofSupplier = (table: string): string =>
  `from ${table} join bids theirs on theirs.id = "bidId" where theirs."supplierId" = bids."supplierId"`;

// An award in a final round kept the standing of that round's bidders alone. The others' is worked out from the times.
const standings = [
  `update bidders set
       "starSumAtAward" = (select coalesce(sum(stars), 0) ${ofSupplier('reviews')} and "createdAt" < decided.at),
       "ratingCountAtAward" = (select count(*) ${ofSupplier('reviews')} and "createdAt" < decided.at),
       "onTimeCountAtAward" = (select count(*) ${ofSupplier('awards')} and delivery = 'on_time' and "deliveredAt" < decided.at),
       "lateCountAtAward" = (select count(*) ${ofSupplier('awards')} and delivery = 'late' and "deliveredAt" < decided.at),
       "backedOutCountAtAward" = (select count(*) ${ofSupplier('awards')} and "backedOut" = 1 and "struckAt" <= decided.at)
     from bids join (
       select "firstId", max(at) as at from joined join history on "tenderId" = "firstId"
       where "decidedIn" = "roundId" and event = 'awarded' group by "firstId"
     ) as decided on decided."firstId" = bids."tenderId"
     where bids.id = bidders.id`,
  `update bidders set ${atAward.map((column) => `${column} = coalesce(later.${column}, 0)`).join(', ')}
     from bids later
     where later."bidderId" = bidders.id and later.id <> bidders.id and later."starSumAtAward" is not null`,
  ...bidderColumns.map((column) => `alter table bids drop column ${column}`),
];

const threads = [
  `update messages set "bidId" = "bidderId" from bids where bids.id = "bidId" and "bidderId" <> bids.id`,
  `alter table messages rename column "bidId" to "bidderId"`,
  `update bidders set
       "messageCount" = (select count(*) from messages where "bidderId" = bidders.id),
       "lastMessageFrom" = (select author from messages where "bidderId" = bidders.id order by num desc limit 1)
     where id in (select "bidderId" from bids where "bidderId" <> id)`,
];

const awardColumns = `amount, "awardedAt", "deliveredAt", delivery, "struckAt", "grownAt", "backedOut", "itemIds", reason, "struckReason"`;

// SQLite cannot change a primary key, so awards and the reviews that refer to them are made anew.
const awards = [
  `create table "numberedAwards" (
    id text primary key,
    number integer not null,
    "bidId" text not null references bids,
    "tenderId" text not null references tenders (id),
    amount bigint not null,
    "awardedAt" bigint not null,
    "deliveredAt" bigint,
    delivery text,
    "struckAt" bigint,
    "grownAt" bigint,
    "backedOut" integer not null default 0,
    "itemIds" text not null default '[]',
    reason text,
    "struckReason" text
  )`,
  `insert into "numberedAwards"
     select cast(gen_random_uuid() as text), row_number() over (partition by "buyerId" order by "awardedAt", amount desc, "bidId"),
       "bidId", coalesce("firstId", "tenderId"), ${awardColumns}
     from awards join tenders on tenders.id = "tenderId" left join joined on "roundId" = "tenderId"`,
  `create table "bidderReviews" (
    id text primary key,
    "bidderId" text not null unique references bidders,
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
  `insert into "bidderReviews"
     select reviews.id, "bidderId", reviews."tenderId", "buyerId", reviews."supplierId", seq, stars, comment, reply, "createdAt"
     from reviews join bids on bids.id = "bidId"`,
  `drop table reviews`,
  `drop table awards`,
  `alter table "numberedAwards" rename to awards`,
  `alter table "bidderReviews" rename to reviews`,
  `create index "awardsOfTender" on awards ("tenderId")`,
  `create index "awardsOfBid" on awards ("bidId")`,
  `create index "reviewsByStars" on reviews ("supplierId", stars, seq)`,
  `create index "reviewsOfBuyer" on reviews ("buyerId", "supplierId")`,
  `create index "reviewsOfTender" on reviews ("tenderId")`,
  `alter table users add column "awardCount" integer not null default 0`,
  `update users set "awardCount" = counted.awards
     from (select "buyerId", count(*) as awards from awards join tenders on tenders.id = "tenderId" group by "buyerId") as counted
     where counted."buyerId" = users.id`,
];

const results = [
  `update bids set status = case
       when exists (select 1 from awards where "bidId" = bids.id and "struckAt" is null) then 'awarded'
       when exists (
         select 1 from awards join bids won on won.id = "bidId"
         where awards."tenderId" = "firstId" and won."bidderId" = bids."bidderId") then 'lost'
       when tenders.status in ('awarded', 'completed') then 'lost'
       else 'submitted'
     end
     from (select "firstId", "firstId" as "partId" from joined union all select "firstId", "roundId" from joined) as parts
       join tenders on tenders.id = "firstId"
     where bids."tenderId" = "partId" and bids.status <> 'withdrawn'`,
  `update winners set "supplierName" = parties."orgName"
     from joined join tenders on tenders.id = "firstId" join bids on bids.id = "awardedBidId"
       join parties on parties."purchaseId" = tenders."purchaseId" and "userId" = "supplierId"
     where winners."tenderId" = "firstId"`,
  `drop table joined`,
];

export function purchases(dialect: SchemaDialect): string[] {
  return [parts, rounds, needs(dialect), names, bidders, standings, threads, awards, results].flat();
}
