import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printReceipt, shareReceipt } from '@/domain/transactions/receipt/deliver';
import { receiptOf } from '@/domain/transactions/receipt/receipt';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const payment = {
  orderId: '<img src=x>',
  gatewayRef: '../14/02',
  method: 'qr',
  status: 'success',
  amount: 250_000,
  refundedAmount: 0,
  createdAt: '2027-03-01T17:30:00.000Z',
  refunds: [],
  corrections: [],
  chargebacks: [],
};
const receiptNow = (fields) =>
  receiptOf({ ...payment, ...fields }, { name: 'Cửa hàng mẫu', taxCode: '0312345678' }, undefined);

test("a phone prints the receipt with an order's text as text", async () => {
  await printReceipt(receiptNow());
  const [{ html }] = printAsync.mock.calls[0];
  expect(html).toContain('<td>&#60;img src=x&#62;</td>');
  expect(html).toContain('00:30');
});

test('a phone shares it as a PDF, under a name that no reference can turn into a path', async () => {
  await shareReceipt(receiptNow());
  expect(printToFileAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Cửa hàng mẫu') });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/receipt-___14_02.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('it lists only the money that went back to the customer and stayed there', () => {
  const { createdAt } = payment;
  const { facts } = receiptNow({
    refundedAmount: 10_000,
    refunds: [
      { status: 'succeeded', date: '2027-03-04', amount: 10_000 },
      { status: 'failed', returnedAt: createdAt, date: '2027-03-03', amount: 20_000 },
    ],
    chargebacks: [
      { outcome: 'won', createdAt, amount: 30_000 },
      { outcome: null, createdAt, amount: 40_000 },
    ],
  });
  expect(facts.slice(4).map(([, value]) => value.replace(/\s₫/, ''))).toEqual([
    '−10,000',
    '−40,000',
    '200,000',
  ]);
});
