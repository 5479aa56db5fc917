import { describe, expect, test } from 'vitest';
import { read, readWhole } from './read';

const ENTRIES = ['A1 250000', 'B2 1234000', 'B2 -34000'];
const lines = (...rows) => rows.join('\n');
/** The three entries with signed amounts, and one more column. */
const withColumn = (heading, ...values) =>
  lines(
    `Reference,Amount,${heading}`,
    ...['A1,250000', 'B2,1234000', 'B2,-34000'].map((row, index) => `${row},${values[index] ?? ''}`),
  );

test.each(
  Object.entries({
    'debit and credit columns':
      'Số tham chiếu;Ghi nợ;Ghi có;Số dư\nA1;;250.000;250.000\nB2;0;1.234.000;1.484.000\nB2;34.000;-;1.450.000',
    'debits with a minus': 'Transaction No,Nợ/Debit,Có/Credit\nA1,,250000\nB2,,1234000\nB2,-34000,',
    'a row number beside the two sides': 'No.,Ref No,Nợ,Có\n1,A1,,250000\n2,B2,,1234000\n3,B2,34000,',
    'sides under one spanning heading':
      'Mã GD,Số tiền phát sinh,,Số dư\n,Nợ,Có,\nA1,,250000,1\nB2,,1234000,2\nB2,34000,,3',
    'sides under an unknown spanning heading':
      'Mã GD,Biến động (nghìn đồng),\n,Ghi nợ,Ghi có\nA1,,250\nB2,,1234\nB2,34,',
    'sides in brackets': 'Ref,Amount (Dr),Amount (Cr)\nA1,,250000\nB2,,1234000\nB2,34000,',
    'an amount beside the net credit':
      'Mã GD,Số tiền GD,Phí,Số tiền ghi có\nA1,250000,1000,249000\nB2,1234000,1000,1233000\nB2,-34000,0,-34000',
    'a direction column': 'Reference,Amount,Dr/Cr\nA1,250000,CR\nB2,1234000,C\nB2,34000,DR',
    'a direction in two languages':
      'Reference,Amount,Nợ/Có (Dr/Cr)\nA1,250000,Có\nB2,1234000,+\nB2,-34000,Nợ',
    'directions as the type':
      'Reference,Amount,Loại GD\nA1,250000,Ghi có\nB2,1234000,Ghi có\nB2,34000,Ghi nợ',
    'marks after the amounts': 'Reference,Amount\nA1,"250,000.00 CR"\nB2,1234000+\nB2,34000 Dr',
    'a trailing minus': 'Reference,Amount\nA1,250000\nB2,1234000\nB2,"34,000-"',
    'headings run together':
      'TXN_ID,TransAmount,transactionType\nA1,250000,PURCHASE\nB2,1234000,Sale\nB2,34000,Partial Refund',
    'two languages in a cell':
      '"Mã giao dịch\nTransaction ID",Số tiền/Txn Amt,Loại GD Type\nA1,250000,Thanh toán/Payment\nB2,1234000,GD thanh toán\nB2,34000,02 - Giao dịch hoàn trả một phần',
    'two languages in two rows':
      'Mã giao dịch,Số tiền\nTransaction ID,Amount\nA1,250000\nB2,1234000\nB2,-34000',
    'a wrapped heading that is no amount':
      'Mã GD,"Số tiền\nphí",Số tiền/Amount\nA1,1,250000\nB2,1,1234000\nB2,1,-34000',
    'a section of refunds':
      'Mã GD,Số tiền\nI. Giao dịch thanh toán\nA1,250000\nB2,1234000\nCộng,1484000\nII. Giao dịch hoàn tiền\nB2,34000\nCộng,34000\nTổng cộng,1450000',
    'a second header in another order':
      'Mã GD,Số tiền\nA1,250000\nB2,1234000\n\nDanh sách hoàn trả\nSố tiền,Mã GD\n34000,B2',
    'thousands in the heading': 'Mã GD;Số tiền (nghìn đồng)\nA1;250\nB2;1.234,0\nB2;-34\nTổng;1450',
    'thousands in the second row': 'Mã GD;Số tiền\n;(1.000đ)\nA1;250\nB2;1234\nB2;-34',
    'millions in a note':
      'Đơn vị: Công ty Kim Ngân\n;Đơn vị tính: triệu đồng\nMã GD;Số tiền\nA1;0,25\nB2;1,2340\nB2;-0,0340',
    'a merchant named like a unit':
      'Đơn vị: Cửa hàng Triệu Phú\nLoại tiền:,VND\nMã GD,Số tiền\nA1,250000\nB2,1234000\nB2,-34000',
    'the payment’s reference beside the refund’s own':
      'Mã GD,Mã GD gốc,Số tiền\nA1,,250000\nB2,-,1234000\nR9,B2,-34000',
    'a refund beside a net credit':
      'Mã GD,Loại,Số tiền,Số tiền ghi có\nA1,Sale,250000,1\nB2,Sale,1234000,1\nB2,Refund,34000,34000',
    'every digit before an exponent': 'Ref,Amount\nA1,2.50000E+05\nB2,1.234000e6\nB2,-3.4000E+04',
    'a line of dashes': 'Ref,Amount\n---,---\nA1,250000\nB2,1234000\nB2,-34000',
    'a note about refunds, and a name like a type':
      'Refunds are shown with a minus\nHoàn\nRef,Amount\nA1,250000\nB2,1234000\nB2,-34000',
    'a currency column': withColumn('Loại tiền', 'VND', 'VNĐ', '704'),
    'a note': withColumn('Ghi chú', 'Refund requested by the customer', 'Hoàn thành', 'Hoàn tiền'),
    'a description of a payment that speaks of a fee': withColumn(
      'Nội dung',
      'Phí dịch vụ tháng 3',
      'Chuyển khoản',
      'Refund of shipping fee',
    ),
    'the kind of card': withColumn('Card type', 'Debit', 'Credit', 'Credit'),
    'yes and no': withColumn('Trả góp', 'Có', 'Không', 'Có'),
    'only no': withColumn('Instalment', 'No', 'No', 'No'),
    'a channel': withColumn('Kênh', 'POS', 'Chuyển khoản', 'ECOM'),
    'a terminal': withColumn('Terminal', '00', '01', '01'),
    'a flag that agrees': withColumn('Is refund', 'N', 'N', 'Y'),
    'a fee in a column of notes': `${withColumn('Info')}\n,-11000,Phí duy trì`,
    'a shelf': withColumn('Quầy', 'A', 'D', 'C'),
    'a foreign fee': withColumn('Fee (USD)', '1', '2'),
    'a page footer': 'Mã GD,Số tiền,Tên\nA1,250000\nTrang 1/2\nB2,1234000\nB2,-34000\nNgày in:,03/03/2026',
  }),
)('%s', async (_, text) => expect(await read(text)).toEqual(ENTRIES));

