import { basename } from 'node:path';
import { InvalidArgumentError } from '@commander-js/extra-typings';
import type { RowProblem } from '@merchant-payments/core';
import type { RecordedResults } from '@merchant-payments/core/api';
import { action, asDay, datesOption } from '../options';
import { figure, firstLines, printResult } from '../output';
import { connect, reworded } from '../provider';
import { readResults, RESULT_COLUMNS, type ResultsReading } from '../transfers-file';

function withHeading(text: string, earlier: ResultsReading['headings'] = {}): ResultsReading['headings'] {
  const [, name, heading] = /^(\w+):(.+)$/.exec(text) ?? [];
  const column = RESULT_COLUMNS.find((known) => known === name);
  if (!column)
    throw new InvalidArgumentError(
      `It must be one of ${RESULT_COLUMNS.join(', ')}, a colon, and the heading.`,
    );
  return { ...earlier, [column]: heading };
}

/** For `.catch`: puts the wrong rows under the refusal. */
const withRows = reworded('results_refused', ({ message, body }) => {
  const { problems, wrongRows } = body as unknown as { problems: RowProblem[]; wrongRows: number };
  const lines = problems.map((problem) => `Row ${problem.row}: ${problem.message}`);
  return [message, ...firstLines(lines, wrongRows)].join('\n');
});

function restoredLine({ row, mid, amount, difference }: RecordedResults['restored'][number]): string {
  const adjusted = difference
    ? ` Its payouts now add up to ${figure(amount + difference)}, so today’s is adjusted by ${figure(difference)}.`
    : '';
  return `Row ${row}: restored the transfer of ${figure(amount)} to ${mid}.${adjusted}`;
}

export const importTransfers = action(
  'transfers',
  'record the bank’s results of a payout run. If any row is wrong, nothing is recorded. Loading a file again changes nothing',
)
  .argument(
    '<file>',
    'a CSV or XLSX file with each transfer’s memo, account, amount, status, reference and day',
  )
  .option(
    '--column <name:heading>',
    `a column that goes by another heading (repeatable). Names: ${RESULT_COLUMNS.join(', ')}`,
    withHeading,
  )
  .addOption(datesOption)
  .option('--paid-on <day>', 'the day paid, for a file that gives none', asDay)
  .option('--all-paid', 'for a file with no status: every row with a reference was paid')
  .option('--restore', 'after a restore: make again the transfers that the database has lost')
  .option('--dry-run', 'check every row, and record nothing')
  .action(async (path, { column: headings, dates, paidOn, allPaid, restore, dryRun, ...format }) => {
    const provider = connect();
    const rows = await readResults(path, { headings, dates, paidOn, allPaid });
    const results = await provider
      .call('POST /provider/transfer-results', { body: { rows, restore, dryRun } })
      .catch(withRows);
    const { paid, paidAmount, returned, unchanged, stillInTransit, restored } = results;
    printResult(
      format,
      results,
      `${basename(path)}: ${figure(paid)} paid (${figure(paidAmount)} ₫), ${figure(returned)} returned, ${figure(unchanged)} unchanged`,
      ...restored.map(restoredLine),
      ...(stillInTransit > 0 ? [`Still in transit in the same runs: ${figure(stillInTransit)}.`] : []),
      ...(dryRun ? ['This was a dry run: nothing was recorded.'] : []),
    );
  });
