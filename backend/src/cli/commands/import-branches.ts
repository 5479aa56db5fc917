import { basename } from 'node:path';
import { type Day, METHODS } from '@merchant-payments/core';
import type { PricedBranch } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { type ListedBranch, readBranches } from '../branches-file';
import { action, asDay, datesOption } from '../options';
import { counted, priceInWords, printResult } from '../output';
import { connect, midsOf, noSuchUnit, type Provider, reworded } from '../provider';
import { vatReplaced } from '../vat';

/** For `.catch`: puts each problem under the refusal, with its branch's row. */
function withRowsOf(listed: ListedBranch[]): (error: unknown) => never {
  return reworded('onboarding_refused', ({ message, body }) => {
    const rows = new Map(listed.map(({ row, branch }) => [branch.mid, row]));
    const problems = body.problems as { mid: string; message: string }[];
    const lines = problems.map(
      (problem) => `Row ${rows.get(problem.mid)}, ${problem.mid}: ${problem.message}`,
    );
    return [message, ...lines].join('\n');
  });
}

/** A file with a VAT column states it for every price, since an empty cell means none. */
async function requireNoVatLost(provider: Provider, unitId: string, listed: ListedBranch[]): Promise<void> {
  if (listed.some(({ statesVat }) => statesVat)) return;
  const mids = await midsOf(provider, { unitId });
  const rules = await provider.list('GET /provider/fee-rules', { query: { unitId } });
  const withVat = rules.filter(({ vatPercent }) => vatPercent !== null);
  for (const { row, branch } of listed) {
    const own = withVat.filter(({ branchId }) => mids.get(branchId) === branch.mid);
    // A price with no day starts on the unit's first payout day, which any of these may cover.
    const endsVat = ({ method, validFrom }: PricedBranch['prices'][number]): boolean =>
      validFrom
        ? vatReplaced(own, { method, validFrom }) !== null
        : own.some((rule) => rule.method === method);
    if (branch.prices.some(endsVat))
      throw new OperatorError(
        `Row ${row}, ${branch.mid}: Its present price includes VAT, and the file has no vat column. Add one, and leave it empty where a price has no VAT.`,
      );
  }
}

/** What was read, for a person to compare with the contract. */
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
  'add a unit’s branches and their prices. If any row has a problem, nothing is added. Loading a file again changes nothing',
)
  .argument('<file>', 'a CSV or XLSX file with a row for each branch and price')
  .requiredOption('--unit <id>', 'the unit’s id')
  .option(
    '--from <day>',
    'the first day of prices that give none (default: the unit’s first payout day)',
    asDay,
  )
  .addOption(datesOption)
  .option('--dry-run', 'show what was read, and add nothing')
  .action(async (path, { unit, from, dates, dryRun, ...format }) => {
    const provider = connect();
    const listed = await readBranches(path, { from, dates });
    await requireNoVatLost(provider, unit, listed);
    const body = { unitId: unit, branches: listed.map(({ branch }) => branch), dryRun };
    const reply = await provider
      .call('POST /provider/onboarding', { body })
      .catch(noSuchUnit(unit))
      .catch(withRowsOf(listed));
    const { branches, prices, payoutsFrom } = reply;
    const countsOf = (kind: 'added' | 'unchanged'): string =>
      `${counted(branches[kind], 'branch', 'branches')} and ${counted(prices[kind], 'price')}`;
    printResult(
      format,
      reply,
      ...body.branches.flatMap((branch) => branchLines(branch, payoutsFrom)),
      `${basename(path)}: ${dryRun ? 'would add' : 'added'} ${countsOf('added')}.`,
      ...(branches.unchanged + prices.unchanged > 0
        ? [`The unit already had ${countsOf('unchanged')} of this file.`]
        : []),
    );
  });
