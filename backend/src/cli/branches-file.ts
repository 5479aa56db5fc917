import { type Day, type Method, METHODS } from '@merchant-payments/core';
import { type DateOrder, type PricedBranch, pricedBranch } from '@merchant-payments/core/api';
import { Refusal } from '@/lib/errors';
import { textOf, wordKey } from '@/lib/file-reader/cells';
import { quoted, unreadable } from '@/lib/file-reader/problems';
import { readSmallTable, type SmallRow } from '@/lib/file-reader/small-table';
import { ALL_METHODS, BRANCH_HEADINGS, type BranchColumn, flagOf, methodOf } from './branches-words';
import { firstLines } from './output';

type Row = SmallRow<BranchColumn>;
type Price = PricedBranch['prices'][number];

/** Where each field of the call comes from, for naming a value that it refuses. */
const COLUMN_OF_FIELD: Record<string, BranchColumn> = {
  ...{
    mid: 'mid',
    name: 'name',
    bankAccount: 'bank_account',
    bankName: 'bank',
    accountHolder: 'account_holder',
  },
  ...{ ratePermille: 'rate', fixedFee: 'fixed_fee', vatPercent: 'vat', validFrom: 'valid_from' },
};

interface BranchesReading {
  dates?: DateOrder | undefined;
  /** For prices that give no day. */
  from?: Day | undefined;
}

export interface ListedBranch {
  /** Its first row. */
  row: number;
  branch: PricedBranch;
  statesVat: boolean;
}

/** A row for each branch and price. Any doubt about a row refuses the whole file. */
export async function readBranches(path: string, { dates, from }: BranchesReading): Promise<ListedBranch[]> {
  const table = await readSmallTable(
    path,
    BRANCH_HEADINGS,
    ['mid', 'name', 'bank_account', 'rate', 'fixed_fee'],
    dates,
  );
  const byMid = new Map<string, [Row, ...Row[]]>();
  const refusals: Refusal[] = [];
  // So that a file of 2,000 branches is put right in one go.
  const noting = <Result>(read: () => Result): Result[] => {
    try {
      return [read()];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
      return [];
    }
  };
  for (const row of table.filter(isEntry)) {
    requireNothingPassedOver(row, from);
    for (const mid of noting(() => midIn(row))) {
      const earlier = byMid.get(mid);
      if (earlier) earlier.push(row);
      else byMid.set(mid, [row]);
    }
  }
  const listed = [...byMid.values()].flatMap((rows) =>
    noting(() => ({ row: rows[0].number, branch: branchOf(rows, from), statesVat: rows[0].has('vat') })),
  );
  const [first] = refusals;
  if (first) {
    const problems = new Set(refusals.map(({ message }) => message));
    throw new Refusal({ ...first.body, message: firstLines([...problems]).join('\n') });
  }
  if (listed.length === 0) throw unreadable('The file has no branches under its header.');
  return listed;
}

function midIn(row: Row): string {
  return (
    row.code('mid') ||
    row.refuse('mid', 'The merchant ID is empty. Write it on every row, with no merged cells.')
  );
}

const TOTAL = /^(?:(?:grand|sub)?total|tong|cong)/;

/** Not a note, a total, a signature or the header again: it has a figure for an account, a rate or a merchant ID. */
function isEntry(row: Row): boolean {
  const isMid = pricedBranch.shape.mid.safeParse(row.text('mid')).success && /\d/.test(row.text('mid'));
  if (isMid || /\d{6}/.test(row.text('bank_account').replace(/[\s.,-]/g, ''))) return true;
  return (
    /^\d[\d.,\s%‰]*$/.test(row.text('rate')) && !row.cells.some((cell) => TOTAL.test(wordKey(textOf(cell))))
  );
}

/** What a value of each column looks like that would change a price, were its heading understood. */
const LOOKS_LIKE = {
  method: (text: string) => methodOf(text) !== undefined,
  vat: (text: string) => /^[\d.,]+\s*%$/.test(text),
  valid_from: (text: string) => /^\d{1,4}([/.-])\d\d?\1\d{1,4}$/.test(text),
} satisfies Partial<Record<BranchColumn, unknown>>;

function requireNothingPassedOver(row: Row, from: Day | undefined): void {
  const others = row.cells.map(textOf);
  for (const column of Object.keys(BRANCH_HEADINGS) as BranchColumn[])
    if (row.text(column)) others.splice(others.indexOf(row.text(column)), 1);
  for (const [column, looksLike] of Object.entries(LOOKS_LIKE)) {
    const value = others.find(looksLike);
    if (!value || row.has(column as BranchColumn) || (column === 'valid_from' && from)) continue;
    const remedy = `Head that column "${column}" if it is that, or else remove it.`;
    throw unreadable(`${quoted(value)} is under a heading that is not understood. ${remedy}`, {
      row: row.number,
    });
  }
}