describe('statuses', () => {
  const READ = ['A1 250000 failed', 'B2 1234000 success', 'B2 -34000 success'];

  test.each([
    'Trạng thái giao dịch',
    'Transaction Status',
    'Kết quả',
    'Tình trạng GD',
    'TxnStatus',
    'Kết quả/Result',
  ])('are found under %s', async (heading) => {
    expect(await read(withColumn(heading, 'Thất bại', 'Thành công', 'Thành công'))).toEqual(READ);
  });

  test.each([
    ['Declined', 'Approved', '00'],
    ['Giao dịch không thành công', 'Giao dịch thành công', 'Đã hoàn tiền'],
    ['Thất bại - Không đủ số dư', 'Thành công (00)', 'SETTLED'],
  ])('may be %s, %s and %s', async (...words) =>
    expect(await read(withColumn('Status', ...words))).toEqual(READ),
  );

  test('of the sender’s own are all named at once, and can be mapped', async () => {
    const file = withColumn('Status', '-1', '1', 'Z9');
    await expect(read(file)).rejects.toThrow(
      /^Row 2, column "Status": "-1", "1", "Z9" are not .* value=status:"-1"=MEANING/,
    );
    expect(
      await read(file, { value: ['status:-1=failed', 'status:1=success', 'status:"z9"=success'] }),
    ).toEqual(READ);
    expect(await read(withColumn('Response code', '51', '00', '00'), { value: ['status:*=failed'] })).toEqual(
      READ,
    );
  });

  test('a 0 that may have been 00 is never one of the others', async () => {
    await expect(read(withColumn('Status', '51', '0', '0'), { value: ['status:*=failed'] })).rejects.toThrow(
      '"0" is not',
    );
  });

  test('a row can be left out by its word', async () => {
    expect(
      await readWhole(withColumn('Status', 'Pending', '00', '00'), { value: ['status:Pending=skip'] }),
    ).toMatchObject({
      entries: READ.slice(1),
      rowsLeftOut: [{ type: 'skip', count: 1, amount: 250_000 }],
    });
  });

  test('a section of refunds ends at a title about payments', async () => {
    const file = 'GD hoàn tiền thành công ngày 02/03/2026\nMã GD,Số tiền\nA1,5\nMua hàng trực tuyến\nA2,6';
    expect(await read(file)).toEqual(['A1 -5', 'A2 6']);
  });

  test('a section’s title gives them where there is no column', async () => {
    expect(await read('Mã GD,Số tiền\nA1,5\nGiao dịch thất bại\nA2,6')).toEqual(['A1 5', 'A2 6 failed']);
  });
});

