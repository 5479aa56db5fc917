import { Option } from '@commander-js/extra-typings';
import { FAILURE_CHARGES, FAILURE_REASONS } from '@merchant-payments/core';
import { action, group } from '../options';
import { printList, printResult } from '../output';
import { connect, notFoundMeans } from '../provider';

const list = action('list', 'list the codes and what each means').action(async (format) => {
  const { items } = await connect().call('GET /provider/failure-codes', {});
  printList(format, items, {
    code: ({ code }) => code,
    reason: ({ reason }) => reason,
    charge: ({ charge }) => charge,
  });
});

const set = action('set', 'say what a code means')
  .argument('<code>', 'as the gateway reports it')
  .addOption(
    new Option('--reason <reason>', 'what the app says went wrong')
      .choices(FAILURE_REASONS)
      .makeOptionMandatory(),
  )
  .addOption(
    new Option('--charge <charge>', 'whether the customer paid. A line failure is cancelled and reversed')
      .choices(FAILURE_CHARGES)
      .makeOptionMandatory(),
  )
  .action(async (code, { reason, charge, ...format }) => {
    const saved = await connect().call('PUT /provider/failure-codes/:code', {
      params: { code },
      body: { reason, charge },
    });
    printResult(format, saved, `The code ${saved.code} now means ${reason}, ${charge}.`);
  });

const remove = action('remove', 'forget a code, so that the customer may have been charged')
  .argument('<code>', 'as the gateway reports it')
  .action(async (code, format) => {
    const reply = await connect()
      .call('DELETE /provider/failure-codes/:code', { params: { code } })
      .catch(notFoundMeans(`The table has no code ${code}.`));
    printResult(format, reply, `The code ${code} is removed.`);
  });

export const failureCodes = group(
  'failure-codes',
  'say what the gateway’s failure codes mean',
  list,
  set,
  remove,
);
