import { randomUUID } from 'node:crypto';
import { CALLS } from '@merchant-payments/core/api';
import pLimit from 'p-limit';
import { beforeAll, expect, test } from 'vitest';
import { bodyOf, providerOf } from '../corrections/helpers';
import { createMerchant, PASSWORD } from '../support/merchant';
import { POSTGRES_URL, useSandbox } from '../support/sandbox';
import { encode, malformed, UNIQUE, wellFormed } from './malformed';

const sandbox = useSandbox();
const CLOCK = 'POST /sandbox/clock';
/** Reads follow writes, so that they meet whatever odd value was accepted. Moving the clock ends every session. */
const turnOf = (name) => (name === CLOCK ? 2 : Number(name.startsWith('GET')));
/** A file is not in the description, a link's token or signature is its own secret, and Tết has its days. */
const NO_SAMPLE = /attachments$|\/auth\/(?:reset|link)$|\/download$|\/tet$/;

/** Every request is sent on PostgreSQL. The embedded database is the same engine and slower, so it gets a sample. */
const ONE_IN = POSTGRES_URL ? 1 : 7;

let description;
let world;
let serial = 0;

/** A unit with records to name, so that a request gets past its lookups and reaches the work behind them. */
async function createWorld() {
  const merchant = await createMerchant(sandbox, { price: { validFrom: '1970-01-01' } });
  const { admin, branches } = merchant;
  const { today } = sandbox;
  const payment = await merchant.pay({ amount: 90_000_000 });
  const refund = await merchant.refund(payment, 5000);
  const ids = {
    units: merchant.id,
    branches: branches[0].id,
    users: (await merchant.cashier()).id,
    transactions: payment.id,
    refunds: refund.id,
  };
  const known = {
    ...{
      unitId: merchant.id,
      branchId: branches[0].id,
      transactionId: payment.id,
      gatewayRef: payment.gatewayRef,
    },
    ...{
      from: today,
      to: today,
      createdAt: payment.createdAt,
      mid: payment.mid,
      amount: 2000,
      body: 'Xin chào',
    },
    ...{ username: admin.email, password: PASSWORD, currentPassword: PASSWORD, newPassword: `${PASSWORD}-2` },
    ...{
      email: `user-${UNIQUE}@example.com`,
      role: 'accountant',
      code: '123456',
      'idempotency-key': UNIQUE,
    },
  };
  return { merchant, payment, admin, ids, known };
}

/** The other kinds of record, which no call about accounts or refunds names. */
async function addRecords({ merchant, payment, admin, ids }) {
  const { today } = sandbox;
  const file = await sandbox.provider.post(
    `/provider/bank-files?from=${today}&to=${today}&mid=${payment.mid}`,
    Buffer.from(`reference,amount\n${payment.gatewayRef},7`),
  );
  await sandbox.run('auto-check');
  Object.assign(ids, {
    settlements: (await admin.list('/settlements'))[0].id,
    discrepancies: (await admin.list('/discrepancies'))[0].id,
    'bank-files': file.id,
    chargebacks: (await bodyOf(providerOf(sandbox).chargeBack(await merchant.pay()))).id,
  });
}

beforeAll(async () => {
  description = await sandbox.anonymous.get('/openapi.json');
  world = await createWorld();
  await addRecords(world);
});

test.each(Object.keys(CALLS).sort((a, b) => turnOf(a) - turnOf(b)))('%s never gives a 5xx', async (name) => {
  const [method, route] = name.split(' ');
  const pattern = `/api${route.replace(/:(\w+)/g, '{$1}')}`;
  const operation = description.paths[pattern][method.toLowerCase()];
  // These calls end sessions, lock accounts and change roles, so each gets a unit of its own.
  const changesAccounts = method !== 'GET' && /^\/(?:auth|me|users|refunds)/.test(route);
  const { admin, ids, known } = changesAccounts ? await createWorld() : world;
  const client = /^\/(?:provider|sandbox)/.test(route) ? sandbox.provider : admin;
  const id = ids[/([\w-]+)\/:id/.exec(route)?.[1]] ?? randomUUID();
  const good = wellFormed(operation, {
    ...known,
    id,
    now: sandbox.ago(0),
    ...(route === '/provider/payments' && { gatewayRef: UNIQUE }),
  });
  if (name === 'GET /provider/payments') good.query.unitId = known.unitId;
  if (name === 'POST /provider/bank-files') Object.assign(good.query, { from: known.from, to: known.to });

  const failures = [];
  const send = async (request) => {
    const { status } = await client.send(method, ...encode(pattern, request, serial++));
    if (status >= 500) failures.push(`${status} ${JSON.stringify(request).slice(0, 400)}`);
    return status;
  };
  const requests = [...malformed(operation, good, method !== 'GET')];
  await pLimit(4).map(
    requests.filter((_, index) => index % ONE_IN === 0),
    send,
  );
  const statusOfGood = await send(good);

  expect(failures, sandbox.server.output.match(/.*"level":50.*/g)?.at(-1)).toEqual([]);
  if (name !== CLOCK && !NO_SAMPLE.test(route)) expect(statusOfGood, JSON.stringify(good)).not.toBe(400);
});

test('the description has every call of the contract and no other', () => {
  const described = Object.entries(description.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.toSorted()).toEqual(Object.keys(CALLS).toSorted());
});