describe('a column that is not read', () => {
  test.each([
    ['status', 'Cột 3', 'Thất bại', 'Thành công', 'Thành công'],
    ['status', 'Cột 3', 'Thành công', 'Thành công', 'Thành công'],
    ['status', 'Cột 3', 'Đã xong', 'Từ chối', 'Đã xong'],
    ['status', 'Trạng thái tại NH', 'E1', 'Z9', 'Z9'],
    ['status', 'RC', '05', '00', '00'],
    ['status', 'Mã lỗi', '51'],
    ['status', 'Success', 'FALSE', 'TRUE', 'TRUE'],
    ['type', 'Is refund', 'N', 'Y', 'Y'],
    ['type', 'Ghi chú', 'Hoàn tiền'],
    ['type', 'Kind', 'Sale', 'Refund', 'Refund'],
    ['direction', 'Flag', 'C', 'D', 'D'],
    ['currency', 'Tiền', 'VND', 'USD', 'VND'],
  ])('refuses the file as a %s: %s with %s', async (role, heading, ...values) => {
    const file = withColumn(heading, ...values);
    await expect(read(file)).rejects.toThrow(
      `column=${role}:"${heading}", or leave it out with ignore="${heading}"`,
    );
    expect(await readWhole(file, { ignore: [heading] })).toMatchObject({
      entries: ENTRIES,
      columnsLeftOut: [heading],
    });
  });

  describe('with an unknown heading and unknown words', () => {
    const fileOf = (heading, usual, rare, rareRows = 2) =>
      lines(
        `Reference,Amount,${heading}`,
        ...Array.from({ length: 12 }, (_, index) => `A${index},5000,${index < 12 - rareRows ? usual : rare}`),
      );

    test.each([
      ['Xử lý', 'Ghi sổ', 'Treo'],
      ['STS', 'Z9', 'E1'],
      ['RSP', '000', '051'],
    ])('refuses the file if %s is mostly %s and sometimes %s', async (heading, usual, rare) => {
      const file = fileOf(heading, usual, rare);
      await expect(read(file)).rejects.toThrow(`such as "${rare}", look like a status`);
      expect(await read(file, { ignore: [heading] })).toHaveLength(12);
    });

    test.each([
      ['Kênh thanh toán', 'POS', 'WEB', 2],
      ['Cột 3', 'Visa', 'MoMo', 2],
      ['Cột 3', '0', '1100', 2],
      ['Cột 3', 'HN', 'HCM', 5],
      ['Cột 3', 'HN', 'HN', 2],
    ])('is passed over if %s has %s and %s, as no status would', async (heading, usual, rare, rareRows) => {
      expect(await read(fileOf(heading, usual, rare, rareRows))).toHaveLength(12);
    });
  });

  test('may repeat the status, but not contradict it', async () => {
    const file = (second) => `Reference,Amount,Status,Bank side\nA1,5,Success,${second}`;
    expect(await read(file('Settled'))).toEqual(['A1 5 success']);
    await expect(read(file('Declined'))).rejects.toThrow('Row 2, column "Bank side"');
  });

  test('is named by its number where it has no heading', async () => {
    const file = withColumn('', 'Failed', '00', '00');
    await expect(read(file)).rejects.toThrow('column=status:"#3"');
    expect(await read(file, { column: ['status:#3'] })).toContain('A1 250000 failed');
  });
});

