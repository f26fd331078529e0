import { MAX_LINE_NOTE, type Item } from '@tender/models';
import excel, { type Column, type Row, type Style } from 'exceljs';

import { priceSheetHeadings, type PriceSheetColumn } from './columns';

export interface PriceSheetFacts {
  title: string;
  currency: string | null;
  partialBids: boolean;
  items: Item[];
}

const HEADER_ROW = 5;
const MONEY = '#,##0.00';
const toFillIn: Partial<Style> = { fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFFFF8DC' } } };

// Quantities and unit prices have no format, since a copy saved as CSV keeps only the decimals that show.
const widths: Record<PriceSheetColumn, number> = {
  number: 6,
  section: 20,
  code: 14,
  description: 60,
  quantity: 14,
  unit: 10,
  unitPrice: 16,
  total: 18,
  note: 32,
  id: 38,
};

function columnsFor(items: Item[]): Partial<Column>[] {
  return (Object.keys(priceSheetHeadings) as PriceSheetColumn[]).map((key) => ({
    key,
    width: widths[key],
    hidden: (key === 'section' || key === 'code' || key === 'unit') && items.every((item) => !item[key]),
  }));
}

function fillRow(row: Row, { id, section, code, description, quantity, unit }: Item): void {
  row.values = { number: row.number - HEADER_ROW, section, code, description, quantity, unit, id };
  row.alignment = { vertical: 'top', wrapText: true };
  const [price, note, total] = [row.getCell('unitPrice'), row.getCell('note'), row.getCell('total')];
  price.style = { ...price.style, ...toFillIn };
  note.style = { ...note.style, ...toFillIn, numFmt: '@' };
  // The exact product has eight decimals. Rounding to those first keeps binary noise from tipping a half cent.
  const product = `ROUND(${row.getCell('quantity').address}*${price.address},8)`;
  total.value = { formula: `IF(ISNUMBER(${price.address}),ROUND(${product},2),"")` };
  total.numFmt = MONEY;
  row.getCell('id').font = { color: { argb: 'FF687076' }, size: 9 };
}

/** Runs in a worker thread. Text is always a string cell, so `=1+1` is never a formula. */
export async function writePriceSheet({ title, currency, partialBids, items }: PriceSheetFacts): Promise<Uint8Array> {
  const workbook = new excel.Workbook();
  workbook.creator = workbook.lastModifiedBy = 'Tender Management';
  workbook.calcProperties.fullCalcOnLoad = true;
  const sheet = workbook.addWorksheet('Prices', {
    views: [{ state: 'frozen', ySplit: HEADER_ROW }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
  sheet.columns = columnsFor(items);

  const gaps = partialBids ? 'Leave a price empty to leave its item out.' : 'Every item needs a price.';
  const inCurrency = currency ? ` (${currency})` : '';
  Object.assign(sheet.getCell('A1'), { value: title, font: { bold: true, size: 14 } });
  sheet.getCell('A2').value =
    `Fill in the shaded cells, then upload this file in your bid form. ${gaps} A price may have four decimals, and a note ${MAX_LINE_NOTE} characters.`;
  Object.assign(sheet.getRow(HEADER_ROW), {
    values: { ...priceSheetHeadings, unitPrice: priceSheetHeadings.unitPrice + inCurrency },
    font: { bold: true },
  });
  items.forEach((item, index) => fillRow(sheet.getRow(HEADER_ROW + 1 + index), item));

  // The sum stands above the list, where sorting cannot move it.
  const [first, last, sum] = [sheet.getRow(HEADER_ROW + 1), sheet.getRow(HEADER_ROW + items.length), sheet.getRow(3)];
  const formula = `ROUND(SUM(${first.getCell('total').address}:${last.getCell('total').address}),2)`;
  Object.assign(sum, { values: { unitPrice: `Bid total${inCurrency}`, total: { formula } }, font: { bold: true } });
  sum.getCell('total').numFmt = MONEY;
  sheet.autoFilter = `A${HEADER_ROW}:${last.getCell('id').address}`;
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