function branchOf(rows: [Row, ...Row[]], from: Day | undefined): PricedBranch {
  const [first] = rows;
  const said = (
    column: BranchColumn,
    read = (row: Row): string => oneLine(row.text(column)),
  ): string | undefined => {
    const [stating, ...others] = rows.filter((row) => row.text(column));
    const differing = stating && others.find((row) => wordKey(read(row)) !== wordKey(read(stating)));
    differing?.refuse(column, `Row ${stating?.number} has another for the same merchant ID.`);
    return stating && read(stating);
  };
  const branch = checked(first, {
    mid: first.code('mid'),
    name: said('name') ?? first.refuseValue('name', 'a name'),
    isHeadOffice: said('head_office', headOfficeIn) === 'yes',
    bankAccount: said('bank_account', accountIn) ?? first.refuseValue('bank_account', 'an account'),
    bankName: said('bank'),
    accountHolder: said('account_holder'),
    prices: [],
  });
  const priced = rows
    .filter((row) => row.text('rate') || row.text('fixed_fee'))
    .map((row) => ({ row, method: methodIn(row) }));
  const pricesOf = (row: Row, methods: readonly Method[]): Price[] =>
    checked(row, { ...branch, prices: methods.map((method) => priceIn(row, method, from)) }).prices;
  const own = priced.flatMap(({ row, method }) => (method === ALL_METHODS ? [] : pricesOf(row, [method])));
  // A price for all methods leaves out those that have one of their own from the same day.
  const general = priced
    .flatMap(({ row, method }) => (method === ALL_METHODS ? pricesOf(row, METHODS) : []))
    .filter(
      (price) =>
        !own.some(({ method, validFrom }) => method === price.method && validFrom === price.validFrom),
    );
  return { ...branch, prices: [...general, ...own] };
}

function checked(row: Row, branch: PricedBranch): PricedBranch {
  const { data, error } = pricedBranch.safeParse(branch);
  if (data) return data;
  const [issue] = error.issues;
  const column = COLUMN_OF_FIELD[String(issue?.path.at(-1))] ?? 'mid';
  return row.refuse(column, `${column === 'rate' ? 'In ‰, it' : 'It'} ${issue?.message}.`);
}

const oneLine = (text: string): string => text.normalize().replace(/\s+/g, ' ');

function headOfficeIn(row: Row): string {
  return flagOf(row.text('head_office')) ?? row.refuseValue('head_office', 'yes or no');
}

/** Money goes to it, so a number that may have lost its leading zeros is not taken on trust. */
function accountIn(row: Row): string {
  const cell = row.cell('bank_account');
  if (typeof cell === 'object' && cell.paddedDigits === 0)
    row.refuse(
      'bank_account',
      'It is stored as a number, which drops leading zeros. Format the column as text, and type it again.',
    );
  const account = row.code('bank_account').replace(/\s/g, '');
  return /^[a-z\d]+$/i.test(account)
    ? account
    : row.refuseValue('bank_account', 'an account of letters and digits');
}

function methodIn(row: Row): Method | typeof ALL_METHODS {
  if (!row.has('method')) return ALL_METHODS;
  // An empty cell may lie under a merged one.
  if (!row.text('method'))
    row.refuse('method', 'The method is empty. Write "all" if the price is for every method.');
  return methodOf(row.text('method')) ?? row.refuseValue('method', `one of ${METHODS.join(', ')} or all`);
}

function priceIn(row: Row, method: Method, from: Day | undefined): Price {
  return {
    method,
    ratePermille: rateIn(row),
    fixedFee: row.text('fixed_fee') ? row.amount('fixed_fee') : 0,
    vatPercent: row.text('vat') ? vatIn(row) : null,
    validFrom: row.text('valid_from') ? row.day('valid_from') : from,
  };
}

/** No rate has thousands, so a comma is a decimal mark. */
function proportionIn(row: Row, column: 'rate' | 'vat'): { value: number; sign: string | undefined } {
  const [, digits, sign] = /^(\d+(?:[.,]\d+)?)\s*([%‰])?$/.exec(row.text(column)) ?? [];
  return digits
    ? { value: Number(digits.replace(',', '.')), sign }
    : row.refuseValue(column, 'a rate such as 1.65%');
}

/** A price that is ten times too high or low cannot be taken back once it has priced a payment, so no unit is assumed. */
function rateIn(row: Row): number {
  if (!row.text('rate')) row.refuse('rate', 'The rate is empty. Write 0% where there is only a fixed fee.');
  const { value, sign = signInHeading(row) } = proportionIn(row, 'rate');
  if (!sign) row.refuse('rate', `${value} could be % or ‰. Write the sign in the heading or in each cell.`);
  return sign === '‰' ? value : Number((value * 10).toPrecision(12));
}

function signInHeading(row: Row): string | undefined {
  const heading = row.placeOf('rate').column ?? '';
  if (heading.includes('‰') || /permille|phannghin/.test(wordKey(heading))) return '‰';
  return heading.includes('%') || /percent|phantram/.test(wordKey(heading)) ? '%' : undefined;
}

function vatIn(row: Row): number {
  const { value, sign } = proportionIn(row, 'vat');
  const isFraction = !sign && value > 0 && value < 1;
  return sign === '‰' || isFraction ? row.refuseValue('vat', 'a percent such as 10%') : value;
}
