import { Option } from '@commander-js/extra-typings';
import { PAYOUT_MODES } from '@merchant-payments/core';
import { action, asCount, asDay, group, showList, tabulating } from '../options';
import { counted, printResult } from '../output';
import { connect, noSuchUnit } from '../provider';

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

const inviteAdmin = action(
  'invite-admin',
  'invite another admin, or send a new link to one who has not accepted',
)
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
      `Payouts of ${unit.name} that are not final yet arrive ${counted(payoutDelayDays, 'working day')} after their day.`,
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
