import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { sendFile } from '../support/bank-files';
import { createMerchant } from '../support/merchant';
import { POSTGRES_URL, useSandbox } from '../support/sandbox';
import { workbook, workbookOfXml } from './read';

// A server that kept a file in memory would die of the large ones below.
const sandbox = useSandbox({ NODE_OPTIONS: '--max-old-space-size=200' });

const PERIOD = { from: '2026-03-02', to: '2026-03-02' };
const CARD = '9704361234567890';
const HEADER = [
  'Mã giao dịch',
  'MID',
  'Mã đơn hàng',
  'Phương thức',
  'Số tiền',
  'Trạng thái',
  'Thời gian GD',
  'Số thẻ',
  'type',
];
const csv = (rows) => rows.map((row) => row.join(';')).join('\n');

async function paymentRows() {
  const { admin, branches, id } = await createMerchant(sandbox);
  const row = (
    name,
    { mid = branches[0].mid, amount = '250.000', status = 'Thành công', card = '', type = '' } = {},
  ) => [`${id}-${name}`, mid, '0042', 'ATM nội địa', amount, status, '02/03/2026 00:00:07', card, type];
  return { admin, row };
}

describe('a payments file', () => {
  test('keeps its order across batches, so the first final status of each payment stands', async () => {
    const { admin, row } = await paymentRows();
    const names = Array.from({ length: 1300 }, (_, index) => String(index));
    const rows = ['Đang xử lý', 'Thành công', 'Thất bại'].flatMap((status) =>
      names.map((name) => row(name, { status })),
    );
    const others = [...names, ...names].map((name, index) => row(`${name}-${index}`, { status: 'Thất bại' }));
    const { body } = await sendFile(sandbox, 'payment', csv([HEADER, ...rows, ...others]));
    expect(body).toMatchObject({ created: 3900, updated: 1300, conflict: 1300, duplicate: 0 });
    expect(await admin.totals(PERIOD.from)).toMatchObject({ successCount: 1300, failedCount: 2600 });
  });

  test.each(['csv', 'xlsx'])(
    'as %s applies its rows in order, and names each rejected one',
    async (format) => {
      const { admin, row } = await paymentRows();
      const rows = [
        ['DANH SÁCH GIAO DỊCH'],
        HEADER,
        row('a', { status: 'Đang xử lý', card: CARD }),
        row('a'),
        row('a'),
        row('a', { status: 'Thất bại' }),
        row('a', { amount: '1' }),
        row('b', { type: 'Hoàn tiền' }),
        row('c', { mid: 'NOBODY0001' }),
        row('d', { amount: '0' }),
        row('e', { card: `${CARD}-12/29` }),
      ];
      const { body, text } = await sendFile(
        sandbox,
        'payment',
        format === 'csv' ? csv(rows) : await workbook({ Data: rows }),
      );
      expect(body).toMatchObject({ created: 1, updated: 1, duplicate: 1, conflict: 1, rejected: 5 });
      expect(body.columns).toMatchObject({ reference: 'Mã giao dịch', card: 'Số thẻ' });
      expect(body.errors.map(({ row, code }) => `${row} ${code}`)).toEqual([
        '7 conflicting_payment',
        '8 invalid_request',
        '9 unknown_mid',
        '10 invalid_request',
        '11 invalid_request',
      ]);
      expect(await admin.list('/transactions', PERIOD)).toMatchObject([
        {
          orderId: '0042',
          amount: 250_000,
          createdAt: '2026-03-01T17:00:07.000Z',
          cardMasked: '970436******7890',
        },
      ]);
      const files = readdirSync(sandbox.env.DATA_DIR, { withFileTypes: true }).filter((entry) =>
        entry.isFile(),
      );
      const stored = files.map(({ name }) => name + readFileSync(join(sandbox.env.DATA_DIR, name), 'latin1'));
      expect([text, sandbox.server.output, ...stored].join()).not.toMatch(new RegExp(`${CARD}|scratch-`));
    },
  );

  test('stores nothing if its last row cannot be read', async () => {
    const { admin, row } = await paymentRows();
    const rows = Array.from({ length: 2500 }, (_, index) => row(index));
    const reply = await sendFile(
      sandbox,
      'payment',
      csv([HEADER, ...rows, row('x', { status: 'Tra soát' })]),
    );
    expect(reply).toMatchObject({ status: 422, body: { error: { row: 2502, column: 'Trạng thái' } } });
    expect(await admin.list('/transactions', PERIOD)).toEqual([]);
  });
});

