import { randomUUID } from 'node:crypto';
import { DAY_MS, ROLES } from '@merchant-payments/core';
import { CALLS } from '@merchant-payments/core/api';
import Fastify from 'fastify';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRouter } from '@/lib/http/router';
import { bodyOf, providerOf } from '../corrections/helpers';
import { createMerchant, PASSWORD } from '../support/merchant';
import { makeFile } from '../support/recon-files';
import { useSandbox } from '../support/sandbox';
import { visitorOf } from './helpers';

const KEYS = { GATEWAY_KEY: 'g'.repeat(32), SUPPORT_KEY: 's'.repeat(32) };
/** In every text of the records that outsiders try to reach. */
const MARK = 'PRIVATE';

const sandbox = useSandbox(KEYS);
const { holding, newSession } = visitorOf(sandbox);

const ROUTES = Object.entries(CALLS).map(([name, call]) => {
  const [method, path] = name.split(' ');
  const scopeField = ['scope', 'branch'].find(
    (field) => field in { ...call.query?.shape, ...call.body?.shape },
  );
  return { ...call, name, method, path, scopeField };
});
const namesWhere = (condition) =>
  ROUTES.filter(condition)
    .map(({ name }) => name)
    .sort();

/** The callers that an access rule lets in, written apart from the server's own code. */
function admittedBy(access): string[] {
  if (Array.isArray(access)) return access;
  return {
    user: ROLES,
    'user-or-support': [...ROLES, 'provider', 'support'],
    provider: ['provider'],
    sandbox: ['provider'],
    gateway: ['provider', 'gateway'],
    support: ['provider', 'support'],
  }[access];
}

const GUARDED = ROUTES.filter(({ access }) => access !== 'public');
const FOR_MERCHANTS = GUARDED.filter(({ access }) => ROLES.some((role) => admittedBy(access).includes(role)));

let merchant, people, outsiders, ids;

function pdfForm() {
  const form = new FormData();
  form.set('file', new Blob(['%PDF-1.4\n%%EOF\n']), `${MARK}.pdf`);
  return form;
}

/** An open one, with a file of evidence. */
async function createChargeback() {
  const { id } = await bodyOf(providerOf(sandbox).chargeBack(await merchant.pay(), { reason: MARK }));
  return {
    '/chargebacks': id,
    fileId: (await merchant.admin.post(`/chargebacks/${id}/attachments`, pdfForm())).id,
  };
}

/** One of each kind of record in the first branch, by the start of the path that names it. */
async function createRecords(cashier) {
  const { admin, branches } = merchant;
  await merchant.pay({ createdAt: sandbox.ago(DAY_MS) });
  await sandbox.run('close-day');
  const [final] = await admin.list('/settlements');
  const paid = await sandbox.provider.post(`/provider/settlements/${final.id}/paid`, { bankRef: MARK });
  const payment = await merchant.pay({
    orderId: `${MARK}-ORDER`,
    gatewayRef: `${MARK}-REF`,
    amount: 7_654_321,
  });
  await sandbox.report({ ...payment, status: 'failed' });
  await bodyOf(providerOf(sandbox).reprice(merchant, { reprice: { reason: MARK } }));
  const attachment = await cashier.post('/chat/attachments', pdfForm());
  await sandbox.provider.post('/provider/chat/messages', {
    unitId: merchant.id,
    branchId: branches[0].id,
    body: MARK,
  });
  return {
    '/transactions': payment.id,
    '/refunds': (await merchant.refund(payment, 1000)).id,
    '/refund-approvals': (await cashier.askForApproval(payment, 1000)).body.id,
    '/settlements': (await admin.list('/settlements'))[0].id,
    '/repricings': (await admin.list('/repricings'))[0].id,
    ...(await createChargeback()),
    '/transfers': paid.transferId,
    '/discrepancies': (await admin.list('/discrepancies', { from: sandbox.today, to: sandbox.today }))[0].id,
    '/recon-files': (await makeFile(cashier)).id,
    '/chat/attachments': attachment.url.split('/').at(-1),
    '/me/sessions': (await newSession(cashier)).sessionId,
    '/branches': branches[0].id,
    '/users': (await admin.post('/users', { email: 'private@example.com', name: MARK, role: 'accountant' }))
      .id,
  };
}

beforeAll(async () => {
  merchant = await createMerchant(sandbox, { branchNames: [MARK, 'Cầu Giấy'] });
  const cashier = await merchant.cashier(0, true);
  people = {
    hq_admin: merchant.admin,
    branch_user: cashier,
    accountant: await merchant.invite({ role: 'accountant' }),
  };
  ids = await createRecords(cashier);
  const otherUnit = await createMerchant(sandbox);
  outsiders = [
    { role: 'branch_user', person: await merchant.cashier(1, true) },
    {
      role: 'accountant',
      person: await merchant.invite({ role: 'accountant', branchId: merchant.branches[1].id }),
    },
    { role: 'hq_admin', person: otherUnit.admin },
    { role: 'accountant', person: await otherUnit.invite({ role: 'accountant' }) },
  ];
});

