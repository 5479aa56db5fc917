import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MAX_ATTACHMENT_BYTES, MAX_MESSAGE_CHARACTERS } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { Client } from './support/client';
import { createMerchant } from './support/merchant';
import { useSandbox } from './support/sandbox';
import { connect } from './support/socket';

const SUPPORT_KEY = 's'.repeat(32);
const sandbox = useSandbox({ SUPPORT_KEY });
const support = new Client(
  () => sandbox.url,
  () => SUPPORT_KEY,
);

const PDF = '%PDF-1.4\n%%EOF\n';
const GIF = Buffer.from('R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==', 'base64');
const bodiesOf = (messages) => messages.map(({ body }) => body);
const pathOf = (url) => url.slice(url.indexOf('/chat/'));

function upload(client, content, { name = 'biên lai.pdf', field = 'file', path = '/chat/attachments' } = {}) {
  const form = new FormData();
  form.set(field, new Blob([content], { type: 'application/pdf' }), name);
  return client.send('POST', path, form);
}

describe('messages', () => {
  test('check 10: a message sent again, even on two sockets at once, reaches the provider once', async () => {
    const { id: unitId, admin } = await createMerchant(sandbox);
    const [one, other, agent] = await Promise.all([connect(admin), connect(admin), connect(support)]);
    const draft = { clientId: 'same', body: '  <b>Xin chào</b> ' };
    const acks = [...(await Promise.all([one.send(draft), other.send(draft)])), await one.send(draft)];
    await one.send({ body: 'Next' });

    const [, stored] = await support.list('/provider/chat/messages', { unitId });
    expect(acks).toEqual(Array(3).fill({ clientId: 'same', id: stored.id }));
    expect(stored).toMatchObject({
      body: '<b>Xin chào</b>',
      senderKind: 'unit',
      senderName: 'Quản trị viên',
      readAt: null,
    });
    expect(await agent.hear('message:new', 2)).toMatchObject([stored, { body: 'Next', position: 2 }]);
  });

  test('two users may happen to choose the same clientId', async () => {
    const merchant = await createMerchant(sandbox);
    for (const person of [merchant.admin, await merchant.invite({ role: 'accountant' })]) {
      await (await connect(person)).send({ clientId: '1', body: person.email });
    }
    expect(await merchant.admin.list('/chat/messages')).toHaveLength(2);
  });

  test('messages sent without waiting keep their order, live and through the pages', async () => {
    const { admin } = await createMerchant(sandbox);
    const [socket, agent] = await Promise.all([connect(admin), connect(support)]);
    const bodies = Array.from({ length: 120 }, (_, index) => `Tin ${index}`);
    await Promise.all(bodies.map((body) => socket.send({ body })));
    expect(bodiesOf(await agent.hear('message:new', 120))).toEqual(bodies);
    expect(bodiesOf(await admin.list('/chat/messages'))).toEqual(bodies.toReversed());
  });

  test("a thread is its own users' alone, whatever address they put in a message", async () => {
    const [merchant, stranger] = [await createMerchant(sandbox), await createMerchant(sandbox)];
    const people = [merchant.admin, await merchant.cashier(0), await merchant.cashier(1), stranger.admin];
    const threads = [
      { unitId: merchant.id },
      ...merchant.branches.map(({ id }) => ({ unitId: merchant.id, branchId: id })),
      { unitId: stranger.id },
    ];
    const sockets = await Promise.all(people.map((person) => connect(person)));
    const agent = await connect(support);
    for (const [index, socket] of sockets.entries())
      await socket.send({ ...threads.at(index - 1), body: `Q${index}` });
    for (const [index, thread] of threads.entries()) await agent.send({ ...thread, body: `A${index}` });
    for (const [index, person] of people.entries()) {
      expect(bodiesOf(await sockets[index].hear('message:new', 2))).toEqual([`Q${index}`, `A${index}`]);
      expect(bodiesOf(await person.list('/chat/messages'))).toEqual([`A${index}`, `Q${index}`]);
    }
  });

  test('a bad message is refused with its cause, and the socket goes on working', async () => {
    const { admin } = await createMerchant(sandbox);
    const socket = await connect(admin);
    for (const body of ['', ' \n', 'a\0b', 42, 'ạ'.repeat(MAX_MESSAGE_CHARACTERS + 1)]) {
      expect((await socket.send({ body })).error).toMatchObject({ code: 'invalid_request', field: 'body' });
    }
    for (const payload of [null, 'text', [], { body: 'no clientId' }]) {
      for (const event of ['message:send', 'read', 'typing']) socket.io.emit(event, payload);
    }
    expect((await socket.hear('message:error', 9)).slice(5)).toMatchObject(Array(4).fill({ clientId: null }));
    expect(await socket.send({ body: 'ạ'.repeat(MAX_MESSAGE_CHARACTERS) })).toHaveProperty('id');
    expect(await admin.list('/chat/messages')).toHaveLength(1);
  });

  test('a socket that sends over 300 events a minute is refused the rest', async () => {
    const socket = await connect((await createMerchant(sandbox)).admin);
    for (let count = 0; count < 300; count++) socket.io.emit('typing');
    expect((await socket.send({ body: 'One too many' })).error.code).toBe('rate_limited');
  });

  test('a linked payment must be one that the thread may see', async () => {
    const merchant = await createMerchant(sandbox);
    const cashier = await merchant.cashier(1);
    const [own, otherBranch] = [await merchant.pay({ mid: merchant.branches[1].mid }), await merchant.pay()];
    const socket = await connect(cashier);
    for (const transactionId of [otherBranch.id, randomUUID()]) {
      expect((await socket.send({ transactionId })).error.code).toBe('not_found');
    }
    const reply = { unitId: merchant.id, branchId: merchant.branches[1].id, transactionId: otherBranch.id };
    expect((await support.send('POST', '/provider/chat/messages', reply)).status).toBe(404);
    await socket.send({ transactionId: own.id });
    expect(await cashier.list('/chat/messages')).toMatchObject([
      {
        body: '',
        transactionId: own.id,
        transaction: { gatewayRef: own.gatewayRef, orderId: own.orderId, amount: 500_000 },
      },
    ]);
  });

  test("the provider cannot write to a branch under another unit's id", async () => {
    const [one, other] = [await createMerchant(sandbox), await createMerchant(sandbox)];
    for (const thread of [{ unitId: one.id, branchId: other.branches[0].id }, { unitId: randomUUID() }]) {
      expect((await support.send('POST', '/provider/chat/messages', { ...thread, body: 'Hi' })).status).toBe(
        404,
      );
    }
  });

  test('typing and read states pass both ways, and reading stops at the position given', async () => {
    const { id: unitId, admin } = await createMerchant(sandbox);
    const [socket, agent] = await Promise.all([connect(admin), connect(support)]);
    socket.io.emit('typing');
    expect(await agent.hear('typing')).toEqual([{ unitId, branchId: null, senderKind: 'unit' }]);
    agent.io.emit('typing', { unitId });
    expect(await socket.hear('typing')).toEqual([{ unitId, branchId: null, senderKind: 'provider' }]);

    await socket.send({ body: 'Question' });
    for (const body of ['First', 'Second']) await support.post('/provider/chat/messages', { unitId, body });
    socket.io.emit('read', { position: 2 });
    expect(await agent.hear('read')).toMatchObject([{ unitId, readerKind: 'unit', position: 2 }]);
    expect(await admin.get('/chat/unread')).toEqual({ count: 1 });
    expect(await support.list('/provider/chat/threads', { unitId })).toMatchObject([
      { unread: 1, unitName: 'Cửa hàng mẫu' },
    ]);

    await support.post('/provider/chat/read', { unitId });
    expect((await socket.hear('read', 2))[1]).toMatchObject({ readerKind: 'provider', position: 1 });
    expect((await admin.list('/chat/messages')).map(({ readAt }) => readAt !== null)).toEqual([
      false,
      true,
      true,
    ]);
  });
});

