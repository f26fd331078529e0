import { buffer } from 'node:stream/consumers';

import { fieldMessages, fileRefusals, type Role } from '@tender/models';
import type { z } from 'zod';

import type { FileOutcome } from './readFile';
import { Lanes } from '../../platform/database/lanes';
import { filePartOf, unlessOurFault } from '../../platform/filePart';
import { invalid, Refusal } from '../../platform/refusal';
import type { Call } from '../../purchase/endpoint';

/** A file is held in memory, never on disk, so an account's files are taken in one at a time. */
const senders = new Lanes();

const malformed = (): Refusal =>
  invalid({ file: 'Send multipart form data with any fields first, then one whole file.' });

/** Receives a request's fields and spreadsheet, and answers with what `read` makes of them. */
export function readUpload<Choices, Reading>(
  { actor, request }: Call<Role | 'account'>,
  form: z.ZodType<Choices>,
  read: (file: Uint8Array, choices: Choices) => Promise<FileOutcome<Reading>>,
): Promise<Reading> {
  return senders.run(actor.id, async () => {
    const part = await filePartOf(request);
    const file = part && (await buffer(part.file).catch(unlessOurFault));
    if (!file) throw malformed();
    if (part.file.truncated) throw new Refusal(413, 'file_too_large', fileRefusals.size);

    const fields = Object.entries(part.fields).map(([name, field]) => [
      name,
      field && 'value' in field && field.value !== '' ? field.value : undefined,
    ]);
    const choices = form.safeParse(Object.fromEntries(fields));
    if (!choices.success) throw invalid(fieldMessages(choices.error.issues));

    const outcome = await read(file, choices.data);
    if ('refusal' in outcome) throw invalid({ file: outcome.refusal }, 'unreadable_file');
    return outcome.reading;
  });
}
