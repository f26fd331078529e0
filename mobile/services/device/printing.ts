import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { downloadFile } from './downloads';

/** A4 on its side, in points. */
const PAGE = { width: 842, height: 595 };
/** The 14 mm of the page's own `@page` rule, which Android follows and iOS ignores. Only iOS reads this. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Makes a PDF and opens the share sheet, from which it is saved, sent or printed. */
export async function printPage(load: () => Promise<string>, name: string): Promise<void> {
  // In Expo Go, the file that expo-print writes lies outside what the app may read.
  const { base64 = '' } = await printToFileAsync({ html: await load(), ...PAGE, margins: MARGINS, base64: true });
  const named = downloadFile(`${name}.pdf`);
  named.write(base64, { encoding: 'base64' });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
