import { refusal } from './refusal';

export const unitsRefusals = {
  mid_taken: refusal(409, 'Another branch has this merchant ID.', 'Mã MID này đã thuộc về chi nhánh khác.'),
  head_office_taken: refusal(409, 'The unit already has a head office.', 'Đơn vị đã có trụ sở chính.'),
  fee_rule_backdated: refusal(
    409,
    'This rule would have priced a payment that is already captured. Start it later, and correct past fees with an adjustment.',
    'Biểu phí này áp dụng cho giao dịch đã thành công. Hãy chọn ngày hiệu lực muộn hơn và điều chỉnh phí đã thu.',
  ),
};
