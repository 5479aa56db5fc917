import { refusal } from './refusal';

export const statementsRefusals = {
  statement_confirmed: refusal(
    409,
    'This statement has been confirmed, so nothing more can be put on its record.',
    'Biên bản này đã được xác nhận nên không thể ghi thêm ý kiến.',
  ),
  statement_record_changed: refusal(
    409,
    'Somebody has just added to this statement’s record. Read it, then answer again.',
    'Vừa có người ghi thêm ý kiến vào biên bản này. Hãy đọc rồi trả lời lại.',
  ),
  statement_not_disputed: refusal(
    409,
    'Nobody has disputed this statement, so there is nothing to reply to.',
    'Biên bản này chưa có khiếu nại nào để trả lời.',
  ),
};
