import { MAX_QUEUED_FILES } from '../recon-files';
import { refusal } from './refusal';

export const filesRefusals = {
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
  unreadable_file: refusal<{ problem: string; row?: number; column?: string }>(
    422,
    ({ problem, row, column }) =>
      `${row ? `Row ${row}${column ? `, column "${column}"` : ''}: ` : ''}${problem}`,
    ({ row }) => `Không đọc được tệp${row ? ` ở dòng ${row}` : ''}.`,
  ),
};
