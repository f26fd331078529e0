import type { SchemaDialect } from './schemaDialect';

const accounts = (): string[] => [
  `create table users (
    id text primary key,
    email text unique,
    "passwordHash" text,
    role text not null,
    "orgName" text not null,
    categories text not null,
    city text not null,
    description text not null,
    "tenderCount" integer not null default 0,
    "ratingCount" integer not null default 0,
    "starSum" integer not null default 0,
    stars1 integer not null default 0,
    stars2 integer not null default 0,
    stars3 integer not null default 0,
    stars4 integer not null default 0,
    stars5 integer not null default 0,
    "reviewerCount" integer not null default 0,
    "completedCount" integer not null default 0,
    "onTimeCount" integer not null default 0,
    "lateCount" integer not null default 0,
    "deletionRequestedAt" bigint,
    "deletedAt" bigint,
    "createdAt" bigint not null
  )`,
  `create index "usersLeaving" on users ("deletionRequestedAt") where "deletionRequestedAt" is not null`,
  `create table sessions ("tokenHash" text primary key, "userId" text not null references users, "usedAt" bigint not null)`,
  `create index "sessionsOfUser" on sessions ("userId")`,
  `create index "sessionsByUse" on sessions ("usedAt")`,
  `create table "resetLinks" ("userId" text primary key references users, "tokenHash" text not null unique, "expiresAt" bigint not null)`,
  `create table "retryKeys" (
    "userId" text not null references users,
    "keyHash" text not null,
    "bodyHash" text not null,
    "entityId" text not null,
    "createdAt" bigint not null,
    primary key ("userId", "keyHash")
  )`,
  `create index "retryKeysByAge" on "retryKeys" ("createdAt")`,
];

const directory = ({ rowNumber, searched, searchIndex }: SchemaDialect): string[] => [
  `create table directory (
    num ${rowNumber},
    "supplierId" text not null unique references users,
    "sortName" text not null,
    "ratingTenths" integer not null,
    "searchText" text not null
  )`,
  `create index "directoryByName" on directory ("sortName", "supplierId", "ratingTenths"${searched})`,
  ...searchIndex('directory'),
  `create table "directoryCategories" (
    "supplierId" text not null references directory ("supplierId") on delete cascade,
    category text not null,
    "cityKey" text not null,
    "ratingAvg" double precision not null,
    "ratingCount" integer not null,
    primary key ("supplierId", category)
  )`,
  `create index "bestInCategory" on "directoryCategories" (category, "ratingAvg", "ratingCount")`,
  `create index "bestInCity" on "directoryCategories" (category, "cityKey", "ratingAvg", "ratingCount")`,
];

const tenders = ({ rowNumber, searched, searchIndex }: SchemaDialect): string[] => [
  `create table tenders (
    num ${rowNumber},
    id text not null unique,
    "buyerId" text not null references users,
    reference integer not null,
    title text not null,
    category text,
    visibility text not null,
    currency text,
    budget bigint,
    quantity bigint,
    unit text not null,
    "deliveryPlace" text not null,
    deadline bigint,
    status text not null,
    "termsVersion" integer not null default 1,
    "bidCount" integer not null default 0,
    "duplicatedFrom" text,
    "publishedAt" bigint,
    "lockedAt" bigint,
    "remindAt" bigint,
    "openedAt" bigint,
    "awardedBidId" text,
    "awardedAt" bigint,
    delivery text,
    "reviewedAt" bigint,
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    need text generated always as (case
      when status = 'evaluating' and "bidCount" > 0 then 'award'
      when status = 'awarded' then 'complete'
      when status = 'completed' and "reviewedAt" is null then 'review'
    end) stored,
    "listOrder" bigint generated always as (case status
      when 'evaluating' then 100000000000000 - "updatedAt"
      when 'published' then 200000000000000 + deadline
      when 'awarded' then 400000000000000 - "updatedAt"
      when 'draft' then 500000000000000 - "updatedAt"
      when 'completed' then 600000000000000 - "updatedAt"
      else 700000000000000 - "updatedAt"
    end) stored,
    "searchText" text not null,
    "awardReason" text,
    "messageToOthers" text,
    description text not null
  )`,
  `create index "tendersOfBuyer" on tenders ("buyerId", "listOrder", id${searched})`,
  `create index "tendersOfBuyerByStatus" on tenders ("buyerId", status, "listOrder", id)`,
  `create index "tendersOfBuyerByNeed" on tenders ("buyerId", need, "listOrder", id) where need is not null`,
  `create index "tendersByDeadline" on tenders (status, deadline, id${searched})`,
  `create index "tendersByCategory" on tenders (status, category, deadline, id)`,
  `create index "tendersToRemind" on tenders ("remindAt") where "remindAt" is not null`,
  ...searchIndex('tenders'),
  `create table history (
    num ${rowNumber},
    "tenderId" text not null references tenders (id) on delete cascade,
    event text not null,
    at bigint not null
  )`,
  `create index "historyOfTender" on history ("tenderId", num)`,
  `create table questions (
    id text primary key,
    "tenderId" text not null references tenders (id),
    "askerId" text not null references users,
    text text not null,
    answer text,
    "answeredAt" bigint,
    "createdAt" bigint not null
  )`,
  `create index "questionsOfTender" on questions ("tenderId", "createdAt", id)`,
];

