import { refusal } from './refusal';

export const payoutsRefusals = {
  not_payable: refusal(
    409,
    'Only a final, expected payout can be marked paid.',
    'Chỉ kỳ quyết toán đã chốt và đang chờ chi mới có thể ghi nhận đã chi.',
  ),
};
