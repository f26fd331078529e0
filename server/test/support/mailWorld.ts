import { randomUUID } from 'node:crypto';

import { expect, onTestFinished } from 'vitest';

import { startMailServer } from './mailServer';
import { createWorld } from './world';

export const newAddress = () => `${randomUUID()}@example.com`;

/** Situations on any server whose mail goes to `post`. */
export function mailScenesOn(server, post) {
  return {
    confirmed: async (role, profile?) => post.confirm(await server[role](profile)),

    async inviteAddresses(buyer, tender, ...addresses) {
      const contacts = addresses.map((email) => ({ name: email, email }));
      const contactIds = (await buyer.post('/contacts', { contacts })).items.map(({ id }) => id);
      return (await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds })).items;
    },

    fates: async (buyer, tender) => (await buyer.all(`/tenders/${tender.id}/invitees`)).map(({ mail }) => mail),
  };
}

/** A world with mail on and a mail server of its own, for one test. `settings` can be changed before a restart. */
export async function mailWorld(environment = {}, smtpOptions = {}) {
  const post = await startMailServer(smtpOptions);
  const settings = { ...post.settings, ...environment };
  const world = createWorld(settings);
  await world.start();
  onTestFinished(() => world.stop().finally(post.stop));

  const rowsOf = (table) => world.context.db.selectFrom(table).selectAll().execute();
  return {
    world,
    post,
    settings,
    rowsOf,
    ...mailScenesOn(world, post),
    /** Lets time pass, and waits until all mail that is due by then has been dealt with. */
    async drain(duration = 0) {
      world.advance(duration);
      await world.sweep();
      await expect.poll(() => rowsOf('outbox')).toEqual([]);
    },
  };
}
