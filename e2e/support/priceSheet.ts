import excel from 'exceljs';

/** A price sheet of items named "Part 1" and so on, filled in as a supplier would. `priceOf` takes a part's number. */
export async function filledSheet(bytes, priceOf) {
  const book = await new excel.Workbook().xlsx.load(bytes);
  let column;
  book.worksheets[0].eachRow((row) => {
    const part = row.values.find((value) => /^Part \d+$/.test(value));
    if (part) row.getCell(column).value = priceOf(Number(part.split(' ')[1]));
    else row.eachCell(({ text }, place) => (column ??= text.startsWith('Unit price') ? place : undefined));
  });
  return Buffer.from(await book.xlsx.writeBuffer());
}
