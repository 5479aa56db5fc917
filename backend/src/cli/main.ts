import { Command } from '@commander-js/extra-typings';
import { OperatorError } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { version } from '../../../package.json';
import { bankFiles } from './commands/bank-files';
import { branches } from './commands/branches';
import { chargebacks } from './commands/chargebacks';
import { calendar } from './commands/calendar';
import { chat } from './commands/chat';
import { demo } from './commands/demo';
import { discrepancies } from './commands/discrepancies';
import { failureCodes } from './commands/failure-codes';
import { feeRules } from './commands/fee-rules';
import { importFile } from './commands/import';
import { mappings } from './commands/mappings';
import { jobs, mail, serve } from './commands/operations';
import { payments } from './commands/payments';
import { payoutRuns } from './commands/payout-runs';
import { adjustments, payouts } from './commands/payouts';
import { refunds } from './commands/refunds';
import { transfers } from './commands/transfers';
import { units } from './commands/units';
import { statements } from './commands/statements';
import { verify } from './commands/verify';
import { plain } from './output';

const SECTIONS = {
  'Run:': [demo, serve],
  'Merchants:': [units, branches, feeRules, chat],
  'Money:': [payouts, statements, adjustments, refunds, payments, chargebacks],
  'Paying:': [payoutRuns, transfers, calendar],
  'Files and checks:': [importFile, mappings, failureCodes, bankFiles, discrepancies, verify],
  'Server:': [jobs, mail],
};

const program = new Command('merchant-payments')
  .description(
    'Payments, refunds, fees, payouts and bank reconciliation for the merchants of a payment gateway.',
  )
  .version(version)
  .addHelpText(
    'after',
    '\nCommands reach the server at PUBLIC_URL with PROVIDER_KEY. With no key set, they reach the demo that was\nstarted in this folder. They exit with 1 when anything is refused.',
  );
for (const [heading, commands] of Object.entries(SECTIONS)) {
  for (const command of commands) program.commandsGroup(heading).addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof Refusal && process.argv.includes('--json'))
    console.log(JSON.stringify({ error: error.body }, null, 2));
  console.error(error instanceof OperatorError || error instanceof Refusal ? plain(error.message) : error);
  process.exit(1);
}
