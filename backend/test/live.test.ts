import { MINUTE_MS } from '@merchant-payments/core';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadBankRows } from './support/bank-files';
import { createMerchant } from './support/merchant';
import { POSTGRES_URL, useSandbox } from './support/sandbox';
import { connect, TestSocket } from './support/socket';

const GATEWAY_KEY = 'g'.repeat(32);
const sandbox = useSandbox({ GATEWAY_KEY });

const paymentChanges = (socket) => socket.heard('changed').filter(({ topic }) => topic === 'payments');
const hearOfPayments = (socket, times = 1) =>
  expect.poll(() => paymentChanges(socket).length, { timeout: 60_000 }).toBeGreaterThanOrEqual(times);

describe('access', () => {
  test.each([undefined, 42, 'not-a-token', GATEWAY_KEY])('the token %s is turned away', async (token) => {
    const [error] = await new TestSocket(sandbox.url, token).hear('connect_error');
    expect(error.data.code).toBe('unauthorized');
  });

  test.each([{ active: false }, { canRefund: true }, { role: 'accountant' }])(
    '%j closes the socket',
    async (change) => {
      const merchant = await createMerchant(sandbox);
      const cashier = await merchant.cashier();
      const [socket, bystander] = [await connect(cashier), await connect(merchant.admin)];
      await merchant.admin.call('PATCH', `/users/${cashier.id}`, change);
      await sandbox.provider.post('/provider/chat/messages', {
        unitId: merchant.id,
        branchId: merchant.branches[0].id,
        body: 'Too late',
      });
      expect(await socket.hear('disconnect')).toEqual(['io server disconnect']);
      expect(socket.heard('message:new')).toEqual([]);
      expect(await bystander.send({ body: 'Still here' })).toHaveProperty('id');
    },
  );

  test('chatting is not activity, and the socket closes when its session runs out', async () => {
    const socket = await connect((await createMerchant(sandbox)).admin);
    await sandbox.advance(20 * MINUTE_MS);
    expect(await socket.send({ body: 'After 20 minutes' })).toHaveProperty('id');
    await sandbox.advance(11 * MINUTE_MS);
    expect(await socket.hear('disconnect')).toEqual(['io server disconnect']);
  });

  test("a user's 21st socket closes their oldest", async () => {
    const { admin } = await createMerchant(sandbox);
    const sockets = [];
    while (sockets.length < 21) sockets.push(await connect(admin));
    await sockets[0].hear('disconnect');
    expect(sockets.filter((socket) => socket.io.connected)).toHaveLength(20);
  });

  test('SIGTERM ends the server, and closes sockets in the way that makes apps reconnect', async () => {
    const socket = await connect((await createMerchant(sandbox)).admin);
    onTestFinished(() => sandbox.launch());
    await sandbox.server.stop('SIGTERM');
    expect(await socket.hear('disconnect')).toEqual(['transport close']);
  });
});

describe('changes', () => {
  test('a payment and its refund are announced to those who may see them, and to nobody else', async () => {
    const [merchant, stranger] = [await createMerchant(sandbox), await createMerchant(sandbox)];
    const inside = await Promise.all(
      [merchant.admin, await merchant.cashier(0)].map((each) => connect(each)),
    );
    const outside = await Promise.all(
      [stranger.admin, await merchant.cashier(1)].map((each) => connect(each)),
    );
    const refund = await merchant.refund(await merchant.pay(), 200_000);
    for (const socket of inside) {
      await hearOfPayments(socket);
      expect(await socket.hear('refund:settled')).toMatchObject([
        { id: refund.id, status: 'succeeded', amount: 200_000 },
      ]);
    }
    for (const socket of outside) {
      // An answer on the same socket comes after anything that was sent to it earlier.
      await socket.send({ body: 'Anything?' });
      expect([...paymentChanges(socket), ...socket.heard('refund:settled')]).toEqual([]);
    }
  });

  test('a burst is announced in fewer events, and its last payment is not left out', async () => {
    const merchant = await createMerchant(sandbox);
    const [admin, cashier] = [await connect(merchant.admin), await connect(await merchant.cashier(1))];
    for (let count = 0; count < 60; count++) await merchant.pay();
    await merchant.pay({ mid: merchant.branches[1].mid });
    await hearOfPayments(cashier);
    await hearOfPayments(admin, 2);
    expect(paymentChanges(admin).length).toBeLessThan(60);
  });
});

describe.runIf(POSTGRES_URL)('two servers', () => {
  test('a check that changes hundreds of units tells each of them, in a few notifications', async () => {
    const merchant = await createMerchant(sandbox);
    const crowd = await sandbox.sql(`
      with units as (
        insert into units (id, name, tax_code, created_at)
        select gen_random_uuid(), 'Cửa hàng', 'CROWD' || 1000 + number, now() from generate_series(1, 400) as number
        returning id, tax_code),
      ledgers as (insert into ledgers (unit_id, payouts_from) select id, '2020-01-01' from units)
      insert into branches (id, unit_id, mid, name, is_head_office, bank_account, created_at)
      select gen_random_uuid(), id, tax_code, 'Trụ sở', true, '0071000111', now() from units returning unit_id, mid`);
    const units = [...crowd, { unit_id: merchant.id, mid: merchant.branches[0].mid }];
    const socket = await connect(merchant.admin);
    const otherServer = new pg.Client({ connectionString: sandbox.env.DATABASE_URL });
    await otherServer.connect();
    onTestFinished(() => otherServer.end());
    const notifications = [];
    otherServer.on('notification', ({ payload }) => {
      if (payload.includes('"checks"')) notifications.push(JSON.parse(payload).data.opts.rooms);
    });
    await otherServer.query('listen "socket.io#/"');

    await loadBankRows(
      sandbox,
      units.map(({ mid }) => ({ gatewayRef: `LA-${mid}`, amount: 1000, mid })),
    );
    await sandbox.run('auto-check');
    const untold = () => units.filter(({ unit_id }) => !notifications.flat().includes(`unit:${unit_id}`));
    await expect.poll(untold, { timeout: 60_000 }).toEqual([]);
    // The first unit is told at once, and the others wait their turn in groups.
    expect(notifications.map((rooms) => rooms.length)).toEqual([1, 150, 150, expect.any(Number)]);
    await expect.poll(() => socket.heard('changed'), { timeout: 60_000 }).toContainEqual({ topic: 'checks' });
  });

  test('act as one for messages of any size, changes and sign-out, and again after losing the database', async () => {
    const second = await sandbox.addServer();
    const merchant = await createMerchant(sandbox);
    const socket = await connect(merchant.admin, second.url);
    const reply = (body) => sandbox.provider.post('/provider/chat/messages', { unitId: merchant.id, body });
    await reply('ệ'.repeat(4000));
    expect(await socket.hear('message:new')).toMatchObject([{ body: 'ệ'.repeat(4000) }]);
    await merchant.pay();
    await hearOfPayments(socket);

    await sandbox.sql(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await socket.hear('resync');
    await reply('After the restart');
    expect((await socket.hear('message:new', 2))[1].body).toBe('After the restart');

    await merchant.admin.post('/auth/logout');
    expect(await socket.hear('disconnect')).toEqual(['io server disconnect']);
    await second.stop('SIGTERM');
  });
});
