import { expect, onTestFinished, test, vi } from 'vitest';

import { formWithFile } from './support/client';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();

function breakReader(error) {
  const run = vi.spyOn(world.context.threads, 'run').mockRejectedValueOnce(error);
  onTestFinished(() => run.mockRestore());
}

test("a fault in reading a list is the server's, and is reported", async () => {
  const buyer = await world.buyer();
  const fault = new TypeError('Not a function');
  breakReader(fault);
  expect(await buyer.call('POST', '/item-lists', formWithFile({}, 'list.csv', 'Bolts,5'))).toMatchObject(refusal(500));
  expect(world.errors.splice(0)).toEqual([fault]);
});

test('a fault in reading a price sheet is reported by its class and frames, without its message', async () => {
  const [tender, supplier] = [await world.listed(await world.buyer(), 1), await world.supplier()];
  breakReader(new RangeError('Cannot read 1234.56\n    at 789.10'));
  const answer = await supplier.call('POST', `/tenders/${tender.id}/price-sheet`, formWithFile({}, 'prices.csv', '5'));
  expect(answer).toMatchObject(refusal(500));

  const [{ stack, message }] = world.errors.splice(0);
  expect(stack).toMatch(/^RangeError while reading a price sheet\n +at .*ourFaults/);
  expect(stack + message + answer.text).not.toMatch(/1234\.56|789\.10/);
});
