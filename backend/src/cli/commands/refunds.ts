import { Option } from '@commander-js/extra-typings';
import { FINAL_REFUND_STATUSES, REFUND_STATUSES, vietnamTime } from '@merchant-payments/core';
import { action, datedListing, group, showList } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

const list = datedListing('list refunds')
  .addOption(new Option('--status <status>', 'with this status alone').choices(REFUND_STATUSES))
  .option('--stuck', 'those that the bank has left without an outcome for 15 minutes')
  .action(({ unit, from, to, status, stuck = false, ...options }) =>
    showList(
      options,
      'GET /provider/refunds',
      { query: { unitId: unit, from, to, status, stuck: String(stuck) } },
      {
        id: (refund) => refund.id,
        requested: (refund) => vietnamTime(refund.createdAt),
        mid: (refund) => refund.mid,
        gateway_ref: (refund) => refund.gatewayRef,
        amount: (refund) => refund.amount,
        status: (refund) => refund.status,
        attempts: (refund) => refund.attempts,
        bank_ref: (refund) => refund.bankRef,
        problem: (refund) => refund.failureReason ?? refund.lastProblem,
      },
    ),
  );

const outcome = action(
  'outcome',
  'record an outcome that was learned from the bank by other means. It is final',
)
  .argument('<id>', 'the refund’s id')
  .addOption(
    new Option('--status <status>', 'what the bank did').choices(FINAL_REFUND_STATUSES).makeOptionMandatory(),
  )
  .requiredOption('--note <text>', 'who at the bank said so, and when')
  .option('--bank-ref <reference>', 'the bank’s reference')
  .action(async (id, { status, note, bankRef, ...format }) => {
    const refund = await connect()
      .call('POST /provider/refunds/:id/outcome', { params: { id }, body: { status, note, bankRef } })
      .catch(notFoundMeans(`No refund has the id ${id}.`));
    printResult(
      format,
      refund,
      `The refund of ${figure(refund.amount)} for ${refund.gatewayRef} has ${refund.status}.`,
    );
  });

export const refunds = group('refunds', 'list refunds, and settle those that are stuck', list, outcome);

const reverse = action('reverse', 'ask the bank to give back a failed or cancelled payment')
  .argument('<reference>', 'the payment’s gateway reference')
  .action(async (gatewayRef, format) => {
    const reply = await connect()
      .call('POST /provider/payments/:gatewayRef/reversal', { params: { gatewayRef } })
      .catch(notFoundMeans(`No payment has the reference ${gatewayRef}.`));
    printResult(format, reply, `A reversal of ${gatewayRef} is ordered. The bank is asked until it accepts.`);
  });

export const payments = group('payments', 'reverse a payment', reverse);
