import type { DiscrepancyCause } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

interface Explanation {
  meaning: string;
  next: string;
}

const EN_CAUSES: Record<DiscrepancyCause, Explanation> = {
  amount_differs: {
    meaning: 'The bank settled a different amount from the one we captured.',
    next: 'Compare both with the order’s receipt, and tell the provider which is right. Their correction closes this discrepancy.',
  },
  settled_repeatedly: {
    meaning: 'The bank lists this payment more than once, so the customer may have been charged again.',
    next: 'Ask the provider to have the extra charge returned. A refund from here would take it from your own payout.',
  },
  refund_unpaired: {
    meaning:
      'The bank returned money to the customer, but no refund or chargeback of ours is for that amount.',
    next: 'Look at the payment’s refunds. If one is still processing, wait for it. Otherwise ask the provider whether this is a chargeback.',
  },
  failed_at_bank: {
    meaning:
      'We recorded a success, but the bank says that it failed. If the bank is right, the provider will void the payment and take it off a later payout.',
    next: 'Hold the goods if you still can, and ask the provider which side is right.',
  },
  charged_at_bank: {
    meaning: 'The payment did not succeed here, yet the bank took the customer’s money.',
    next: 'Ask the provider to reverse the charge, and let the customer know that the money is on its way back.',
  },
  gateway_conflict: {
    meaning: 'The gateway later reported the opposite outcome. The first outcome still applies.',
    next: 'The bank’s file for that day usually shows which is right. If a customer is waiting, ask the provider now.',
  },
  payment_not_listed: {
    meaning: 'We captured this payment, but the bank’s file for that day does not list it.',
    next: 'A payment near midnight often turns up in the next day’s file, and this then resolves itself. If it does not, ask the provider.',
  },
  refund_not_listed: {
    meaning: 'The refund succeeded here, but the bank’s file for that day does not list it.',
    next: 'Wait for the next day’s file. If it is not there either, ask the provider whether the customer was credited.',
  },
  refund_uncharged: {
    meaning: 'The payment did not succeed here, yet the bank gave the customer back more than it took.',
    next: 'Send this to the provider, who will ask the bank. Nothing is taken from your payouts for it.',
  },
  refund_differs: {
    meaning: 'The bank’s file for the refund’s day has a refund of a different amount from ours.',
    next: 'Send this to the provider, who will find out from the bank what the customer received.',
  },
  refund_came_back: {
    meaning: 'The refund succeeded here, but the customer’s bank sent the money back.',
    next: 'Send this to the provider. Once the return is recorded, the amount is yours again and you can refund it anew.',
  },
  return_unpaired: {
    meaning: 'The bank lists a refund that came back, but no refund of ours is for that amount.',
    next: 'Send this to the provider, and ask which refund it was.',
  },
  chargeback_unpaired: {
    meaning: 'The bank lists a chargeback that we have no record of.',
    next: 'Send this to the provider. Once the chargeback is recorded, you can accept or contest it.',
  },
  chargeback_won_unpaired: {
    meaning: 'The bank gave back the amount of a chargeback that is not recorded as won.',
    next: 'Send this to the provider. Once it is recorded as won, the amount joins a payout.',
  },
  unknown_payment: {
    meaning: 'The bank settled a payment to your merchant ID that we have no record of. It is in no payout.',
    next: 'Send this to the provider. Once the payment is reported, it joins a payout and this resolves itself.',
  },
  unknown_refund: {
    meaning: 'The bank refunded a payment to your merchant ID that we have no record of.',
    next: 'Send this to the provider, and ask which payment it belongs to.',
  },
};

