import { test } from 'vitest';

import { expectSealed } from '../support/seal/stages';

test(
  'once the deadlines of the cancelled tender and the withdrawn bid have passed, nothing tells who bid or what',
  () => expectSealed('lapsed'),
  600_000,
);
