import {
  type ClosingPart,
  formatNumber,
  type Month,
  type RemarkKind,
  type StatementStatus,
} from '@merchant-payments/core';
import { counted, defineTexts } from '@/lib/texts';

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

export const statementTexts = defineTexts({
  en: {
    statements: 'Statements',
    month: (month: Month) => `${MONTHS[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`,
    number: (reference: string) => `No. ${reference}`,
    emptyTitle: 'No statement yet',
    emptyHint: 'A month’s statement is issued at 00:30 on the first day of the next.',
    listHint: 'Each amount is the closing balance: what the provider still owed when the month ended.',
    statuses: {
      issued: 'To confirm',
      confirmed: 'Confirmed',
      disputed: 'Disputed',
      answered: 'Provider replied',
    } satisfies Record<StatementStatus, string>,
    issued: (time: string) =>
      `Issued ${time}. It never changes: whatever is learned later is booked in a later month.`,
    partOf: (branch: string) => `This is the part for ${branch}.`,
    seeWhole: 'See the whole statement',

    opening: 'Opening balance',
    paid: 'Paid to you',
    closing: 'Closing balance',
    vatWithin: (amount: string) => `Includes ${amount} of VAT`,
    closingParts: {
      inTransit: 'Of which in transit',
      notTransferred: 'Of which not yet transferred',
      held: 'Of which held',
    } satisfies Record<ClosingPart, string>,
    balanceHint:
      'A balance is what the provider owes you. A transfer counts on the day that the bank made it.',
    vatTitle: 'Fees and their VAT',
    restated: (amount: string) => `Includes ${amount} from corrections and repricing`,
    allFees: 'Fees, including VAT',
    beforeVat: 'Before VAT',
    vat: 'VAT',
    vatScope:
      'VAT is worked out only for fees whose price states it. Chargeback fees are among the adjustments.',
    branches: 'Closing balance by branch',
    discrepancies: (count: number, amount: string) =>
      `${counted(count, 'discrepancy was', 'discrepancies were')} open when the statement was issued, with ${amount} at stake.`,

    checkIt: 'Check it',
    checkOfMonth: 'The month’s reconciliation, as it is now',
    openNow: (count: number) => `${counted(count, 'discrepancy is', 'discrepancies are')} open.`,
    uncheckedPayments: (count: number) => `${counted(count, 'payment is', 'payments are')} not checked yet.`,
    uncheckedRefunds: (count: number) => `${counted(count, 'refund is', 'refunds are')} not checked yet.`,
    allChecked: 'No discrepancy is open, and nothing waits to be checked.',
    payoutsOfMonth: 'The month’s payouts',
    transfersOfMonth: 'The month’s bank transfers',

    files: 'To file or sign',
    filesHint:
      'The file also has each day’s sums, and lists every adjustment, transfer and open discrepancy.',
    fileLanguage: 'Language of the file',

    record: 'Record',
    remarks: {
      confirmation: (who: string) => `Confirmed by ${who}`,
      dispute: (who: string) => `Disputed by ${who}`,
      reply: (_who: string) => 'The provider replied',
    } satisfies Record<RemarkKind, unknown>,
    whoAnswers: 'An admin or an accountant confirms or disputes the whole statement.',
    confirm: 'Confirm',
    confirmTitle: (month: string) => `Confirm ${month}?`,
    confirmText: (amount: string) =>
      `You agree with this statement, and with its closing balance of ${amount}. That is kept with your name and the time, and cannot be taken back.`,
    remark: 'Remark (optional)',
    remarkHint: 'It is printed with your confirmation. To get a reply, dispute the statement instead.',
    confirmIt: 'Confirm the statement',
    confirmed: 'Statement confirmed',
    dispute: 'Dispute',
    disputeTitle: (month: string) => `Dispute ${month}`,
    whatIsWrong: 'What is wrong',
    disputeHint: 'The provider reads this and replies here. A mistake is put right in the open month.',
    disputeRequired: 'Say which figure is wrong, and why.',
    disputeIt: 'Send the dispute',
    disputed: 'Dispute sent to the provider',
  },
  vi: {
    statements: 'Biên bản đối soát',
    month: (month) => `Tháng ${month.slice(5)}/${month.slice(0, 4)}`,
    number: (reference) => `Số ${reference}`,
    emptyTitle: 'Chưa có biên bản nào',
    emptyHint: 'Biên bản của mỗi tháng được lập lúc 00:30 ngày đầu tháng sau.',
    listHint: 'Mỗi số tiền là số dư cuối kỳ: khoản nhà cung cấp còn phải trả khi hết tháng.',
    statuses: {
      issued: 'Chờ xác nhận',
      confirmed: 'Đã xác nhận',
      disputed: 'Đang khiếu nại',
      answered: 'Đã có trả lời',
    },
    issued: (time) =>
      `Biên bản được lập lúc ${time} và không thay đổi. Sai sót phát hiện về sau được ghi vào tháng đang mở.`,
    partOf: (branch) => `Đây là phần của ${branch}.`,
    seeWhole: 'Xem toàn bộ biên bản',

    opening: 'Số dư đầu kỳ',
    paid: 'Đã chuyển cho bạn',
    closing: 'Số dư cuối kỳ',
    vatWithin: (amount) => `Đã gồm ${amount} thuế GTGT`,
    closingParts: {
      inTransit: 'Trong đó đang chuyển',
      notTransferred: 'Trong đó chưa chuyển',
      held: 'Trong đó tạm giữ',
    },
    balanceHint:
      'Số dư là khoản nhà cung cấp còn phải trả bạn. Chuyển khoản được tính vào ngày ngân hàng thực hiện.',
    vatTitle: 'Phí và thuế GTGT',
    restated: (amount) => `Đã gồm ${amount} do đính chính và tính lại phí`,
    allFees: 'Tổng phí, đã gồm thuế',
    beforeVat: 'Phí chưa thuế',
    vat: 'Thuế GTGT',
    vatScope:
      'Thuế GTGT chỉ được tách từ những khoản phí mà biểu phí có ghi thuế. Phí đòi bồi hoàn nằm trong phần điều chỉnh.',
    branches: 'Số dư cuối kỳ theo chi nhánh',
    discrepancies: (count, amount) =>
      `Khi lập biên bản còn ${formatNumber(count, 'vi')} sai lệch chưa xử lý, với số tiền liên quan là ${amount}.`,

    checkIt: 'Kiểm tra biên bản',
    checkOfMonth: 'Kết quả đối soát hiện tại của tháng',
    openNow: (count) => `Còn ${formatNumber(count, 'vi')} sai lệch chưa xử lý.`,
    uncheckedPayments: (count) => `Còn ${formatNumber(count, 'vi')} giao dịch chưa đối soát.`,
    uncheckedRefunds: (count) => `Còn ${formatNumber(count, 'vi')} khoản hoàn chưa đối soát.`,
    allChecked: 'Không còn sai lệch nào cần xử lý, và không còn khoản nào chưa đối soát.',
    payoutsOfMonth: 'Các kỳ quyết toán trong tháng',
    transfersOfMonth: 'Các lệnh chuyển khoản trong tháng',

    files: 'Tệp để lưu hoặc ký',
    filesHint:
      'Tệp có thêm số liệu từng ngày, và liệt kê từng khoản điều chỉnh, lệnh chuyển khoản và sai lệch chưa xử lý.',
    fileLanguage: 'Ngôn ngữ của tệp',

    record: 'Ý kiến của hai bên',
    remarks: {
      confirmation: (who) => `${who} đã xác nhận`,
      dispute: (who) => `${who} đã khiếu nại`,
      reply: () => 'Nhà cung cấp đã trả lời',
    },
    whoAnswers: 'Quản trị trụ sở hoặc kế toán xác nhận hay khiếu nại toàn bộ biên bản.',
    confirm: 'Xác nhận',
    confirmTitle: (month) => `Xác nhận ${month.toLowerCase()}?`,
    confirmText: (amount) =>
      `Bạn đồng ý với biên bản này và số dư cuối kỳ ${amount}. Xác nhận được lưu cùng tên bạn và thời điểm, và không thể rút lại.`,
    remark: 'Ý kiến (không bắt buộc)',
    remarkHint: 'Ý kiến được in cùng xác nhận của bạn. Nếu cần nhà cung cấp trả lời, hãy chọn Khiếu nại.',
    confirmIt: 'Xác nhận biên bản',
    confirmed: 'Đã xác nhận biên bản',
    dispute: 'Khiếu nại',
    disputeTitle: (month) => `Khiếu nại ${month.toLowerCase()}`,
    whatIsWrong: 'Nội dung chưa đúng',
    disputeHint: 'Nhà cung cấp sẽ đọc và trả lời tại đây. Sai sót được điều chỉnh vào tháng đang mở.',
    disputeRequired: 'Hãy ghi số liệu nào chưa đúng và vì sao.',
    disputeIt: 'Gửi khiếu nại',
    disputed: 'Đã gửi khiếu nại cho nhà cung cấp',
  },
});
