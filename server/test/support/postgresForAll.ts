import { startPostgres } from './postgresServer';

export default async function setUp({ provide }) {
  // Each worker holds a pool or two, and none of these tests cuts the power.
  const postgres = await startPostgres('-c max_connections=500 -c fsync=off');
  provide('postgresUrl', postgres.url);
  return postgres.dispose;
}
