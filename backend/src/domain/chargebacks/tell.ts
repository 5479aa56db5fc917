import {
  type ActivityAction,
  DAY_MS,
  formatMoney,
  type Language,
  mayAnswerChargebacks,
  writtenDay,
} from '@merchant-payments/core';
import type { Chargeback } from '@merchant-payments/core/api';
import { recordActivity } from '@/domain/accounts/activity';
import { usersSeeing } from '@/domain/accounts/recipients';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { paragraphs, queueMail } from '@/lib/mail/queue';

type OfUnit = Chargeback & { unitId: string };
type News = 'received' | 'due' | 'won' | 'lost';

export function announceChargeback({ events }: Context, { unitId, branchId }: OfUnit): void {
  events.emit('changed', { topic: 'payments', unitId, branchId });
}

/** `userId` is null for what the provider did. */
export function logChargeback(
  context: Context,
  trx: Db,
  userId: string | null,
  action: ActivityAction & `chargeback_${string}`,
  { id, unitId, transactionId, orderId, amount, reason }: OfUnit,
): Promise<void> {
  const details = { chargebackId: id, transactionId, orderId, amount, reason };
  return recordActivity(trx, context, { id: userId, unitId }, { action, details });
}

/** Mails everyone who may answer it. */
export async function mailResponders(
  context: Context,
  trx: Db,
  news: News,
  chargeback: OfUnit,
): Promise<void> {
  const responders = (await usersSeeing(trx, chargeback)).filter(mayAnswerChargebacks);
  const [vi, en] = [wordsOf(news, chargeback, 'vi'), wordsOf(news, chargeback, 'en')];
  const mail = {
    subject: `${vi.subject} / ${en.subject}`,
    text: paragraphs(vi.text, en.text, `${context.config.PUBLIC_URL}/chargebacks/${chargeback.id}`),
    usefulForMs: 7 * DAY_MS,
  };
  for (const { email } of responders) await queueMail(context, trx, email, mail);
}

function wordsOf(news: News, chargeback: Chargeback, language: Language): { subject: string; text: string } {
  const { gatewayRef, reason, status } = chargeback;
  const money = (amount: number): string => formatMoney(amount, language);
  const [amount, fee, refunded] = [chargeback.amount, chargeback.fee, chargeback.refundedAmount].map(money);
  const deadline = writtenDay(chargeback.respondBy);
  const t = {
    en: {
      subjects: {
        received: `A chargeback of ${amount}`,
        due: `Answer a chargeback by ${deadline}`,
        won: `You won a chargeback of ${amount}`,
        lost: `You lost a chargeback of ${amount}`,
      },
      received: `A customer disputes payment ${gatewayRef}, and the bank has taken ${amount} back. It has been taken from your payout${chargeback.fee > 0 ? `, with a fee of ${fee}` : ''}.\nThe reason given: ${reason}`,
      due: `Nobody has answered the chargeback of ${amount} on payment ${gatewayRef}.`,
      won: `The bank decided for you on payment ${gatewayRef}. ${amount} has been added to your payout again.`,
      lost: `The bank decided for the customer on payment ${gatewayRef}, who keeps the ${amount}. Nothing more is taken from you.`,
      answer: `Accept it, or contest it with evidence, by the end of ${deadline}.`,
      refunded: `You have already refunded ${refunded} of this payment, which is your best evidence.`,
    },
    vi: {
      subjects: {
        received: `Bị đòi bồi hoàn ${amount}`,
        due: `Cần phản hồi đòi bồi hoàn chậm nhất ngày ${deadline}`,
        won: `Đã thắng khoản đòi bồi hoàn ${amount}`,
        lost: `Đã thua khoản đòi bồi hoàn ${amount}`,
      },
      received: `Khách hàng khiếu nại giao dịch ${gatewayRef} và ngân hàng đã thu hồi ${amount}. Số tiền này đã được trừ vào kỳ quyết toán${chargeback.fee > 0 ? `, kèm phí ${fee}` : ''}.\nLý do: ${reason}`,
      due: `Chưa ai phản hồi khoản đòi bồi hoàn ${amount} của giao dịch ${gatewayRef}.`,
      won: `Ngân hàng đã xử đơn vị thắng ở giao dịch ${gatewayRef}. ${amount} đã được cộng lại vào kỳ quyết toán.`,
      lost: `Ngân hàng đã xử khách hàng thắng ở giao dịch ${gatewayRef}, nên khách giữ ${amount}. Đơn vị không bị trừ thêm khoản nào.`,
      answer: `Hãy chấp nhận, hoặc phản đối kèm bằng chứng, chậm nhất hết ngày ${deadline}.`,
      refunded: `Đơn vị đã hoàn ${refunded} cho giao dịch này, và đó là bằng chứng tốt nhất.`,
    },
  }[language];
  const advice = status === 'open' ? [t.answer, ...(chargeback.refundedAmount > 0 ? [t.refunded] : [])] : [];
  return { subject: t.subjects[news], text: [t[news], ...advice].join('\n') };
}
