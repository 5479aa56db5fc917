import type { ApprovalStatus } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

const MOST_NAMES = 3;
const some = (names: string[]): string =>
  names.slice(0, MOST_NAMES).join(', ') + (names.length > MOST_NAMES ? '…' : '.');

export const approvalTexts = defineTexts({
  en: {
    title: 'Approvals',
    statuses: {
      waiting: 'Waiting for approval',
      approved: 'Approved',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
      lapsed: 'Lapsed',
    } satisfies Record<ApprovalStatus, string>,
    approvedBy: 'Approved by',
    waitingForYou: 'Waiting for you',
    decidedBy: {
      approved: (name: string) => `Approved by ${name}`,
      declined: (name: string) => `Declined by ${name}`,
    },
    whoCanApprove: (names: string[]) =>
      names.length > 0
        ? `Who can approve it: ${some(names)}`
        : 'Nobody else may approve this much. An admin can change the limits in Users.',
  },
  vi: {
    title: 'Yêu cầu duyệt',
    statuses: {
      waiting: 'Chờ duyệt',
      approved: 'Đã duyệt',
      declined: 'Bị từ chối',
      withdrawn: 'Đã rút',
      lapsed: 'Hết hạn',
    },
    approvedBy: 'Người duyệt',
    waitingForYou: 'Chờ bạn duyệt',
    decidedBy: { approved: (name) => `${name} đã duyệt`, declined: (name) => `${name} đã từ chối` },
    whoCanApprove: (names) =>
      names.length > 0
        ? `Người có thể duyệt: ${some(names)}`
        : 'Không ai khác được duyệt số tiền này. Quản trị trụ sở có thể đổi hạn mức trong mục Người dùng.',
  },
});
