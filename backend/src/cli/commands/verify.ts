import { type Config, readConfig } from '@/lib/config';
import { action } from '../options';
import { counted, figure, printResult } from '../output';
import { connect } from '../provider';

export const verify = action('verify', 'recompute fees, daily totals and payouts, and name every difference')
  .addHelpText(
    'after',
    '\nIt needs no server when DATABASE_URL is set, or when DATA_DIR holds a stopped sandbox. It changes nothing,\nand exits with 1 if there is a difference.',
  )
  .action(async (format) => {
    const config = readConfig(process.env);
    const report = (await canOpenDatabase(config))
      ? await (await import('../verify-database')).verifyDatabase(config)
      : await connect().call('POST /provider/verify', {});
    const { units, payments, payouts, differences } = report;
    printResult(
      format,
      report,
      ...differences,
      `Checked ${counted(units, 'unit')}, ${counted(payments, 'payment')} and ${counted(payouts, 'payout')}. Differences: ${figure(differences.length)}.`,
    );
    if (differences.length > 0) process.exitCode = 1;
  });

async function canOpenDatabase({ DATABASE_URL, PROVIDER_KEY, DATA_DIR }: Config): Promise<boolean> {
  if (DATABASE_URL) return true;
  // Whoever names a server and no folder does not mean an old demo that lies in this one.
  if (PROVIDER_KEY && !process.env.DATA_DIR) return false;
  return (await import('@/lib/database/embedded')).isEmbeddedAtRest(DATA_DIR);
}
