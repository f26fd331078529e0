import { expect, test } from './support/fixtures';
import { smtpRefusal } from '../server/test/support/mailServer';

test.use({ mailOn: true, loggedError: 'Error: The mail server at' });

test('each row says what became of its mail, and a mistyped address gets a new link once it is mended', async ({
  server,
  open,
}) => {
  server.mail.hooks.onRecipient = (address) => {
    if (address === 'dsek@tube.example') throw smtpRefusal(550, 'No such user');
  };
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}`);
  const rowOf = (name) => app.page.getByRole('group', { name });
  async function paste(text, save) {
    await app.tap('Invite');
    await app.tap('Paste a list');
    await app.fill({ 'Names and addresses': text });
    await app.tap(save);
  }

  await paste('Selby Bar <bar@selby.example>', 'Save 1 supplier');
  await app.sees('Until then your invitations are not mailed');
  await app.tap('Send 1 invitation');
  await expect(rowOf('Selby Bar')).toContainText(/Waiting.*waits until you confirm your address.*Send it yourself/);

  await server.mail.confirm(buyer);
  await server.mail.next('bar@selby.example', /invites you/);
  await paste('Hull Mill <sales@mill.example>; Goole Tube <dsek@tube.example>', 'Save 2 suppliers');
  await app.lacks('Confirm your address');
  await app.sees('see your address, and can reply to you');
  await app.tap('Send 2 invitations');
  await expect(rowOf('Hull Mill')).toContainText('Mailed');
  await expect(rowOf('Goole Tube')).toContainText(/Not sent.*the mail server refused it.*Send it yourself/);

  await app.tap('Invite');
  await app.tap('Edit Goole Tube');
  await app.fill({ Email: 'desk@tube.example' });
  await app.tap('Save');
  await app.sees('Supplier saved');
  await app.page.goBack();
  for (const step of ['Send a new link to Goole Tube', 'Send a new link']) await app.tap(step);
  await server.mail.next('desk@tube.example', /\/app\/join#/);
  await expect(rowOf('Goole Tube')).toContainText('desk@tube.exampleMailed');
});
