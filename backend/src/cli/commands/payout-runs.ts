import { open, rm } from 'node:fs/promises';
import { sumMoney, vietnamTime } from '@merchant-payments/core';
import type { PayoutRun } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { KEY_OPTION, underKey } from '../once';
import { action, group, showList, tabulating } from '../options';
import { counted, figure, printResult } from '../output';
import { connect, noSuchUnit, notFoundMeans, type Provider, reworded } from '../provider';

function runLines({ id, transfers, withoutAccount }: PayoutRun): string[] {
  const total = sumMoney(transfers.map(({ amount }) => amount));
  const incomplete = transfers.filter(({ bankName, accountHolder }) => !bankName || !accountHolder).length;
  return [
    transfers.length === 0
      ? 'No transfer was made: no payout that can be paid is waiting for one.'
      : `Run ${id}: ${counted(transfers.length, 'transfer')}, ${figure(total)} ₫.\n` +
        `Take its file for the bank with: payout-runs file ${id} --out FILE`,
    incomplete > 0 &&
      `The bank or holder is missing for ${counted(incomplete, 'transfer')}. Add it to the file in a text editor, since a spreadsheet drops leading zeros. "branches set-account" records it for later runs.`,
    ...withoutAccount.map(
      ({ unitName, periodDate, amountDue }) =>
        `Not paid: ${figure(amountDue)} to ${unitName} for ${periodDate}. It has no head office: see "branches make-head-office".`,
    ),
  ].filter((line) => line !== false);
}

const start = action(
  'start',
  'make one transfer for each payee, from the payouts that are due and not yet in a transfer',
)
  .option('--unit <id>', 'of this unit alone')
  .option(...KEY_OPTION)
  .action(async ({ unit, key, ...format }) => {
    const provider = connect();
    const starting = underKey(key, (headers) =>
      provider.call('POST /provider/payout-runs', { headers, body: { unitId: unit } }),
    );
    const run = await (unit ? starting.catch(noSuchUnit(unit)) : starting);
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
    await saveBankFile(connect(), id, out, again)
      .catch(notFoundMeans(`No payout run has the id ${id}.`))
      .catch(reworded('file_already_taken', ({ message }) => `${message} To do so, add --again.`));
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
