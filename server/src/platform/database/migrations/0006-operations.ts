export const operations = (): string[] => [
  `alter table users add column "passwordResetAt" bigint`,
  `alter table users add column "suspendedAt" bigint`,
  `alter table sessions add column "endedBy" text`,
  `alter table bids add column "passwordResetAt" bigint`,
  `alter table "inviteLinks" add column "signedUpAt" bigint`,
  `create table "buyerLinks" ("tokenHash" text primary key, "expiresAt" bigint not null)`,
  `create index "attachmentsOfUploader" on attachments ("uploaderId", "uploadedAt", "sizeBytes")`,
];