describe('a bank file', () => {
  const file = 'Số trace,amount\n"A""1\\{}",5\nNULL,6';
  const query = { ...PERIOD, column: 'reference:Số trace' };

  test.each([
    'text/csv',
    'application/json',
    'multipart/form-data',
    'application/x-www-form-urlencoded',
    'csv',
  ])('may be sent as %s', async (type) => {
    const { body } = await sendFile(sandbox, 'bank', file, query, { 'content-type': type });
    expect(body).toMatchObject({ rows: 2, columns: { reference: 'Số trace' } });
  });

  test('keeps every character of a reference', async () => {
    await sendFile(sandbox, 'bank', file, query);
    await sandbox.run('auto-check');
    const references = (await sandbox.provider.list('/provider/discrepancies')).map((row) => row.gatewayRef);
    expect(references).toEqual(expect.arrayContaining(['A"1\\{}', 'NULL']));
  });

  test.each([{ to: '2026-03-01' }, { from: undefined }, { method: 'cash' }, { column: 'colour:A' }])(
    'with %j is a 400',
    async (change) =>
      expect((await sendFile(sandbox, 'bank', file, { ...query, ...change })).status).toBe(400),
  );

  test('is read by its own header and dates, whatever was read before it or beside it', async () => {
    const files = [
      ['reference,amount,time\nA,5,13/03/2026', '2026-03-13', { dates: 'day-first', rows: 1 }],
      [
        'time;amount;reference\n03/14/2026;6;B\n03/14/2026;7;C',
        '2026-03-14',
        { dates: 'month-first', rows: 2 },
      ],
      ['reference,amount\nD,none', '2026-03-15', { error: { code: 'unreadable_file' } }],
    ];
    const send = async ([text, day, reply]) =>
      expect((await sendFile(sandbox, 'bank', text, { from: day, to: day })).body).toMatchObject(reply);
    for (const one of files) await send(one);
    await Promise.all([...files, ...files].map(send));
  });

  test('that cannot be read leaves no trace', async () => {
    const before = await sandbox.provider.list('/provider/bank-files');
    expect((await sendFile(sandbox, 'bank', `${file}\n${'9'.repeat(101)},1`, query)).code).toBe(
      'unreadable_file',
    );
    expect(await sandbox.provider.list('/provider/bank-files')).toEqual(before);
  });
});

// These files are refused before any row reaches the database, so a run on PostgreSQL would only repeat this.
describe.skipIf(POSTGRES_URL)('limits', () => {
  const megabytes = (count) => Readable.from(Array(count).fill(Buffer.alloc(2 ** 20, ' ')));

  async function statusOfUpload(body, headers = {}) {
    const upload = request(`${sandbox.url}/api/provider/payment-files`, {
      method: 'POST',
      headers: { authorization: `Bearer ${sandbox.providerKey}`, ...headers },
    });
    body.pipe(upload);
    const [reply] = await once(upload, 'response');
    upload.on('error', () => undefined).destroy();
    return reply.statusCode;
  }

  test('a stated length past 500 MB is refused before the file has arrived', async () => {
    expect(await statusOfUpload(megabytes(1), { 'content-length': 501 * 2 ** 20 })).toBe(413);
  });

  test('a stream is refused once it passes 500 MB', async () => {
    expect(await statusOfUpload(megabytes(510))).toBe(413);
  });

  test('a workbook that unpacks past the limit is refused, also if it lies about its size', async () => {
    const bomb = await workbookOfXml(megabytes(501));
    expect((await sendFile(sandbox, 'bank', bomb, PERIOD)).body.error.message).toContain(
      'unpacks to more than 500 MB',
    );
    const unpackedSizeAt = bomb.lastIndexOf('PK\x01\x02') + 24;
    bomb.writeUInt32LE(1000, unpackedSizeAt);
    expect((await sendFile(sandbox, 'bank', bomb, PERIOD)).code).toBe('unreadable_file');
  });

  test('a file of 5,000,001 rows is refused', async () => {
    const reply = await sendFile(sandbox, 'bank', `reference,amount\n${'1,1\n'.repeat(5_000_001)}`, PERIOD);
    expect(reply).toMatchObject({ status: 413, text: expect.stringContaining('5,000,000 rows') });
  });

  test.each(['reference,amount\n', 'reference,amount\n"\n'])('an endless value is refused', async (start) => {
    expect((await sendFile(sandbox, 'bank', start + 'x'.repeat(50_000_000), PERIOD)).code).toBe(
      'unreadable_file',
    );
  });
});
