import { expect, test } from 'vitest';
import { createMerchant } from './support/merchant';
import { randomName, useSandbox } from './support/sandbox';

const sandbox = useSandbox();
const change = (merchant, index, body) =>
  merchant.admin.send('PATCH', `/branches/${merchant.branches[index].id}`, body);

test('a branch cannot take the name of another in its unit, however it is typed', async () => {
  const merchant = await createMerchant(sandbox, { branchNames: ['Hoàn Kiếm', 'Cầu Giấy'] });
  for (const name of ['Cầu Giấy', ' cầu  GIẤY ', 'Cầu Giấy'.normalize('NFD')])
    expect((await change(merchant, 0, { name })).code).toBe('branch_name_taken');
  const added = await sandbox.provider.send('POST', '/provider/branches', {
    unitId: merchant.id,
    mid: randomName().toUpperCase(),
    name: 'Cầu Giấy',
    isHeadOffice: false,
    bankAccount: '0071000987659',
  });
  expect(added.code).toBe('branch_name_taken');
  expect(await merchant.admin.list('/branches')).toHaveLength(2);
  expect((await change(merchant, 1, { name: 'CẦU GIẤY' })).status).toBe(200);
});

test('of two branches given one name at once, one gets it', async () => {
  const merchant = await createMerchant(sandbox);
  const replies = await Promise.all([0, 1].map((index) => change(merchant, index, { name: 'Tây Hồ' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('branches that already share a name can still be changed', async () => {
  const merchant = await createMerchant(sandbox);
  await sandbox.sql(`update branches set name = 'Tây Hồ' where unit_id = $1`, [merchant.id]);
  expect((await change(merchant, 0, { name: 'Tây Hồ', active: false })).status).toBe(200);
  expect((await change(merchant, 1, { name: 'Tây Hồ 2' })).status).toBe(200);
});
