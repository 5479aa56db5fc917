import { randomUUID } from 'node:crypto';
import { Command, Option } from '@commander-js/extra-typings';
import { PAYOUT_STATUSES } from '@merchant-payments/core';
import { OperatorError } from '@/lib/config';
import { action, asAmount, datedListing, group, showList } from '../options';
import { figure, printResult, yesOrNo } from '../output';
import { branchOf, connect, notFoundMeans } from '../provider';

const list = datedListing('list payouts, with the account to pay')
  .addOption(new Option('--status <status>', 'with this status alone').choices(PAYOUT_STATUSES))
  .action(({ unit, from, to, status, ...options }) =>
    showList(
      options,
      'GET /provider/settlements',
      { query: { unitId: unit, from, to, status } },
      {
        id: (payout) => payout.id,
        day: (payout) => payout.periodDate,
        unit: (payout) => payout.unitName,
        mid: (payout) => payout.mid,
        amount_due: (payout) => payout.amountDue,
        status: (payout) => payout.status,
        final: (payout) => yesOrNo(payout.final),
        bank_account: (payout) => payout.bankAccount,
        bank_ref: (payout) => payout.bankRef,
      },
    ),
  );

const due = new Command('due')
  .description('print every final payout that is still to be paid, as CSV')
  .option('--unit <id>', 'of this unit alone')
  .action(async ({ unit }) => {
    const csv = (await connect().call('GET /provider/settlements/due.csv', {
      query: { unitId: unit },
    })) as string;
    process.stdout.write(csv);
    const hasRows = csv.trim().includes('\n');
    if (!hasRows)
      console.error(
        'Nothing is due. A past day that is not final closes at 00:30, or with "jobs run close-day".',
      );
  });

const markPaid = action('mark-paid', 'record the bank transfer that paid a payout')
  .argument('<id>', 'the payout’s id')
  .requiredOption('--bank-ref <reference>', 'the transfer’s reference')
  .action(async (id, { bankRef, ...format }) => {
    const payout = await connect()
      .call('POST /provider/settlements/:id/paid', { params: { id }, body: { bankRef } })
      .catch(notFoundMeans(`No payout has the id ${id}.`));
    printResult(
      format,
      payout,
      `The payout of ${figure(payout.amountDue)} for ${payout.periodDate} is paid by ${bankRef}.`,
    );
  });

export const payouts = group('payouts', 'list payouts and mark them paid', list, due, markPaid);

const add = action('add', 'put a signed amount in a branch’s payout for today')
  .requiredOption('--mid <mid>', 'the branch’s merchant ID')
  .requiredOption('--amount <dong>', 'above zero pays the merchant more, below zero less', asAmount)
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .option('--key <key>', 'any text, such as a ticket number: the same key never adjusts twice')
  .action(async ({ mid, amount, reason, key = randomUUID(), ...format }) => {
    const provider = connect();
    const body = { branchId: (await branchOf(provider, mid)).id, amount, reason };
    const headers = { 'idempotency-key': encodeURIComponent(key) };
    const adjustment = await provider
      .call('POST /provider/adjustments', { headers, body })
      .catch((error: Error) => {
        const mayHaveWorked = !('status' in error) || Number(error.status) >= 500;
        throw mayHaveWorked
          ? new OperatorError(
              `${error.message}\nIt may have been stored. To try again safely, add --key ${key}`,
            )
          : error;
      });
    printResult(
      format,
      adjustment,
      `The payout of ${mid} for ${adjustment.periodDate} is adjusted by ${figure(amount)}.`,
    );
  });

export const adjustments = group('adjustments', 'correct a mistake in what a merchant is paid', add);
