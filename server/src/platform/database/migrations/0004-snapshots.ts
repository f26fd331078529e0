const parties = [
  `create table parties (
    "tenderId" text not null references tenders (id),
    "userId" text not null references users,
    "orgName" text not null,
    city text not null,
    primary key ("tenderId", "userId")
  )`,
  // Earlier names were never stored, so a tender that is already open keeps those of today.
  `insert into parties ("tenderId", "userId", "orgName", city)
     select tenders.id, users.id, "orgName", city
     from (
       select id as "tenderId", "buyerId" as "userId" from tenders
       union select "tenderId", "supplierId" from bids where status <> 'withdrawn'
       union select "tenderId", "supplierId" from invitations
     ) as named
     join tenders on tenders.id = named."tenderId"
     join users on users.id = named."userId"
     where "openedAt" is not null and "deletedAt" is null`,
];

// Each supplier's decided bids and deliveries are put in the order of time, and the deliveries counted up to each bid.
const deliveriesAtAward = [
  `alter table bids add column "onTimeCountAtAward" integer`,
  `alter table bids add column "lateCountAtAward" integer`,
  `update bids set "onTimeCountAtAward" = counted."onTime", "lateCountAtAward" = counted.late
     from (
       select "bidId",
         count(*) filter (where delivery = 'on_time') over earlier as "onTime",
         count(*) filter (where delivery = 'late') over earlier as late
       from (
         select bids.id as "bidId", "supplierId", "awardedAt" as at, null as delivery
           from bids join awards on awards."tenderId" = bids."tenderId" where status <> 'withdrawn'
         union all
         select null, "supplierId", "deliveredAt", delivery
           from awards join bids on bids.id = awards."bidId" where delivery is not null
       ) as events
       window earlier as (partition by "supplierId" order by at, delivery nulls first rows unbounded preceding)
     ) as counted
     where counted."bidId" = bids.id`,
];

export const snapshots = (): string[] => [...parties, ...deliveriesAtAward];
