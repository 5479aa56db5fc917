import { Option } from '@commander-js/extra-typings';
import { PAYOUT_STATUSES } from '@merchant-payments/core';
import { KEY_OPTION, underKey } from '../once';
import { action, asAmount, asDay, datedListing, group, showList } from '../options';
import { figure, printResult, yesOrNo } from '../output';
import { branchOf, connect, notFoundMeans } from '../provider';

const list = datedListing('list payouts, with the account to pay')
  .addOption(new Option('--status <status>', 'with this status alone').choices(PAYOUT_STATUSES))
  .option('--overdue', 'those that are unpaid after their day')
  .action(({ unit, from, to, status, overdue, ...options }) =>
    showList(
      options,
      'GET /provider/settlements',
      { query: { unitId: unit, from, to, status, overdue: overdue && 'true' } },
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
        expected_on: (payout) => payout.expectedOn,
        overdue: (payout) => yesOrNo(payout.overdue),
      },
    ),
  );

const markPaid = action('mark-paid', 'record a transfer that was made outside any run, for one payout')
  .argument('<id>', 'the payout’s id')
  .requiredOption('--bank-ref <reference>', 'the transfer’s reference')
  .option('--amount <dong>', 'what the bank sent, which must be the amount due', asAmount)
  .option('--paid-on <day>', 'the day that it sent it (default: today)', asDay)
  .action(async (id, { bankRef, amount, paidOn, ...format }) => {
    const payout = await connect()
      .call('POST /provider/settlements/:id/paid', { params: { id }, body: { bankRef, amount, paidOn } })
      .catch(notFoundMeans(`No payout has the id ${id}.`));
    printResult(
      format,
      payout,
      `The payout of ${figure(payout.amountDue)} for ${payout.periodDate} is paid by ${bankRef}.`,
    );
  });

export const payouts = group('payouts', 'list payouts, and mark one paid by hand', list, markPaid);

const add = action('add', 'add an amount to a branch’s payout for today, or deduct one from it')
  .requiredOption('--mid <mid>', 'the branch’s merchant ID')
  .requiredOption('--amount <dong>', 'above zero pays the merchant more, below zero less', asAmount)
  .requiredOption('--reason <text>', 'why, as the merchant will read it')
  .option(...KEY_OPTION)
  .action(async ({ mid, amount, reason, key, ...format }) => {
    const provider = connect();
    const body = { branchId: (await branchOf(provider, mid)).id, amount, reason };
    const adjustment = await underKey(key, (headers) =>
      provider.call('POST /provider/adjustments', { headers, body }),
    );
    printResult(
      format,
      adjustment,
      `The payout of ${mid} for ${adjustment.periodDate} is adjusted by ${figure(amount)}.`,
    );
  });

export const adjustments = group(
  'adjustments',
  'pay a merchant more or less, for a reason that concerns no single payment',
  add,
);
