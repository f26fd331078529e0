const quota = [
  `create table "storedBytes" (
    "userId" text not null,
    "tenderId" text not null,
    day integer not null,
    bytes bigint not null,
    primary key ("userId", "tenderId", day)
  )`,
  `create index "storedBytesByDay" on "storedBytes" (day)`,
];

const allowances = [
  `create table sendings (
    id text primary key,
    "senderId" text not null,
    allowance text not null,
    target text not null,
    "sentAt" bigint not null
  )`,
  `create index "sendingsOfSender" on sendings ("senderId", allowance, target, "sentAt")`,
  `create index "sendingsByAge" on sendings ("sentAt")`,
];

// A mail's place in the queue follows from its kind and its sender.
const outboxOrder = [
  `drop index "dueMail"`,
  `alter table outbox drop column "isBulk"`,
  `create index "dueMail" on outbox (kind, "dueAt")`,
  `create index "mailOfSender" on outbox ("senderId", "dueAt") where "senderId" is not null`,
];

const dailyNews = [
  `alter table inboxes add column "newsDueAt" bigint`,
  `alter table inboxes add column "newsMailedSeq" bigint not null default 0`,
  `alter table inboxes add column "newsMailedAt" bigint`,
  `update inboxes set "newsDueAt" = "mailDueAt", "newsMailedSeq" = "mailedSeq" where "mailDueAt" is not null`,
  `create index "inboxesWithNews" on inboxes ("newsDueAt") where "newsDueAt" is not null`,
];

export function limits(): string[] {
  return [...quota, ...allowances, ...outboxOrder, ...dailyNews];
}