describe('attachments', () => {
  test('only its thread and the provider can fetch or send one', async () => {
    const merchant = await createMerchant(sandbox);
    const [cashier, colleague] = [await merchant.cashier(0), await merchant.cashier(0)];
    const { url } = (await upload(cashier, PDF)).body;
    for (const client of [cashier, colleague, support]) expect(await client.get(pathOf(url))).toBe(PDF);
    expect((await sandbox.anonymous.send('GET', pathOf(url))).status).toBe(401);
    for (const outsider of [
      merchant.admin,
      await merchant.cashier(1),
      (await createMerchant(sandbox)).admin,
    ]) {
      expect((await outsider.send('GET', pathOf(url))).status).toBe(404);
      expect((await (await connect(outsider)).send({ attachmentUrl: url })).error.code).toBe('not_found');
    }

    const socket = await connect(cashier);
    expect((await socket.send({ attachmentUrl: 'https://example.com/a.pdf' })).error.field).toBe(
      'attachmentUrl',
    );
    await socket.send({ attachmentUrl: url });
    expect(await colleague.list('/chat/messages')).toMatchObject([
      {
        attachmentUrl: url,
        attachment: { name: 'biên lai.pdf', contentType: 'application/pdf', sizeBytes: PDF.length },
      },
    ]);
  });

  test('a name that a phone sends percent-encoded is kept as it was written', async () => {
    const { admin } = await createMerchant(sandbox);
    const fromPhone = await upload(admin, PDF, { name: encodeURIComponent('Hóa đơn 5%.pdf') });
    const fromBrowser = await upload(admin, PDF, { name: 'Hóa đơn 5%.pdf' });
    expect([fromPhone.body.name, fromBrowser.body.name]).toEqual(['Hóa đơn 5%.pdf', 'Hóa đơn 5%.pdf']);
  });

  test("its content decides its type and its name's ending", async () => {
    const { id, admin } = await createMerchant(sandbox);
    const { body } = await upload(support, GIF, {
      name: 'photo.html',
      path: `/provider/chat/attachments?unitId=${id}`,
    });
    const { headers } = await admin.send('GET', pathOf(body.url));
    expect(headers.get('content-type')).toBe('image/gif');
    expect(headers.get('content-disposition')).toBe("attachment; filename*=UTF-8''photo.gif");
  });

  test('anything but an image or PDF of at most 5 MB in the field "file" is refused', async () => {
    const { admin } = await createMerchant(sandbox);
    const cutShort = Buffer.from(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.4',
    );
    for (const reply of [
      await upload(admin, '<html>not a PDF</html>'),
      await upload(admin, '<svg xmlns="http://www.w3.org/2000/svg"/>', { name: 'logo.svg' }),
      await upload(admin, ''),
      await upload(admin, PDF, { field: 'other' }),
      await admin.send('POST', '/chat/attachments', {}),
      await admin.send('POST', '/chat/attachments', cutShort, {
        'content-type': 'multipart/form-data; boundary=b',
      }),
    ]) {
      expect(reply.body.error).toMatchObject({ code: 'invalid_request', field: 'file' });
    }
    expect((await upload(admin, PDF.padEnd(MAX_ATTACHMENT_BYTES))).status).toBe(200);
    // Repeated, because where the last byte falls among the chunks differs from one upload to the next.
    for (let round = 0; round < 10; round++) {
      expect((await upload(admin, PDF.padEnd(MAX_ATTACHMENT_BYTES + 1))).status).toBe(413);
    }
  });

  test('an upload that was never sent is deleted after 30 days, and no other', async () => {
    const { admin } = await createMerchant(sandbox);
    const uploadOne = async () => (await upload(admin, PDF)).body.url;
    const [sent, forgotten] = [await uploadOne(), await uploadOne()];
    await (await connect(admin)).send({ attachmentUrl: sent });
    await sandbox.advance(31 * DAY_MS);
    const recent = await uploadOne();
    await sandbox.run('chat-uploads');
    const isOnDisk = (url) => existsSync(join(sandbox.env.DATA_DIR, 'chat', url.split('/').at(-1)));
    expect([sent, forgotten, recent].map(isOnDisk)).toEqual([true, false, true]);
    expect((await admin.send('GET', pathOf(forgotten))).status).toBe(404);
  });
});
