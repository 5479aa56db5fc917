import { open, rm } from 'node:fs/promises';
import { sumMoney, vietnamTime } from '@merchant-payments/core';
import type { PayoutRun } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { KEY_OPTION, underKey } from '../once';
import { action, group, showList, tabulating } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans, type Provider } from '../provider';
import { noSuchUnit } from './units';

function runLines({ id, transfers, withoutAccount }: PayoutRun): string[] {
  const total = sumMoney(transfers.map(({ amount }) => amount));
  const incomplete = transfers.filter(({ bankName, accountHolder }) => !bankName || !accountHolder).length;
  return [
    transfers.length === 0
      ? 'No transfer was made: nothing that can be paid is due and in no transfer yet.'
      : `Run ${id}: ${figure(transfers.length)} transfers, ${figure(total)} ₫.\n` +
        `Take its file for the bank with: payout-runs file ${id} --out FILE`,
    incomplete > 0 &&
      `${figure(incomplete)} have no bank or holder. Fill those in the file, and for later runs with "branches set-account".`,
    ...withoutAccount.map(
      ({ unitName, periodDate, amountDue }) =>
        `Not paid: ${figure(amountDue)} to ${unitName} for ${periodDate}. It has no head office: see "branches make-head-office".`,
    ),
  ].filter((line) => line !== false);
}

const start = action(
  'start',
  'make one transfer for each payee, of the payouts that are due and in no transfer',
)
  .option('--unit <id>', 'of this unit alone')
  .option(...KEY_OPTION)
  .action(async ({ unit, key, ...format }) => {
    const provider = connect();
    const run = await underKey(key, (headers) =>
      provider.call('POST /provider/payout-runs', { headers, body: { unitId: unit } }),
    ).catch(noSuchUnit(unit ?? ''));
    printResult(format, run, ...runLines(run));
    if (run.withoutAccount.length > 0) process.exitCode = 1;
  });

/** The place is claimed first, since the server hands the file out only once. */
async function saveBankFile(provider: Provider, id: string, path: string, again: boolean): Promise<void> {
  const file = await open(path, 'wx', 0o600).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EEXIST' ? `${path} exists. Choose a new name.` : `${path} cannot be written.`,
    );
  });
  try {
    const csv = await provider.download('POST /provider/payout-runs/:id/file', {
      params: { id },
      body: { again },
    });
    await file.writeFile(csv);
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}

const file = action('file', 'save a run’s transfers that are in transit, as CSV for the bank')
  .argument('<id>', 'the run’s id')
  .requiredOption('--out <file>', 'where to save it')
  .option('--again', 'it was handed out before, and the bank does not have it')
  .action(async (id, { out, again = false, ...format }) => {
    await saveBankFile(connect(), id, out, again).catch(notFoundMeans(`No payout run has the id ${id}.`));
    printResult(
      format,
      { file: out },
      `Saved ${out}. Send it to the bank once, and load the results with "import transfers".`,
    );
  });

const list = tabulating('list payout runs').action((options) =>
  showList(
    options,
    'GET /provider/payout-runs',
    { query: {} },
    {
      id: (run) => run.id,
      started: (run) => vietnamTime(run.createdAt),
      file_taken: (run) => run.fileTakenAt && vietnamTime(run.fileTakenAt),
      amount: (run) => run.amount,
      in_transit: (run) => run.counts.in_transit,
      paid: (run) => run.counts.paid,
      returned: (run) => run.counts.returned,
    },
  ),
);

export const payoutRuns = group(
  'payout-runs',
  'pay what is due: start a run, and take its file for the bank',
  start,
  file,
  list,
);
