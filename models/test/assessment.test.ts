import { expect, test } from 'vitest';

import { clashesWith } from '../src/assessment';

const freight = [{ label: 'Freight', amount: 400 }];
const keys = [{ label: 'Keys', amount: 9.5 }];
const held = { setAside: 'Wrong grade', adjustments: freight };

test.each([
  ['adjustments over unseen ones', { adjustments: keys, replaces: { adjustments: [] } }],
  ['removing unseen adjustments', { adjustments: [], replaces: { adjustments: keys } }],
  ['a reason over an unseen one', { setAside: 'Too late', replaces: { setAside: null } }],
  ['bringing back a bid that was set aside for another reason since', { setAside: null, replaces: { setAside: 'x' } }],
])('%s is a clash', (_, input) => expect(clashesWith(held, input)).toBe(true));

test.each([
  ['replacing what is held', { adjustments: keys, replaces: { adjustments: [{ amount: 400, label: 'Freight' }] } }],
  ['the same change twice', { adjustments: freight, replaces: { adjustments: [] } }],
  ['a change to the other part', { adjustments: keys, replaces: { adjustments: freight, setAside: null } }],
  ['a request that names nothing', { adjustments: keys, setAside: null }],
])('%s is no clash', (_, input) => expect(clashesWith(held, input)).toBe(false));
