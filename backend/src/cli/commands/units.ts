import { Option } from '@commander-js/extra-typings';
import { METHODS, PAYOUT_MODES } from '@merchant-payments/core';
import type { CallReply } from '@merchant-payments/core/api';
import { action, asAmount, asCount, asDay, asRate, group, readList, showList, tabulating } from '../options';
import { figure, priceInWords, printList, printResult, yesOrNo } from '../output';
import { branchOf, connect, notFoundMeans } from '../provider';

export const noSuchUnit = (id: string) => notFoundMeans(`No unit has the id ${id}. "units list" shows them.`);

const listUnits = tabulating('list the units').action((options) =>
  showList(
    options,
    'GET /provider/units',
    { query: {} },
    {
      id: (unit) => unit.id,
      name: (unit) => unit.name,
      tax_code: (unit) => unit.taxCode,
      payout_mode: (unit) => unit.payoutMode,
      payouts_from: (unit) => unit.payoutsFrom,
      payout_delay: (unit) => unit.payoutDelayDays,
    },
  ),
);

const addUnit = action('add', 'add a unit and invite its first admin')
  .requiredOption('--name <name>', 'the unit’s name')
  .requiredOption('--tax-code <code>', 'its tax code')
  .requiredOption('--admin-email <email>', 'the admin’s email address')
  .requiredOption('--admin-name <name>', 'the admin’s name')
  .addOption(
    new Option('--payout-mode <mode>', 'how it is paid').choices(PAYOUT_MODES).default('per_branch' as const),
  )
  .option('--payouts-from <day>', 'earlier payments are history, and enter no payout (default: today)', asDay)
  .option('--payout-delay <days>', 'the working days that a payout takes to arrive (default: 1)', asCount)
  .action(async (options) => {
    const { name, taxCode, payoutMode, payoutsFrom, payoutDelay: payoutDelayDays } = options;
    const admin = { email: options.adminEmail, name: options.adminName };
    const unit = await connect().call('POST /provider/units', {
      body: { name, taxCode, payoutMode, payoutsFrom, payoutDelayDays, admin },
    });
    printResult(
      options,
      unit,
      `Added unit ${unit.id}. Payments from before ${unit.payoutsFrom} are history, and enter no payout.`,
      'Its admin sets a password at this link, also mailed:',
      unit.inviteUrl,
    );
  });

const inviteAdmin = action('invite-admin', 'invite another admin, or again one who has not accepted')
  .argument('<unit>', 'the unit’s id')
  .requiredOption('--email <email>', 'the admin’s email address')
  .requiredOption('--name <name>', 'the admin’s name')
  .action(async (id, { email, name, ...format }) => {
    const admin = await connect()
      .call('POST /provider/units/:id/admins', { params: { id }, body: { email, name } })
      .catch(noSuchUnit(id));
    printResult(format, admin, `${admin.email} sets a password at this link, also mailed:`, admin.inviteUrl);
  });

const setDelay = action('set-delay', 'change how many working days a unit’s payouts take to arrive')
  .argument('<unit>', 'the unit’s id')
  .argument('<days>', 'working days after a payout’s day', asCount)
  .action(async (id, payoutDelayDays, format) => {
    const unit = await connect()
      .call('PATCH /provider/units/:id', { params: { id }, body: { payoutDelayDays } })
      .catch(noSuchUnit(id));
    printResult(
      format,
      unit,
      `Payouts of ${unit.name} that are not final yet arrive on T+${payoutDelayDays}.`,
    );
  });

export const units = group(
  'units',
  'list and add units, invite their admins, and set when they are paid',
  listUnits,
  addUnit,
  inviteAdmin,
  setDelay,
);

const listBranches = tabulating('list branches, with their bank accounts')
  .option('--unit <id>', 'of this unit alone')
  .action((options) =>
    showList(
      options,
      'GET /provider/branches',
      { query: { unitId: options.unit } },
      {
        mid: (branch) => branch.mid,
        name: (branch) => branch.name,
        head_office: (branch) => yesOrNo(branch.isHeadOffice),
        active: (branch) => yesOrNo(branch.active),
        bank_account: (branch) => branch.bankAccount,
        unit: (branch) => branch.unitId,
        bank: (branch) => branch.bankName,
        holder: (branch) => branch.accountHolder,
      },
    ),
  );

