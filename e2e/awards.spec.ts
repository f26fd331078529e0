import readXlsxFile from 'read-excel-file/node';

import { expect, test } from './support/fixtures';
import { workedAwards } from '../server/test/support/workedAwards';

/** Each figure's lines, without the marks that isolate a name. */
const figuresOf = async (app) =>
  (await app.page.getByRole('group').allInnerTexts()).map((text) =>
    text
      .replace(/[\u2068\u2069]/g, '')
      .replaceAll('\u00a0', ' ')
      .trim()
      .split(/\n+/),
  );

test('a worked example has the same totals on screen and in the export', async ({ server, open }) => {
  const { buyer } = await workedAwards(server);
  const app = await open(buyer, '/tenders');
  await app.search('birch');
  await app.sees(/Birch.? and 1 more · 460\.00\sEUR/, /Birch.? · 1,900\.00\sEUR/);
  await app.lacks('Tapes');

  await app.tap('Awards and savings');
  await app.choose('All time');
  await expect
    .poll(() => figuresOf(app))
    .toEqual([
      ['Awarded', '3,310.10 EUR', '4 tenders'],
      ['Against the budget', '389.90 EUR saved', 'Covers 3 of 4 tenders'],
      ['Against the median bid', '450.10 EUR saved', 'Covers 4 of 4 tenders'],
      ['Birch, Leeds', '2 tenders', '2,260.00 EUR'],
      ['Alder, Leeds', '2 tenders', '1,000.10 EUR'],
      ['Cedar, Leeds', '1 tender', '50.00 EUR'],
      ['Metals', '2 tenders', '2,800.10 EUR'],
      ['Packaging', '2 tenders', '510.00 EUR'],
      ['Awarded', '70.00 GBP', '1 tender'],
      ['Against the budget', 'Nothing to compare', 'Covers 0 of 1 tender'],
      ['Against the median bid', 'Nothing to compare', 'Covers 0 of 1 tender'],
      ['=1+1, Leeds', '1 tender', '70.00 GBP'],
      ['Metals', '1 tender', '70.00 GBP'],
    ]);

  const { name, bytes } = await app.download('Export to Excel');
  const sheets = Object.fromEntries((await readXlsxFile(bytes)).map(({ sheet, data }) => [sheet, data.slice(1)]));
  expect(name).toBe('Awards.xlsx');
  expect(sheets).toMatchObject({
    Totals: [
      ['EUR', 4, 3310.1, 389.9, 3, 450.1, 4],
      ['GBP', 1, 70, null, 0, null, 0],
    ],
    'By supplier': [
      ['Birch', 'Leeds', 'EUR', 2, 2260],
      ['Alder', 'Leeds', 'EUR', 2, 1000.1],
      ['Cedar', 'Leeds', 'EUR', 1, 50],
      ['=1+1', 'Leeds', 'GBP', 1, 70],
    ],
    'By category': [
      ['Metals', 'EUR', 2, 2800.1],
      ['Packaging', 'EUR', 2, 510],
      ['Metals', 'GBP', 1, 70],
    ],
  });
  expect(sheets.Tenders.map((row) => [row[1], ...row.slice(5)])).toEqual([
    ['Tubes', 900.1, 1200, 299.9, 1000.2, 100.1],
    ['Cartons', 460, 450, -10, 500, 40],
    ['Tapes', 50, null, null, 60, 10],
    ['Sheet', 1900, 2000, 100, 2200, 300],
    ['Wires', 70, null, null, null, null],
  ]);
  expect(sheets.Awards.map((row) => row.at(-1))).toEqual([900.1, 360, 100, 50, 1900, 70]);
});

test("the way in comes with the first award, and a period is in the device's days", async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.opened(buyer, [{}], { budget: 1000 });
  // A zone in which it is another day than in UTC.
  const timeZone = new Date(server.now()).getUTCHours() >= 11 ? 'Pacific/Kiritimati' : 'Pacific/Pago_Pago';
  const app = await open(buyer, '/tenders', { timezoneId: timeZone });
  await app.sees(tender.title);
  await app.lacks('Awards and savings');

  const { award } = await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id });
  const setDay = (label, daysLater) =>
    app.page
      .getByLabel(label, { exact: true })
      .fill(new Date(Date.parse(award.awardedAt) + daysLater * 86_400_000).toLocaleDateString('sv', { timeZone }));
  await app.tap('Awards and savings');
  await app.choose('Other dates');
  await setDay('From', 1);
  await setDay('To', 1);
  await app.sees('No awards in this period');
  await setDay('To', -1);
  await app.sees('The period ends before it starts.');
  await setDay('From', -1);
  await app.sees('No awards in this period');
  await setDay('To', 0);
  await setDay('From', 0);
  await app.sees('500.00 EUR over');
});
