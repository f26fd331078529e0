import { excerpt, quoted, type ListChoices, type ListReading } from '@tender/models';

import { findHeader, NO_HEADER, strengthOf } from './header';
import { readSheet, type SheetReading } from './readSheet';
import { UnreadableFile, type Sheet } from '../sheets/cells';
import { readFile, type FileOutcome } from '../sheets/readFile';

interface Candidate {
  sheet: Sheet;
  reading: SheetReading;
  strength: number;
}

/** The clearest header wins, then the longest list, then the first. */
function rankedSheets(sheets: Sheet[], { decimalMark }: ListChoices): Candidate[] {
  return sheets
    .map((sheet) => {
      const reading = readSheet(sheet.rows, { decimalMark });
      return { sheet, reading, strength: reading.items.length > 0 ? strengthOf(findHeader(sheet.rows)) : -1 };
    })
    .sort((a, b) => b.strength - a.strength || b.reading.items.length - a.reading.items.length);
}

export function readList(sheets: Sheet[], choices: ListChoices): ListReading {
  const names = sheets.flatMap(({ name }) => name ?? []);
  const isChosen = choices.sheet !== undefined && names.length > 0;
  const [best, ...others] = rankedSheets(
    isChosen ? sheets.filter(({ name }) => name === choices.sheet) : sheets,
    choices,
  );
  if (!best) throw new UnreadableFile(`This workbook has no such sheet. It has ${names.map(quoted).join(', ')}.`);

  const reading = choices.columns ? readSheet(best.sheet.rows, choices) : best.reading;
  const otherLists = others.filter(({ strength }) => strength === 2).map(({ sheet }) => quoted(sheet.name ?? ''));
  if (otherLists.length > 0) {
    const message = `Only this sheet was read. There is also a list on ${excerpt(otherLists.join(', '))}.`;
    reading.problems.unshift({ row: reading.headerRow ?? 1, message });
  }
  return { ...reading, sheets: names, sheet: best.sheet.name };
}

/** Runs in a worker thread. */
export function readItemList({
  file,
  choices,
}: {
  file: Uint8Array;
  choices: ListChoices;
}): Promise<FileOutcome<ListReading>> {
  return readFile(
    file,
    (rows) => findHeader(rows) !== NO_HEADER,
    (sheets) => readList(sheets, choices),
  );
}
