import { DAY_MS, formatMoney } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import type { Config } from '@/lib/config';
import { type Mail, paragraphs } from '@/lib/mail/queue';

export function returnedMail({ PUBLIC_URL }: Config, { id, amount, gatewayRef }: Refund): Mail {
  return {
    subject: 'Một khoản hoàn tiền bị ngân hàng trả lại / A refund was returned by the bank',
    text: paragraphs(
      `Ngân hàng của khách đã trả lại khoản hoàn ${formatMoney(amount, 'vi')} của giao dịch ${gatewayRef}, nên khách chưa nhận được tiền. Số tiền đã được cộng lại cho đơn vị. Hãy liên hệ với khách trước khi hoàn lại lần nữa.`,
      `The customer’s bank sent back the refund of ${formatMoney(amount, 'en')} for payment ${gatewayRef}, so the customer does not have the money. It has been added to your payout again. Speak to the customer before you refund it again.`,
      `${PUBLIC_URL}/refunds/${id}`,
    ),
    usefulForMs: 7 * DAY_MS,
  };
}