const bids = ({ rowNumber }: SchemaDialect): string[] => [
  `create table bids (
    id text primary key,
    "tenderId" text not null references tenders (id),
    "supplierId" text not null references users,
    price bigint not null,
    "deliveryDays" integer not null,
    "validityDays" integer not null,
    status text not null,
    "documentCount" integer not null,
    fingerprint text not null,
    "sharedRank" integer,
    "starSumAtAward" integer,
    "ratingCountAtAward" integer,
    "submittedAt" bigint not null,
    "updatedAt" bigint not null,
    note text not null
  )`,
  `create unique index "oneLiveBid" on bids ("tenderId", "supplierId") where status <> 'withdrawn'`,
  `create index "bidsOfSupplier" on bids ("supplierId", "submittedAt", id)`,
  `create table receipts (num ${rowNumber}, "bidId" text not null references bids, "receivedAt" bigint not null, statement text not null)`,
  `create index "receiptsOfBid" on receipts ("bidId")`,
];

const invitations = (): string[] => [
  `create table invitations (
    id text primary key,
    "tenderId" text not null references tenders (id),
    "supplierId" text not null references users,
    status text not null,
    reason text,
    "sentAt" bigint not null,
    unique ("tenderId", "supplierId")
  )`,
  `create index "invitationsOfSupplier" on invitations ("supplierId", "sentAt", "tenderId")`,
  `create table "inviteLinks" (
    id text primary key,
    "tenderId" text not null references tenders (id),
    label text not null,
    "tokenHash" text not null unique,
    "claimedBy" text references users,
    "revokedAt" bigint,
    "createdAt" bigint not null
  )`,
  `create index "linksOfTender" on "inviteLinks" ("tenderId", "createdAt", id)`,
];

const attachments = ({ rowNumber }: SchemaDialect): string[] => [
  `create table attachments (
    num ${rowNumber},
    id text not null unique,
    "ownerType" text not null,
    "ownerId" text not null,
    "tenderId" text not null references tenders (id),
    "uploaderId" text not null references users,
    "fileName" text not null,
    "mimeType" text not null,
    "sizeBytes" integer not null,
    sha256 text not null,
    "storageKey" text not null,
    "uploadedAt" bigint not null
  )`,
  `create index "attachmentsOfOwner" on attachments ("ownerId")`,
  `create table "looseFiles" ("storageKey" text primary key, "removeAt" bigint not null)`,
];

const reviews = (): string[] => [
  `create table reviews (
    id text primary key,
    "tenderId" text not null unique references tenders (id),
    "buyerId" text not null references users,
    "supplierId" text not null references users,
    seq bigint not null,
    stars integer not null,
    comment text not null,
    reply text,
    "createdAt" bigint not null,
    unique ("supplierId", seq)
  )`,
  `create index "reviewsByStars" on reviews ("supplierId", stars, seq)`,
  `create index "reviewsOfBuyer" on reviews ("buyerId", "supplierId")`,
];

const notifications = (): string[] => [
  `create table inboxes ("userId" text primary key references users, "lastSeq" bigint not null)`,
  `create table notifications (
    "userId" text not null references inboxes on delete cascade,
    seq bigint not null,
    id text not null,
    kind text not null,
    "tenderId" text not null references tenders (id),
    "readAt" bigint,
    "createdAt" bigint not null,
    primary key ("userId", seq)
  )`,
  `create index "unreadNotifications" on notifications ("userId", "readAt") where "readAt" is null`,
];

export function firstTables(dialect: SchemaDialect): string[] {
  return [accounts, directory, tenders, bids, invitations, attachments, reviews, notifications].flatMap((tables) =>
    tables(dialect),
  );
}
