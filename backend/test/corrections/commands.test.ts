import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { outputOf, runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { bookedToday } from './helpers';

const sandbox = useSandbox();
const folder = useFolder();

const settings = () => ({ PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey });
const output = (line: string) => outputOf(settings(), ...line.split(' '));

test('an operator finds a payment, corrects it, reprices it and records its returned refund', async () => {
  const merchant = await createMerchant(sandbox);
  const { mid } = merchant.branches[0];
  const payment = await merchant.pay({ gatewayRef: 'FT/26#1', amount: 25_000_000 });
  const refund = await merchant.refund(payment, 1000);
  expect(await output(`payments list --mid ${mid}`)).toMatch(/FT\/26#1 .* 25,000,000 +501,100 +1,000/);

  const correct = 'payments correct FT/26#1 --amount 250.000 --reason Mistyped --key ticket-812';
  for (let time = 0; time < 2; time++)
    expect(await output(correct)).toContain(`${sandbox.today} changes by -24,255,000`);
  const reprice = `fee-rules add --mid ${mid} --method qr --rate 10 --fixed 0 --from ${sandbox.today} --reprice Contract`;
  expect(await output(`${reprice} --dry-run`)).toContain(
    '1 payment would be repriced. Today’s payout would change by 3,600',
  );
  await output(reprice);
  await output(`refunds return ${refund.id} --reason Closed`);

  expect(await bookedToday(merchant)).toEqual([
    'correction -24255000',
    'refund_returned 1000',
    'repricing 3600',
  ]);
  expect(await output('payments show FT/26#1')).toMatch(
    /amount 250,000, fee 2,500.*amount_corrected +-24,255,000 +Mistyped.*repriced.* returned +1,000/s,
  );
  expect(await runCommand(settings(), 'payments', 'show', 'NOBODY')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No payment has the reference NOBODY.'),
  });
});

test('an operator records a chargeback, saves its evidence byte for byte, and records the outcome', async () => {
  const merchant = await createMerchant(sandbox);
  const { gatewayRef } = await merchant.pay();
  const add = `chargebacks add ${gatewayRef} --amount 500000 --fee 50000 --reason Fraud --json`;
  const { id } = JSON.parse(await output(`${add} --respond-by ${addDays(sandbox.today, 7)}`));
  const content = Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.from([0xff, 0xfe, 0x00, 0x80])]);
  const form = new FormData();
  form.append('file', new Blob([content]), 'note.pdf');
  const file = await merchant.admin.post(`/chargebacks/${id}/attachments`, form);
  await merchant.admin.post(`/chargebacks/${id}/contest`, {
    defence: 'Signed for',
    attachmentIds: [file.id],
  });

  expect(await output('chargebacks list --status contested')).toContain(id);
  expect(await output(`chargebacks show ${id} --save ${folder.path}`)).toContain('Signed for');
  const saved = (ending) =>
    readFileSync(
      join(
        folder.path,
        readdirSync(folder.path).find((name) => name.endsWith(ending)),
      ),
    );
  expect(saved('note.pdf')).toEqual(content);
  expect(saved('.txt').toString()).toContain('Signed for');
  expect(await output(`chargebacks outcome ${id} won`)).toContain('500,000 is given back');
});
