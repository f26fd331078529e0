import { expect, test } from 'vitest';

import { isLeftBehind, roundStage } from '../src';

test.each([
  [[], 'none'],
  [['cancelled'], 'none'],
  [['cancelled', 'draft'], 'pending'],
  [['published'], 'pending'],
  [['evaluating'], 'opened'],
  [['completed'], 'opened'],
])('with the final rounds %j, the round is %s', (statuses, stage) => {
  const rounds = statuses.map((status) => ({ kind: 'final_round', status }));
  expect(roundStage({ parts: [{ kind: 'correction', status: 'evaluating' }, ...rounds] })).toBe(stage);
});

test.each([
  ['a replaced tender', { status: 'cancelled', replaced: true }, true],
  ['a correction that was called off', { status: 'cancelled', followUpKind: 'correction' }, true],
  ['an opened final round', { status: 'evaluating', followUpKind: 'final_round' }, true],
  ['a drafted final round', { status: 'draft', followUpKind: 'final_round' }, false],
  ['a first round while the final one runs', { status: 'evaluating', followUpKind: 'correction' }, false],
  ['a cancelled purchase', { status: 'cancelled', leadId: 'part' }, false],
])('%s is left behind or not', (_name, part, expected) => {
  expect(isLeftBehind({ id: 'part', leadId: 'other', followUpKind: null, replaced: false, ...part })).toBe(expected);
});
