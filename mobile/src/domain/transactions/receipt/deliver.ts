import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from '@/lib/cached-files';
import { type Receipt, receiptHtml } from './receipt';

export function printReceipt(receipt: Receipt): Promise<void> {
  return printAsync({ html: receiptHtml(receipt) });
}

/** As a PDF, through the system's share sheet. */
export async function shareReceipt(receipt: Receipt): Promise<void> {
  const pdf = new File((await printToFileAsync({ html: receiptHtml(receipt) })).uri);
  await pdf.move(fileToShare(`${receipt.fileName}.pdf`));
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: receipt.heading,
  });
}
