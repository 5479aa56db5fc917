import { OperatorError } from '@/lib/config';
import { action, group, showList, tabulating } from '../options';
import { printResult, yesOrNo } from '../output';
import { branchOf, connect, noSuchUnit } from '../provider';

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
  .argument('[number]', 'the new account. Leave it out to set only the bank or holder')
  .option('--bank <name>', 'its bank (default: the one on record)')
  .option('--holder <name>', 'its holder (default: the one on record)')
  .action(async (mid, bankAccount, { bank, holder, ...format }) => {
    if (!(bankAccount || bank || holder))
      throw new OperatorError('Give the new account’s number, --bank or --holder.');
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

const makeHeadOffice = action('make-head-office', 'send a unit’s aggregated payouts to this branch’s account')
  .argument('<mid>', 'the branch’s merchant ID')
  .action(async (mid, format) => {
    const provider = connect();
    const { id } = await branchOf(provider, mid);
    const branch = await provider.call('PATCH /provider/branches/:id', {
      params: { id },
      body: { isHeadOffice: true },
    });
    printResult(
      format,
      branch,
      `${mid} is now the head office. Aggregated payouts go to ${branch.bankAccountMasked}.`,
    );
  });

export const branches = group(
  'branches',
  'list and add branches, and change their bank accounts',
  listBranches,
  addBranch,
  setAccount,
  makeHeadOffice,
);