/** A valid request about the first branch's record. Fields that the call does not have are ignored by it. */
function ask(person, { name, method, path, upload }, extra = {}) {
  const kind = path.split('/:id')[0];
  if (kind !== path && !ids[kind]) throw new Error(`createRecords has no record for ${name}`);
  const fields = { from: sandbox.today, to: sandbox.today, ...extra };
  const body = {
    ...fields,
    format: 'csv',
    listing: { list: 'transactions', filters: {} },
    reason: 'Not this one',
    note: 'Checked with the bank',
    defence: 'Delivered',
    attachmentIds: [ids.fileId],
    active: true,
    password: PASSWORD,
  };
  return person.send(
    method,
    `${path.replace(':id', ids[kind]).replace(':fileId', ids.fileId)}?${new URLSearchParams(fields)}`,
    method === 'GET' ? undefined : upload ? pdfForm() : body,
  );
}

async function expectOutsidersRefused(route, extra = {}) {
  for (const { role, person } of outsiders) {
    const reply = await ask(person, route, extra);
    expect(reply.status, `${role}: ${reply.text}`).toBe(admittedBy(route.access).includes(role) ? 404 : 403);
  }
}

describe('the route table', () => {
  test('is what the server serves', async () => {
    const { paths } = await sandbox.anonymous.get('/openapi.json');
    const served = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(served.sort()).toEqual(Object.keys(CALLS).sort());
  });

  test('takes no route without an access rule', () => {
    const app = Fastify();
    createRouter(app, {}, undefined);
    expect(() => app.get('/api/unguarded', () => 'anything')).toThrow('declares no access rule');
  });

  test('opens only these calls to anyone', () => {
    expect(namesWhere(({ access }) => access === 'public')).toEqual([
      'GET /health',
      'GET /health/live',
      'GET /openapi.json',
      'GET /recon-files/:id/download',
      'POST /auth/forgot',
      'POST /auth/link',
      'POST /auth/login',
      'POST /auth/refresh',
      'POST /auth/reset',
    ]);
  });

  test('keeps the provider’s calls from merchants, and the management of a unit to its admin', () => {
    expect(FOR_MERCHANTS.filter(({ path }) => /^\/(provider|sandbox)\//.test(path))).toEqual([]);
    const isManagement = ({ name }) => /\/users|^(?!GET).* \/(unit|branches)/.test(name);
    expect(namesWhere(({ access }) => String(access) === 'hq_admin')).toEqual(namesWhere(isManagement));
  });
});

test.each(GUARDED)('$name lets in only whom it names', async ({ name, method, path, access }) => {
  const callers = {
    nobody: sandbox.anonymous,
    stranger: holding('x'.repeat(43)),
    provider: sandbox.provider,
    gateway: holding(KEYS.GATEWAY_KEY),
    support: holding(KEYS.SUPPORT_KEY),
    ...people,
  };
  if (name === 'POST /auth/logout')
    for (const role of ROLES) callers[role] = holding((await newSession(people[role])).accessToken);

  const admitted = admittedBy(access);
  for (const [who, caller] of Object.entries(callers)) {
    const { status } = await caller.send(method, path.replace(/:\w+/g, randomUUID()));
    const refusal = ROLES.includes(who) && Array.isArray(access) ? 403 : 401;
    expect(admitted.includes(who) ? [200, 400, 404, 422] : [refusal], who).toContain(status);
  }
});

describe('for another branch and another unit', () => {
  // A statement has a part for every branch, so it is no one branch's record. Its own tests try each outsider.
  const ofOneBranch = FOR_MERCHANTS.filter(({ path }) => !path.startsWith('/statements/:id'));
  const reads = FOR_MERCHANTS.filter(({ method, path }) => method === 'GET' && !path.includes(':'));
  test.each(reads)('$name holds nothing of this branch', async (route) => {
    for (const { person } of outsiders.filter(({ role }) => admittedBy(route.access).includes(role))) {
      const { status, text } = await ask(person, route);
      expect(status, text).toBe(200);
      for (const trace of [MARK, '7654321', ...Object.values(ids)]) expect(text).not.toContain(trace);
    }
  });

  test.each(ofOneBranch.filter(({ scopeField }) => scopeField))(
    '$name does not take this branch as its scope',
    async (route) => {
      const scope = { [route.scopeField]: ids['/branches'] };
      await expectOutsidersRefused(route, scope);
      expect((await ask(merchant.admin, route, scope)).status).toBe(200);
    },
  );

  test.each(ofOneBranch.filter(({ path }) => path.includes(':id')))(
    '$name does not find this branch’s record',
    async (route) => {
      // A chargeback is answered once.
      if (route.path.startsWith('/chargebacks')) Object.assign(ids, await createChargeback());
      await expectOutsidersRefused(route);
      const owner = admittedBy(route.access).includes('branch_user') ? people.branch_user : merchant.admin;
      // A request is decided once, and by someone else than asked for it.
      const isDecision = route.name.startsWith('POST /refund-approvals');
      if (isDecision) {
        const asker = route.path.endsWith('withdraw') ? owner : merchant.admin;
        ids['/refund-approvals'] = (await asker.askForApproval(await merchant.pay(), 1000)).body.id;
      }
      expect((await ask(owner, route)).status).toBe(200);
    },
  );

  test('POST /refunds does not find this branch’s payment', async () => {
    for (const { role, person } of outsiders) {
      const reply = await person.requestRefund({ id: ids['/transactions'] }, 1000);
      expect(reply.status).toBe(role === 'accountant' ? 403 : 404);
    }
  });
});
