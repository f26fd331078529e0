import AsyncStorage from '@react-native-async-storage/async-storage';

import { reduce } from '@/services/core/attempts';
import { createOutbox } from '@/services/core/outbox';
import { recordStorage } from '@/services/device/recordStorage';
import { afterConfirmation, afterEdits, editsBetween, merge, typedValuesOf } from '@/utils/drafts';
import { Failure } from '@/utils/failure';
import { linesIn, listFields, ORDER } from '@/utils/listFields';

const rules = { isEdit: true, meaningOf: (name, value) => (name === ORDER ? name : Number(value) || value) };
const typedOver = (held, values) => afterEdits(held, { draft: undefined, inDoubt: [] }, editsBetween(held, values));

describe('a draft over what the server holds', () => {
  const draft = typedOver({ price: '900.00', note: '' }, { price: '950', note: '' });

  test.each([
    ['has not moved', '900.00', ['price'], false],
    ['has moved to the same amount', '950.00', [], false],
    ['has moved to another amount', '1500.00', ['price'], true],
  ])('when the price %s', (_, price, changed, isClash) => {
    expect(merge({ price, note: 'New' }, { draft, inDoubt: [] }, rules)).toEqual({
      values: { price: '950', note: 'New' },
      changed,
      clashes: isClash ? [{ name: 'price', mine: '950', theirs: price, source: 'server' }] : [],
    });
  });

  test('does not clash with its own unconfirmed write', () => {
    expect(merge({ price: '940.00' }, { draft, inDoubt: [{ price: '940' }] }, rules).clashes).toEqual([]);
  });

  test('sends a value that was typed back while a write is in doubt', () => {
    const [held, inDoubt] = [{ price: '900.00' }, [typedValuesOf(draft)]];
    const back = afterEdits(held, { draft, inDoubt }, [{ name: 'price', shown: '950', value: '900.00' }]);
    expect(merge(held, { draft: back, inDoubt }, rules).changed).toEqual(['price']);
  });

  test.each([
    ['another value is asked about', '960', [{ name: 'price', mine: '960', theirs: '950', source: 'tab' }], true],
    ['the same value is no clash', '950', [], false],
  ])('typed over by a tab that had not heard of it, %s', (_, value, clashes, outlastsSending) => {
    const held = { price: '900.00' };
    const both = afterEdits(held, { draft, inDoubt: [] }, [{ name: 'price', shown: '900.00', value }]);
    expect(merge(held, { draft: both, inDoubt: [] }, rules).clashes).toEqual(clashes);
    expect(afterConfirmation(both, { price: value }) !== undefined).toBe(outlastsSending);
  });

  test('ends with its confirmation, unless it was typed on', () => {
    expect(afterConfirmation(draft, { price: '950' })).toBeUndefined();
    expect(afterConfirmation(draft, { price: '95' }).changes).toEqual({ price: { from: '95', to: '950' } });
  });
});

describe('a changed item list', () => {
  const list = (text) =>
    listFields(
      text
        .split(' ')
        .map((word) => ({ description: word[0], quantity: word.slice(1), unit: '', code: '', section: '' })),
    );
  function laid(base, mine, theirs) {
    const held = list(theirs);
    const { values, clashes } = merge(held, { draft: typedOver(list(base), list(mine)), inDoubt: [] }, rules);
    const lines = linesIn(values, held).map(({ description, quantity }) => description + quantity);
    return [lines.join(' '), clashes.length];
  }

  test.each([
    ['takes changes to other lines', 'a1 b1 c1', 'a2 b1 c1', 'a1 b3', 'a2 b3', 0],
    ['weaves in lines that both added', 'a1 b1', 'a1 x1 b1', 'y1 a1 b1 z1', 'y1 a1 x1 b1 z1', 0],
    ['finds its own new line in the saved list', 'a1', 'a1 x1', 'a1 x1', 'a1 x1', 0],
    ['tells lines with the same words apart', 'a1 a2', 'a1 a5', 'a7 a2', 'a7 a5', 0],
    ['clashes on a line that both changed', 'a1 b1', 'a2 b1', 'a3 b1', 'a2 b1', 1],
    ['clashes on a changed line that was removed there', 'a1 b1', 'a2 b1', 'b1', 'b1 a2', 1],
    ['clashes on a removed line that was changed there', 'a1 b1', 'b1', 'a3 b1', 'b1', 1],
  ])('%s', (_, base, mine, theirs, merged, clashes) => {
    expect(laid(base, mine, theirs)).toEqual([merged, clashes]);
  });
});

describe('the write that makes a tender', () => {
  const drafts = [{ name: 'tender new', values: {} }];
  const write = { name: 'Saving', method: 'POST', url: '/tenders', subject: 'new', drafts, handsOver: ['tender'] };
  const sent = (id) => ({ type: 'sent', write: { ...write, data: { id } }, id, freshKey: id, at: 0 });
  const lost = (id) => ({ type: 'failed', id, failure: new Failure('timeout', 'No answer.') });
  const keyAfter = (...events) => events.reduce((all, event) => reduce(all, event).attempts, []).at(-1).key;

  test('shares its key with the same form’s unconfirmed one', () => {
    expect(keyAfter(sent('a'), lost('a'), sent('b'))).toBe('a');
  });

  test.each([
    ['is confirmed', { type: 'taken', id: 'a', answer: {} }],
    ['has had its form discarded', { type: 'disowned', draft: 'tender new' }],
  ])('is another write once the earlier one %s', (_, event) => {
    expect(keyAfter(sent('a'), lost('a'), sent('b'), lost('b'), event, sent('c'))).toBe('c');
  });
});

test('however many drafts there are, each is back after a restart', async () => {
  const names = Array.from({ length: 50 }, (_, index) => `question ${index}`);
  const [before, after] = [createOutbox(recordStorage), createOutbox(recordStorage)];
  await before.open('ann');
  for (const name of names) before.drafts.keep(name, () => ({ text: name }));
  await after.open('ann');
  expect(names.map((name) => after.drafts.values(name)?.text)).toEqual(names);
});

test('a long record is stored in pieces that Android can read, and a shorter one leaves none of it behind', async () => {
  const stored = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, piece]) => piece);
  const long = '钢🔩'.repeat(700_000);
  await recordStorage.write('long', long);
  expect((await recordStorage.read('long'))[0][1] === long).toBe(true);
  for (const piece of await stored()) {
    expect(Buffer.byteLength(piece)).toBeLessThan(2_000_000);
    expect(piece.isWellFormed()).toBe(true);
  }

  await recordStorage.write('long', 'short');
  expect(await recordStorage.read('long')).toEqual([['long', 'short']]);
  expect((await stored()).join('').length).toBeLessThan(10);
});