const addBranch = action('add', 'add a branch. It takes payments once it has fee rules')
  .requiredOption('--unit <id>', 'the unit’s id')
  .requiredOption('--mid <mid>', 'its merchant ID, 8 to 15 characters')
  .requiredOption('--name <name>', 'its name')
  .requiredOption('--bank-account <number>', 'the account that its payouts go to')
  .option('--bank <name>', 'the bank of that account')
  .option('--holder <name>', 'its holder, as the bank has the name')
  .option('--head-office', 'it is the unit’s head office')
  .action(async ({ unit, mid, name, bankAccount, bank, holder, headOffice, ...format }) => {
    const account = { bankAccount, bankName: bank, accountHolder: holder };
    const body = { unitId: unit, mid, name, ...account, isHeadOffice: headOffice };
    const branch = await connect().call('POST /provider/branches', { body }).catch(noSuchUnit(unit));
    printResult(format, branch, `Added branch ${mid}. Give it prices with "fee-rules add --mid ${mid}".`);
  });

const setAccount = action('set-account', 'change the account that a branch’s payouts go to')
  .argument('<mid>', 'the branch’s merchant ID')
  .argument('<number>', 'the new account')
  .option('--bank <name>', 'its bank, if that changes too')
  .option('--holder <name>', 'its holder, if that changes too')
  .action(async (mid, bankAccount, { bank, holder, ...format }) => {
    const provider = connect();
    const { id } = await branchOf(provider, mid);
    const branch = await provider.call('PATCH /provider/branches/:id', {
      params: { id },
      body: { bankAccount, bankName: bank, accountHolder: holder },
    });
    const account = [branch.bankAccountMasked, branch.bankName, branch.accountHolder].filter(Boolean);
    printResult(
      format,
      branch,
      `${mid} is now paid to ${account.join(', ')}.`,
      'Transfers that are in transit keep their account. The unit’s admins are told of a change by mail.',
    );
  });

const makeHeadOffice = action('make-head-office', 'send a unit’s aggregate payouts to this branch’s account')
  .argument('<mid>', 'the branch’s merchant ID')
  .action(async (mid, format) => {
    const provider = connect();
    const { id } = await branchOf(provider, mid);
    const branch = await provider.call('PATCH /provider/branches/:id', {
      params: { id },
      body: { isHeadOffice: true },
    });
    printResult(format, branch, `${mid} is the head office. Aggregates go to ${branch.bankAccountMasked}.`);
  });

export const branches = group(
  'branches',
  'list and add branches, and change their bank accounts',
  listBranches,
  addBranch,
  setAccount,
  makeHeadOffice,
);

const listFeeRules = tabulating('list fee rules: past, in force and coming')
  .option('--unit <id>', 'of this unit alone')
  .option('--mid <mid>', 'of this branch alone')
  .action(async (options) => {
    const provider = connect();
    const query = {
      unitId: options.unit,
      branchId: options.mid && (await branchOf(provider, options.mid)).id,
    };
    const allBranches = await provider.list('GET /provider/branches', {
      query: { unitId: options.unit, mid: options.mid },
    });
    const mids = new Map(allBranches.map(({ id, mid }) => [id, mid]));
    printList(options, await readList(options, 'GET /provider/fee-rules', { query }), {
      mid: (rule) => mids.get(rule.branchId) ?? rule.branchId,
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
  const [are, changes] = id === null ? ['would be', 'would change'] : ['are', 'changes'];
  const history = historyDifference === 0 ? '' : ` Reports of history gain ${figure(historyDifference)}.`;
  return `  Payments that ${are} repriced: ${figure(repriced)}. Today’s payout ${changes} by ${figure(difference)}.${history}`;
}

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
  .option('--vat <percent>', 'the VAT that the fee includes', asRate)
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
      vatPercent: vat ?? null,
      validFrom: from,
      reprice: reprice === undefined ? null : { reason: reprice },
      dryRun,
    };
    const price = priceInWords(rule);
    const added = [];
    for (const method of chosen === 'all' ? METHODS : [chosen]) {
      const reply = await provider.call('POST /provider/fee-rules', { body: { ...rule, method } });
      added.push(reply);
      // As it goes, since a later method may be refused.
      if (!json) console.log(`${mid} ${dryRun ? 'would pay' : 'pays'} ${price} for ${method} from ${from}.`);
      if (!json && reprice !== undefined) console.log(repricingWords(reply));
    }
    if (json) printResult({ json }, added);
  });

export const feeRules = group('fee-rules', 'list and add fee rules', listFeeRules, addFeeRules);
