import { MAX_COMMENTS_OF_CASE } from '../checks';
import { refusal } from './refusal';

export const checksRefusals = {
  already_resolved: refusal(409, 'This discrepancy is already resolved.', 'Sai lệch này đã được xử lý.'),
  too_many_comments: refusal(
    409,
    `A discrepancy takes at most ${MAX_COMMENTS_OF_CASE} comments. Go on in the chat.`,
    `Mỗi sai lệch có tối đa ${MAX_COMMENTS_OF_CASE} bình luận. Hãy trao đổi tiếp qua trò chuyện.`,
  ),
};
