import {
  ACTIVITY_TERMS,
  type ActivityTerms,
  formatMoney,
  formatNumber,
  type Language,
  periodOfMonth,
  sumMoney,
  sumOfTerms,
} from '@merchant-payments/core';
import type { StatementContents } from '@merchant-payments/core/api';
import { type Appendix, type TableColumn, type Value, writtenTime } from './document';
import { DOCUMENT_TEXTS, type DocumentTexts } from './texts';

interface Setting {
  statement: StatementContents;
  language: Language;
  t: DocumentTexts;
  branchName: (id: string | null) => string;
}

type Table = Omit<Appendix, 'title'>;
type Transfer = StatementContents['transfers'][number];
type Column<Item> = TableColumn & { cell: (item: Item) => Value };

const columnOf =
  (kind: TableColumn['kind']) =>
  <Item>(heading: string, width: number, cell: (item: Item) => Value): Column<Item> => ({
    heading,
    kind,
    width,
    cell,
  });
const [text, day, money] = [columnOf('text'), columnOf('day'), columnOf('money')];

/** A row of many short lines could be taller than a page. */
const runOn = (typed: string | null): string | null => typed && typed.replace(/\s+/g, ' ');

/** Each column of money gets its total. */
function table<Item>(
  t: DocumentTexts,
  name: keyof DocumentTexts['appendices'],
  items: Item[],
  columns: Column<Item>[],
): Table {
  const totalOf = ({ kind, cell }: Column<Item>): Value =>
    kind === 'money' ? sumMoney(items.map((item) => Number(cell(item)))) : null;
  const totals = columns.map(totalOf);
  return {
    name: t.appendices[name],
    columns,
    rows: items.map((item) => columns.map(({ cell }) => cell(item))),
    total: items.length > 1 && totals.some((total) => total !== null) ? totals.with(0, t.total) : undefined,
    note: items.length === 0 ? t.none : undefined,
  };
}

type Activity = ActivityTerms & { feeVat: number };

/** A sum cannot tell fees at 0% from fees that state no VAT, so it claims neither. */
function activityColumns({ statement, t }: Setting): Column<Activity>[] {
  const vat = money<Activity>(t.headings.feeVat, 17, ({ feeVat }) => feeVat || null);
  return ACTIVITY_TERMS.flatMap((term) => [
    money<Activity>(t.terms[term], 17, (figures) => figures[term]),
    ...(term === 'feeTotal' && statement.feeVat !== 0 ? [vat] : []),
  ]);
}

function branches(setting: Setting): Table {
  const { statement, language, t } = setting;
  const { parts, restatedVat } = statement;
  const note = restatedVat === 0 ? undefined : t.restatedVat(formatMoney(restatedVat, language));
  const whole = table(t, 'branches', parts, [
    text(t.headings.branch, 22, (part) => part.name),
    text(t.headings.mid, 17, (part) => part.mid),
    money(t.opening, 17, (part) => part.openingBalance),
    ...activityColumns(setting),
    money(t.headings.paid, 17, (part) => part.paid),
    money(t.closing, 17, (part) => part.closingBalance),
  ]);
  return { ...whole, note };
}

function days(setting: Setting): Table {
  const { statement, t } = setting;
  return table(t, 'days', statement.days, [
    day(t.headings.payoutDay, 13, (sums) => sums.day),
    ...activityColumns(setting),
    money(t.headings.earned, 17, (sums) => sumOfTerms(sums, ACTIVITY_TERMS)),
  ]);
}

function adjustments({ statement, t, branchName }: Setting): Table {
  return table(t, 'adjustments', statement.adjustmentItems, [
    day(t.headings.payoutDay, 13, (item) => item.day),
    text(t.headings.branch, 26, (item) => branchName(item.branchId)),
    text(t.headings.kind, 22, (item) => t.words.adjustmentKinds[item.kind]),
    text(t.headings.gatewayRef, 24, (item) => item.gatewayRef),
    text(t.headings.reason, 60, (item) => runOn(item.reason)),
    money(t.headings.amount, 16, (item) => item.amount),
  ]);
}

