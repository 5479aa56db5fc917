import { Option } from '@commander-js/extra-typings';
import {
  CORRECTED_STATUSES,
  METHODS,
  type PaymentFigures,
  STATUS_FILTERS,
  vietnamTime,
} from '@merchant-payments/core';
import type { CallReply, TimelineEntry } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { KEY_OPTION, underKey } from '../once';
import { action, asAmount, datedListing, group, showList } from '../options';
import { figure, printResult } from '../output';
import { connect, noSuchPayment, noSuchUnit, notFoundMeans } from '../provider';

const REFERENCE = ['<reference>', 'the payment’s gateway reference'] as const;

const list = datedListing('list the payments of a unit or a branch')
  .option('--mid <mid>', 'of this branch alone')
  .addOption(new Option('--status <status>', 'with this status alone').choices(STATUS_FILTERS))
  .addOption(new Option('--method <method>', 'of this method alone').choices(METHODS))
  .option('--search <text>', 'by any part of an order ID or reference, or by an amount')
  .action(({ unit, mid, from, to, status, method, search, ...options }) => {
    if (!unit && !mid)
      throw new OperatorError('Give --unit or --mid. "payments show" finds a reference in any unit.');
    return showList(
      options,
      'GET /provider/payments',
      { query: { unitId: unit, mid, from, to, status, method, q: search } },
      {
        gateway_ref: (payment) => payment.gatewayRef,
        time: (payment) => vietnamTime(payment.createdAt),
        mid: (payment) => payment.mid,
        order_id: (payment) => payment.orderId,
        method: (payment) => payment.method,
        status: (payment) => payment.status,
        amount: (payment) => payment.amount,
        fee: (payment) => payment.fee,
        refunded: (payment) => payment.refundedAmount,
        check: (payment) => payment.checkStatus,
      },
    ).catch(
      mid
        ? notFoundMeans(`No branch${unit ? ' of this unit' : ''} has the merchant ID ${mid}.`)
        : noSuchUnit(unit ?? ''),
    );
  });

function stepWords({ at, status, event, conflict, amount, difference, reason }: TimelineEntry): string {
  const what = event ?? (conflict ? `reported ${status}, which was not applied` : status);
  const money = amount ?? difference;
  return [vietnamTime(at), what, money ? figure(money) : '', reason].filter(Boolean).join('  ');
}

function describe(payment: CallReply<'GET /provider/payments/:gatewayRef'>): string[] {
  const { gatewayRef, orderId, mid, unitId, method, status, payoutDate, settlementId } = payment;
  const section = (heading: string, lines: string[]): string[] =>
    lines.length > 0 ? ['', heading, ...lines.map((line) => `  ${line.replace(/\s*\n\s*/g, ' ')}`)] : [];
  return [
    `${gatewayRef}: order ${orderId} at ${mid} of unit ${unitId}, by ${[method, payment.cardMasked].join(' ').trim()}`,
    `Status ${status}, amount ${figure(payment.amount)}, fee ${figure(payment.fee)}, net ${figure(payment.net)}`,
    `Refunded ${figure(payment.refundedAmount)}, refundable ${figure(payment.refundable)}, check ${payment.checkStatus}`,
    payoutDate ? `In the payout of ${payoutDate} (${settlementId})` : 'In no payout',
    ...section('Timeline', payment.timeline.map(stepWords)),
    ...section(
      'Refunds',
      payment.refunds.map(
        (one) => `${one.id}  ${one.returnedAt ? 'returned' : one.status}  ${figure(one.amount)}`,
      ),
    ),
    ...section(
      'Chargebacks',
      payment.chargebacks.map((one) => `${one.id}  ${one.status}  ${figure(one.amount)}`),
    ),
    ...section(
      'Discrepancies',
      payment.discrepancies.map((one) => `${one.id}  ${one.resolved ? 'resolved' : 'open'}  ${one.cause}`),
    ),
  ];
}

const show = action('show', 'show a payment and all that has happened to it')
  .argument(...REFERENCE)
  .action(async (gatewayRef, format) => {
    const payment = await connect()
      .call('GET /provider/payments/:gatewayRef', { params: { gatewayRef } })
      .catch(noSuchPayment(gatewayRef));
    printResult(format, payment, ...describe(payment));
  });

const figuresOf = ({ status, amount, fee }: PaymentFigures): string =>
  `${status}, ${figure(amount)} with a fee of ${figure(fee)}`;

const correct = action(
  'correct',
  'restate a payment on its own day, and book the difference in today’s payout',
)
  .argument(...REFERENCE)
  .option('--amount <dong>', 'what was really paid', asAmount)
  .addOption(
    new Option('--status <status>', 'success if the bank settled it, cancelled if it never did').choices(
      CORRECTED_STATUSES,
    ),
  )
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .option(...KEY_OPTION)
  .action(async (gatewayRef, { amount, status, reason, key, ...format }) => {
    const provider = connect();
    const correction = await underKey(key, (headers) =>
      provider.call('POST /provider/payments/:gatewayRef/corrections', {
        params: { gatewayRef },
        headers,
        body: { amount, status, reason },
      }),
    ).catch(noSuchPayment(gatewayRef));
    const { before, after, difference, payoutDate } = correction;
    printResult(
      format,
      correction,
      `${gatewayRef} was ${figuresOf(before)}. It is now ${figuresOf(after)}.`,
      payoutDate
        ? `The payout of ${payoutDate} changes by ${figure(difference)}.`
        : 'It is from before the unit’s first payout day, so only the reports change.',
    );
  });

const reverse = action('reverse', 'ask the bank to give back a failed or cancelled payment')
  .argument(...REFERENCE)
  .action(async (gatewayRef, format) => {
    const reply = await connect()
      .call('POST /provider/payments/:gatewayRef/reversal', { params: { gatewayRef } })
      .catch(noSuchPayment(gatewayRef));
    printResult(format, reply, `A reversal of ${gatewayRef} is ordered. The bank is asked until it accepts.`);
  });

export const payments = group(
  'payments',
  'list, look up, correct and reverse payments',
  list,
  show,
  correct,
  reverse,
);
