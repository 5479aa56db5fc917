import { formatNumber } from '@merchant-payments/core';
import { counted, defineTexts } from '@/lib/texts';

const discrepancies = (count: number): string => counted(count, 'discrepancy', 'discrepancies');
const vi = (count: number): string => formatNumber(count, 'vi');

export const caseTexts = defineTexts({
  en: {
    comments: 'Comments',
    provider: 'The provider',
    closedWithNote: 'closed it with this note',
    send: 'Send to the provider',
    sendSeveral: (count: number) => `Send ${discrepancies(count)} to the provider`,
    addComment: 'Add a comment',
    comment: 'Comment',
    commentExample: 'What you found, and what you ask for',
    commentHints: {
      sends: 'The provider and your colleagues see it, and it becomes the provider’s turn.',
      reopens: 'The provider has closed this. Your comment opens it again.',
      ended: 'This discrepancy has ended, so the comment is kept on record and asks for no reply.',
    },
    commentRequired: 'Write what the provider should know.',
    sendNow: 'Send',
    wasSent: (count: number) =>
      count === 1 ? 'Comment added' : `${discrepancies(count)} sent to the provider`,
    resolve: 'Resolve with a note',
    resolveSeveral: (count: number) => `Resolve ${discrepancies(count)} with one note`,
    note: 'Note',
    noteHint:
      'You accept the difference, and the note is kept with your name. It moves no money, and the provider still sees the discrepancy.',
    noteExample: 'What was found, and what was agreed',
    noteRequired: 'Say what was found or agreed.',
    markResolved: 'Mark as resolved',
    wasResolved: (count: number) => `${count === 1 ? 'Discrepancy' : discrepancies(count)} resolved`,
    wereSkipped: (count: number) => `${discrepancies(count)} had been resolved already.`,
    overtaken: 'This was resolved while you were writing. You can still add your text as a comment.',
    addAsComment: 'Add as a comment',
    choose: 'Select',
    stopChoosing: 'Stop selecting',
    chooseAll: 'Select all',
    chosen: 'Selected',
    notChosen: 'Not selected',
    chosenCount: (count: number, amount: string) =>
      `${formatNumber(count, 'en')} selected, ${amount} at stake`,
    noneChosen: 'Press the discrepancies to select them.',
    atMost: (count: number) => `At most ${formatNumber(count, 'en')} can be selected at once.`,
  },
  vi: {
    comments: 'Bình luận',
    provider: 'Nhà cung cấp',
    closedWithNote: 'đã đóng kèm ghi chú này',
    send: 'Gửi nhà cung cấp',
    sendSeveral: (count) => `Gửi ${vi(count)} sai lệch cho nhà cung cấp`,
    addComment: 'Thêm bình luận',
    comment: 'Bình luận',
    commentExample: 'Điều bạn đã kiểm tra và đề nghị của bạn',
    commentHints: {
      sends: 'Nhà cung cấp và đồng nghiệp của bạn đều thấy. Sai lệch sẽ chuyển sang chờ nhà cung cấp.',
      reopens: 'Nhà cung cấp đã đóng sai lệch này. Bình luận của bạn sẽ mở lại nó.',
      ended: 'Sai lệch này đã kết thúc, nên bình luận chỉ được lưu lại và không cần trả lời.',
    },
    commentRequired: 'Hãy ghi điều nhà cung cấp cần biết.',
    sendNow: 'Gửi',
    wasSent: (count) => (count === 1 ? 'Đã thêm bình luận' : `Đã gửi ${vi(count)} sai lệch cho nhà cung cấp`),
    resolve: 'Xử lý kèm ghi chú',
    resolveSeveral: (count) => `Xử lý ${vi(count)} sai lệch bằng một ghi chú`,
    note: 'Ghi chú',
    noteHint:
      'Bạn chấp nhận khoản lệch, và ghi chú được lưu cùng tên bạn. Việc này không chuyển tiền, và nhà cung cấp vẫn thấy sai lệch.',
    noteExample: 'Nguyên nhân và cách đã thống nhất',
    noteRequired: 'Hãy ghi nguyên nhân hoặc cách xử lý.',
    markResolved: 'Đánh dấu đã xử lý',
    wasResolved: (count) => (count === 1 ? 'Đã xử lý sai lệch' : `Đã xử lý ${vi(count)} sai lệch`),
    wereSkipped: (count) => `${vi(count)} sai lệch đã được xử lý từ trước.`,
    overtaken:
      'Sai lệch đã được xử lý trong lúc bạn đang viết. Bạn vẫn có thể lưu nội dung này làm bình luận.',
    addAsComment: 'Lưu làm bình luận',
    choose: 'Chọn',
    stopChoosing: 'Thôi chọn',
    chooseAll: 'Chọn tất cả',
    chosen: 'Đã chọn',
    notChosen: 'Chưa chọn',
    chosenCount: (count, amount) => `Đã chọn ${vi(count)}, tiền liên quan ${amount}`,
    noneChosen: 'Nhấn vào các sai lệch để chọn.',
    atMost: (count) => `Mỗi lần chọn được tối đa ${vi(count)} sai lệch.`,
  },
});
