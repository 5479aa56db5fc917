import type { DiscrepancyCause, DiscrepancyKind, Resolution } from '@merchant-payments/core';
import { counted, defineTexts } from '@/lib/texts';

interface Explanation {
  title: string;
  meaning: string;
  next: string;
}

const EN_CAUSES: Record<DiscrepancyCause, Explanation> = {
  amount_differs: {
    title: 'Amounts differ',
    meaning: 'The bank settled a different amount from the one we captured.',
    next: 'Compare both with the order’s receipt, then ask the provider to correct the side that is wrong.',
  },
  settled_repeatedly: {
    title: 'Settled more than once',
    meaning: 'The bank lists this payment more than once, so the customer may have been charged again.',
    next: 'Ask the provider to have the extra charge returned. A refund from here would take it from your own payout.',
  },
  refund_unpaired: {
    title: 'Unknown refund',
    meaning: 'The bank returned money to the customer, but none of our succeeded refunds is for that amount.',
    next: 'Look at the payment’s refunds. If one is still processing, wait for it. Otherwise ask the provider whether this is a chargeback.',
  },
  failed_at_bank: {
    title: 'Failed at the bank',
    meaning: 'We recorded a success, but the bank says that it failed, so the money may never arrive.',
    next: 'Hold the goods if you still can, and ask the provider which side is right.',
  },
  charged_at_bank: {
    title: 'Customer was charged',
    meaning: 'The payment did not succeed here, yet the bank took the customer’s money.',
    next: 'Ask the provider to reverse the charge, and let the customer know that the money is on its way back.',
  },
  gateway_conflict: {
    title: 'Conflicting reports',
    meaning: 'The gateway later reported the opposite outcome. The first one stands.',
    next: 'The bank’s file for that day usually settles it. If a customer is waiting, ask the provider now.',
  },
  payment_not_listed: {
    title: 'Not in the bank’s file',
    meaning: 'We captured this payment, but the bank’s file for that day does not list it.',
    next: 'A payment near midnight often turns up in the next day’s file, and this then resolves itself. If it does not, ask the provider.',
  },
  refund_not_listed: {
    title: 'Refund not at the bank',
    meaning: 'The refund succeeded here, but the bank’s file for that day does not list it.',
    next: 'Wait for the next day’s file. If it is not there either, ask the provider whether the customer was credited.',
  },
  unknown_payment: {
    title: 'Not in our records',
    meaning: 'The bank settled a payment to your merchant ID that we have no record of. It is in no payout.',
    next: 'Send the reference to the provider. Once the payment is reported, it joins a payout and this resolves itself.',
  },
  unknown_refund: {
    title: 'Refund of unknown payment',
    meaning: 'The bank refunded a payment to your merchant ID that we have no record of.',
    next: 'Send the reference to the provider, and ask which payment it belongs to.',
  },
};

const VI_CAUSES: Record<DiscrepancyCause, Explanation> = {
  amount_differs: {
    title: 'Lệch số tiền',
    meaning: 'Số tiền ngân hàng quyết toán khác với số tiền hệ thống ghi nhận.',
    next: 'So cả hai với hóa đơn của đơn hàng, rồi đề nghị nhà cung cấp điều chỉnh bên bị sai.',
  },
  settled_repeatedly: {
    title: 'Quyết toán trùng',
    meaning: 'Ngân hàng ghi giao dịch này nhiều lần, nên khách có thể đã bị trừ tiền trùng.',
    next: 'Đề nghị nhà cung cấp hoàn khoản trừ thừa. Nếu tự hoàn tiền tại đây, số tiền sẽ bị trừ vào kỳ quyết toán của bạn.',
  },
  refund_unpaired: {
    title: 'Khoản hoàn không rõ',
    meaning:
      'Ngân hàng đã trả tiền cho khách, nhưng hệ thống không có khoản hoàn thành công nào bằng số tiền đó.',
    next: 'Xem các khoản hoàn của giao dịch. Nếu có khoản đang xử lý, hãy chờ. Nếu không, hỏi nhà cung cấp đây có phải là khoản bồi hoàn do khiếu nại hay không.',
  },
  failed_at_bank: {
    title: 'Ngân hàng báo thất bại',
    meaning: 'Hệ thống ghi nhận thành công nhưng ngân hàng báo thất bại, nên tiền có thể không về.',
    next: 'Tạm giữ hàng nếu còn kịp, và hỏi nhà cung cấp bên nào đúng.',
  },
  charged_at_bank: {
    title: 'Khách đã bị trừ tiền',
    meaning: 'Giao dịch không thành công trên hệ thống, nhưng ngân hàng đã trừ tiền của khách.',
    next: 'Đề nghị nhà cung cấp đảo giao dịch, và báo cho khách biết tiền sẽ được trả lại.',
  },
  gateway_conflict: {
    title: 'Kết quả mâu thuẫn',
    meaning: 'Cổng thanh toán sau đó báo kết quả ngược lại. Kết quả đầu tiên được giữ nguyên.',
    next: 'Tệp ngân hàng của ngày đó thường sẽ làm rõ. Nếu khách đang chờ, hãy hỏi nhà cung cấp ngay.',
  },
  payment_not_listed: {
    title: 'Ngân hàng không có',
    meaning: 'Hệ thống ghi nhận giao dịch thành công, nhưng tệp ngân hàng của ngày đó không có.',
    next: 'Giao dịch sát nửa đêm thường nằm trong tệp ngày hôm sau, khi đó sai lệch sẽ tự đóng. Nếu không, hãy hỏi nhà cung cấp.',
  },
  refund_not_listed: {
    title: 'Ngân hàng thiếu khoản hoàn',
    meaning: 'Khoản hoàn đã thành công trên hệ thống, nhưng tệp ngân hàng của ngày đó không có.',
    next: 'Chờ tệp của ngày hôm sau. Nếu vẫn không có, hỏi nhà cung cấp xem khách đã nhận được tiền chưa.',
  },
  unknown_payment: {
    title: 'Hệ thống không có',
    meaning:
      'Ngân hàng quyết toán một giao dịch cho mã MID của bạn mà hệ thống không có. Khoản này chưa nằm trong kỳ quyết toán nào.',
    next: 'Gửi mã giao dịch cho nhà cung cấp. Khi được bổ sung, giao dịch sẽ vào kỳ quyết toán và sai lệch tự đóng.',
  },
  unknown_refund: {
    title: 'Hoàn cho giao dịch lạ',
    meaning: 'Ngân hàng hoàn tiền cho một giao dịch thuộc mã MID của bạn mà hệ thống không có.',
    next: 'Gửi mã giao dịch cho nhà cung cấp và hỏi khoản hoàn này thuộc giao dịch nào.',
  },
};

