import fc from 'fast-check';
import { expect, test } from 'vitest';

import { boundedText, cleanText, foldText, isolated, newEmail, splitAtLinks, wordNotification } from '../src';

const name = boundedText('Name', { min: 1, max: 5 });

test.each([
  ['one\vtwo\r\nthree\u2028four', 'one\ntwo\nthree\nfour'],
  ['\ufeff Stahl\u00adbau\u200b ', 'Stahlbau'],
  ['\u202eAcme\u202c\u0007', 'Acme'],
  ['Mu\u0308ller', 'Müller'],
  ['half \ud83d', 'half \ufffd'],
])('%j is kept as %j', (pasted, kept) => expect(cleanText(pasted)).toBe(kept));

test.each(['می\u200cخواهم', '👩\u200d🔧 ❤\ufe0f', '12 m² ½\tnet', '\ufa19戸', 'PVC\u200f 110'])(
  '%j is left as it is',
  (text) => expect(cleanText(text)).toBe(text),
);

test.each(['\u200b', '\u200d \u200f', '\u3164'])('a name of %j is no name', (text) => {
  expect(name.safeParse(text).error.issues[0].message).toBe('Name is required.');
});

test('a length counts code points, and not what cleaning removes', () => {
  expect(name.parse('😀😀😀😀😀\u200b')).toBe('😀😀😀😀😀');
  expect(name.safeParse('😀'.repeat(6)).success).toBe(false);
});

test('cleaned text is well formed, and cleaning it again changes nothing', () => {
  const awkward = fc.constantFrom(...'e \r\n\v\u0301\u0323\u200b\u200d\u202e\u00ad', '\ud83d', '\ude00');
  const property = fc.property(fc.string({ unit: awkward }), (text) => {
    const clean = cleanText(text);
    expect([clean.isWellFormed(), cleanText(clean)]).toEqual([true, clean]);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['Stahl\u00adbau', 'stahlbau'],
  ['کیان', 'كيان'],
  ['فـــولاد ۱۱۰', 'فولاد 110'],
  ['O´Brien', "o'brien"],
])('%s and %s fold alike', (one, other) => expect(foldText(one)).toBe(foldText(other)));

test.each([
  '\u200fx@tube.example',
  'mailto:X@tube.example?subject=Offer',
  '<x@tube.example>',
  '"Tube, Sales" <x@tube.example>;',
  "'x@tube.example'",
  'x@tube.example;',
  'ｘ＠tube.example.',
])('%j signs up as the bare address', (pasted) => expect(newEmail.parse(pasted)).toBe('x@tube.example'));

test.each([
  'w@tube,co.example',
  'a@tube.example, b@tube.example',
  'a@tube.example, B <b@tube.example>',
  'x@tube',
  'x y@tube.example',
  `${'x'.repeat(600)}@tube.example`,
])('%j is not an address', (pasted) => expect(newEmail.safeParse(pasted).success).toBe(false));

test('a notification isolates a title that runs right to left, and leaves another as it is', () => {
  const title = 'توريد أنابيب PVC مقاس 110';
  expect(wordNotification('cancelled', { title, buyerName: '' }).message).toBe(`“\u2068${title}\u2069” was cancelled.`);
  expect(wordNotification('cancelled', { title: 'Pipe', buyerName: '' }).message).toBe('“Pipe” was cancelled.');
});

test('stored text cannot break out of its isolate', () => {
  expect(isolated('a\u2069\u202eb\nשלום')).toBe('\u2068ab\u2069\n\u2068שלום\u2069');
});

test.each([
  ['See https://a.example/plan?id=1&v=2.', ['https://a.example/plan?id=1&v=2']],
  ['(http://a.example/x), HTTPS://b.example/Pipe_(steel)!', ['http://a.example/x', 'HTTPS://b.example/Pipe_(steel)']],
  ['图纸 https://a.example/图。谢谢', ['https://a.example/图']],
  ['javascript:alert(1) file:///etc https://', []],
])('the links in %j are %j', (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
