import { columnChoiceSchema, listChoicesSchema, listReadingSchema } from '@tender/models';
import * as z from 'zod';

import { jsonIn } from '../../platform/expected';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { readUpload } from '../sheets/upload';

/** What is not JSON stays as it is, for the schema to refuse. */
const fromJson = (field: unknown): unknown => (typeof field === 'string' ? (jsonIn(field) ?? field) : field);

const listFields = listChoicesSchema.extend({ columns: z.preprocess(fromJson, columnChoiceSchema.optional()) });

export const itemListRoutes: Endpoint[] = [
  endpoint({
    route: 'POST /item-lists',
    summary: 'Read the items in an XLSX, CSV or TSV file; nothing is stored',
    access: 'buyer',
    limit: 'spreadsheets',
    onlyReads: true,
    form: listChoicesSchema.extend({ file: z.file() }),
    gives: listReadingSchema,
    handle: (call) =>
      readUpload(call, listFields, (file, choices) =>
        call.context.threads.run(call.actor.id, 'readItemList', async () => ({ file, choices })),
      ),
  }),
];
