import { chargedBackAmount, dayOf, sumMoney } from '@merchant-payments/core';
import type { Branch, TransactionDetail, Unit } from '@merchant-payments/core/api';
import { receiptTexts } from '@/constants/texts/receipt';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { formatNow } from '@/lib/format';
import { textsNow } from '@/lib/texts';

/** What the customer is given, on screen, on paper or in a message. The merchant's fee is no part of it. */
export interface Receipt {
  fileName: string;
  merchant: string;
  merchantLines: string[];
  heading: string;
  amount: string;
  status: string;
  facts: [label: string, value: string][];
  smallPrint: string;
}

/** What has changed for the customer since they paid. A refund that came back, or a chargeback that was won, has not. */
function laterFacts({
  amount,
  refundedAmount,
  corrections,
  refunds,
  chargebacks,
}: TransactionDetail): Receipt['facts'] {
  const t = textsNow(receiptTexts);
  const format = formatNow();
  const facts: Receipt['facts'] = [];
  const on = (instant: string): string => format.day(dayOf(instant));
  for (const { before, after, createdAt } of corrections)
    if (before.amount !== after.amount)
      facts.push([t.correctedOn(on(createdAt)), t.was(format.money(before.amount))]);
  for (const refund of [...refunds].reverse())
    if (refund.status === 'succeeded')
      facts.push([t.refundedOn(format.day(refund.date)), format.money(-refund.amount)]);
  for (const chargeback of chargebacks)
    if (chargeback.outcome !== 'won')
      facts.push([t.chargedBackOn(on(chargeback.createdAt)), format.money(-chargeback.amount)]);
  const chargedBack = chargedBackAmount(chargebacks);
  const paid = format.money(sumMoney([amount, -refundedAmount, -chargedBack]));
  if (refundedAmount + chargedBack > 0)
    facts.push([chargedBack > 0 ? t.paidInTheEnd : t.paidAfterRefunds, paid]);
  return facts;
}

export function receiptOf(payment: TransactionDetail, unit: Unit, branch: Branch | undefined): Receipt {
  const t = textsNow(receiptTexts);
  const terms = textsNow(termTexts);
  const labels = textsNow(transactionTexts);
  const format = formatNow();
  const facts: Receipt['facts'] = [
    [terms.time, format.dateTime(payment.createdAt)],
    [terms.orderId, payment.orderId],
    [terms.gatewayRef, payment.gatewayRef],
    [terms.method, terms.methods[payment.method]],
  ];
  if (payment.cardMasked) facts.push([labels.card, payment.cardMasked]);
  if (branch) facts.push([terms.mid, branch.mid]);
  facts.push(...laterFacts(payment));
  return {
    fileName: `receipt-${payment.gatewayRef.replace(/[^\w-]/g, '_')}`,
    merchant: unit.name,
    merchantLines: [...(branch ? [branch.name] : []), t.taxCode(unit.taxCode)],
    heading: t.heading,
    amount: format.money(payment.amount),
    status: terms.paymentStatuses[payment.status],
    facts,
    smallPrint: t.smallPrint,
  };
}

export function receiptText(receipt: Receipt): string {
  return [
    receipt.merchant,
    ...receipt.merchantLines,
    '',
    `${receipt.heading}: ${receipt.amount} (${receipt.status})`,
    ...receipt.facts.map((fact) => fact.join(': ')),
    '',
    receipt.smallPrint,
  ].join('\n');
}

function tag(name: string, text: string): string {
  return `<${name}>${text.replace(/[&<>]/g, (symbol) => `&#${symbol.charCodeAt(0)};`)}</${name}>`;
}

// Black on white and at most 72 mm wide, which suits a till's roll as well as A4.
const PAGE_STYLE = `
  body { max-width: 72mm; margin: 6mm auto; font: 10pt/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  h1, h2, h3, p { margin: 0 }
  h1 { font-size: 13pt }
  h2 { margin-top: 4mm; font-size: 10pt; text-transform: uppercase; letter-spacing: 0.05em }
  h3 { font-size: 18pt }
  table { width: 100%; margin: 3mm 0; padding: 2mm 0; border: dashed; border-width: 1px 0 }
  th { font-weight: normal; text-align: left; vertical-align: top; white-space: nowrap }
  td { text-align: right }`;

export function receiptHtml(receipt: Receipt): string {
  return [
    '<!doctype html><meta charset="utf-8">',
    tag('title', receipt.fileName),
    `<style>${PAGE_STYLE}</style>`,
    tag('h1', receipt.merchant),
    ...receipt.merchantLines.map((line) => tag('p', line)),
    tag('h2', receipt.heading),
    tag('h3', receipt.amount),
    tag('p', receipt.status),
    '<table>',
    ...receipt.facts.map(([label, value]) => `<tr>${tag('th', label)}${tag('td', value)}</tr>`),
    '</table>',
    tag('small', receipt.smallPrint),
  ].join('\n');
}
