import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { SECOND } from '@tender/models';
import { sql } from 'kysely';
import pg from 'pg';

import type { Database, PeerListener } from './database';

const channels = { news: 'tender_news', ask: 'tender_settle', answer: 'tender_settled' };
/** Every listening server shares this advisory lock, so its holders are exactly the servers that are alive. */
const PRESENCE_LOCK = 7_310_582;
const OTHER_SERVERS = `select pid from pg_locks
  where locktype = 'advisory' and objid = ${PRESENCE_LOCK} and pid <> pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())`;
const RECOUNT_AFTER = SECOND / 4;

/** A broken connection also fails the query that is using it, which is where it is reported. */
export const ignoreError = (): void => undefined;

function unlessAborted(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

/** The talk between server processes, on a connection of its own, so that a busy pool does not delay it. */
export function postgresPeers(
  config: pg.ClientConfig,
  closed: AbortSignal,
): Pick<Database, 'announce' | 'listen' | 'awaitPeers'> {
  /** Emits a question's id with the process that has answered it. */
  const answers = new EventEmitter();
  /** Unset while this process is not listening, as in a command or while the database restarts. */
  let connection: pg.Client | undefined;
  const tell = (client: pg.Client, channel: string, text: string): Promise<unknown> =>
    client.query('select pg_notify($1, $2)', [channel, text]);

  /** Makes a new connection whenever one is lost. Resolves once first listening. */
  async function listen(listener: PeerListener): Promise<void> {
    const client = new pg.Client(config).on('error', ignoreError);
    client.on('notification', ({ channel, payload = '', processId }) => {
      if (channel === channels.news) listener.onNews(payload);
      else if (channel === channels.answer) answers.emit(payload, processId);
      else {
        const [time, id = ''] = payload.split(' ');
        listener
          .settle(Number(time))
          .then(() => tell(client, channels.answer, id))
          .catch(listener.onError);
      }
    });
    const end = (): void => void client.end();
    const ended = new Promise((resolve) => client.once('end', resolve));
    closed.addEventListener('abort', end);
    void ended.then(async () => {
      connection = undefined;
      closed.removeEventListener('abort', end);
      await delay(SECOND, null, { ref: false });
      if (!closed.aborted) await listen(listener).then(() => listener.onGap(), listener.onError);
    });
    await client.connect();
    for (const channel of Object.values(channels)) await client.query(`listen ${channel}`);
    await client.query(`select pg_advisory_lock_shared(${PRESENCE_LOCK})`);
    connection = client;
  }

  async function awaitPeers(time: number, giveUp: AbortSignal): Promise<void> {
    const client = connection;
    if (!client) return;
    const others = async (): Promise<number[]> =>
      (await client.query<{ pid: number }>(OTHER_SERVERS)).rows.map(({ pid }) => pid);
    const awaited = new Set(await others());
    if (awaited.size === 0) return;

    const id = randomUUID();
    answers.on(id, (pid: number) => awaited.delete(pid));
    try {
      await tell(client, channels.ask, `${time} ${id}`);
      while (awaited.size > 0 && !giveUp.aborted) {
        await once(answers, id, { signal: AbortSignal.timeout(RECOUNT_AFTER) }).catch(unlessAborted);
        const alive = await others();
        for (const pid of awaited) if (!alive.includes(pid)) awaited.delete(pid);
      }
    } finally {
      answers.removeAllListeners(id);
    }
  }

  return {
    announce: async (trx, userIds) =>
      void (await sql`select pg_notify(${channels.news}, id) from unnest(${userIds}::text[]) as id`.execute(trx)),
    listen,
    awaitPeers,
  };
}
