const accounts = [
  `alter table users add column mailbox text`,
  `create index "usersByMailbox" on users (mailbox)`,
  `alter table users add column "wantsMail" integer not null default 1`,
  `alter table users add column "wantsNewTenders" integer not null default 1`,
  `alter table users add column "timeZone" text`,
];

// An account can now have several reset links at once.
const accountLinks = [
  `create table "newResetLinks" ("tokenHash" text primary key, "userId" text not null references users, "expiresAt" bigint not null)`,
  `insert into "newResetLinks" select "tokenHash", "userId", "expiresAt" from "resetLinks"`,
  `drop table "resetLinks"`,
  `alter table "newResetLinks" rename to "resetLinks"`,
  `create index "resetLinksOfUser" on "resetLinks" ("userId")`,
  `create table "confirmationLinks" ("tokenHash" text primary key, "userId" text not null references users, "expiresAt" bigint not null)`,
  `create index "confirmationLinksOfUser" on "confirmationLinks" ("userId")`,
];

const digests = [
  `alter table inboxes add column "mailDueAt" bigint`,
  `alter table inboxes add column "mailedSeq" bigint not null default 0`,
  `create index "inboxesToMail" on inboxes ("mailDueAt") where "mailDueAt" is not null`,
];

const outbox = [
  `create table outbox (
    id text primary key,
    kind text not null,
    address text not null,
    "recipientId" text references users,
    "senderId" text references users,
    "inviteeId" text,
    "afterSeq" bigint not null default 0,
    "upToSeq" bigint not null default 0,
    "isBulk" integer not null,
    attempts integer not null default 0,
    "dueAt" bigint not null,
    "createdAt" bigint not null
  )`,
  `create index "dueMail" on outbox ("isBulk", "dueAt")`,
  `create index "mailToInvitee" on outbox ("inviteeId")`,
  `create table "stoppedMailboxes" (mailbox text primary key)`,
  `create table "stopKey" (secret text not null)`,
  `insert into "stopKey" values (cast(gen_random_uuid() as text) || cast(gen_random_uuid() as text))`,
  `create table "knownMailboxes" (
    "senderId" text not null references users,
    mailbox text not null,
    "firstMailedAt" bigint not null,
    primary key ("senderId", mailbox)
  )`,
];

const announcements = [
  `create table announcements ("tenderId" text primary key references tenders (id), "toldUpTo" text not null)`,
  `create index "suppliersOfCategory" on "directoryCategories" (category, "supplierId")`,
];

export function mail(): string[] {
  return [...accounts, ...accountLinks, ...digests, ...outbox, ...announcements];
}