export const discrepancyTexts = defineTexts({
  en: {
    title: 'Discrepancy',
    causes: EN_CAUSES,
    kinds: {
      amount_mismatch: 'Amount mismatch',
      status_mismatch: 'Status mismatch',
      missing_in_bank: 'Missing at the bank',
      missing_in_unit: 'Missing in our records',
    } satisfies Record<DiscrepancyKind, string>,
    resolutions: {
      bank_agrees: 'The bank now agrees with our record.',
      file_withdrawn: 'The bank file that raised it was withdrawn.',
      facts_changed: 'The records changed, so it no longer holds as it was raised.',
    } satisfies Record<Exclude<Resolution, 'note'>, string>,
    resolvedItself: 'Resolved itself',
    resolvedBy: (name: string) => `Resolved by ${name}`,
    age: (days: number) => (days < 1 ? 'Found today' : `Open ${counted(days, 'day', 'days')}`),
    ours: 'Our record',
    bank: 'The bank’s',
    gateway: 'Later report',
    noRecord: 'No record',
    refund: 'Refund',
    differs: (what: string) => `${what} differs`,
    difference: 'Difference',
    atStake: 'At stake',
    nextStep: 'What to do next',
    found: 'Found',
    source: 'Bank file',
    fileName: 'File',
    covers: 'Covers',
    loaded: 'Loaded',
    row: 'Row',
    notListed: 'Not listed',
    openPayment: 'Open the payment',
    askProvider: 'Ask the provider',
    resolve: 'Resolve with a note',
    note: 'Note',
    noteHint: 'Kept with your name and the time. Resolving moves no money and changes no status.',
    noteExample: 'What was found, and what was agreed',
    noteRequired: 'Say what was found or agreed.',
    markResolved: 'Mark as resolved',
    wasResolved: 'Discrepancy resolved',
    whoResolves: 'An admin or an accountant can resolve this.',
  },
  vi: {
    title: 'Sai lệch',
    causes: VI_CAUSES,
    kinds: {
      amount_mismatch: 'Lệch số tiền',
      status_mismatch: 'Lệch trạng thái',
      missing_in_bank: 'Thiếu ở ngân hàng',
      missing_in_unit: 'Thiếu ở hệ thống',
    },
    resolutions: {
      bank_agrees: 'Số liệu ngân hàng nay đã khớp với hệ thống.',
      file_withdrawn: 'Tệp ngân hàng gây ra sai lệch đã được thu hồi.',
      facts_changed: 'Số liệu đã thay đổi nên sai lệch này không còn đúng như ban đầu.',
    },
    resolvedItself: 'Đã tự đóng',
    resolvedBy: (name) => `${name} đã xử lý`,
    age: (days) => (days < 1 ? 'Mới hôm nay' : `Tồn ${days} ngày`),
    ours: 'Hệ thống',
    bank: 'Ngân hàng',
    gateway: 'Báo cáo sau',
    noRecord: 'Không có',
    refund: 'Khoản hoàn',
    differs: (what) => `${what} bị lệch`,
    difference: 'Chênh lệch',
    atStake: 'Tiền liên quan',
    nextStep: 'Việc cần làm',
    found: 'Phát hiện lúc',
    source: 'Tệp ngân hàng',
    fileName: 'Tên tệp',
    covers: 'Kỳ dữ liệu',
    loaded: 'Nạp lúc',
    row: 'Dòng',
    notListed: 'Không có trong tệp',
    openPayment: 'Mở giao dịch',
    askProvider: 'Hỏi nhà cung cấp',
    resolve: 'Xử lý kèm ghi chú',
    note: 'Ghi chú',
    noteHint: 'Được lưu cùng tên bạn và thời điểm xử lý. Việc này không chuyển tiền và không đổi trạng thái.',
    noteExample: 'Nguyên nhân và cách đã thống nhất',
    noteRequired: 'Hãy ghi nguyên nhân hoặc cách xử lý.',
    markResolved: 'Đánh dấu đã xử lý',
    wasResolved: 'Đã xử lý sai lệch',
    whoResolves: 'Quản trị viên hoặc kế toán có thể xử lý sai lệch này.',
  },
});
