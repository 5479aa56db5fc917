import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { MAX_ATTACHMENT_BYTES } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { connect } from '../backend/test/support/socket';
import {
  createMerchant,
  expectAccessible,
  rows,
  screenshot,
  see,
  signIn,
  useBrowser,
  useSandbox,
  visit,
} from './support/browser';
import { holdBack } from './support/line';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const box = (page) => page.getByRole('textbox', { name: 'Message' });
const message = (page, words) => page.getByTestId('message').filter({ hasText: words });
const providerThread = async ({ id }) =>
  (await sandbox.provider.list('/provider/chat/messages', { unitId: id })).reverse();
const reply = ({ id }, body) => sandbox.provider.post('/provider/chat/messages', { unitId: id, body });

async function write(page, words) {
  await box(page).fill(words);
  await page.keyboard.press('Enter');
  await message(page, words).waitFor();
}

async function attach(page, kind, file) {
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: kind, exact: true }).click();
  await (await choosing).setFiles(file);
}

/** Noise does not compress, so the file is three bytes a pixel. */
function noisePng(width, height) {
  const number = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, data) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([number(data.length), body, number(crc32(body))]);
  };
  const lines = Array.from({ length: height }, () => Buffer.concat([Buffer.of(0), randomBytes(3 * width)]));
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([number(width), number(height), Buffer.of(8, 2, 0, 0, 0)])),
    chunk('IDAT', deflateSync(Buffer.concat(lines), { level: 0 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('check 10: messages written offline are pending, then reach the provider once and in order', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/chat', { as: merchant.admin, size: 'phone' });
  await write(page, 'Online');
  await see(message(page, 'Online'), 'Sent');

  await page.context().setOffline(true);
  await see(page, /^Offline/);
  for (const words of ['First', 'Second', 'Third']) {
    await write(page, words);
    await see(message(page, words), 'Pending');
  }
  await screenshot(page, 'chat-offline');
  expect(await providerThread(merchant)).toHaveLength(1);

  await page.context().setOffline(false);
  await see(message(page, 'Third'), 'Sent');
  expect((await providerThread(merchant)).map(({ body }) => body)).toEqual([
    'Online',
    'First',
    'Second',
    'Third',
  ]);
  expect(await page.getByTestId('message').count()).toBe(4);
});

test('a pending message outlives its page and its session, and is never shown to the next user', async () => {
  const merchant = await createMerchant(sandbox);
  const accountant = await merchant.invite({ role: 'accountant' });
  const first = await open('/chat', { as: merchant.admin });
  const device = first.context();
  await see(first, 'No messages yet');
  await device.setOffline(true);
  await see(first, /^Offline/);
  await write(first, 'Written offline');
  await first.close();
  await device.setOffline(false);

  const returnAs = async (person) => {
    await device.clearCookies();
    const page = await device.newPage();
    await page.goto('/chat');
    await signIn(page, person);
    return page;
  };
  const second = await returnAs(accountant);
  await write(second, 'From the accountant');
  await see(second, 'Sent');
  expect(await second.getByTestId('message').count()).toBe(1);
  await second.close();

  await see(message(await returnAs(merchant.admin), 'Written offline'), 'Sent');
  expect(await providerThread(merchant)).toMatchObject([
    { senderUserId: accountant.id },
    { body: 'Written offline' },
  ]);
});

test('a reply raises the badge until it is read; typing and read states show; markup stays text', async () => {
  const merchant = await createMerchant(sandbox);
  const agent = await connect(sandbox.provider);
  const page = await open('/menu', { as: merchant.admin });
  const markup = '<img src=x onerror="alert(1)"> **bold**';
  await reply(merchant, markup);
  const link = page.getByRole('navigation').getByRole('link', { name: /Live chat/ });
  await see(link, '1');

  await link.click();
  await see(page, markup);
  expect(await agent.hear('read')).toMatchObject([{ unitId: merchant.id, readerKind: 'unit' }]);
  await link.getByText('1').waitFor({ state: 'detached' });

  await write(page, '<b>Cảm ơn</b>');
  await agent.hear('typing');
  await agent.hear('message:new', 2);
  agent.io.emit('read', { unitId: merchant.id });
  agent.io.emit('typing', { unitId: merchant.id });
  await see(page, 'Support is typing…');
  await see(message(page, '<b>Cảm ơn</b>'), 'Read');
  await expectAccessible(page);
});

test('a bad attachment gets a clear message and loses nothing typed; good ones go, a large image shrunk', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/chat', { as: merchant.admin, size: 'phone' });
  const pdf = (name, content) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
  await box(page).fill('Biên lai đây');
  for (const [kind, file, problem] of [
    ['PDF', pdf('fake.pdf', '<html></html>'), 'not an image or a PDF'],
    ['PDF', pdf('large.pdf', '%PDF-1.4'.padEnd(MAX_ATTACHMENT_BYTES + 1)), 'over 5 MB'],
    [
      'Image',
      { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') },
      'not an image or a PDF',
    ],
    [
      'Image',
      { name: 'fake.png', mimeType: 'image/png', buffer: Buffer.from('text') },
      'not an image or a PDF',
    ],
  ]) {
    await attach(page, kind, file);
    await see(page.getByRole('alert'), problem);
  }
  await screenshot(page, 'chat-bad-file');
  expect(await box(page).inputValue()).toBe('Biên lai đây');

  await attach(page, 'PDF', pdf('biên lai.pdf', '%PDF-1.4\n%%EOF\n'));
  await see(page, 'biên lai.pdf');
  await page.getByRole('button', { name: 'Send' }).click();
  await see(message(page, 'Biên lai đây'), 'Sent');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open biên lai.pdf' }).click();
  expect(Buffer.concat(await (await (await download).createReadStream()).toArray()).toString()).toBe(
    '%PDF-1.4\n%%EOF\n',
  );

  await attach(page, 'Image', { name: 'photo.png', mimeType: 'image/png', buffer: noisePng(2200, 810) });
  await see(page, 'photo.jpg');
  await page.getByRole('button', { name: 'Send' }).click();
  const picture = page.getByRole('img', { name: 'photo.jpg' });
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBe(2200);
  await screenshot(page, 'chat-attachments');
});

test('a payment is attached from an address or by search, and its link opens it', async () => {
  const merchant = await createMerchant(sandbox);
  const [linked, searched] = [
    await merchant.pay({ orderId: 'DH-1001' }),
    await merchant.pay({ orderId: 'XY-2002' }),
  ];
  const page = await open(`/chat?transaction=${linked.id}`, { as: merchant.admin });
  await see(page, 'DH-1001 · 500,000');
  await write(page, 'Khách báo bị trừ hai lần');

  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('button', { name: 'Payment', exact: true }).click();
  await page.getByRole('searchbox').fill('xy');
  await page.getByRole('button', { name: /DH-1001/ }).waitFor({ state: 'detached' });
  await screenshot(page, 'chat-payment-picker');
  await page.getByRole('button', { name: /XY-2002/ }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await see(message(page, 'XY-2002'), 'Sent');
  expect(await providerThread(merchant)).toMatchObject([
    { transactionId: linked.id },
    { transactionId: searched.id },
  ]);

  await page.getByRole('link', { name: /DH-1001/ }).click();
  await see(page.getByTestId('detail-pane'), linked.gatewayRef);
});

test('earlier messages load as the thread is scrolled back', async () => {
  const merchant = await createMerchant(sandbox);
  for (let count = 1; count <= 70; count++) await reply(merchant, `Tin số ${count}.`);
  const page = await open('/chat', { as: merchant.admin });
  await message(page, 'Tin số 70.').hover();
  await expect.poll(() => page.mouse.wheel(0, -600).then(() => message(page, 'Tin số 1.').count())).toBe(1);
});

test('a new payment appears without a reload, also after the server has restarted', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-BEFORE' });
  const page = await open('/transactions', { as: merchant.admin });
  await see(rows(page), 'DH-BEFORE');
  for (const orderId of ['DH-ONE', 'DH-TWO']) {
    await merchant.pay({ orderId });
    await see(rows(page), orderId);
  }
  await sandbox.restart();
  await merchant.pay({ orderId: 'DH-RESTARTED' });
  await see(rows(page), 'DH-RESTARTED');
});

test('a reply is read only once it is in sight, and the newest is one press away', async () => {
  const merchant = await createMerchant(sandbox);
  for (let count = 1; count <= 30; count++) await reply(merchant, `Tin số ${count}.`);
  const page = await open('/chat', { as: merchant.admin, size: 'phone' });
  const unread = async () => (await merchant.admin.get('/chat/unread')).count;
  await expect.poll(unread).toBe(0);
  await page.getByRole('log').evaluate((thread) => thread.scroll({ top: 400 }));
  await see(page, 'Newest messages');
  const placeOfOlder = async () => (await message(page, 'Tin số 20.').boundingBox()).y;
  const before = await placeOfOlder();

  await reply(merchant, 'Đã hoàn tiền.');
  await see(page, '1 new reply');
  await screenshot(page, 'chat-new-reply');
  expect(await placeOfOlder()).toBeCloseTo(before, -1);
  expect(await unread()).toBe(1);
  await page.getByRole('button', { name: '1 new reply' }).click();
  await expect.poll(unread).toBe(0);
});

test('Send waits for a picture on its way, which keeps its width and cannot be replaced unawares', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/chat', { as: merchant.admin, size: 'phone' });
  await box(page).fill('Ảnh chụp màn hình');
  const upload = await holdBack(page, '**/api/chat/attachments');
  await attach(page, 'Image', { name: 'long.png', mimeType: 'image/png', buffer: noisePng(1080, 5000) });
  await box(page).press('Enter');
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  await see(page, 'A message takes one file');
  await screenshot(page, 'chat-attaching');
  expect(await page.getByRole('button', { name: 'PDF' }).count()).toBe(0);
  expect(await providerThread(merchant)).toEqual([]);

  upload.release();
  await see(message(page, 'Ảnh chụp màn hình'), 'Sent');
  const picture = message(page, 'Ảnh chụp màn hình').getByRole('img', { name: 'long.jpg' });
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBe(1080);
  expect(await providerThread(merchant)).toHaveLength(1);
});

test('a draft outlives a reload and the end of a session, for its writer alone', async () => {
  const merchant = await createMerchant(sandbox);
  const accountant = await merchant.invite({ role: 'accountant' });
  const page = await open('/chat', { as: merchant.admin });
  await box(page).fill('Chưa viết xong');
  const returnAs = async (person) => {
    await page.context().clearCookies();
    await page.goto('/');
    await signIn(page, person);
    await visit(page, 'Live chat');
    await see(page, 'No messages yet');
  };
  await returnAs(accountant);
  expect(await box(page).inputValue()).toBe('');
  await returnAs(merchant.admin);
  await expect.poll(() => box(page).inputValue()).toBe('Chưa viết xong');
});
