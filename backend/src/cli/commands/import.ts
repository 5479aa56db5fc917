import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import { errorBody, type Method, METHODS } from '@merchant-payments/core';
import { FILE_COLUMNS, MAX_FILE_BYTES, OUTCOMES, type UsedColumns } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { action, asDay, collect, group } from '../options';
import { figure, printResult, Progress } from '../output';
import { connect } from '../provider';
import { importTransfers } from './import-transfers';

const SHOWN_ERRORS = 20;

function fileCommand(name: string, description: string) {
  return action(name, description)
    .argument('<file>', 'a CSV or XLSX file')
    .option(
      '--column <name:heading>',
      `a column that goes by another heading, such as "reference:Số trace" (repeatable). Names: ${FILE_COLUMNS.join(', ')}`,
      collect,
    );
}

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
  return send(file).finally(() => {
    clearInterval(ticker);
    progress.clear();
    file.destroy();
  });
}

function columnsLine(columns: UsedColumns): string {
  return `Columns: ${Object.entries(columns)
    .map(([name, heading]) => `${name} = "${heading}"`)
    .join(', ')}`;
}

const payments = fileCommand(
  'payments',
  'report the payments in a file. Loading a file again changes nothing',
).action(async (path, options) => {
  const query = { column: options.column };
  const result = await upload(path, (file) =>
    connect().call('POST /provider/payment-files', { query }, file),
  );
  const errors = result.errors
    .slice(0, SHOWN_ERRORS)
    .map(({ row, code, message }) => `Row ${row}: ${message} (${code})`);
  const unshown = result.rejected - errors.length;
  printResult(
    options,
    result,
    `${basename(path)}: ${OUTCOMES.map((outcome) => `${figure(result[outcome])} ${outcome}`).join(', ')}`,
    columnsLine(result.columns),
    ...errors,
    ...(unshown > 0
      ? [`…and ${figure(unshown)} more. --json lists the first ${figure(result.errors.length)}.`]
      : []),
  );
  if (result.rejected > 0) process.exitCode = 1;
});

const bank = fileCommand('bank', 'load the bank’s settlement file, and state what it covers')
  .requiredOption('--from <day>', 'the first day that it covers', asDay)
  .requiredOption('--to <day>', 'the last day that it covers', asDay)
  .option('--mid <mid>', 'it covers this merchant ID alone')
  .option('--method <method>', `it covers this method alone (repeatable): ${METHODS.join(', ')}`, collect)
  .option('--refunds', 'it lists refunds too')
  .action(async (path, options) => {
    const { from, to, mid, column, method, refunds = false } = options;
    const query = {
      from,
      to,
      mid,
      column,
      method: method as Method[],
      refunds: String(refunds),
      name: basename(path),
    };
    const loaded = await upload(path, (file) => connect().call('POST /provider/bank-files', { query }, file));
    printResult(
      options,
      loaded,
      `${basename(path)}: ${figure(loaded.rows)} rows loaded for ${from} to ${to}, as bank file ${loaded.id}`,
      columnsLine(loaded.columns),
      'The check follows shortly. "merchant-payments discrepancies list" shows what it finds.',
    );
  });

export const importFile = group(
  'import',
  'load a file of payments, of the bank’s settlement, or of a payout run’s results',
  payments,
  bank,
  importTransfers,
);
