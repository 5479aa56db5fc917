import { action, group, showList, tabulating } from '../options';
import { printResult, yesOrNo } from '../output';
import { connect, notFoundMeans } from '../provider';

const listFiles = tabulating('list bank files').action((options) =>
  showList(
    options,
    'GET /provider/bank-files',
    { query: {} },
    {
      id: (file) => file.id,
      name: (file) => file.name,
      from: (file) => file.from,
      to: (file) => file.to,
      mid: (file) => file.mid ?? 'all',
      methods: (file) => file.methods?.join(' ') ?? 'all',
      refunds: (file) => yesOrNo(file.listsRefunds),
      rows: (file) => file.rows,
      status: (file) => file.status,
    },
  ),
);

const withdraw = action('withdraw', 'withdraw a bank file, as if it had never been loaded')
  .argument('<id>', 'the file’s id')
  .action(async (id, format) => {
    const file = await connect()
      .call('DELETE /provider/bank-files/:id', { params: { id } })
      .catch(notFoundMeans(`No bank file has the id ${id}.`));
    printResult(
      format,
      file,
      `The bank file for ${file.from} to ${file.to} is withdrawn. The check follows shortly.`,
    );
  });

export const bankFiles = group('bank-files', 'list and withdraw the bank’s files', listFiles, withdraw);
