import { Option } from '@commander-js/extra-typings';
import { type Day, type Method, METHODS } from '@merchant-payments/core';
import type { CallReply, FeeRule } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { action, asAmount, asDay, asDecimal, group, readList, tabulating } from '../options';
import { counted, figure, priceInWords, printList, printResult } from '../output';
import { branchOf, connect, midsOf, type Provider, reworded } from '../provider';
import { vatReplaced } from '../vat';

const listFeeRules = tabulating('list fee rules: past, in force and coming')
  .option('--unit <id>', 'of this unit alone')
  .option('--mid <mid>', 'of this branch alone')
  .action(async (options) => {
    const provider = connect();
    const query = {
      unitId: options.unit,
      branchId: options.mid && (await branchOf(provider, options.mid)).id,
    };
    const mids = await midsOf(provider, { unitId: options.unit, mid: options.mid });
    const midOf = ({ branchId }: FeeRule): string => mids.get(branchId) ?? branchId;
    const placeOf = (rule: FeeRule): string => `${midOf(rule)} ${rule.method} ${rule.validFrom}`;
    const rules = await readList(options, 'GET /provider/fee-rules', { query });
    if (!options.json) rules.sort((one, other) => placeOf(one).localeCompare(placeOf(other)));
    printList(options, rules, {
      mid: midOf,
      method: (rule) => rule.method,
      rate_permille: (rule) => rule.ratePermille,
      fixed_fee: (rule) => rule.fixedFee,
      valid_from: (rule) => rule.validFrom,
      valid_to: (rule) => rule.validTo,
      vat_percent: (rule) => rule.vatPercent,
    });
  });

function repricingWords({
  id,
  repriced,
  difference,
  historyDifference,
}: CallReply<'POST /provider/fee-rules'>): string {
  const [was, changes] =
    id === null ? ['would be', 'would change'] : [repriced === 1 ? 'was' : 'were', 'changes'];
  const history =
    historyDifference === 0
      ? ''
      : ` The net of history, which is in no payout, ${changes} by ${figure(historyDifference)}.`;
  return `  ${counted(repriced, 'payment')} ${was} repriced. Today’s payout ${changes} by ${figure(difference)}.${history}`;
}

const asRate = (text: string): number => asDecimal(text, 'a number per thousand, such as 16.5 for 1.65%');
const asVat = (text: string): number | 'none' =>
  text === 'none' ? text : asDecimal(text.replace(/%$/, ''), 'a percent such as 10, or none');

async function requireNoVatLost(
  provider: Provider,
  { branchId, validFrom }: { branchId: string; validFrom: Day },
  methods: readonly Method[],
): Promise<void> {
  const rules = await provider.list('GET /provider/fee-rules', { query: { branchId } });
  for (const method of methods) {
    const vat = vatReplaced(rules, { method, validFrom });
    if (vat !== null)
      throw new OperatorError(
        `The price of ${method} on ${validFrom} includes ${vat}% VAT. Add --vat ${vat} if the new one does too, or else --vat none.`,
      );
  }
}

const reachesBack = (method: Method): ((error: unknown) => never) =>
  reworded(
    'fee_rule_backdated',
    () =>
      `This price would apply to ${method} payments that are already captured. Give a later --from, or add --reprice with a reason to change their fees.`,
  );

const addFeeRules = action('add', 'price a branch’s payments from a day on')
  .requiredOption('--mid <mid>', 'the branch’s merchant ID')
  .addOption(
    new Option('--method <method>', 'the payment method, or all four')
      .choices([...METHODS, 'all'])
      .makeOptionMandatory(),
  )
  .requiredOption('--rate <permille>', 'per thousand of the amount: 16.5 is 1.65%', asRate)
  .requiredOption('--fixed <dong>', 'the fixed part of the fee', asAmount)
  .requiredOption('--from <day>', 'the first day that it prices', asDay)
  .option(
    '--vat <percent>',
    'the VAT that the fee includes, or none. It is needed if the present price has VAT',
    asVat,
  )
  .option(
    '--reprice <reason>',
    'let it start in the past, and give its price to payments that are already captured',
  )
  .option('--dry-run', 'say what it would do, and change nothing')
  .action(async ({ mid, method: chosen, rate, fixed, from, vat, reprice, dryRun, json }) => {
    const provider = connect();
    const rule = {
      branchId: (await branchOf(provider, mid)).id,
      ratePermille: rate,
      fixedFee: fixed,
      vatPercent: typeof vat === 'number' ? vat : null,
      validFrom: from,
      reprice: reprice === undefined ? null : { reason: reprice },
    };
    const methods = chosen === 'all' ? METHODS : [chosen];
    const add = (method: Method, isTrial = dryRun): Promise<CallReply<'POST /provider/fee-rules'>> =>
      provider
        .call('POST /provider/fee-rules', { body: { ...rule, method, dryRun: isTrial } })
        .catch(reachesBack(method));
    if (vat === undefined) await requireNoVatLost(provider, rule, methods);
    // So that a method that would be refused does not leave the others changed.
    if (chosen === 'all' && !dryRun && !rule.reprice) for (const method of methods) await add(method, true);
    const price = priceInWords(rule);
    const added = [];
    for (const method of methods) {
      const reply = await add(method);
      added.push(reply);
      // As it goes, since a repricing takes time and a later method may fail.
      if (!json) console.log(`${mid} ${dryRun ? 'would pay' : 'pays'} ${price} for ${method} from ${from}.`);
      if (!json && reprice !== undefined) console.log(repricingWords(reply));
    }
    if (json) printResult({ json }, added);
  });

export const feeRules = group('fee-rules', 'list and add fee rules', listFeeRules, addFeeRules);
