import { Option } from '@commander-js/extra-typings';
import { DISCREPANCY_KINDS, SIDES, vietnamTime } from '@merchant-payments/core';
import type { ProviderCase, ProviderDiscrepancy } from '@merchant-payments/core/api';
import { KEY_OPTION, underKey } from '../once';
import { action, datedListing, group, showList } from '../options';
import { type Columns, counted, figure, printResult, shellWord } from '../output';
import { connect, notFoundMeans } from '../provider';

/** The command that the suggestion comes to. The words in capitals are for the operator to fill in. */
function commandFor(found: ProviderDiscrepancy): string | null {
  const { suggestion, gatewayRef, bankAmount, unitAmount, refundId } = found;
  const onPayment = (name: string, options = ''): string => {
    const words = gatewayRef.startsWith('-')
      ? [options, '--', shellWord(gatewayRef)]
      : [shellWord(gatewayRef), options];
    return [name, ...words].filter(Boolean).join(' ');
  };
  const amount = bankAmount === unitAmount ? '' : `--amount ${bankAmount} `;
  switch (suggestion?.action) {
    case 'correct_amount':
      return onPayment('payments correct', `${amount}--reason REASON`);
    case 'capture':
      return onPayment('payments correct', `--status success ${amount}--reason REASON`);
    case 'void':
      return onPayment('payments correct', '--status cancelled --reason REASON');
    case 'reverse':
      return onPayment('payments reverse');
    case 'return_refund':
      return `refunds return ${refundId} --reason REASON`;
    case 'add_chargeback':
      return onPayment(
        'chargebacks add',
        `--amount ${bankAmount} --fee FEE --respond-by DAY --reason REASON`,
      );
    case 'win_chargeback':
      return 'chargebacks outcome CHARGEBACK_ID won';
    case null:
    case undefined:
      return null;
  }
}

function stateOf({ ending, closedAt, state }: ProviderDiscrepancy): string {
  return ending ?? (closedAt ? 'closed' : state);
}

const FACTS: Columns<ProviderDiscrepancy> = {
  day: (found) => found.day,
  mid: (found) => found.mid,
  gateway_ref: (found) => found.gatewayRef,
  kind: (found) => found.kind,
  our_amount: (found) => found.unitAmount,
  bank_amount: (found) => found.bankAmount,
};
const PROGRESS: Columns<ProviderDiscrepancy> = {
  state: stateOf,
  turn: (found) => found.turn,
  age_days: (found) => found.ageDays,
};
/** A command is left to `show`, which gives it with the advice on when to run it. */
const TABLE: Columns<ProviderDiscrepancy> = {
  id: (found) => found.id,
  ...FACTS,
  ...PROGRESS,
  suggestion: ({ suggestion }) => suggestion?.action ?? null,
};
const CSV: Columns<ProviderDiscrepancy> = {
  ...FACTS,
  detail: (found) => found.detail,
  id: (found) => found.id,
  ...PROGRESS,
  comments: (found) => found.commentCount,
  suggestion: (found) => commandFor(found) ?? found.suggestion?.advice ?? null,
};

const list = datedListing(
  'list the discrepancies that are open for the provider, including those with an unknown merchant ID',
)
  .option('--resolved', 'list those that have ended or were closed instead')
  .addOption(new Option('--turn <side>', 'only those that wait for this side').choices(SIDES))
  .addOption(new Option('--kind <kind>', 'of this kind alone').choices(DISCREPANCY_KINDS))
  .action(({ unit, from, to, turn, kind, resolved = false, ...options }) =>
    showList(
      options,
      'GET /provider/discrepancies',
      { query: { unitId: unit, from, to, turn, kind, resolved: String(resolved) } },
      options.csv ? CSV : TABLE,
    ),
  );

function describe(found: ProviderCase): string[] {
  const { bankFile, row, turn, correction, suggestion } = found;
  const command = commandFor(found);
  const source = bankFile && `${bankFile.name ?? bankFile.id}, ${row === null ? 'not listed' : `row ${row}`}`;
  const booked = correction?.payoutDate
    ? `, ${figure(correction.difference)} in the payout of ${correction.payoutDate}`
    : '';
  return [
    `${found.gatewayRef}, MID ${found.mid ?? 'unknown'}, ${found.day}: ${found.detail}`,
    `At stake: ${figure(found.amountAtStake)}`,
    source && `Bank file: ${source}`,
    `State: ${stateOf(found)}${turn ? `, the ${turn}’s turn` : ''}. Age in days: ${found.ageDays}`,
    correction && `Ended by: ${correction.kind} ${correction.id} (${correction.reason})${booked}`,
    ...found.comments.map(
      ({ createdAt, author, kind, body }) =>
        `\n${vietnamTime(createdAt)} ${author ? `${author.name} (merchant)` : 'Provider'}` +
        `${kind === 'closing' ? ' closed it' : ''}:\n${body.replace(/^/gm, '  ')}`,
    ),
    suggestion && `\n${suggestion.advice}`,
    command && `  merchant-payments ${command}`,
  ].filter((line) => line !== null);
}

const show = action('show', 'show a discrepancy, its comments and the correction that it calls for')
  .argument('<id>', 'the discrepancy’s id')
  .action(async (id, format) => {
    const found = await connect()
      .call('GET /provider/discrepancies/:id', { params: { id } })
      .catch(notFoundMeans(`No discrepancy has the id ${id}.`));
    printResult(format, found, ...describe(found));
  });

const IDS = ['<ids...>', 'one discrepancy’s id, or several'] as const;
const oneIsUnknown = notFoundMeans('One of these ids does not belong to a discrepancy. Nothing was changed.');
const discrepanciesOf = ({ length }: unknown[]): string => counted(length, 'discrepancy', 'discrepancies');

const comment = action('comment', 'write to the merchant, whose turn it then is')
  .argument(...IDS)
  .requiredOption('--text <text>', 'what the merchant will read')
  .option('--keep-turn', 'it stays the provider’s turn, as while the bank is being asked')
  .option(...KEY_OPTION)
  .action(async (ids, { text, keepTurn = false, key, ...format }) => {
    const provider = connect();
    const reply = await underKey(key, (headers) =>
      provider.call('POST /provider/discrepancies/comments', {
        headers,
        body: { ids, body: text, keepTurn },
      }),
    ).catch(oneIsUnknown);
    printResult(format, reply, `Commented on ${discrepanciesOf(reply.commented)}.`);
  });

const close = action('close', 'close for both sides, though the records still differ. It moves no money')
  .argument(...IDS)
  .requiredOption('--note <text>', 'why, as the merchant will read it')
  .action(async (ids, { note, ...format }) => {
    const reply = await connect()
      .call('POST /provider/discrepancies/close', { body: { ids, note } })
      .catch(oneIsUnknown);
    const skipped = reply.skipped.map((id) => `${id} had already ended or been closed.`);
    printResult(format, reply, `Closed ${discrepanciesOf(reply.closed)}.`, ...skipped);
  });

export const discrepancies = group(
  'discrepancies',
  'work on the places where the bank’s records differ from ours',
  list,
  show,
  comment,
  close,
);
