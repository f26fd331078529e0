import { beforeAll } from 'vitest';

import { testFixtures } from '../support/fixtures/suite';
import { startPostgres } from '../support/postgresServer';

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
  return postgres.dispose;
});

testFixtures('postgres', () => postgres.url);
