import { formatNumber } from '../money';
import { refusal } from './refusal';

export const onboardingRefusals = {
  onboarding_refused: refusal<{ problems: { mid: string; code: string; message: string }[] }>(
    422,
    ({ problems: { length } }) =>
      `Nothing was added, because of ${length === 1 ? 'one problem' : `${formatNumber(length, 'en')} problems`}.`,
    ({ problems }) => `Chưa thêm gì, vì có ${formatNumber(problems.length, 'vi')} lỗi.`,
  ),
  branch_differs: refusal<{ field: string }>(
    409,
    ({ field }) =>
      `The unit has this branch already, with another ${field}. Onboarding never changes a branch.`,
    ({ field }) =>
      `Đơn vị đã có chi nhánh này với ${field} khác. Việc nhập tệp không thay đổi chi nhánh đã có.`,
  ),
  listed_twice: refusal<{ what: string }>(
    400,
    ({ what }) => `The ${what} is listed twice.`,
    ({ what }) => `Mục ${what} xuất hiện hai lần.`,
  ),
};