describe('money that goes and comes back', () => {
  const READ = ['A1 500 chargeback', 'A1 500 chargeback_won', 'B2 -30', 'B2 30 refund_returned'];

  test.each([
    'Ref,Amount,Type\nA1,500,Chargeback\nA1,500,Chargeback reversal\nB2,30,Refund\nB2,30,Returned refund',
    'Mã GD,Số tiền,Loại GD\nA1,-500,Đòi bồi hoàn\nA1,500,Hoàn bồi hoàn\nB2,-30,Hoàn tiền\nB2,30,Hoàn tiền bị trả lại',
    'Ref,Amount,Type\nA1,-500,Chargeback\nA1,500,Chargeback\nB2,-30,Refund\nB2,30,Refund',
    'Ref,Debit,Credit,Type\nA1,500,,Chargeback\nA1,,500,Chargeback\nB2,30,,Refund\nB2,,30,Refund',
    'Ref,Debit,Credit,Description\nA1,500,,Visa chargeback 10.4\nA1,,500,Chargeback reversal 10.4\nB2,30,,Order 7\nB2,,30,Refund returned: account closed',
  ])('is read as such (%#)', async (file) => expect(await read(file)).toEqual(READ));

  test('also where the row without a minus comes first', async () => {
    expect(await read('Ref,Amount,Type\nB2,30,Refund\nB3,-30,Refund')).toEqual([
      'B2 30 refund_returned',
      'B3 -30',
    ]);
  });
});

test('a statement’s fees, balances and transfers are counted and left out', async () => {
  const statement = lines(
    'SAO KÊ TÀI KHOẢN',
    'Ngày GD;Số tham chiếu;Số tiền ghi nợ;Số tiền ghi có;Số dư;Diễn giải',
    '02/03/2026;;;;100.000;Số dư đầu kỳ',
    '02/03/2026;A1;;250.000;350.000;NGUYEN VAN A chuyen tien',
    '02/03/2026;FT01;11.000;;339.000;THU PHI QUAN LY TK',
    '02/03/2026;FT02;200.000;;139.000;Chuyển tiền quyết toán',
    '02/03/2026;FT03;;40;139.040;Trả lãi tiền gửi',
    '02/03/2026;A1;1.000;;138.040;Chargeback fee',
    ';Cộng phát sinh;212.000;250.040;;',
    'Số dư cuối kỳ;;;;138.040;',
  );
  expect(await readWhole(statement)).toMatchObject({
    entries: ['A1 250000 2026-03-01T17:00:00.000Z'],
    rowsLeftOut: [
      { type: 'balance', count: 2, amount: 0 },
      { type: 'fee', count: 3, amount: 12_040 },
      { type: 'transfer', count: 1, amount: 200_000 },
    ],
    totalsChecked: 2,
  });
  expect(
    await read(
      'Ref,Amount,Type,Status\nA1,5,Sale,00\n,-11,Fee,\nT1,-9,Transfer to HQ,\nF2,3,Phí quản lý tài khoản,x',
    ),
  ).toEqual(['A1 5 success']);
});

describe('stated totals and counts', () => {
  const ROWS =
    'Mã GD,Số tiền,Loại GD,Trạng thái\nA1,250000,Sale,00\nB2,1234000,Sale,00\nB2,34000,Refund,00\nC3,7000,Sale,Failed';

  test.each([1_525_000, 1_518_000, 1_457_000, 1_450_000, 1_484_000])(
    '%i is a reading of the rows',
    async (total) => {
      expect(await readWhole(`${ROWS}\nTổng cộng,${total}`)).toMatchObject({ rows: 4, totalsChecked: 1 });
    },
  );

  test.each([
    `Số lượng giao dịch: 4\n${ROWS}`,
    `Total transactions,3\nTổng số tiền:,"1,450,000 VND"\n${ROWS}`,
    `${ROWS}\nTổng cộng (4 giao dịch),1525000\nPhí dịch vụ,20000\nTổng cộng,1430000\nTổng thực nhận,1428000`,
    `${ROWS}\nTotal refunds,34000\nLũy kế,\nTổng lũy kế tháng,99000000`,
    `${ROWS}\nTotal,0`,
  ])('these agree (%#)', async (file) => expect(await read(file)).toHaveLength(4));

  test.each([
    [
      `${ROWS}\nTổng cộng,9450000`,
      'Row 6, column "Số tiền": "Tổng cộng" is 9,450,000, but the file has 4 rows with 1,525,000',
    ],
    [`${ROWS}\nTổng cộng/Total:,1000000`, 'is 1,000,000'],
    [`${ROWS}\nCộng,1450000\nGrand total,9450000`, 'is 9,450,000'],
    [`${ROWS}\nTotal settled this day,9450000`, 'is 9,450,000'],
    [`${ROWS}\nTổng cộng: 9.450.000 đ`, 'is 9,450,000'],
    [`${ROWS}\nTổng cộng (9 giao dịch),1450000`, 'is 9,'],
    [`${ROWS}\nTổng số giao dịch,9`, 'is 9,'],
    [`Số lượng giao dịch: 9\n${ROWS}`, 'Row 1: "Số lượng giao dịch" is 9,'],
    [`Số GD: 4 - Tổng tiền: 9.450.000\n${ROWS}`, 'is 9,450,000'],
    ['STT,Mã GD,Số tiền\n1,A1,500\nTotal,2,500', 'is 2,'],
    ['Mã GD,Nợ,Có\nA1,,500\nA1,100,\nTổng,300,500', 'column "Nợ"'],
  ])('these do not (%#)', async (file, message) => {
    await expect(read(file)).rejects.toThrow(message);
    expect(await read(file, { totals: 'ignore' })).not.toEqual([]);
  });
});

