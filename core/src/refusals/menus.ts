import { MAX_PINNED } from '../menu';
import { refusal } from './refusal';

export const menusRefusals = {
  too_many_pinned: refusal(
    422,
    `Maximum ${MAX_PINNED} pinned. Unpin another item first.`,
    `Chỉ ghim được tối đa ${MAX_PINNED} mục. Hãy bỏ ghim một mục khác trước.`,
  ),
};
