import { expect, test } from 'vitest';
import * as z from 'zod';

import { answerWriter } from '../src/app/http/answers';

const line = z.object({ id: z.string() });
const schema = z.union([
  z.object({ own: z.literal(true) }),
  z.object({ items: z.array(line), first: line.nullable().optional() }),
]);
const write = answerWriter({ schema, method: 'GET', url: '/lines' });

test('an answer loses every field that its schema does not name, at any depth', () => {
  const row = { id: 'a', price: 1500 };
  expect(JSON.parse(write({ items: [row], first: row, price: 1500 }))).toEqual({
    items: [{ id: 'a' }],
    first: { id: 'a' },
  });
});

test('an answer that does not fit its schema is not sent, and the error quotes nothing of it', () => {
  expect(() => write({ items: [{ id: { price: 1500 } }] })).toThrow(
    /^The answer to GET \/lines does not match its schema.$/,
  );
});
