const accounts = [
  `alter table users add column mailbox text`,
  `create index "usersByMailbox" on users (mailbox)`,
  `alter table users add column "wantsMail" integer not null default 1`,
  `alter table users add column "wantsNewTenders" integer not null default 1`,
  `alter table users add column "timeZone" text`,
];

const outbox = [
  `create table outbox (
    id text primary key,
    kind text not null,
    address text not null,
    "recipientId" text references users,
    "senderId" text references users,
    "inviteeId" text,
    "dueAt" bigint not null,
    "createdAt" bigint not null
  )`,
  `create index "dueMail" on outbox ("dueAt")`,
  `create index "mailToInvitee" on outbox ("inviteeId")`,
  `create table "stoppedMailboxes" (mailbox text primary key)`,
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
  return [...accounts, ...outbox, ...announcements];
}
