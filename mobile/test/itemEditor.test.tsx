import { otherApps } from './support/otherApps';
import { fill, openAs, sees, serverForEachTest, tap } from './support/phone';

const current = serverForEachTest();

test('a buyer makes a list from a picked file and from pasted cells', async () => {
  const buyer = await current.server.buyer();
  await openAs(buyer, '/tenders/new');
  await tap(/Make a list/);
  otherApps.documents = { 'parts.csv': 'Description;Quantity;Unit\nBolt;10;pcs\nNut;;pcs\n' };
  await tap('Pick a spreadsheet');
  await fill({ 'Quantity of row 3': '20' });
  await tap('Add 2 items');
  await tap('Paste cells');
  await fill({ Cells: 'Description\tQuantity\nRohr Ø 20\t2.5' });
  await tap('Read them');
  await tap('Add 1 item');
  await tap('Save draft');
  await sees('See the whole list (3 items)');

  const [{ id }] = await buyer.all('/tenders');
  expect((await buyer.get(`/tenders/${id}/items`)).items).toMatchObject([
    { description: 'Bolt', quantity: 10 },
    { description: 'Nut', quantity: 20 },
    { description: 'Rohr Ø 20', quantity: 2.5 },
  ]);
});
