import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { type Receipt, receiptHtml } from './receipt';

export function printReceipt(receipt: Receipt): Promise<void> {
  return printAsync({ html: receiptHtml(receipt) });
}

/** As a PDF, through the system's share sheet. */
export async function shareReceipt(receipt: Receipt): Promise<void> {
  const pdf = new File((await printToFileAsync({ html: receiptHtml(receipt) })).uri);
  await pdf.move(new File(Paths.cache, `${receipt.fileName}.pdf`), { overwrite: true });
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: receipt.heading,
  });
}
