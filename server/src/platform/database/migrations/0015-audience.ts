const news = [
  `alter table notifications add column "textId" text`,
  `alter table "queuedNotices" add column "textId" text`,
  `create table "linkNews" (
    "tenderId" text not null references tenders (id),
    seq integer not null,
    kind text not null,
    "textId" text,
    primary key ("tenderId", seq)
  )`,
  `alter table "inviteLinks" add column "newsAfter" integer`,
  `alter table "inviteLinks" add column "isNewsHeld" integer not null default 0`,
];

const contactsOfInvitations = [
  `alter table invitations add column "contactId" text references contacts on delete set null`,
  `create index "invitationsOfContact" on invitations ("contactId") where "contactId" is not null`,
  `create index "linksToAddress" on "inviteLinks" ("tenderId", email)`,
  `create index "linksClaimedBy" on "inviteLinks" ("claimedBy") where "claimedBy" is not null`,
];

const wasHeldBack = `mail in ('sender_unconfirmed', 'daily_limit')
  and "tenderId" in (select id from tenders where status = 'published')`;

// What earlier releases held back on a tender that still runs is owed too.
const owedMail = [
  `alter table invitations add column "owedMail" text`,
  `alter table "inviteLinks" add column "owedMail" text`,
  `create table "mailRuns" ("tenderId" text primary key references tenders (id), "dueAt" bigint not null)`,
  `update invitations set "owedMail" = case
    when "remindedAt" is not null then 'reminded'
    when "tenderId" in (select id from tenders where "followUpKind" = 'final_round') then 'final_round'
    else 'invited'
  end where ${wasHeldBack}`,
  `update "inviteLinks" set "owedMail" = case when "remindedAt" is null then 'invited' else 'reminded' end
    where "claimedBy" is null and ${wasHeldBack}`,
  `insert into "mailRuns" select "tenderId", 0 from invitations where "owedMail" is not null
    union select "tenderId", 0 from "inviteLinks" where "owedMail" is not null`,
];

export function audience(): string[] {
  return [...news, ...contactsOfInvitations, ...owedMail];
}
