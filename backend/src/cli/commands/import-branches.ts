import { basename } from 'node:path';
import { Option } from '@commander-js/extra-typings';
import { type Day, METHODS } from '@merchant-payments/core';
import type { PricedBranch } from '@merchant-payments/core/api';
import { Refusal } from '@/lib/errors';
import { type ListedBranch, readBranches } from '../branches-file';
import { action, asDay } from '../options';
import { figure, priceInWords, printResult } from '../output';
import { connect } from '../provider';
import { noSuchUnit } from './units';

/** For `.catch`: puts each problem under the refusal, with its branch's row. */
function withRowsOf(listed: ListedBranch[]): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof Refusal) || error.body.code !== 'onboarding_refused') throw error;
    const rows = new Map(listed.map(({ row, branch }) => [branch.mid, row]));
    const problems = error.body.problems as { mid: string; message: string }[];
    const lines = problems.map(({ mid, message }) => `Row ${rows.get(mid)}, ${mid}: ${message}`);
    throw new Refusal({ ...error.body, message: [error.message, ...lines].join('\n') });
  };
}

/** What was read, for a person to hold against the contract. */
function branchLines(branch: PricedBranch, payoutsFrom: Day): string[] {
  const { mid, name, isHeadOffice, bankName, bankAccount, accountHolder, prices } = branch;
  const methodsByPrice = new Map<string, string[]>();
  for (const price of prices) {
    const words = `${priceInWords(price)} from ${price.validFrom ?? payoutsFrom}`;
    methodsByPrice.set(words, [...(methodsByPrice.get(words) ?? []), price.method]);
  }
  const unpriced = METHODS.filter((method) => !prices.some((price) => price.method === method));
  const account = [bankName, bankAccount, accountHolder].filter(Boolean).join(', ');
  return [
    `${mid} ${name}${isHeadOffice ? ' (head office)' : ''}, paid to ${account}`,
    ...[...methodsByPrice].map(([words, methods]) => `  ${methods.join(', ')}: ${words}`),
    ...(unpriced.length > 0 ? [`  ${unpriced.join(', ')}: no price in this file`] : []),
  ];
}

export const importBranches = action(
  'branches',
  'add a unit’s branches and their prices: all, or none. Loading a file again changes nothing',
)
  .argument('<file>', 'a CSV or XLSX file with a row for each branch and price')
  .requiredOption('--unit <id>', 'the unit’s id')
  .option(
    '--from <day>',
    'the first day of prices that give none (default: the unit’s first payout day)',
    asDay,
  )
  .addOption(
    new Option('--dates <order>', 'how to read 03/04/2027').choices(['day-first', 'month-first'] as const),
  )
  .option('--dry-run', 'show what was read, and add nothing')
  .action(async (path, { unit, from, dates, dryRun, ...format }) => {
    const provider = connect();
    const listed = await readBranches(path, { from, dates });
    const body = { unitId: unit, branches: listed.map(({ branch }) => branch), dryRun };
    const reply = await provider
      .call('POST /provider/onboarding', { body })
      .catch(noSuchUnit(unit))
      .catch(withRowsOf(listed));
    const { branches, prices, payoutsFrom } = reply;
    printResult(
      format,
      reply,
      ...body.branches.flatMap((branch) => branchLines(branch, payoutsFrom)),
      `${basename(path)}: ${figure(branches.added)} branches and ${figure(prices.added)} prices ${dryRun ? 'would be' : 'were'} added. ` +
        `${figure(branches.unchanged)} branches and ${figure(prices.unchanged)} prices were there already.`,
    );
  });
