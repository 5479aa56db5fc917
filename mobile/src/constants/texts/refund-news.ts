import { defineTexts } from '@/lib/texts';

const LONGEST_ORDER_ID = 24;

/** A message has room only for the end of a long one, which is what tells it from the next. */
function short(orderId: string): string {
  const characters = [...orderId];
  return characters.length > LONGEST_ORDER_ID ? `…${characters.slice(-LONGEST_ORDER_ID).join('')}` : orderId;
}

/** What a user is told of their refunds, whichever screen shows. */
export const refundNewsTexts = defineTexts({
  en: {
    stages: {
      refused: (amount: string) => `Your refund of ${amount} was refused`,
      not_made: (amount: string) => `Your refund of ${amount} was not made`,
    },
    succeededTitle: 'Refund completed',
    returnedTitle: 'A refund was returned',
    returned: (amount: string, order: string) =>
      `The customer’s bank sent back the refund of ${amount} for ${order}.`,
    failedTitle: 'Refund failed',
    requested: (amount: string) => `Refund of ${amount} requested`,
    turnedUp: (amount: string) => `Your request to refund ${amount} did get through`,
    succeeded: (amount: string, orderId: string) => `Refunded ${amount} on order ${short(orderId)}`,
    failed: (amount: string, orderId: string, reason: string | null) =>
      `The refund of ${amount} on order ${short(orderId)} failed${reason ? `: ${reason}` : ''}`,

    sentForApproval: (amount: string) => `Your refund of ${amount} is waiting for approval`,
    approvalNeeded: 'Approval needed',
    asksApproval: (name: string, amount: string) => `${name} asks you to approve a refund of ${amount}`,
    toApprove: (count: number) =>
      count === 1 ? '1 refund waits for your approval' : `${count} refunds wait for your approval`,
    decisions: { approved: 'Refund approved', declined: 'Refund declined', lapsed: 'Request lapsed' },
    approved: (name: string, amount: string) => `${name} approved your refund of ${amount}`,
    declined: (name: string, amount: string, reason: string) =>
      `${name} declined your refund of ${amount}: ${reason}`,
    lapsed: (amount: string) =>
      `Nobody decided on your refund of ${amount} in time, so the request has lapsed`,
  },
  vi: {
    stages: {
      refused: (amount) => `Yêu cầu hoàn ${amount} của bạn không được chấp nhận`,
      not_made: (amount) => `Khoản hoàn ${amount} của bạn không được thực hiện`,
    },
    succeededTitle: 'Hoàn tiền thành công',
    returnedTitle: 'Một khoản hoàn bị trả lại',
    returned: (amount, order) => `Ngân hàng của khách đã trả lại khoản hoàn ${amount} của đơn ${order}.`,
    failedTitle: 'Hoàn tiền thất bại',
    requested: (amount) => `Đã gửi yêu cầu hoàn ${amount}`,
    turnedUp: (amount) => `Yêu cầu hoàn ${amount} của bạn đã tới hệ thống`,
    succeeded: (amount, orderId) => `Đã hoàn ${amount} cho đơn ${short(orderId)}`,
    failed: (amount, orderId, reason) =>
      `Hoàn ${amount} cho đơn ${short(orderId)} thất bại${reason ? `: ${reason}` : ''}`,

    sentForApproval: (amount) => `Khoản hoàn ${amount} của bạn đang chờ duyệt`,
    approvalNeeded: 'Có khoản hoàn cần duyệt',
    asksApproval: (name, amount) => `${name} xin bạn duyệt khoản hoàn ${amount}`,
    toApprove: (count) => `${count} khoản hoàn chờ bạn duyệt`,
    decisions: {
      approved: 'Khoản hoàn đã được duyệt',
      declined: 'Khoản hoàn bị từ chối',
      lapsed: 'Yêu cầu đã hết hạn',
    },
    approved: (name, amount) => `${name} đã duyệt khoản hoàn ${amount} của bạn`,
    declined: (name, amount, reason) => `${name} đã từ chối khoản hoàn ${amount} của bạn: ${reason}`,
    lapsed: (amount) => `Khoản hoàn ${amount} của bạn không được duyệt kịp nên yêu cầu đã hết hạn`,
  },
});
