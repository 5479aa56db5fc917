import { defineTexts } from '@/lib/texts';

/** Why a payment took no money, and what a cashier can say to the customer. */
export const outcomeTexts = defineTexts({
  en: {
    tellCustomer: 'Tell the customer',
    causes: {
      waiting: 'Not paid yet',
      noAnswer: 'The bank did not answer within 15 minutes',
      line_failure: 'The connection to the bank failed',
      declined: 'The customer’s bank declined it',
      insufficient_funds: 'Not enough money in the account',
      over_limit: 'Over the customer’s limit',
      card_expired: 'The card has expired',
      wrong_card_details: 'The card details are wrong',
      wrong_pin: 'The PIN was wrong',
      card_blocked: 'The card is blocked',
      not_allowed: 'The card is not enabled for this kind of payment',
      abandoned: 'The customer cancelled it',
      voided: 'The provider voided it, because the bank never settled it',
      wrong_otp: 'The one-time code was wrong',
      payment_expired: 'The customer did not pay in time',
      suspected_fraud: 'The bank found it suspicious',
      bank_unavailable: 'The customer’s bank was not available',
      other: 'The payment did not go through',
    },
    advice: {
      paidOtherwise:
        'This attempt did not go through, but another payment of the same amount did. Please pay again only if you are splitting the bill and that was someone else’s share.',
      pendingOtherwise:
        'This attempt did not go through, and another payment of the same amount is waiting for the bank. Please wait for it, unless you are splitting the bill and that is someone else’s share.',
      waiting: 'We are waiting for your bank. Please do not pay again yet.',
      noAnswer: 'This payment did not go through. Please pay again.',
      line_failure: 'The connection failed, so this payment did not go through. Please pay again.',
      declined: 'Your bank declined this payment. Please ask your bank, or pay another way.',
      insufficient_funds: 'The balance does not cover this payment. Please top up, or pay another way.',
      over_limit: 'This is over your limit. Please raise it in your bank’s app, or pay another way.',
      card_expired: 'This card has expired. Please use another card, or pay by QR.',
      wrong_card_details: 'Please check the card’s number and date, and try again.',
      wrong_pin: 'The PIN was not accepted. Please try again, or pay another way.',
      card_blocked: 'This card cannot be used. Please contact your bank, and pay another way.',
      not_allowed: 'Please turn on online payments in your bank’s app, or pay another way.',
      abandoned: 'The payment was stopped before it finished. You can pay again.',
      voided: 'Your bank did not complete this payment, so the order is still to be paid.',
      wrong_otp: 'The one-time code was not accepted. Please try again.',
      payment_expired: 'The time to pay ran out. Please pay again.',
      suspected_fraud: 'Your bank stopped this payment. Please ask your bank, or pay another way.',
      bank_unavailable: 'Your bank is not available just now. Please try later, or pay another way.',
      checkFirst:
        'We have not received this payment. Before you pay again, please check whether your bank took the money.',
      other: 'This payment did not go through. Please try again, or pay another way.',
    },
    money: {
      cancelledSoon: 'Without an answer in 15 minutes, it is cancelled automatically.',
      notCharged: 'This attempt took no money.',
      notSettled: 'If your statement shows it all the same, please tell us.',
      beingReversed: 'If this attempt took money, the bank is being told to give it back.',
      reversed: 'If this attempt took money, the bank has agreed to give it back.',
      inDoubt: 'If this attempt took money, we will ask for it to be given back.',
    },
    askForReversal:
      'The customer may have been charged. If so, ask support to reverse this payment, so that the bank gives the money back.',
  },
  vi: {
    tellCustomer: 'Nói với khách',
    causes: {
      waiting: 'Chưa nhận được tiền',
      noAnswer: 'Ngân hàng không trả lời trong 15 phút',
      line_failure: 'Lỗi đường truyền tới ngân hàng',
      declined: 'Ngân hàng của khách từ chối',
      insufficient_funds: 'Tài khoản không đủ số dư',
      over_limit: 'Vượt hạn mức của khách',
      card_expired: 'Thẻ đã hết hạn',
      wrong_card_details: 'Thông tin thẻ không đúng',
      wrong_pin: 'Sai mã PIN',
      card_blocked: 'Thẻ đang bị khóa',
      not_allowed: 'Thẻ chưa được phép thanh toán loại này',
      abandoned: 'Khách đã hủy thanh toán',
      voided: 'Nhà cung cấp đã hủy giao dịch vì ngân hàng không quyết toán',
      wrong_otp: 'Sai mã OTP',
      payment_expired: 'Hết thời gian chờ thanh toán',
      suspected_fraud: 'Ngân hàng nghi ngờ giao dịch bất thường',
      bank_unavailable: 'Ngân hàng của khách đang gián đoạn',
      other: 'Thanh toán không thành công',
    },
    advice: {
      paidOtherwise:
        'Lần này chưa thành công, nhưng đơn đã có một lần thanh toán cùng số tiền. Anh/chị chỉ cần thanh toán lại nếu đang chia hóa đơn và lần đó là phần của người khác.',
      pendingOtherwise:
        'Lần này chưa thành công, và đơn còn một lần thanh toán cùng số tiền đang chờ ngân hàng. Anh/chị vui lòng chờ kết quả, trừ khi đang chia hóa đơn và lần đó là phần của người khác.',
      waiting: 'Bên em đang chờ ngân hàng xác nhận. Anh/chị vui lòng chưa thanh toán lại.',
      noAnswer: 'Giao dịch chưa thành công. Anh/chị vui lòng thanh toán lại.',
      line_failure:
        'Đường truyền bị gián đoạn nên giao dịch chưa thành công. Anh/chị vui lòng thanh toán lại.',
      declined: 'Ngân hàng từ chối giao dịch. Anh/chị vui lòng hỏi ngân hàng hoặc thanh toán cách khác.',
      insufficient_funds: 'Số dư không đủ. Anh/chị vui lòng nạp thêm hoặc thanh toán cách khác.',
      over_limit:
        'Giao dịch vượt hạn mức. Anh/chị vui lòng nâng hạn mức trong ứng dụng ngân hàng hoặc thanh toán cách khác.',
      card_expired: 'Thẻ đã hết hạn. Anh/chị vui lòng dùng thẻ khác hoặc quét mã QR.',
      wrong_card_details: 'Anh/chị vui lòng kiểm tra số thẻ, ngày trên thẻ rồi thử lại.',
      wrong_pin: 'Mã PIN chưa đúng. Anh/chị vui lòng thử lại hoặc thanh toán cách khác.',
      card_blocked: 'Thẻ này không dùng được. Anh/chị vui lòng liên hệ ngân hàng và thanh toán cách khác.',
      not_allowed:
        'Anh/chị vui lòng bật thanh toán trực tuyến trong ứng dụng ngân hàng hoặc thanh toán cách khác.',
      abandoned: 'Giao dịch đã dừng giữa chừng. Anh/chị có thể thanh toán lại.',
      voided: 'Ngân hàng không hoàn tất giao dịch này nên đơn hàng chưa được thanh toán.',
      wrong_otp: 'Mã OTP chưa đúng. Anh/chị vui lòng thử lại.',
      payment_expired: 'Đã hết thời gian chờ thanh toán. Anh/chị vui lòng thanh toán lại.',
      suspected_fraud:
        'Ngân hàng đã chặn giao dịch. Anh/chị vui lòng hỏi ngân hàng hoặc thanh toán cách khác.',
      bank_unavailable: 'Ngân hàng đang gián đoạn. Anh/chị vui lòng thử lại sau hoặc thanh toán cách khác.',
      checkFirst:
        'Bên em chưa nhận được khoản này. Anh/chị vui lòng kiểm tra tài khoản đã bị trừ tiền chưa rồi mới thanh toán lại.',
      other: 'Giao dịch chưa thành công. Anh/chị vui lòng thử lại hoặc thanh toán cách khác.',
    },
    money: {
      cancelledSoon: 'Sau 15 phút không có kết quả, giao dịch sẽ tự hủy.',
      notCharged: 'Lần thanh toán này không bị trừ tiền.',
      notSettled: 'Nếu sao kê vẫn có giao dịch này, anh/chị vui lòng báo cho cửa hàng.',
      beingReversed: 'Nếu lần này đã bị trừ tiền, ngân hàng đang được yêu cầu trả lại tiền.',
      reversed: 'Nếu lần này đã bị trừ tiền, ngân hàng đã chấp nhận trả lại tiền.',
      inDoubt: 'Nếu lần này đã bị trừ tiền, bên em sẽ yêu cầu trả lại tiền.',
    },
    askForReversal:
      'Khách có thể đã bị trừ tiền. Nếu đúng vậy, hãy nhờ bộ phận hỗ trợ gửi lệnh đảo để ngân hàng trả lại tiền.',
  },
});
