import { refusal } from './refusal';

export const unitsRefusals = {
  mid_taken: refusal(409, 'Another branch has this merchant ID.', 'Mã MID này đã thuộc về chi nhánh khác.'),
  branch_name_taken: refusal(
    409,
    'Another branch has this name. Choose one that tells them apart.',
    'Đã có chi nhánh khác mang tên này. Hãy chọn tên khác để dễ phân biệt.',
  ),
  head_office_taken: refusal(409, 'The unit already has a head office.', 'Đơn vị đã có trụ sở chính.'),
  no_head_office: refusal(
    409,
    'An aggregate is paid to the head office’s account, and the unit has no head office. Ask the provider to name one.',
    'Khoản gộp được chuyển vào tài khoản trụ sở chính, nhưng đơn vị chưa có trụ sở chính. Hãy đề nghị nhà cung cấp chỉ định.',
  ),
  payout_mode_in_force: refusal(
    409,
    'The change of payout mode came into force at midnight, so it can no longer be withdrawn. Nothing was changed.',
    'Hình thức quyết toán mới đã có hiệu lực từ nửa đêm nên không thể rút lại. Chưa có gì được thay đổi thêm.',
  ),
  fee_rule_backdated: refusal(
    409,
    'This rule would have priced a payment that is already captured. Start it later, or give it a reason to reprice those payments.',
    'Biểu phí này áp dụng cho giao dịch đã thành công. Hãy chọn ngày hiệu lực muộn hơn, hoặc nêu lý do để tính lại phí các giao dịch đó.',
  ),
};