test.each([
  ['Reference,Amount (USD)\nA1,5', 'Row 1, column "Amount (USD)": The amounts are in USD'],
  ['Reference,Amount\n,$\nA1,5', 'in $'],
  ['Reference,Amount\nA1,2.51E+05', 'not a whole number'],
  ['Reference,amount_eur\nA1,5', 'in EUR'],
  ['Reference,Amount ($)\nA1,5', 'in $'],
  ['Reference,Amount (SEK)\nA1,5', 'in SEK'],
  ['Loại tiền: USD\nReference,Amount\nA1,5', 'Row 1: The amounts are in USD'],
  ['Reference,Amount,Ccy\nA1,5,VND\nA2,5,USD', 'Row 3, column "Ccy": The currency is "USD"'],
  ['Reference,Amount (cents)\nA1,500', 'a part of a dong'],
  ['Mã GD;Số tiền (nghìn đồng)\nA1;1.234', '"1.234" is not a certain amount'],
  ['Mã GD;Số tiền\nA1;250\nĐVT: nghìn đồng', 'Row 3: This note gives another unit'],
  [
    'Mã GD,Số tiền\nA1,250\nA2,1.234.567\nA3,100.025',
    'Row 2, column "Số tiền": "250" stands beside "1.234.567"',
  ],
  ['Ref,Debit,Credit\nA1,5,6', 'both a credit and a debit'],
  ['Ref,Debit,Credit,Status\nA1,,,00', 'neither a credit nor a debit'],
  ['Ref,Debit,Credit\nA1,5,\nA1,-5,', 'Some debits have a minus'],
  ['Ref,Amount,Dr/Cr\nA1,-5,CR', 'marked as a credit, but its amount is a debit'],
  ['Ref,Amount,Dr/Cr\nA1,5,', 'An empty cell is not one of the direction words'],
  ['Ref,Amount,Type,Dr/Cr\nA1,5,Sale,DR\nA1,2,Refund,CR', 'Most sales are debits'],
  ['Ref,Amount,Type\nA1,5,Sale\nA1,2,Credit', 'a credit may be a refund'],
  ['Ref,Amount,Status\nA1,5,Refunded', '"Refunded" is not one of'],
  ['Ref,Amount,Type\nA1,5,Nhận chuyển khoản', 'not one of the type words'],
])('%j is refused', async (file, message) => expect(read(file)).rejects.toThrow(message));

test('a small amount stands where other thousands are whole, or where it is marked as dong', async () => {
  expect(await read('Mã GD,Số tiền\nA1,250\nA2,1.234.567\nA3,20.000')).toContain('A1 250');
  expect(await read('Mã GD,Số tiền\nA1,250 ₫\nA2,1.234.567')).toContain('A1 250');
});

test('a layout that is not known is refused with its headings and their first values', async () => {
  const refusal = await read('Ngân hàng X\nSố trace;Giá trị;Số thẻ\n0001;5.000;4111111111111111').catch(
    ({ body }) => body,
  );
  expect(refusal.message).toMatch(
    /^Row 2: The reference column is missing.*\nThe amount column is missing.*"Số trace", "Giá trị"/,
  );
  expect(refusal.columns).toMatchObject([
    { number: 1, heading: 'Số trace', samples: ['0001'] },
    { number: 2, heading: 'Giá trị', samples: ['5.000'] },
    { number: 3, samples: ['4111…'] },
  ]);
});
