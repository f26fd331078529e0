import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE } from '@tender/models';

import { queueDigests } from '../../../src/app/jobs/digests';
import { makeMailRuns } from '../../../src/app/jobs/mailRuns';

/** Mail goes at no fixed moment, so each world waits for it before its next step. */
export async function outboxEmptied({ context, errors }) {
  while (await context.db.selectFrom('outbox').select('id').executeTakeFirst()) {
    if (errors.length > 0) throw errors[0];
    await delay(10);
  }
}

export async function mailUnread(world) {
  await world.sweep();
  world.advance(MINUTE);
  await queueDigests(world.context);
  await makeMailRuns(world.context);
  await outboxEmptied(world);
}

/** All that these people were mailed, in the shape of answers. */
export function mailsTo({ post, people }, callers) {
  return callers.flatMap((caller) =>
    post.to(people[caller].user?.email).map(({ headers, subject, text, html }) => ({
      caller,
      route: 'mail',
      content: [...headers.keys(), subject, text, html].join('\n').replace(/(?<=#|token=)[\w-]{43,}/g, 'a token'),
    })),
  );
}
