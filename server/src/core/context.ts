import type { Role } from '@tender/models';

import type { News } from './news';
import type { Database } from '../database/database';
import type { Db, Row } from '../database/tables';
import type { FileStore } from '../storage/fileStore';

/** What actions and queries work with. */
export interface Context {
  database: Database;
  db: Db;
  files: FileStore;
  /** Where uploads wait while they are checked. */
  stagingDir: string;
  news: News;
  now: () => number;
  /** The base of links, without a closing slash. */
  publicUrl: () => string;
  reportError: (error: unknown) => void;
  /** Set for a request with an Idempotency-Key, which its write then stores. */
  retryKey?: Omit<Row<'retryKeys'>, 'entityId' | 'createdAt'>;
}

/** The signed-in account behind a request. */
export interface Actor<R extends Role = Role> {
  id: string;
  role: R;
  deletionRequestedAt: number | null;
}

export type BuyerActor = Actor<'buyer'>;
export type SupplierActor = Actor<'supplier'>;

export function hasRole<R extends Role>(actor: Actor, role: R): actor is Actor<R> {
  return actor.role === role;
}
