import { awardOverviewSchema, periodSchema } from '@tender/models';

import { spendIn } from './queries';
import { overviewOf } from './totals';
import { endpoint, type Endpoint } from '../../../purchase/endpoint';

export const overviewRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /awards/overview',
    summary: "Add up a period's awards by supplier and by category, each currency apart",
    access: 'buyer',
    query: periodSchema,
    gives: awardOverviewSchema,
    handle: ({ context, actor, query }) => overviewOf(spendIn(context.db, actor.id, query)),
  }),
];
