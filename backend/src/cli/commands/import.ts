import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import { Argument, Option } from '@commander-js/extra-typings';
import { errorBody } from '@merchant-payments/core';
import { type BankFileResult, MAX_FILE_BYTES, OUTCOMES, type UploadReply } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { inCommandTerms, optionsOf, readingLines } from '../file-reading';
import { asDay, group } from '../options';
import { counted, figure, firstLines, printResult, Progress } from '../output';
import { connect } from '../provider';
import { importBranches } from './import-branches';
import { importTransfers } from './import-transfers';
import { bankMappingAction, mappingAction } from './mappings';

const fileArgument = new Argument('<file>', 'a CSV or XLSX file');
const useMapping = new Option(
  '--mapping <name>',
  'read it as this saved mapping says. Other options add to it',
);
const saveAs = new Option('--save-as <name>', 'if it can be read, save these options as a mapping');
const tryOnly = new Option('--dry-run', 'show how it would be read, and load nothing');

async function upload<Reply>(path: string, send: (file: Readable) => Promise<Reply>): Promise<Reply> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new OperatorError(`${path} is not a file.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new Refusal({
      ...errorBody('too_large'),
      message: `${path} is over ${MAX_FILE_BYTES / 2 ** 20} MB. Split it.`,
    });
  }
  const file = createReadStream(path);
  const progress = new Progress();
  const startedAtMs = Date.now();
  const ticker = setInterval(() => {
    const stage = file.readableEnded
      ? 'the server is reading it'
      : `${Math.floor((100 * file.bytesRead) / stats.size)}% sent`;
    progress.show(`${basename(path)}: ${stage} (${Math.round((Date.now() - startedAtMs) / 1000)} s)`);
  }, 200);
  return send(file)
    .catch(inCommandTerms)
    .finally(() => {
      clearInterval(ticker);
      progress.clear();
      file.destroy();
    });
}

async function keepMapping({ mapping }: UploadReply, name: string | undefined): Promise<string[]> {
  if (name === undefined) return [];
  const saved = await connect().call('PUT /provider/file-mappings/:name', {
    params: { name },
    body: mapping,
  });
  return [
    `The mapping ${saved.name} is saved. For the next file, --mapping ${saved.name} stands for: ${optionsOf(saved) || 'no options'}`,
  ];
}

const payments = mappingAction(
  'payments',
  'report the payments in a file. Loading a file again changes nothing',
)
  .addArgument(fileArgument)
  .addOption(useMapping)
  .addOption(saveAs)
  .addOption(tryOnly)
  .action(async (path, { json, saveAs, dryRun = false, ...given }) => {
    const query = { ...given, dryRun: String(dryRun) };
    const result = await upload(path, (file) =>
      connect().call('POST /provider/payment-files', { query }, file),
    );
    const errors = result.errors.map(({ row, code, message }) => `Row ${row}: ${message} (${code})`);
    const shownErrors = firstLines(errors, result.rejected);
    const outcomes = OUTCOMES.map((outcome) => `${figure(result[outcome])} ${outcome}`).join(', ');
    printResult(
      { json },
      result,
      `${basename(path)}: ${dryRun ? `nothing was loaded. A load would give ${outcomes}` : outcomes}`,
      ...readingLines(result),
      ...shownErrors,
      ...(shownErrors.length < result.rejected ? [`--json lists the first ${figure(errors.length)}.`] : []),
      ...(await keepMapping(result, saveAs)),
    );
    if (result.rejected > 0) process.exitCode = 1;
  });

function bankLines(result: BankFileResult): [first: string, ...last: string[]] {
  const rows = counted(result.rows, 'row');
  if (result.dryRun) {
    const { tried, known } = result.references;
    const advice =
      known < tried / 2
        ? ' Check that the right column is the reference, and that the payments are loaded.'
        : '';
    return [
      `${rows} can be read. Nothing was loaded.`,
      `Of the first ${figure(tried)} references, ${figure(known)} belong to a known payment.${advice}`,
    ];
  }
  const { from, to, mid, methods, listsRefunds, id, firstDay, lastDay } = result;
  // No refusal, since a bank may date its rows by the day on which it settled them.
  const isElsewhere = firstDay && lastDay && (lastDay < from || firstDay > to);
  const covers = `${mid ?? 'every MID'}, ${methods?.join(' and ') ?? 'every method'}, ${listsRefunds ? 'with' : 'without'} refunds`;
  return [
    `${rows} loaded for ${from} to ${to} (${covers}), as bank file ${id}`,
    'The check follows shortly. "merchant-payments discrepancies list" shows what it finds.',
    ...(isElsewhere
      ? [
          `None of its rows is dated on the days that it covers. If those days are wrong, the check will find false discrepancies. In that case run "bank-files withdraw ${id}" and load the file again.`,
        ]
      : []),
  ];
}

const bank = bankMappingAction('bank', 'load the bank’s settlement file, and state what it covers')
  .addArgument(fileArgument)
  .option('--from <day>', 'the first day that it covers. It is needed, except in a dry run', asDay)
  .option('--to <day>', 'the last day that it covers, if it has more than one', asDay)
  .addOption(useMapping)
  .addOption(saveAs)
  .addOption(tryOnly)
  .action(async (path, { json, saveAs, dryRun = false, from, to = from, refunds, ...given }) => {
    if (!from && !dryRun) throw new OperatorError('Say which days the file covers, with --from and --to.');
    const query = {
      ...given,
      from,
      to,
      refunds: refunds?.toString(),
      dryRun: String(dryRun),
      name: basename(path),
    };
    const result = await upload(path, (file) => connect().call('POST /provider/bank-files', { query }, file));
    const [first, ...last] = bankLines(result);
    printResult(
      { json },
      result,
      `${basename(path)}: ${first}`,
      ...readingLines(result),
      ...last,
      ...(await keepMapping(result, saveAs)),
    );
  });

export const importFile = group(
  'import',
  'load a file of payments, of the bank’s settlement, of a payout run’s results, or of branches',
  payments,
  bank,
  importTransfers,
  importBranches,
);
