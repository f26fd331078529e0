import { fileTypes } from '@tender/models';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { launchServer } from '../support/launch';

test.each(['docx', 'xlsx'])('the built server attaches a %s file and gives it back unchanged', async (extension) => {
  const server = await launchServer();
  onTestFinished(() => server.dispose());
  const buyer = await server.buyer();
  const partList = `<Types><Override ContentType="${fileTypes[extension]}.main+xml"/></Types>`;
  const file = Buffer.from(zipSync({ '[Content_Types].xml': strToU8(partList) }));

  const { id } = await buyer.upload('tender', (await server.draft(buyer)).id, `offer.${extension}`, file);
  expect((await buyer.call('GET', `/attachments/${id}`)).bytes).toEqual(file);
});
