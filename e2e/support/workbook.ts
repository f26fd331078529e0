import writeXlsxFile from 'write-excel-file/node';

/** An XLSX file with a sheet for each name, from rows of plain values. */
export const workbook = (sheets) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
