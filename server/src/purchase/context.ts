import type { Role } from '@tender/models';

import type { Arrivals } from './arrivals';
import type { Quota } from './quota';
import type { Database } from '../platform/database/database';
import type { Lanes } from '../platform/database/lanes';
import type { Db, Row } from '../platform/database/tables';
import type { News } from '../platform/news';
import type { FileStore } from '../platform/storage/fileStore';
import type { Room } from '../platform/storage/room';
import type { Threads } from '../platform/threads';
import type { Turns } from '../platform/turns';

/** What a request that writes says about itself. */
export interface Sending {
  senderId: string;
  /** When its last byte came, once it has. */
  arrivedAt: () => number | undefined;
  /** The version of the bid or tender that the sender believes to be the current one. */
  replaces?: number;
  /** The same for all the requests of one Save. */
  saveId?: string;
  /** Its Idempotency-Key, which its write then stores. */
  retryKey?: Omit<Row<'retryKeys'>, 'entityId' | 'createdAt'>;
}

/** What actions and queries work with. */
export interface Context {
  database: Database;
  db: Db;
  files: FileStore;
  /** Where uploads wait while they are checked. */
  stagingDir: string;
  room: Room;
  quota: Quota;
  signUp: 'open' | 'invited';
  sendsMail: boolean;
  /** Sign-ins that a full disk could not store yet, by the hash of their token. */
  waitingSessions: Map<string, Pick<Row<'users'>, 'id' | 'passwordHash'>>;
  news: News;
  now: () => number;
  startedAt: number;
  /** The base of links, without a closing slash. */
  publicUrl: () => string;
  reportError: (error: unknown) => void;
  arrivals: Arrivals;
  turns: Turns;
  /** One lane for each account, so that its writes queue behind each other and not in front of everyone else's. */
  writers: Lanes;
  threads: Threads;
  /** Set while a request that writes is being answered. */
  sending?: Sending;
}

/** The signed-in account behind a request. */
export interface Actor<R extends Role = Role> {
  id: string;
  role: R;
  deletionRequestedAt: number | null;
  passwordResetAt: number | null;
}

export type BuyerActor = Actor<'buyer'>;
export type SupplierActor = Actor<'supplier'>;

export function hasRole<R extends Role>(actor: Actor, role: R): actor is Actor<R> {
  return actor.role === role;
}

/** The time by which work is judged: a write's arrival, however long it has waited since, and otherwise the present. */
export const timeOf = (context: Context): number => context.sending?.arrivedAt() ?? context.now();