function transferNote({ statement, language, t }: Setting, transfer: Transfer): string {
  const { movement, returnReason, sentAmount } = transfer;
  return [
    t.movements[movement],
    runOn(returnReason),
    transfer.day < periodOfMonth(statement.month).from && t.learnedLate,
    sentAmount && t.sentOther(formatMoney(sentAmount, language)),
  ]
    .filter(Boolean)
    .join(' ');
}

function payeeColumns({ t, branchName }: Setting): Column<Transfer>[] {
  return [
    text(t.headings.branch, 22, (transfer) => branchName(transfer.branchId)),
    text(t.headings.account, 11, (transfer) => transfer.bankAccountMasked),
    text(t.headings.memo, 66, (transfer) => transfer.memo),
  ];
}

function transfers(setting: Setting): Table {
  const { statement, t } = setting;
  return table(
    t,
    'transfers',
    statement.transfers.filter(({ movement }) => movement !== 'in_transit'),
    [
      day(t.headings.day, 13, (transfer) => transfer.day),
      ...payeeColumns(setting),
      text(t.headings.bankRef, 24, (transfer) => transfer.bankRef),
      text(t.headings.note, 20, (transfer) => transferNote(setting, transfer)),
      money(t.headings.amount, 16, (transfer) => transfer.amount),
    ],
  );
}

function inTransit(setting: Setting): Table {
  const { statement, t } = setting;
  return table(
    t,
    'inTransit',
    statement.transfers.filter(({ movement }) => movement === 'in_transit'),
    [
      day(t.headings.orderedOn, 13, (transfer) => transfer.day),
      ...payeeColumns(setting),
      money(t.headings.amount, 16, (transfer) => transfer.amount),
    ],
  );
}

function discrepancies({ statement, language, t, branchName }: Setting): Table {
  const { discrepancies: listed, discrepancyCount, discrepancyAmount } = statement;
  const whole = table(t, 'discrepancies', listed, [
    day(t.headings.day, 13, (item) => item.day),
    text(t.headings.branch, 26, (item) => branchName(item.branchId)),
    text(t.headings.gatewayRef, 30, (item) => item.gatewayRef),
    text(t.headings.kind, 40, (item) => t.words.discrepancyCauses[item.cause]),
    money(t.headings.atStake, 16, (item) => item.amountAtStake),
  ]);
  if (listed.length === discrepancyCount) return whole;
  const note = t.largestListed(
    formatNumber(listed.length, language),
    formatNumber(discrepancyCount, language),
  );
  return { ...whole, total: whole.total?.with(-1, discrepancyAmount), note };
}

function remarks({ statement, t }: Setting): Table {
  return table(t, 'remarks', statement.remarks, [
    text(t.headings.time, 18, (remark) => writtenTime(remark.createdAt)),
    text(t.headings.by, 32, ({ authorName, authorEmail }) =>
      authorName ? `${authorName}\n${authorEmail}` : t.provider,
    ),
    text(t.headings.kind, 12, (remark) => t.remarkKinds[remark.kind]),
    text(t.headings.note, 90, (remark) => runOn(remark.note)),
  ]);
}

/** One with more than `mostRows` gives its total alone. */
export function appendicesOf(statement: StatementContents, language: Language, mostRows: number): Appendix[] {
  const t = DOCUMENT_TEXTS[language];
  const names = new Map<string | null, string>(statement.parts.map(({ branchId, name }) => [branchId, name]));
  const branchName = (id: string | null): string =>
    names.get(id) ?? (statement.partOf ? t.shareOfHeadOffice : t.headOffice);
  return [
    branches,
    days,
    adjustments,
    transfers,
    inTransit,
    discrepancies,
    ...(statement.remarks.length > 0 ? [remarks] : []),
  ]
    .map((make) => make({ statement, language, t, branchName }))
    .map((made) =>
      made.rows.length <= mostRows
        ? made
        : { ...made, rows: [], note: t.inWorkbook(formatNumber(made.rows.length, language)) },
    )
    .map((made, index) => ({ ...made, title: t.appendix(index + 1, made.name) }));
}
