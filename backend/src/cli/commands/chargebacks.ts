import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Argument, Option } from '@commander-js/extra-typings';
import { CHARGEBACK_OUTCOMES, CHARGEBACK_STATUSES, vietnamTime } from '@merchant-payments/core';
import type { ProviderChargeback } from '@merchant-payments/core/api';
import { KEY_OPTION, underKey } from '../once';
import { action, asAmount, asDay, datedListing, group, showList } from '../options';
import { figure, printResult } from '../output';
import { connect, noSuchPayment, notFoundMeans } from '../provider';

const noSuchChargeback = (id: string) => notFoundMeans(`No chargeback has the id ${id}.`);

const list = datedListing('list chargebacks, first those that wait for the merchant’s answer')
  .addOption(new Option('--status <status>', 'with this status alone').choices(CHARGEBACK_STATUSES))
  .action(({ unit, from, to, status, ...options }) =>
    showList(
      options,
      'GET /provider/chargebacks',
      { query: { unitId: unit, from, to, status } },
      {
        id: (chargeback) => chargeback.id,
        recorded: (chargeback) => vietnamTime(chargeback.createdAt),
        mid: (chargeback) => chargeback.mid,
        gateway_ref: (chargeback) => chargeback.gatewayRef,
        amount: (chargeback) => chargeback.amount,
        fee: (chargeback) => chargeback.fee,
        refunded: (chargeback) => chargeback.refundedAmount,
        status: (chargeback) => chargeback.status,
        respond_by: (chargeback) => chargeback.respondBy,
      },
    ),
  );

const add = action('add', 'record a chargeback, and take its amount and fee from today’s payout')
  .argument('<reference>', 'the payment’s gateway reference')
  .requiredOption('--amount <dong>', 'what the bank took back', asAmount)
  .requiredOption('--fee <dong>', 'what the merchant pays for the chargeback itself, or 0', asAmount)
  .requiredOption('--reason <text>', 'the bank’s reason, as the merchant will read it')
  .requiredOption('--respond-by <day>', 'the last day on which the merchant can answer', asDay)
  .option(...KEY_OPTION)
  .action(async (gatewayRef, { amount, fee, reason, respondBy, key, ...format }) => {
    const provider = connect();
    const body = { gatewayRef, amount, fee, reason, respondBy };
    const chargeback = await underKey(key, (headers) =>
      provider.call('POST /provider/chargebacks', { headers, body }),
    ).catch(noSuchPayment(gatewayRef));
    printResult(
      format,
      chargeback,
      `Recorded chargeback ${chargeback.id}.`,
      `${figure(amount)} and a fee of ${figure(fee)} are taken from the payout of ${chargeback.payoutDate}.`,
      chargeback.status === 'unanswered'
        ? `${respondBy} has passed, so the merchant cannot answer it.`
        : `The merchant can answer until the end of ${respondBy}.`,
      ...refundedWords(chargeback),
    );
  });

function refundedWords({ refundedAmount }: ProviderChargeback): string[] {
  return refundedAmount > 0
    ? [`The merchant has already refunded ${figure(refundedAmount)} of this payment.`]
    : [];
}

function describe(chargeback: ProviderChargeback): string[] {
  const { id, status, gatewayRef, mid, response, respondedByName, respondedAt, defence } = chargeback;
  return [
    `Chargeback ${id} is ${status}.`,
    `${figure(chargeback.amount)} and a fee of ${figure(chargeback.fee)}, on ${gatewayRef} at ${mid}: ${chargeback.reason}`,
    ...refundedWords(chargeback),
    respondedAt
      ? `${respondedByName} ${response} it at ${vietnamTime(respondedAt)}.`
      : `The merchant has not answered. The last day for that is ${chargeback.respondBy}.`,
    ...(defence ? ['', defence, ''] : []),
    ...chargeback.attachments.map(({ name, sizeBytes }) => `Attached: ${name} (${figure(sizeBytes)} bytes)`),
  ];
}

const show = action('show', 'show a chargeback with the merchant’s answer')
  .argument('<id>', 'the chargeback’s id')
  .option('--save <folder>', 'also save the answer and its files there')
  .action(async (id, { save, ...format }) => {
    const provider = connect();
    const chargeback = await provider
      .call('GET /provider/chargebacks/:id', { params: { id } })
      .catch(noSuchChargeback(id));
    const lines = describe(chargeback);
    if (save && chargeback.defence) {
      await mkdir(save, { recursive: true });
      await writeFile(join(save, `${chargeback.id}.txt`), `${lines.join('\n')}\n`);
      for (const { id: fileId, name } of chargeback.attachments) {
        const content = await provider.download('GET /provider/chargebacks/:id/attachments/:fileId', {
          params: { id, fileId },
        });
        // Two files may have one name, and neither may replace a file of the operator's.
        await writeFile(join(save, `${fileId.slice(0, 8)}-${basename(name)}`), content);
      }
    }
    const saved = chargeback.defence
      ? `Saved in ${save}.`
      : 'It is not contested, so there is nothing to save.';
    printResult(format, chargeback, ...lines, ...(save ? [saved] : []));
  });

const outcome = action('outcome', 'record the bank’s decision. It is final')
  .argument('<id>', 'the chargeback’s id')
  .addArgument(new Argument('<outcome>', 'for the merchant').choices(CHARGEBACK_OUTCOMES))
  .action(async (id, decided, format) => {
    const chargeback = await connect()
      .call('POST /provider/chargebacks/:id/outcome', { params: { id }, body: { outcome: decided } })
      .catch(noSuchChargeback(id));
    const { gatewayRef, amount, wonPayoutDate } = chargeback;
    const givenBack = wonPayoutDate
      ? ` ${figure(amount)} is given back in the payout of ${wonPayoutDate}.`
      : '';
    printResult(format, chargeback, `The chargeback on ${gatewayRef} is ${decided}.${givenBack}`);
  });

export const chargebacks = group(
  'chargebacks',
  'record chargebacks, fetch the merchant’s evidence, and record the outcome',
  list,
  add,
  show,
  outcome,
);
