import { expect, test } from 'vitest';

import { Client } from './support/client';
import { sharedWorld } from './support/world';
import { DEMO_PASSWORD } from '../demo/cast';
import { playStory } from '../demo/story';

const world = sharedWorld();

test("the demo's buyer has a tender in every status, a list to compare and a split award", async () => {
  await playStory(world.context);
  const session = await world.stranger.post('/auth/login', { email: 'buyer@demo.example', password: DEMO_PASSWORD });
  const buyer = new Client(world, session);
  const tenders = await buyer.all('/tenders');
  expect(new Set(tenders.map(({ status }) => status)).size).toBe(6);
  const listIn = (status) =>
    `/tenders/${tenders.find((tender) => tender.itemCount > 0 && tender.status === status).id}`;
  expect((await buyer.get(`${listIn('evaluating')}/item-prices`)).baskets.length).toBeGreaterThan(2);
  expect((await buyer.get(listIn('evaluating'))).quoteCount).toBe(1);
  expect((await buyer.get(listIn('awarded'))).awards).toHaveLength(2);
});
