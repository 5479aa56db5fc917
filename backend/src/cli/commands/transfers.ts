import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { OperatorError } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { SCIENTIFIC } from '@/lib/tables/read/table-row';
import { action } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

interface Transfer {
  row: number;
  payoutId: string;
  bankRef: string;
}

/** The rows that have a reference. The others are still to be paid. */
async function readTransfers(path: string): Promise<Transfer[]> {
  const text = await readFile(path, 'utf8').catch(() => {
    throw new OperatorError(`${path} cannot be read.`);
  });
  const { data, meta } = Papa.parse<Partial<Record<string, string>>>(text.trimEnd(), { header: true });
  const missing = ['payout_id', 'bank_ref'].find((column) => !meta.fields?.includes(column));
  if (missing) throw new OperatorError(`${path} must be a CSV file with the column ${missing}.`);
  const transfers = data
    .map((cells, index) => ({
      row: index + 2,
      payoutId: cells.payout_id?.trim() ?? '',
      bankRef: cells.bank_ref?.trim() ?? '',
    }))
    .filter(({ bankRef }) => bankRef);
  const rounded = transfers.find(({ bankRef }) => SCIENTIFIC.test(bankRef));
  if (rounded) {
    throw new OperatorError(
      `Row ${rounded.row}: a spreadsheet has turned bank_ref into ${rounded.bankRef}. Format the column as text, and fill it again.`,
    );
  }
  return transfers;
}

export const transfers = action('transfers', 'mark many payouts paid. Loading a file again changes nothing')
  .argument('<file>', 'the CSV of "payouts due", with a bank_ref column added')
  .action(async (path, format) => {
    const provider = connect();
    const made = await readTransfers(path);
    const errors: { row: number; message: string }[] = [];
    for (const { row, payoutId: id, bankRef } of made) {
      await provider
        .call('POST /provider/settlements/:id/paid', { params: { id }, body: { bankRef } })
        .catch(notFoundMeans(`No payout has the id ${id}.`))
        .catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.status >= 500) throw error;
          errors.push({ row, message: error.message });
        });
    }
    const paid = made.length - errors.length;
    printResult(
      format,
      { paid, errors },
      `${path}: ${figure(paid)} paid, ${figure(errors.length)} refused`,
      ...errors.map(({ row, message }) => `Row ${row}: ${message}`),
    );
    if (errors.length > 0) process.exitCode = 1;
  });
