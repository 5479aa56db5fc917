import type { FileMapping, UploadReply } from '@merchant-payments/core/api';
import { counted, figure, shellWord, table } from './output';
import { reworded } from './provider';

/** One column of a file whose header was not understood. */
interface FileColumnSeen {
  number: number;
  heading: string;
  readAs: string | null;
  samples: string[];
}

const quote = (text: string): string => `"${text}"`;

/** How a file was read, for an operator to compare with what they expect. */
export function readingLines(reply: UploadReply): string[] {
  const {
    columns,
    columnsLeftOut,
    sheetsLeftOut,
    firstDay,
    lastDay,
    dates,
    sums,
    rowsLeftOut,
    totalsChecked,
  } = reply;
  const days = firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`;
  const lines = {
    Columns: Object.entries(columns).map(([name, heading]) => `${name} = ${quote(heading)}`),
    'Columns left out': columnsLeftOut.map(quote),
    Status:
      'status' in columns || sums.some(({ status }) => status !== 'success')
        ? []
        : ['no column gives it, so every row counts as successful'],
    'Sheets left out': sheetsLeftOut.map(quote),
    Days: days ? [dates ? `${days} (dates are ${dates})` : days] : [],
    'Rows left out': rowsLeftOut.map(
      ({ type, count, amount }) => `${type} (${counted(count, 'row')}, ${figure(amount)})`,
    ),
    'Stated totals and counts that agree': totalsChecked > 0 ? [figure(totalsChecked)] : [],
  };
  const rows = sums.map(({ type, status, count, amount }) => [type, status, count, amount]);
  return [
    ...Object.entries(lines).flatMap(([label, items]) =>
      items.length > 0 ? `${label}: ${items.join(', ')}` : [],
    ),
    ...(rows.length > 0 ? ['', table(['type', 'status', 'rows', 'amount'], rows), ''] : []),
  ];
}

/** The options that give this mapping. */
export function optionsOf({
  column,
  value,
  ignore,
  dates,
  totals,
  mid,
  method = [],
  refunds,
}: FileMapping): string {
  const options = { column, value, ignore, dates, totals, mid, method };
  return Object.entries(options)
    .flatMap(([name, given = []]) => [given].flat().map((text) => `--${name} ${shellWord(text)}`))
    .concat(refunds ? ['--refunds'] : [])
    .join(' ');
}

/** For `.catch`: gives a refusal's advice as this command's options, and shows the columns that it was about. */
export const inCommandTerms = reworded('unreadable_file', (error) => {
  const advice = error.message
    .replace(/(?<=\s)(column|value|ignore|dates|totals)=/g, '--$1 ')
    .replace(/:(#\d+)/g, ':"$1"');
  const rows = ((error.body.columns ?? []) as FileColumnSeen[]).map(
    ({ number, heading, readAs, samples }) => [number, heading, readAs, samples.join(' | ')],
  );
  const seen = rows.length > 0 ? ['', table(['#', 'heading', 'read as', 'first values'], rows)] : [];
  return [advice, ...seen].join('\n');
});
