import { startPostgres } from './postgresServer';

export default async function setUp({ provide }) {
  const postgres = await startPostgres();
  provide('postgresUrl', postgres.url);
  return postgres.dispose;
}
