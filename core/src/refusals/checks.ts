import { MAX_COMMENTS_OF_CASE } from '../checks';
import { MAX_QUEUED_FILES } from '../recon-files';
import { refusal } from './refusal';

export const checksRefusals = {
  too_many_queued_files: refusal(
    429,
    `${MAX_QUEUED_FILES} files are already queued. Request this one when one of them is ready.`,
    `Đã có ${MAX_QUEUED_FILES} tệp đang chờ tạo. Hãy yêu cầu lại khi có tệp hoàn tất.`,
  ),
  file_expired: refusal(
    410,
    'This file has expired. Request it again.',
    'Tệp này đã hết hạn. Hãy yêu cầu lại.',
  ),
  already_resolved: refusal(409, 'This discrepancy is already resolved.', 'Sai lệch này đã được xử lý.'),
  too_many_comments: refusal(
    409,
    `A discrepancy takes at most ${MAX_COMMENTS_OF_CASE} comments. Go on in the chat.`,
    `Mỗi sai lệch có tối đa ${MAX_COMMENTS_OF_CASE} bình luận. Hãy trao đổi tiếp qua trò chuyện.`,
  ),
  unreadable_file: refusal<{ problem: string; row?: number; column?: string }>(
    422,
    ({ problem, row, column }) =>
      `${row ? `Row ${row}${column ? `, column "${column}"` : ''}: ` : ''}${problem}`,
    ({ row }) => `Không đọc được tệp${row ? ` ở dòng ${row}` : ''}.`,
  ),
};
