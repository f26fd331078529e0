import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { scratchDir } from '../../server/test/support/files';

/** Parted by tabs (9), in UTF-8 (76), with cells as they are shown (true), and a file for each sheet (-1). */
const EVERY_SHEET_AS_SHOWN = 'csv:Text - txt - csv (StarCalc):9,34,76,1,,0,false,true,true,false,false,-1';

/** What LibreOffice shows of a workbook: each sheet's text by its name, with tabs between the cells. */
export async function openInLibreOffice(bytes) {
  const home = scratchDir();
  try {
    writeFileSync(join(home, 'book.xlsx'), bytes);
    await promisify(execFile)('soffice', ['--headless', '--convert-to', EVERY_SHEET_AS_SHOWN, 'book.xlsx'], {
      cwd: home,
      env: { PATH: process.env.PATH, HOME: home, LANG: 'C.UTF-8' },
    });
    const sheets = {};
    for (const file of readdirSync(home)) {
      const [, name] = /^book-(.+)\.csv$/.exec(file) ?? [];
      if (name) sheets[name] = readFileSync(join(home, file), 'utf8');
    }
    return sheets;
  } finally {
    rmSync(home, { recursive: true });
  }
}
