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
        status: (refund) => (refund.returnedAt ? 'returned' : refund.status),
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

const sentBack = action('return', 'record that the customer’s bank sent a succeeded refund back')
  .argument('<id>', 'the refund’s id')
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .action(async (id, { reason, ...format }) => {
    const refund = await connect()
      .call('POST /provider/refunds/:id/return', { params: { id }, body: { reason } })
      .catch(notFoundMeans(`No refund has the id ${id}.`));
    printResult(
      format,
      refund,
      `The refund of ${figure(refund.amount)} for ${refund.gatewayRef} is returned, and given back in the payout of ${refund.returnPayoutDate}.`,
    );
  });

export const refunds = group(
  'refunds',
  'list refunds, settle those that are stuck, and record those that came back',
  list,
  outcome,
  sentBack,
);
