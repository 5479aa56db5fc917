import { formatMoney, formatNumber } from '../money';
import { vietnamTime } from '../days';
import type { RowProblem } from '../transfers';
import { refusal } from './refusal';

export const transfersRefusals = {
  amount_differs: refusal<{ amount: number; expected: number }>(
    409,
    ({ amount, expected }) =>
      `The transfer is for ${formatMoney(expected, 'en')}, not ${formatMoney(amount, 'en')}.`,
    ({ amount, expected }) =>
      `Lệnh chuyển khoản có số tiền ${formatMoney(expected, 'vi')}, không phải ${formatMoney(amount, 'vi')}.`,
  ),
  transfer_already_paid: refusal<{ bankRef: string; paidOn: string }>(
    409,
    ({ bankRef, paidOn }) =>
      `The transfer was paid on ${paidOn} by ${bankRef}. If that was mistyped, correct the reference or the day. Otherwise ask the bank whether it has paid twice.`,
    ({ bankRef, paidOn }) =>
      `Lệnh này đã được chi ngày ${paidOn} với mã tham chiếu ${bankRef}. Nếu nhập nhầm, hãy sửa mã tham chiếu hoặc ngày chi. Nếu không, hãy hỏi ngân hàng xem có chi hai lần không.`,
  ),
  transfer_returned: refusal(
    409,
    'The transfer was returned, so its payouts became due again. If the bank did pay it, mark them paid by hand before the next run.',
    'Lệnh này đã bị trả lại nên các kỳ quyết toán của nó lại đến hạn chi. Nếu ngân hàng thực sự đã chi, hãy ghi nhận thủ công trước đợt chi tiếp theo.',
  ),
  transfer_not_paid: refusal(
    409,
    'The transfer has not been paid, so it has no reference or day to correct.',
    'Lệnh này chưa được chi nên chưa có mã tham chiếu hay ngày chi để sửa.',
  ),
  file_already_taken: refusal<{ takenAt: string }>(
    409,
    ({ takenAt }) =>
      `This run’s file was handed out at ${vietnamTime(takenAt)}. Sending it to the bank twice pays twice. Ask for it again only if the bank does not have it.`,
    ({ takenAt }) =>
      `Tệp của đợt chi này đã được lấy lúc ${vietnamTime(takenAt)}. Gửi ngân hàng hai lần sẽ chi hai lần. Chỉ lấy lại khi ngân hàng chưa nhận được tệp.`,
  ),
  results_refused: refusal<{ wrongRows: number; problems: RowProblem[] }>(
    422,
    ({ wrongRows }) =>
      `Nothing was recorded, because ${wrongRows === 1 ? 'one row is' : `${formatNumber(wrongRows, 'en')} rows are`} wrong.`,
    ({ wrongRows }) => `Chưa ghi nhận gì, vì có ${formatNumber(wrongRows, 'vi')} dòng sai.`,
  ),
};
