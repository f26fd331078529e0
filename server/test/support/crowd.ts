import { Client } from './client';
import { createAccount } from '../../src/features/accounts/actions';

/** Many suppliers, without the cost of hashing a password for each. */
export async function manySuppliers(world, count, city = 'Hull', wantsNewTenders = false) {
  const suppliers = [];
  for (let index = 0; index < count; index++) {
    const account = {
      email: `${crypto.randomUUID()}@example.com`,
      role: 'supplier',
      orgName: `Mill ${index}`,
      categories: ['Other'],
      city,
      wantsNewTenders,
    };
    suppliers.push(new Client(world, await createAccount(world.context, account, '')));
  }
  return suppliers;
}
