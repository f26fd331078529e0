import { UnreadableFile, type Row, type Sheet } from './cells';

/** The container of Office's old formats, which also wraps a workbook that has a password. */
const OLD_CONTAINER = 'd0cf11e0';
const ZIP = '504b0304';

/** A thread hands back only plain data, so a refusal travels as its message. */
export type FileOutcome<Reading> = { reading: Reading } | { refusal: string };

async function sheetsIn(bytes: Buffer, hasHeader: (rows: Row[]) => boolean): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_CONTAINER) {
    throw new UnreadableFile(
      bytes.includes('EncryptedPackage', 0, 'utf16le')
        ? 'This workbook has a password. Save a copy without one, and send that.'
        : 'This is an old Excel file (XLS). Open it and save it as XLSX, without a password.',
    );
  }
  if (signature !== ZIP) return [{ name: null, rows: (await import('./delimited')).readDelimited(bytes, hasHeader) }];
  return (await import('./workbook')).readSheets(bytes);
}

/** Tells a file's type by its content, and gives its visible sheets that hold anything, at least one, to `read`. */
export async function readFile<Reading>(
  file: Uint8Array,
  hasHeader: (rows: Row[]) => boolean,
  read: (sheets: Sheet[]) => Reading,
): Promise<FileOutcome<Reading>> {
  try {
    const sheets = await sheetsIn(Buffer.from(file.buffer, file.byteOffset, file.length), hasHeader);
    const filled = sheets.filter(({ rows }) => rows.length > 0);
    return filled.length > 0 ? { reading: read(filled) } : { refusal: 'This file is empty.' };
  } catch (error) {
    if (error instanceof UnreadableFile) return { refusal: error.message };
    throw error;
  }
}
