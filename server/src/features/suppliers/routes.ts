import { listedSupplierSchema, pageOf, suggestionSchema, supplierFilter, supplierProfileSchema } from '@tender/models';

import { searchSuppliers } from './directory';
import { supplierProfile } from './profile';
import { suggestSuppliers } from './suggestions';
import { endpoint, type Endpoint } from '../../purchase/endpoint';

export const supplierRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /suppliers',
    summary: 'Search suppliers by name, category or city',
    access: 'account',
    query: supplierFilter,
    gives: pageOf(listedSupplierSchema),
    handle: ({ context, actor, query }) => searchSuppliers(context, actor, query),
  }),
  endpoint({
    route: 'GET /suppliers/:id',
    summary: "Read a supplier's profile",
    access: 'account',
    gives: supplierProfileSchema,
    handle: ({ context, actor, id }) => supplierProfile(context, actor, id),
  }),
  endpoint({
    route: 'GET /tenders/:id/suggestions',
    summary: 'Suggest suppliers to invite, with the reasons',
    access: 'buyer',
    gives: pageOf(suggestionSchema),
    handle: async ({ context, actor, id }) => ({ items: await suggestSuppliers(context, actor, id), nextCursor: null }),
  }),
];
