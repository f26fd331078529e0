import { SECOND, type Poll, type PollRequest } from '@tender/models';
import pLimit from 'p-limit';

import { countUnread, cursorBefore, inboxOf, notificationsAfter } from './queries';
import type { Context } from '../../purchase/context';
import type { Reader } from '../../purchase/visibility';

const LONGEST_WAIT = 10 * SECOND;

/** One write can wake a thousand polls. They read a few at a time, with everyone else's work let in between. */
const fewAtOnce = pLimit(4);

async function lookForNews({ db, startedAt }: Context, reader: Reader, { after }: PollRequest): Promise<Poll> {
  const { lastSeq, revision } = await inboxOf(db, reader.id);
  let cursor = Number(after ?? lastSeq);
  // A cursor from beyond the inbox was given before a backup was restored, and so before this server started.
  if (cursor > lastSeq) cursor = await cursorBefore(db, reader.id, startedAt);
  const news =
    cursor < lastSeq ? await notificationsAfter(db, reader, cursor, lastSeq) : { items: [], cursor: String(cursor) };
  return { ...news, revision: String(revision), unreadCount: await countUnread(db, reader) };
}

/** Answers when there is something that the request does not know yet, or after the longest wait. */
export async function pollNotifications(context: Context, reader: Reader, request: PollRequest): Promise<Poll> {
  const { news } = context;
  const isNews = ({ cursor, revision }: Poll): boolean =>
    cursor !== request.after || revision !== (request.revision ?? revision);
  let timedOut = false;
  let wake = (): void => undefined;
  const unwatch = news.watch(reader.id, () => wake());
  const timer = setTimeout(() => {
    timedOut = true;
    wake();
  }, LONGEST_WAIT);

  try {
    for (;;) {
      // Armed before the read, so a commit that the read just misses still wakes this.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const poll = await fewAtOnce(() => context.turns.next().then(() => lookForNews(context, reader, request)));
      if (isNews(poll) || timedOut || news.closed) return poll;
      await woken;
    }
  } finally {
    clearTimeout(timer);
    unwatch();
  }
}
