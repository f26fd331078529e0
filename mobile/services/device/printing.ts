import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A4 on its side, in points. */
const PAGE = { width: 842, height: 595 };

/** Makes a PDF and opens the share sheet, from which it is saved, sent or printed. */
export async function printPage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
