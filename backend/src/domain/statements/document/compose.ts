import {
  ACTIVITY_TERMS,
  feesToInvoice,
  formatMoney,
  formatNumber,
  type Language,
  partsOfClosing,
  periodOfMonth,
  statesVat,
  withSignOf,
  writtenDay,
} from '@merchant-payments/core';
import type { StatementContents } from '@merchant-payments/core/api';
import { amountInWords } from './amount-in-words';
import { appendicesOf } from './appendices';
import { type Line, type StatementDocument, writtenTime } from './document';
import { DOCUMENT_TEXTS, type DocumentTexts } from './texts';

/** To be filled in by hand. */
const BLANK = '.'.repeat(40);

const line = (role: Line['role'], label: string, amount: number): Line => ({ role, label, amount });

function balanceLines(statement: StatementContents, t: DocumentTexts): Line[] {
  return [
    line('result', t.opening, statement.openingBalance),
    ...ACTIVITY_TERMS.map((term) => line('term', t.terms[term], withSignOf(term, statement[term]))),
    line('term', t.paid, 0 - statement.paid),
    line('result', t.closing, statement.closingBalance),
    ...partsOfClosing(statement).map(({ part, amount }) => line('memo', t.closingParts[part], amount)),
  ];
}

function vatLines(statement: StatementContents, t: DocumentTexts): Line[] {
  if (!statesVat(statement)) return [];
  const { feeTotal, restatedFees } = statement;
  const { fees, beforeVat, vat } = feesToInvoice(statement);
  const restated = [line('term', t.feesOfPayments, feeTotal), line('term', t.restatedFees, restatedFees)];
  return [
    ...(restatedFees === 0 ? [] : restated),
    line('result', t.allFees, fees),
    line('memo', t.beforeVat, beforeVat),
    line('memo', t.vat, vat),
  ];
}

function conclusionOf({ closingBalance, month }: StatementContents, language: Language): string[] {
  const t = DOCUMENT_TEXTS[language];
  const amount = Math.abs(closingBalance);
  const sentence = closingBalance === 0 ? t.settled : closingBalance > 0 ? t.owed : t.owing;
  return [
    sentence(writtenDay(periodOfMonth(month).to), formatMoney(amount, language)),
    t.inWords(amountInWords(amount, language)),
  ];
}

function notesOf(statement: StatementContents, language: Language): string[] {
  const t = DOCUMENT_TEXTS[language];
  const { discrepancyCount, discrepancyAmount, earlierPayoutsFrom, issuedAt, remarks } = statement;
  const last = remarks.at(-1);
  return [
    statesVat(statement) && t.vatScope,
    discrepancyCount > 0 &&
      t.openDiscrepancies(formatNumber(discrepancyCount, language), formatMoney(discrepancyAmount, language)),
    t.notAllChecked,
    earlierPayoutsFrom && t.earlierPayouts(writtenDay(earlierPayoutsFrom)),
    t.issued(writtenTime(issuedAt)),
    last && t.standing[last.kind](`${last.authorName} (${last.authorEmail})`, writtenTime(last.createdAt)),
  ].filter((note) => typeof note === 'string');
}

export function composeDocument(
  statement: StatementContents,
  language: Language,
  mostRows: number,
): StatementDocument {
  const t = DOCUMENT_TEXTS[language];
  const { month, reference, provider, unitName, taxCode, partOf, parts } = statement;
  const { from, to } = periodOfMonth(month);
  const extracts = partOf ? parts.map(({ name, mid }) => t.partOf(`${name} (${mid})`)) : [];
  return {
    language,
    issuedAt: new Date(statement.issuedAt),
    name: t.name,
    masthead: t.masthead,
    title: t.title,
    subtitles: [
      t.number(reference),
      t.period(writtenDay(month), writtenDay(from), writtenDay(to)),
      ...extracts,
    ],
    parties: [
      { role: t.provider, name: provider?.name ?? BLANK, taxCode: t.taxCode(provider?.taxCode ?? BLANK) },
      { role: t.unit, name: unitName, taxCode: t.taxCode(taxCode) },
    ],
    sums: [
      { title: t.balanceTitle, unit: t.currency, lines: balanceLines(statement, t) },
      { title: t.vatTitle, unit: t.currency, lines: vatLines(statement, t) },
    ].filter(({ lines }) => lines.length > 0),
    conclusion: conclusionOf(statement, language),
    notes: notesOf(statement, language),
    signatures: partOf ? [] : t.signatures.map((title) => ({ title, hint: t.signHere })),
    appendices: appendicesOf(statement, language, mostRows),
    footer: `${t.name} ${writtenDay(month)} · ${t.number(reference)}`,
  };
}
