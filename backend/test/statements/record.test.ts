import { beforeAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { comingMonths } from '../support/statements';
import { tamper } from '../support/tamper';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { goTo, closeUpTo, closeAndWork, transfersOf, pay, adjust, differences } = payingIn(sandbox);
let merchant, other, accountant, cashier, first, second;

beforeAll(async () => {
  const months = comingMonths(sandbox);
  await goTo(months[0].from);
  [merchant, other] = [await createMerchant(sandbox), await createMerchant(sandbox)];
  [accountant, cashier] = [await merchant.invite({ role: 'accountant' }), await merchant.cashier(0, true)];
  await merchant.pay();
  await closeAndWork();
  await pay((await transfersOf(merchant))[0]);
  await adjust(merchant.branches[0], 5000);
  await closeUpTo(months[2].from);
  [second, first] = await merchant.admin.list('/statements');
});

const answer = (person, verb, body = {}, { id } = first) =>
  person.send('POST', `/statements/${id}/${verb}`, body);
const reply = (note) => sandbox.provider.send('POST', `/provider/statements/${first.id}/reply`, { note });

test('only the unit’s admins and accountants answer, and another unit sees nothing', async () => {
  expect((await answer(cashier, 'confirm')).status).toBe(403);
  expect((await answer(other.admin, 'confirm')).status).toBe(404);
  for (const path of ['', '/contents', '/file'])
    expect((await other.admin.send('GET', `/statements/${first.id}${path}`)).status).toBe(404);
  expect(await other.admin.list('/statements')).toEqual([]);
});

test('another branch sees its own part alone, and answers nothing', async () => {
  const [own, foreign] = [merchant.branches[1], merchant.branches[0]];
  const outsider = await merchant.invite({ role: 'accountant', branchId: own.id });
  for (const path of ['', '/contents', '/file'])
    expect((await outsider.send('GET', `/statements/${first.id}${path}?scope=${foreign.id}`)).status).toBe(
      404,
    );
  for (const path of ['', '/contents']) {
    const seen = JSON.stringify(await outsider.get(`/statements/${first.id}${path}`));
    for (const trace of [foreign.id, foreign.mid, '488900']) expect(seen).not.toContain(trace);
  }
  for (const verb of ['confirm', 'dispute']) {
    expect((await answer(outsider, verb, { note: 'Không đúng' })).status).toBe(403);
    expect((await answer(other.admin, verb, { note: 'Không đúng' })).status).toBe(404);
  }
});

test('a dispute, the reply and the confirmation stay on record, each once', async () => {
  expect((await reply('Không có gì')).code).toBe('statement_not_disputed');
  expect((await answer(accountant, 'dispute', { note: ' ' })).status).toBe(400);
  for (let time = 0; time < 2; time++)
    expect(
      (await answer(accountant, 'dispute', { note: 'Thiếu một khoản', remarksSeen: 0 })).body.status,
    ).toBe('disputed');
  expect(await sandbox.provider.list('/provider/statements', { status: 'disputed' })).toMatchObject([
    { id: first.id },
  ]);
  expect((await answer(merchant.admin, 'confirm', { remarksSeen: 0 })).code).toBe('statement_record_changed');

  expect((await reply('Đã điều chỉnh vào tháng này')).body.status).toBe('answered');
  expect((await sandbox.provider.get('/sandbox/mail', { to: accountant.email })).items[0].text).toContain(
    first.id,
  );
  for (let time = 0; time < 2; time++)
    expect((await answer(merchant.admin, 'confirm', { remarksSeen: 2 })).status).toBe(200);
  expect((await answer(accountant, 'dispute', { note: 'Muộn' })).code).toBe('statement_confirmed');

  expect(await accountant.get(`/statements/${first.id}`)).toMatchObject({
    status: 'confirmed',
    remarks: [
      { kind: 'dispute', authorEmail: accountant.email, note: 'Thiếu một khoản' },
      { kind: 'reply', authorName: null },
      { kind: 'confirmation', authorName: 'Quản trị viên', note: null },
    ],
  });
  expect(await cashier.get(`/statements/${first.id}`)).toMatchObject({ status: 'confirmed', remarks: [] });
  const actions = (await merchant.admin.list('/activity')).map(({ action }) => action);
  expect(actions.filter((action) => action.startsWith('statement_'))).toHaveLength(3);
});

test('of a confirmation and a dispute at the same moment, one stands', async () => {
  const replies = await Promise.all([
    answer(merchant.admin, 'confirm', { remarksSeen: 0 }, second),
    answer(accountant, 'dispute', { note: 'Sai', remarksSeen: 0 }, second),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  "update statements set tax_code = '1'",
  "update statements set provider_name = 'Another'",
  'update statement_parts set paid = 0',
  'delete from statement_transfers',
])('the database refuses: %s', async (change) => {
  await expect(sandbox.sql(change)).rejects.toThrow('a statement never changes');
});

test.each([
  [
    'update statements set payouts_after = payouts_after + ? * -1 where number = 2',
    'does not go on from the one before',
  ],
  [
    'update statement_parts set opening_balance = opening_balance + ?',
    'at 1, but the one before closed it at 0',
  ],
  ['update statement_parts set fee_total = fee_total + ?', 'by 1 in fee_total'],
  ['update statement_parts set fee_vat = fee_vat + ?', 'by 1 in fee_vat'],
  ['update statement_parts set restated_vat = restated_vat + ?', 'by 1 in restated_vat'],
  ['update statement_parts set paid = paid + ?', 'by 1 in paid'],
  ['update statement_transfers set amount = amount + ?', 'as paid with 488901'],
  ['update statement_transfers set day = day + ?', 'which its record does not bear out'],
  [
    "update statement_transfers set movement = case ? when 1 then 'offset' else 'paid' end",
    'but is on no statement',
  ],
])('verify names a fault planted by: %s', async (change, finding) => {
  await tamper(sandbox, change.replace('?', '1'));
  expect((await differences()).join('\n')).toContain(finding);
  await tamper(sandbox, change.replace('?', '-1'));
  expect(await differences()).toEqual([]);
});