const VI_CAUSES: Record<DiscrepancyCause, Explanation> = {
  amount_differs: {
    meaning: 'Số tiền trong tệp ngân hàng khác với số tiền hệ thống ghi nhận.',
    next: 'So cả hai với hóa đơn của đơn hàng, rồi báo cho nhà cung cấp số nào đúng. Sai lệch sẽ đóng khi họ đính chính.',
  },
  settled_repeatedly: {
    meaning: 'Ngân hàng ghi giao dịch này nhiều lần, nên khách có thể đã bị trừ tiền trùng.',
    next: 'Đề nghị nhà cung cấp hoàn khoản trừ thừa. Nếu tự hoàn tiền tại đây, số tiền sẽ bị trừ vào kỳ quyết toán của bạn.',
  },
  refund_unpaired: {
    meaning:
      'Ngân hàng đã trả tiền cho khách, nhưng hệ thống không có khoản hoàn hay khoản đòi bồi hoàn nào bằng số tiền đó.',
    next: 'Xem các khoản hoàn của giao dịch. Nếu có khoản đang xử lý, hãy chờ. Nếu không, hỏi nhà cung cấp đây có phải là khoản đòi bồi hoàn do khiếu nại hay không.',
  },
  failed_at_bank: {
    meaning:
      'Hệ thống ghi nhận thành công nhưng ngân hàng báo thất bại. Nếu ngân hàng đúng, nhà cung cấp sẽ hủy giao dịch và trừ lại số tiền vào một kỳ quyết toán sau.',
    next: 'Chưa giao hàng nếu còn kịp, và hỏi nhà cung cấp bên nào đúng.',
  },
  charged_at_bank: {
    meaning: 'Giao dịch không thành công trên hệ thống, nhưng ngân hàng đã trừ tiền của khách.',
    next: 'Đề nghị nhà cung cấp đảo giao dịch, và báo cho khách biết tiền sẽ được trả lại.',
  },
  gateway_conflict: {
    meaning: 'Cổng thanh toán sau đó báo kết quả ngược lại. Kết quả đầu tiên được giữ nguyên.',
    next: 'Tệp ngân hàng của ngày đó thường sẽ làm rõ. Nếu khách đang chờ, hãy hỏi nhà cung cấp ngay.',
  },
  payment_not_listed: {
    meaning:
      'Hệ thống ghi nhận giao dịch thành công, nhưng tệp ngân hàng của ngày đó không có giao dịch này.',
    next: 'Giao dịch sát nửa đêm thường nằm trong tệp ngày hôm sau, khi đó sai lệch sẽ tự đóng. Nếu không, hãy hỏi nhà cung cấp.',
  },
  refund_not_listed: {
    meaning: 'Khoản hoàn đã thành công trên hệ thống, nhưng tệp ngân hàng của ngày đó không có khoản này.',
    next: 'Chờ tệp của ngày hôm sau. Nếu vẫn không có, hỏi nhà cung cấp xem khách đã nhận được tiền chưa.',
  },
  refund_uncharged: {
    meaning:
      'Giao dịch không thành công trên hệ thống, nhưng ngân hàng đã hoàn cho khách nhiều hơn số đã trừ.',
    next: 'Gửi cho nhà cung cấp để họ tra soát với ngân hàng. Khoản này không bị trừ vào kỳ quyết toán của bạn.',
  },
  refund_differs: {
    meaning: 'Tệp ngân hàng của ngày hoàn tiền có một khoản hoàn với số tiền khác hệ thống.',
    next: 'Gửi cho nhà cung cấp để họ hỏi ngân hàng xem khách đã nhận bao nhiêu.',
  },
  refund_came_back: {
    meaning: 'Khoản hoàn đã thành công trên hệ thống, nhưng ngân hàng của khách đã trả lại tiền.',
    next: 'Gửi cho nhà cung cấp. Khi họ ghi nhận, số tiền sẽ về lại cho bạn và bạn có thể hoàn lại lần nữa.',
  },
  return_unpaired: {
    meaning:
      'Ngân hàng ghi một khoản hoàn bị trả lại, nhưng hệ thống không có khoản hoàn nào bằng số tiền đó.',
    next: 'Gửi cho nhà cung cấp và hỏi đó là khoản hoàn nào.',
  },
  chargeback_unpaired: {
    meaning: 'Ngân hàng ghi một khoản đòi bồi hoàn mà hệ thống chưa ghi nhận.',
    next: 'Gửi cho nhà cung cấp. Khi khoản đòi bồi hoàn được ghi nhận, bạn có thể chấp nhận hoặc phản đối.',
  },
  chargeback_won_unpaired: {
    meaning: 'Ngân hàng đã trả lại số tiền của một khoản đòi bồi hoàn chưa được ghi nhận là thắng.',
    next: 'Gửi cho nhà cung cấp. Khi họ ghi nhận là thắng, số tiền sẽ vào kỳ quyết toán.',
  },
  unknown_payment: {
    meaning:
      'Tệp ngân hàng có một giao dịch thuộc mã MID của bạn mà hệ thống chưa ghi nhận. Khoản này chưa nằm trong kỳ quyết toán nào.',
    next: 'Gửi cho nhà cung cấp. Khi được bổ sung, giao dịch sẽ vào kỳ quyết toán và sai lệch tự đóng.',
  },
  unknown_refund: {
    meaning: 'Ngân hàng hoàn tiền cho một giao dịch thuộc mã MID của bạn mà hệ thống không có.',
    next: 'Gửi cho nhà cung cấp và hỏi khoản hoàn này thuộc giao dịch nào.',
  },
};

export const causeTexts = defineTexts({ en: EN_CAUSES, vi: VI_CAUSES });
