import type { SchemaDialect } from './schemaDialect';

// The values follow rules that may change, so the server fills them in as it starts, and notes whose rules they follow.
export const textKeys = ({ rowNumber, searchIndex }: SchemaDialect): string[] => [
  `alter table users add column "emailKey" text`,
  `create index "usersByEmailKey" on users ("emailKey")`,
  `alter table users add column "sortName" text not null default ''`,
  `alter table parties add column "sortName" text not null default ''`,
  `create table buyers (num ${rowNumber}, "buyerId" text not null unique references users, "searchText" text not null)`,
  ...searchIndex('buyers'),
  `create table "textRules" (version integer not null)`,
  `insert into "textRules" (version) values (0)`,
];
