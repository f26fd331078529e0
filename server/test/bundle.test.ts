import { expect, test } from 'vitest';

import { jobs } from '../src/app/threadJobs';

test("these tests get the server's code as the bundler wrote it, and not as Vitest would", () => {
  expect(String(jobs.writeGrid)).toMatch(/await import\("[^"]+\.js"\)/);
});
