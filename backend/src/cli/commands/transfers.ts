import { Refusal } from '@/lib/errors';
import { action } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';
import { readTransfers } from '../transfers-file';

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
