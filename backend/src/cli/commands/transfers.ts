import { Option } from '@commander-js/extra-typings';
import { TRANSFER_STATUSES } from '@merchant-payments/core';
import { action, asAmount, asDay, datedListing, group, showList } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

const noSuchTransfer = (id: string) =>
  notFoundMeans(`No transfer has the id ${id}. "transfers list" shows them.`);

const list = datedListing('list bank transfers, by the day that they arrived or were ordered')
  .addOption(new Option('--status <status>', 'with this status alone').choices(TRANSFER_STATUSES))
  .option('--run <id>', 'of this payout run alone')
  .option('--find <text>', 'by any part of a reference or memo, or by an amount')
  .action(({ unit, from, to, status, run, find, ...options }) =>
    showList(
      options,
      'GET /provider/transfers',
      { query: { unitId: unit, from, to, status, runId: run, q: find } },
      {
        id: (transfer) => transfer.id,
        day: (transfer) => transfer.day,
        unit: (transfer) => transfer.unitName,
        amount: (transfer) => transfer.amount,
        status: (transfer) => transfer.status,
        account: (transfer) => transfer.bankAccount,
        memo: (transfer) => transfer.memo,
        bank_ref: (transfer) => transfer.bankRef,
      },
    ),
  );

const paid = action('paid', 'record that the bank made a transfer')
  .argument('<id>', 'the transfer’s id')
  .requiredOption('--bank-ref <reference>', 'the bank’s reference')
  .requiredOption('--amount <dong>', 'what the bank sent', asAmount)
  .requiredOption('--paid-on <day>', 'the day that it sent it', asDay)
  .action(async (id, { bankRef, amount, paidOn, ...format }) => {
    const transfer = await connect()
      .call('POST /provider/transfers/:id/paid', { params: { id }, body: { bankRef, amount, paidOn } })
      .catch(noSuchTransfer(id));
    const since = transfer.status === 'returned' ? ' It has since been returned.' : '';
    printResult(
      format,
      transfer,
      `${figure(amount)} was paid to ${transfer.unitName} by ${transfer.bankRef}.${since}`,
    );
  });

const returned = action('returned', 'record that a transfer failed, came back, or will not be sent')
  .argument('<id>', 'the transfer’s id')
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .action(async (id, { reason, ...format }) => {
    const transfer = await connect()
      .call('POST /provider/transfers/:id/returned', { params: { id }, body: { reason } })
      .catch(noSuchTransfer(id));
    printResult(
      format,
      transfer,
      `The transfer of ${figure(transfer.amount)} to ${transfer.unitName} is returned.`,
      'The next run takes its payouts. If the account was wrong, change that first.',
    );
  });

const correctReference = action('correct-reference', 'put a mistyped bank reference right, on record')
  .argument('<id>', 'the transfer’s id')
  .requiredOption('--bank-ref <reference>', 'the right reference')
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .action(async (id, { bankRef, reason, ...format }) => {
    const transfer = await connect()
      .call('POST /provider/transfers/:id/reference', { params: { id }, body: { bankRef, reason } })
      .catch(noSuchTransfer(id));
    printResult(
      format,
      transfer,
      `The transfer of ${figure(transfer.amount)} now has the reference ${bankRef}.`,
    );
  });

const correctPaidOn = action('correct-paid-on', 'put the day on which a transfer was paid right, on record')
  .argument('<id>', 'the transfer’s id')
  .requiredOption('--paid-on <day>', 'the right day', asDay)
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .action(async (id, { paidOn, reason, ...format }) => {
    const transfer = await connect()
      .call('POST /provider/transfers/:id/paid-on', { params: { id }, body: { paidOn, reason } })
      .catch(noSuchTransfer(id));
    printResult(
      format,
      transfer,
      `The transfer of ${figure(transfer.amount)} is now on record as paid on ${paidOn}.`,
    );
  });

export const transfers = group(
  'transfers',
  'list bank transfers, and record what became of one',
  list,
  paid,
  returned,
  correctReference,
  correctPaidOn,
);
