import { setStringAsync } from 'expo-clipboard';
import { receiptTexts } from '@/constants/texts/receipt';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { type Receipt, receiptHtml, receiptText } from './receipt';

let printed: HTMLIFrameElement | undefined;

/** From a hidden frame, so that the receipt is printed without the app around it. */
export async function printReceipt(receipt: Receipt): Promise<void> {
  // Some browsers go on reading the frame after print() has returned, so it stays until the next one.
  printed?.remove();
  const frame = document.createElement('iframe');
  frame.srcdoc = receiptHtml(receipt);
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  printed = frame;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** As text: through the share sheet where the browser has one, else to the clipboard. */
export async function shareReceipt(receipt: Receipt): Promise<void> {
  const text = receiptText(receipt);
  if (typeof navigator.share === 'function') return navigator.share({ title: receipt.heading, text });
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the receipt');
  toast.success(textsNow(receiptTexts).copied);
}
