import { test } from 'vitest';

import { expectSealed } from '../support/seal/stages';

test('after an early cancel, nothing tells who bid or what', () => expectSealed('cancelled'), 600_000);
