import { MB, pdf } from '../../server/test/support/files';
import { expect, test } from '../support/deployment';

test("an answer comes through Caddy, with the server's HSTS", async ({ server }) => {
  const { status, headers } = await server.stranger.call('GET', '/health');
  expect([status, headers.get('server')]).toEqual([200, 'Caddy']);
  expect(headers.get('strict-transport-security')).toContain('max-age=');
});

test('a long poll waits its whole time, or until there is news', async ({ server }) => {
  const [buyer, invited, other] = [await server.buyer(), ...(await server.suppliers(2))];
  const cursorOf = async (account) => (await account.get('/notifications/poll')).cursor;
  const cursors = [await cursorOf(invited), await cursorOf(other)];
  const [woken, quiet] = [invited, other].map((account, index) =>
    account.get(`/notifications/poll?after=${cursors[index]}`),
  );

  const tender = await server.publish(buyer, { visibility: 'closed' });
  await server.invite(buyer, tender, invited);
  expect(await Promise.race([quiet, woken])).toMatchObject({ items: [{ tenderId: tender.id }] });
  expect(await quiet).toMatchObject({ items: [], cursor: cursors[1] });
});

test("a file of 20 MB goes up and comes back, and a larger one gets the server's own refusal", async ({ server }) => {
  const buyer = await server.buyer();
  const tender = await server.draft(buyer);
  const drawing = pdf('A drawing', 20 * MB);
  const { id } = await buyer.upload('tender', tender.id, 'drawing.pdf', drawing);
  expect((await buyer.call('GET', `/attachments/${id}`)).bytes.equals(drawing)).toBe(true);

  const refusal = await buyer.tryUpload('tender', tender.id, 'larger.pdf', pdf('A drawing', 20 * MB + 1));
  expect(refusal).toMatchObject({ status: 413, text: expect.stringContaining('20 MB') });
});
