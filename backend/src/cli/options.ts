import { Command, type CommandUnknownOpts, InvalidArgumentError, Option } from '@commander-js/extra-typings';
import { parseAmount } from '@merchant-payments/core';
import { day, type CallInput, PAGE_SIZE } from '@merchant-payments/core/api';
import type { ItemOf, ListName } from '@/lib/http/calls';
import { type Columns, type Format, printList } from './output';
import { connect } from './provider';

function invalid(expected: string): never {
  throw new InvalidArgumentError(`It must be ${expected}.`);
}

export const asDay = (text: string): string =>
  day.safeParse(text).data ?? invalid('a day such as 2027-03-01');
export const asAmount = (text: string): number => parseAmount(text) ?? invalid('whole dong, such as 250000');
export const asRate = (text: string): number =>
  /^\d+(?:\.\d+)?$/.test(text) ? Number(text) : invalid('a number such as 16.5');
export const asCount = (text: string): number =>
  /^[1-9]\d*$/.test(text) ? Number(text) : invalid('a whole number above 0');

/** For an option that may be given more than once. */
export const collect = (text: string, earlier: string[] = []): string[] => [...earlier, text];

export function group(name: string, description: string, ...commands: CommandUnknownOpts[]) {
  const parent = new Command(name).description(description);
  for (const command of commands) parent.addCommand(command);
  return parent;
}

export function action(name: string, description: string) {
  return new Command(name).description(description).option('--json', "print the server's reply as JSON");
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
  const items = await connect().list(name, input, most + 1);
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
