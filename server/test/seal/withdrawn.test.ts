import { test } from 'vitest';

import { expectSealed } from '../support/seal/stages';

test('after a withdrawal, nothing tells who bid or what', () => expectSealed('withdrawn'), 600_000);
