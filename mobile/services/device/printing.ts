import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { downloadFile } from './downloads';

/** A4 on its side, in points. */
const PAGE = { width: 842, height: 595 };

/** Makes a PDF and opens the share sheet, from which it is saved, sent or printed. */
export async function printPage(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE });
  const named = downloadFile(`${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
