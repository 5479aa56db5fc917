import { Option } from '@commander-js/extra-typings';
import { type Method, METHODS, vietnamTime } from '@merchant-payments/core';
import { FILE_COLUMNS } from '@merchant-payments/core/api';
import { optionsOf } from '../file-reading';
import { action, collect, datesOption, group } from '../options';
import { printList, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

/** A command with the options that say how to read a file. */
export function mappingAction(name: string, description: string) {
  return action(name, description)
    .option(
      '--column <name:heading>',
      `a column that goes by another heading, such as "reference:Số trace" (repeatable). Names: ${FILE_COLUMNS.join(', ')}`,
      collect,
    )
    .option(
      '--value <name:word=meaning>',
      'what a word of the status, type, direction or method means, such as "status:OK=success" (repeatable)',
      collect,
    )
    .option('--ignore <heading>', 'a column to leave out (repeatable)', collect)
    .addOption(datesOption)
    .addOption(
      new Option('--totals <choice>', 'whether the totals that it states must agree with its rows').choices([
        'check',
        'ignore',
      ] as const),
    );
}

/** The same, with the options that say what a bank file covers. */
export function bankMappingAction(name: string, description: string) {
  return mappingAction(name, description)
    .option('--mid <mid>', 'it covers this merchant ID alone')
    .option(
      '--method <method>',
      `it covers this method alone (repeatable): ${METHODS.join(', ')}`,
      collect as (text: string, earlier?: Method[]) => Method[],
    )
    .option('--refunds', 'it lists refunds too')
    .option('--no-refunds', 'it does not, whatever its mapping says');
}

const save = bankMappingAction(
  'save',
  'save how to read one sender’s files, in place of any mapping of that name',
)
  .argument('<name>', 'what --mapping will call it')
  .action(async (name, { json, ...body }) => {
    const saved = await connect().call('PUT /provider/file-mappings/:name', { params: { name }, body });
    printResult({ json }, saved, `The mapping ${saved.name} is saved.`);
  });

const list = action('list', 'list the saved mappings').action(async (format) => {
  const { items } = await connect().call('GET /provider/file-mappings', {});
  printList(format, items, {
    name: ({ name }) => name,
    saved: ({ savedAt }) => vietnamTime(savedAt),
    options: optionsOf,
  });
});

const remove = action('remove', 'remove a saved mapping')
  .argument('<name>', 'the mapping’s name')
  .action(async (name, format) => {
    const reply = await connect()
      .call('DELETE /provider/file-mappings/:name', { params: { name } })
      .catch(notFoundMeans(`No mapping is saved as ${name}.`));
    printResult(format, reply, `The mapping ${name} is removed.`);
  });

export const mappings = group('mappings', 'save, list and remove the ways to read files', save, list, remove);
