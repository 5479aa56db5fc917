import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Option } from '@commander-js/extra-typings';
import {
  feesToInvoice,
  LANGUAGES,
  STATEMENT_FORMATS,
  STATEMENT_STATUSES,
  statementFileName,
  vietnamTime,
} from '@merchant-payments/core';
import type { StatementDetail } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { action, group, showList, tabulating } from '../options';
import { figure, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

const noSuchStatement = (id: string) =>
  notFoundMeans(`No statement has the id ${id}. "statements list" shows them.`);

const list = tabulating('list monthly statements, with the fees and VAT to invoice')
  .option('--unit <id>', 'of this unit alone')
  .option('--month <month>', 'of this month alone, such as 2027-03')
  .addOption(new Option('--status <status>', 'with this status alone').choices(STATEMENT_STATUSES))
  .action((options) =>
    showList(
      options,
      'GET /provider/statements',
      { query: { unitId: options.unit, month: options.month, status: options.status } },
      {
        id: (statement) => statement.id,
        month: (statement) => statement.month,
        number: (statement) => statement.reference,
        unit: (statement) => statement.unitName,
        status: (statement) => statement.status,
        fees: (statement) => feesToInvoice(statement).fees,
        vat: (statement) => feesToInvoice(statement).vat,
        closing_balance: (statement) => statement.closingBalance,
      },
    ),
  );

function statementLines(statement: StatementDetail): string[] {
  const {
    reference,
    unitName,
    month,
    status,
    openingBalance,
    netPayable,
    adjustments,
    paid,
    closingBalance,
  } = statement;
  return [
    `Statement ${reference} of ${unitName} for ${month}: ${status}`,
    `Opening balance ${figure(openingBalance)}, net payable ${figure(netPayable)}, adjustments ${figure(adjustments)}, ` +
      `paid ${figure(paid)}, closing balance ${figure(closingBalance)}`,
    ...statement.remarks.map(
      ({ createdAt, kind, authorEmail, note }) =>
        `${vietnamTime(createdAt)} ${kind} by ${authorEmail ?? 'the provider'}${note ? `: ${note}` : ''}`,
    ),
  ];
}

const show = action('show', 'show a statement’s balances and its record')
  .argument('<id>', 'the statement’s id')
  .action(async (id, format) => {
    const statement = await connect()
      .call('GET /provider/statements/:id', { params: { id } })
      .catch(noSuchStatement(id));
    printResult(format, statement, ...statementLines(statement));
  });

const save = action('save', 'save statements as files')
  .argument('<id...>', 'the statements’ ids')
  .addOption(
    new Option('--format <format>', 'the kind of file').choices(STATEMENT_FORMATS).default('pdf' as const),
  )
  .addOption(new Option('--language <language>', 'its language').choices(LANGUAGES).default('vi' as const))
  .option('--to <folder>', 'where to save them', '.')
  .action(async (ids, { format, language, to, json }) => {
    const provider = connect();
    const files: string[] = [];
    for (const id of ids) {
      const params = { id };
      const statement = await provider
        .call('GET /provider/statements/:id', { params })
        .catch(noSuchStatement(id));
      // Two units can share a tax code, and so a file's name.
      const path = join(to, `${id.slice(0, 8)}_${statementFileName(statement, language, format)}`);
      const bytes = await provider.download('GET /provider/statements/:id/file', {
        params,
        query: { format, language },
      });
      await mkdir(to, { recursive: true })
        .then(() => writeFile(path, bytes, { mode: 0o600 }))
        .catch(() => {
          throw new OperatorError(`${path} cannot be written.`);
        });
      files.push(path);
    }
    printResult({ json }, { files }, ...files.map((path) => `Saved ${path}`));
  });

const reply = action(
  'reply',
  'reply to a dispute. The statement stays as it is: correct a mistake in the open month',
)
  .argument('<id>', 'the statement’s id')
  .requiredOption('--note <text>', 'what was found, which stays on the record')
  .action(async (id, { note, ...format }) => {
    const statement = await connect()
      .call('POST /provider/statements/:id/reply', { params: { id }, body: { note } })
      .catch(noSuchStatement(id));
    printResult(format, statement, ...statementLines(statement));
  });

export const statements = group(
  'statements',
  'list and save monthly statements, and reply to disputes',
  list,
  show,
  save,
  reply,
);
