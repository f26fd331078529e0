import { test } from 'vitest';

import { expectSealed } from '../support/seal/stages';

test(
  'after a correction, and while a final round runs, nothing tells who bid or what',
  () => expectSealed('followedUp'),
  600_000,
);
