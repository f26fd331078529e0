export function joining(): string[] {
  return [`alter table "resetLinks" add column "byOperator" integer not null default 0`];
}
