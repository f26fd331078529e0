import excel from 'exceljs';

/** Sheets by name, each as its rows. `finish` may format them. */
export async function workbook(sheets, finish = (_sheets) => {}) {
  const book = new excel.Workbook();
  finish(
    Object.entries(sheets).map(([name, rows]) => {
      const sheet = book.addWorksheet(name);
      sheet.addRows(rows);
      return sheet;
    }),
  );
  return Buffer.from(await book.xlsx.writeBuffer());
}

export async function firstSheetOf(bytes) {
  return (await new excel.Workbook().xlsx.load(bytes)).worksheets[0];
}
