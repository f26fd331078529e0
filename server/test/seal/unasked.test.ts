import { expect, test } from 'vitest';

import { seenByUnasked } from '../support/seal/rounds';
import { expectSameLines } from '../support/seal/traces';

test.each([
  ['is called off', 'open', ['callOff', 'awardFirst'], /"outcome":"lost"/],
  ['is ended by an award', 'closed', ['awardFirst', 'open', 'finish'], /"status":"completed"/],
  ['is won by a final offer', 'open', ['open', 'awardFinal', 'finish'], /"rank":3/],
  ['is won by a first offer', 'closed', ['open', 'awardFirst'], /"rank":3/],
  ['loses its winner', 'closed', ['open', 'awardFinal', 'fallThrough', 'awardUnasked', 'finish'], /Your bid won/],
  ['is cancelled once opened', 'open', ['open', 'cancel'], /No budget/],
])(
  'a bidder who was not asked cannot tell that there was a round which %s',
  async (_what, visibility, story, ending) => {
    const [without, withRound] = await Promise.all(
      [false, true].map((hasRound) => seenByUnasked({ hasRound, visibility, story })),
    );
    expectSameLines(withRound, without);
    expect(withRound.join('\n')).toMatch(ending);
  },
  600_000,
);
