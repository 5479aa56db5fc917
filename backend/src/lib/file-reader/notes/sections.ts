import type { BankRowKind, ReportedStatus } from '@merchant-payments/core';
import { anyOf, plainWords } from '../language/spelling';
import { DOUBTFUL_WORD, TITLE_WORDS, WORDS } from '../language/vocabulary';
import { Words } from '../language/words';

const [TYPES, STATUSES] = [new Words('type'), new Words('status')];
const TITLE_WORD = anyOf(TITLE_WORDS, 'g');
const PAYMENT_WORD = anyOf(WORDS.type.payment ?? []);
const NUMBERING = /^ *(?:[ivx]{1,3}|[a-e]|\d\d?) /;
const PERIOD = / (?:(?:tu )?ngay|thang|from|for|\d+)(?: .*)?$/;
const SUCCESSFUL = /^successful | thanh cong$/;

/** What a title says of every row under it that does not say it itself. */
export interface Section {
  type?: BankRowKind | 'fee';
  status?: ReportedStatus;
}

/**
 * "Danh sách giao dịch hoàn tiền" and a sheet named "Failed" say what their rows are. A title has to say that and
 * no more, since "Refunds are shown with a minus" does not. Undefined where it says nothing.
 */
export function sectionOf(title: string): Section | undefined {
  const words = plainWords(title).replace(TITLE_WORD, '').replace(NUMBERING, '').replace(PERIOD, '').trim();
  if (DOUBTFUL_WORD.test(words)) return undefined;
  const status = STATUSES.valueOf(words);
  const type = TYPES.valueOf(status ? words : words.replace(SUCCESSFUL, ''));
  const section: Section = {
    ...((type === 'refund' || type === 'chargeback' || type === 'fee') && { type }),
    ...((status === 'failed' || status === 'pending') && { status }),
  };
  if (section.type || section.status) return section;
  // A title about payments is often set above refunds too, so it only ends the section before it.
  return status === 'success' || PAYMENT_WORD.test(words) ? {} : undefined;
}
