import { Command, type CommandUnknownOpts, InvalidArgumentError, Option } from '@commander-js/extra-typings';
import { parseAmount } from '@merchant-payments/core';
import { day, type CallInput, DATE_ORDERS, PAGE_SIZE } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import type { ItemOf, ListName } from '@/lib/http/calls';
import { type Columns, type Format, printList } from './output';
import { connect, requireUnit } from './provider';

function invalid(expected: string): never {
  throw new InvalidArgumentError(`It must be ${expected}.`);
}

export const asDay = (text: string): string =>
  day.safeParse(text).data ?? invalid('a day such as 2027-03-01');
export const asAmount = (text: string): number => parseAmount(text) ?? invalid('whole dong, such as 250000');
export const asDecimal = (text: string, expected: string): number =>
  /^\d+(?:\.\d+)?$/.test(text) ? Number(text) : invalid(expected);
export const asCount = (text: string): number =>
  /^[1-9]\d*$/.test(text) ? Number(text) : invalid('a whole number above 0');

export const datesOption = new Option('--dates <order>', 'how to read a date such as 3/2/2027').choices(
  DATE_ORDERS,
);

/** For an option that may be given more than once. */
export const collect = (text: string, earlier: string[] = []): string[] => [...earlier, text];

export function group(name: string, description: string, ...commands: CommandUnknownOpts[]) {
  const parent = new Command(name).description(description);
  for (const command of commands) parent.addCommand(command);
  return parent;
}

export function action(name: string, description: string) {
  return new Command(name)
    .description(description)
    .option('--json', "print the server's reply as JSON")
    .hook('preAction', (command) => refusePlaceholders(command.opts()));
}

/** Docs and suggestions leave these for the operator to fill in. Pasted unchanged, a merchant would read one for ever. */
const PLACEHOLDERS: unknown[] = ['REASON', 'TEXT', 'REF', 'NAME'];

function refusePlaceholders(options: object): void {
  const left = Object.values(options).find((value) => PLACEHOLDERS.includes(value));
  if (left) throw new OperatorError(`${left} is only a placeholder. Write your own text in its place.`);
}

export function listing(description: string, name: string, limit = PAGE_SIZE) {
  return new Command(name)
    .description(description)
    .option('--limit <count>', 'show the newest, at most this many', asCount, limit)
    .option('--all', 'show every one')
    .option('--json', 'print a JSON array');
}

export function tabulating(description: string, name = 'list') {
  return listing(description, name).addOption(new Option('--csv', 'print CSV').conflicts('json'));
}

/** A list that can be narrowed to a unit and a period. */
export function datedListing(description: string) {
  return tabulating(description)
    .option('--unit <id>', 'of this unit alone')
    .option('--from <day>', 'from this day', asDay)
    .option('--to <day>', 'up to and including this day', asDay);
}

interface ListOptions extends Format {
  limit: number;
  all?: true;
}

export async function readList<Name extends ListName>(
  { limit, all }: ListOptions,
  name: Name,
  input: CallInput<Name>,
): Promise<ItemOf<Name>[]> {
  const most = all ? Infinity : limit;
  const provider = connect();
  const items = await provider.list(name, input, most + 1);
  // "Nothing to list" must not be said of a unit that does not exist.
  const { unitId } = (input as { query: { unitId?: string } }).query;
  if (items.length === 0 && unitId) await requireUnit(provider, unitId);
  if (items.length > most) console.error(`These are the newest ${most}. Add --all for the rest.`);
  return items.slice(0, most);
}

export async function showList<Name extends ListName>(
  options: ListOptions,
  name: Name,
  input: CallInput<Name>,
  columns: Columns<ItemOf<Name>>,
): Promise<void> {
  printList(options, await readList(options, name, input), columns);
}
