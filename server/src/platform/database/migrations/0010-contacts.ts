const contacts = [
  `create table contacts (
    id text primary key,
    "buyerId" text not null references users,
    name text not null,
    email text not null,
    note text not null,
    "supplierId" text references users,
    "sortName" text not null,
    "searchText" text not null,
    unique ("buyerId", email)
  )`,
  `create index "contactsByName" on contacts ("buyerId", "sortName", id)`,
  `create index "contactsOfSupplier" on contacts ("supplierId")`,
];

// The table is made anew, as SQLite cannot drop a unique column.
const linksWithManyTokens = [
  `alter table "inviteLinks" rename to "oneTokenLinks"`,
  `create table "inviteLinks" (
    id text primary key,
    "tenderId" text not null references tenders (id),
    label text not null,
    "contactId" text references contacts on delete set null,
    email text,
    mail text,
    "claimedBy" text references users,
    "sharedAt" bigint,
    "viewedAt" bigint,
    "declinedAt" bigint,
    reason text,
    "remindedAt" bigint,
    "signedUpAt" bigint,
    "revokedAt" bigint,
    "createdAt" bigint not null
  )`,
  `create table "linkTokens" (
    "tokenHash" text primary key,
    "linkId" text not null references "inviteLinks" on delete cascade,
    "mailedTo" text,
    "replacedAt" bigint
  )`,
  `insert into "inviteLinks" (id, "tenderId", label, "claimedBy", "sharedAt", "signedUpAt", "revokedAt", "createdAt")
    select id, "tenderId", label, "claimedBy", "createdAt", "signedUpAt", "revokedAt", "createdAt" from "oneTokenLinks"`,
  `insert into "linkTokens" ("tokenHash", "linkId") select "tokenHash", id from "oneTokenLinks"`,
  `drop table "oneTokenLinks"`,
  `create index "linksOfTender" on "inviteLinks" ("tenderId", "createdAt", id)`,
  `create index "linksOfClaimer" on "inviteLinks" ("tenderId", "claimedBy", id)`,
  `create index "linksOfContact" on "inviteLinks" ("contactId")`,
  `create index "tokensOfLink" on "linkTokens" ("linkId")`,
];

const invitees = [
  `alter table invitations add column mail text`,
  `alter table invitations add column "remindedAt" bigint`,
  `create table "waitingInvitees" (
    id text primary key,
    "tenderId" text not null references tenders (id) on delete cascade,
    "contactId" text references contacts on delete cascade,
    "supplierId" text references users,
    unique ("contactId", "tenderId"),
    unique ("supplierId", "tenderId")
  )`,
  `create index "waitingForTender" on "waitingInvitees" ("tenderId")`,
];

export function addressBook(): string[] {
  return [...contacts, ...linksWithManyTokens, ...invitees];
}
