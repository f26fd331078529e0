import { test } from 'vitest';

import { expectSealed } from '../support/seal/stages';

test('before the deadline, nothing tells who bid or what', () => expectSealed('running'), 600_000);
