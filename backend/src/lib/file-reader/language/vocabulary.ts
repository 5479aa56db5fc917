// Every heading and word that the reader knows. Letter case, accents, spacing and punctuation do not matter, nor does
// "GD", "giao dịch" or "Transaction" added to one. What is not here can be mapped by whoever sends the file.
import type { TransferStatus } from '@merchant-payments/core';
import type { FileColumn, FileValue } from '@merchant-payments/core/file-words';

export const list = (text: string): string[] => text.split(',').map((name) => name.trim());

/** Where a file has two of a column's headings, the earlier one wins. */
export const HEADINGS: Record<FileColumn, string[]> = {
  reference: list(`gateway_ref, Mã giao dịch, Transaction ID, Mã tham chiếu, Reference,
    Gateway reference, Số giao dịch, Mã số giao dịch, ID giao dịch, Transaction No, Transaction Number, Transaction Code,
    Số tham chiếu, Reference No, Reference Number, Reference ID, Reference Code, Ref, Ref No, Ref ID, Payment ID`),
  original:
    list(`Mã giao dịch gốc, Số giao dịch gốc, Mã tham chiếu gốc, Số tham chiếu gốc, Original transaction ID,
    Original transaction No, Original reference, Original ref, Parent transaction ID`),
  amount:
    list(`amount, Số tiền, Số tiền thanh toán, Giá trị giao dịch, Payment amount, Amt, Gross amount, Gross,
    Số tiền phát sinh`),
  credit:
    list(`Ghi có, Có, Số tiền ghi có, Số tiền có, Phát sinh có, Số phát sinh có, Số tiền phát sinh có, PS có,
    Tiền vào, Số tiền vào, Số tiền gửi vào, Số tiền gửi, Credit, Credits, Credit amount, Amount credit, Cr, Cr amount,
    Money in, Paid in, Deposit, Deposits`),
  debit:
    list(`Ghi nợ, Nợ, Số tiền ghi nợ, Số tiền nợ, Phát sinh nợ, Số phát sinh nợ, Số tiền phát sinh nợ, PS nợ,
    Tiền ra, Số tiền ra, Số tiền rút ra, Số tiền rút, Debit, Debits, Debit amount, Amount debit, Dr, Dr amount,
    Money out, Paid out, Withdrawal, Withdrawals`),
  direction:
    list(`direction, Nợ/Có, Có/Nợ, Ghi nợ/Ghi có, Ghi có/Ghi nợ, Ghi nợ/có, Ghi có/nợ, Dr/Cr, Cr/Dr, D/C, C/D,
    Debit/Credit, Credit/Debit, Dr/Cr indicator, Debit/Credit indicator, Credit/Debit indicator, Chiều, Thu/Chi, +/-`),
  currency:
    list(`currency, Loại tiền, Loại tiền tệ, Tiền tệ, Đơn vị tiền, Đơn vị tiền tệ, Mã tiền tệ, Currency code,
    Ccy, Curr, Đơn vị tính, ĐVT`),
  status: list(`status, Trạng thái, Tình trạng, Kết quả, KQ, Result, Payment status, Trạng thái thanh toán,
    Tình trạng thanh toán, Kết quả thanh toán, Trạng thái xử lý, Kết quả xử lý, Transaction state, Outcome,
    Status code, Mã trạng thái, Response code, Mã phản hồi, Result code, Mã kết quả`),
  mid: list('mid, Merchant ID, Mã MID, Merchant code, Mã merchant, Mã ĐVCNT, Mã ĐVCNTT'),
  time: list(`time, created_at, Thời gian GD, Transaction Date, Date, Ngày, Thời gian, Ngày giờ, Date time, Timestamp,
    Thời điểm, Thời gian thanh toán, Ngày thanh toán, Payment time, Payment date, Thời gian tạo, Ngày tạo, Created,
    Created date, Created time, Ngày hạch toán, Posting date, Ngày hiệu lực, Value date, Giờ`),
  timezone: list('timezone, Múi giờ'),
  type: list('type, Loại giao dịch, Loại, Kiểu giao dịch, Loại hình giao dịch, Nghiệp vụ, Loại nghiệp vụ'),
  description:
    list(`description, Nội dung, Diễn giải, Mô tả, Nội dung chi tiết, Details, Narrative, Particulars,
    Remark, Remarks, Ghi chú, Note, Notes, Memo, Comment, Comments`),
  order: list(
    'order_id, Mã đơn hàng, Mã đơn, Mã ĐH, Số đơn hàng, Order, Order No, Order Number, Order Code, Order Ref',
  ),
  method: list(
    `method, Phương thức, Phương thức thanh toán, Payment method, Hình thức thanh toán, PTTT, Hình thức`,
  ),
  card: list('card, Số thẻ, Card No, Card Number, Masked card, PAN'),
  failure_code: list('failure_code, Mã lỗi, Error code, Response code, Mã phản hồi, Result code, Mã kết quả'),
};

/** What headings and values say in place of "transaction". */
export const TRANSACTION_WORDS = list('giao dịch, transaction, trans, txn, tnx, trx, GD');

/** In a file with no status column, a heading that holds one of these is taken to be about the status. */
export const STATUS_HINTS = list(
  'status, trạng thái, tình trạng, kết quả, KQ, result, response code, resp code, mã phản hồi, mã lỗi, error code, failure code',
);

/** A heading that holds one of these says what its column is, so words that are not known there are no status. */
export const DESCRIPTIVE_HINTS =
  list(`kênh, channel, ngân hàng, bank name, bank code, issuer, acquirer, chi nhánh, branch, cửa hàng, store, shop,
  merchant, đơn vị, thẻ, card, brand, scheme, network, quốc gia, country, city, thành phố, phí, fee, VAT, thuế, tax, MCC,
  nhân viên, thu ngân, cashier, user, ca, shift, terminal, POS, thiết bị, device, tên, name, khách hàng, customer,
  sản phẩm, product, dịch vụ, service, ghi chú, note, notes, kỳ hạn, trả góp, installment, số lượng, quantity`);

/** Columns that use the words of a status or a direction for something else. */
export const HARMLESS_HEADINGS =
  list(`Card type, Loại thẻ, Funding, Funding type, Card funding, Nguồn tiền, 3DS status,
  Trạng thái 3DS, Delivery status, Shipping status, Trạng thái giao hàng, Reconciliation status, Trạng thái đối soát, Kết quả đối soát,
  Refund status, Trạng thái hoàn tiền, Invoice status, Trạng thái hóa đơn,
  Terminal, Terminal ID, TID, Batch, Batch No, Số lô, Quầy, Branch code, Mã chi nhánh, ECI, Entry mode`);

const DIRECTIONS = {
  credit: list('credit, Cr, C, CRDT, Có, Ghi có, Báo có, Thu, Vào, Tiền vào, In, +'),
  debit: list('debit, Dr, D, Db, DBIT, N, Nợ, Ghi nợ, Báo nợ, Chi, Ra, Tiền ra, Out, -'),
};

/** Words that leave no doubt, of a payment or of a transfer. */
const SUCCEEDED = list(`success, Thành công, Successful, Succeeded, Completed, Complete, Paid, Đã thanh toán,
  Thanh toán thành công, Hoàn thành, Đã hoàn thành, Hoàn tất, Đã hoàn tất`);
const FAILED =
  list(`failed, Thất bại, Fail, Failure, Unsuccessful, Declined, Rejected, Denied, Cancelled, Canceled,
  Không thành công, Thanh toán thất bại, Thanh toán không thành công, Từ chối, Bị từ chối, Đã hủy, Bị hủy`);
const PENDING =
  list(`pending, Đang xử lý, Processing, In progress, Chờ xử lý, Đang chờ, Đang chờ xử lý, Chờ thanh toán,
  Đang thanh toán, Chưa hoàn tất, Khởi tạo`);

export const WORDS: { [Column in keyof FileValue]: Partial<Record<FileValue[Column], string[]>> } = {
  status: {
    success: [
      ...SUCCEEDED,
      ...list('Approved, Settled, Captured, Posted, Cleared, 00, Đã quyết toán, Đã hạch toán, Chấp nhận'),
    ],
    failed: [...FAILED, ...list('Error, Expired, Lỗi, Bị lỗi, Hủy, Hết hạn')],
    pending: PENDING,
  },
  type: {
    payment: list(
      'payment, Thanh toán, Payments, Purchase, Purchases, Sale, Sales, Capture, Pay, Mua hàng, Bán hàng',
    ),
    refund:
      list(`refund, Hoàn tiền, Refunds, Partial refund, Full refund, Return, Reversal, Void, Hoàn trả, Hoàn,
      Hoàn trả toàn phần, Hoàn trả một phần, Hoàn tiền toàn phần, Hoàn tiền một phần, Hoàn toàn phần, Hoàn một phần,
      Đảo, Hủy`),
    refund_returned:
      list(`Refund returned, Returned refund, Refund reversal, Refund reversed, Hoàn tiền bị trả lại,
      Hoàn trả bị trả lại, Trả lại tiền hoàn, Đảo hoàn tiền, Hủy hoàn tiền`),
    chargeback: list('chargeback, Chargebacks, Dispute, Bồi hoàn, Đòi bồi hoàn, Truy thu, Truy đòi'),
    chargeback_won:
      list(`Chargeback won, Chargeback reversal, Chargeback reversed, Reversed chargeback, Dispute won,
      Dispute reversal, Representment, Second presentment, Hoàn bồi hoàn, Đảo bồi hoàn, Hủy bồi hoàn, Hoàn chargeback,
      Đảo chargeback, Tái xuất trình`),
    fee: list('fee, Phí, Fees, Commission, MDR, VAT, Tax, Thuế, Thuế GTGT, Interest, Lãi, Chiết khấu'),
    balance: list('balance, Số dư'),
    transfer: list('transfer, Chuyển khoản, Chuyển tiền, Payout, Withdrawal, Rút tiền, Điều chuyển'),
    credit: list('credit, Cr, C, Có, Ghi có, Báo có, Tiền vào'),
    debit: list('debit, Dr, D, Nợ, Ghi nợ, Báo nợ, Tiền ra'),
  },
  direction: DIRECTIONS,
  method: {
    card_intl:
      list(`card_intl, Thẻ quốc tế, International card, Visa, Mastercard, Master, JCB, Amex, American Express,
      UnionPay, INTCARD`),
    atm_domestic: list(
      'atm_domestic, ATM nội địa, ATM, Thẻ ATM, Thẻ nội địa, Thẻ ATM nội địa, Domestic card, Domestic ATM, NAPAS',
    ),
    qr: list('qr, Mã QR, QR code, QR Pay, VietQR, VNPAY-QR, Quét mã QR'),
    ewallet: list(
      'ewallet, Ví điện tử, Ví, Wallet, MoMo, Ví MoMo, ZaloPay, Ví ZaloPay, ShopeePay, Viettel Money',
    ),
  },
};

/** The columns of the bank's results for a payout run. A file with two headings of one column is refused. */
export const TRANSFER_HEADINGS = {
  memo: list(`Description, Narrative, Payment details,
    Nội dung, Nội dung chuyển khoản, Nội dung chuyển tiền, Nội dung thanh toán, Diễn giải`),
  account: list(`Bank account, Account number, Account no, Beneficiary account, Beneficiary account number,
    Tài khoản, Số tài khoản, STK, Số TK, Tài khoản nhận, Số tài khoản nhận, Tài khoản đối ứng,
    Tài khoản thụ hưởng, Số tài khoản thụ hưởng, TK thụ hưởng`),
  amount: list(
    `Amount (VND), Transfer amount, Debit, Số tiền, Số tiền (VND), Số tiền chuyển, Ghi nợ, Số tiền ghi nợ`,
  ),
  bank_ref: list(`Bank reference, Reference, Reference number, Ref no, Transaction ID,
    Số tham chiếu, Mã tham chiếu, Mã giao dịch, Số giao dịch, Số bút toán`),
  paid_on: list('Date, Paid date, Value date, Ngày, Ngày chuyển, Ngày hiệu lực, Ngày hạch toán'),
  status: list('Result, Trạng thái, Kết quả, Tình trạng'),
  reason: list('Error, Failure reason, Lý do, Lý do lỗi, Mô tả lỗi, Nguyên nhân'),
};

/** A failure makes payouts due again, so an error or a time-out is not taken for one. Nor has an approved one left yet. */
export const TRANSFER_WORDS: Record<TransferStatus, string[]> = {
  paid: [...SUCCEEDED, 'Đã chuyển'],
  returned: [...FAILED, 'Returned', 'Bị trả lại'],
  in_transit: [...PENDING, 'In transit', 'Chờ duyệt'],
};

/** Of a refund's row these mean success. Of any other row they could mean the payment or its refund. */
export const REFUNDED_WORDS = list(
  'Refunded, Reversed, Voided, Đã hoàn, Đã hoàn tiền, Đã hoàn trả, Hoàn tiền thành công',
);

/** Under a heading that is itself a status or a type, such as "Is refund". */
export const FLAGS = { yes: list('Y, Yes, True, 1, X, Có'), no: list('N, No, False, 0, Không') };

/** Words that are as likely to be something else, in a column whose heading does not vouch for them. */
export const DOUBTFUL_WORD = /^(?:.|\d+|no|c[oó]|in|out|thu|chi|ra|vào|pay|tax|vat)$/i;

/** What a row's description says it is. The first that fits counts. A word of three letters needs its accents. */
export const PHRASES: { type: FileValue['type']; isCredit?: true; begins?: string[]; has?: string[] }[] = [
  {
    type: 'fee',
    begins: list(
      'Phí, Thu phí, Trừ phí, Phi dich vu, Phi quan ly, Phi chuyen, Phi giao dich, Phi duy tri, Phi thuong nien, Phi SMS, Thuế, VAT, Fee, Fees, Commission, MDR, Chiết khấu',
    ),
  },
  { type: 'fee', has: list('Chargeback fee, Dispute fee, Refund fee') },
  { type: 'chargeback_won', isCredit: true, has: WORDS.type.chargeback_won },
  { type: 'refund_returned', isCredit: true, has: WORDS.type.refund_returned },
  { type: 'chargeback', has: list('Chargeback, Bồi hoàn') },
  { type: 'refund', has: list('Refund, Reversal, Return, Hoàn, Đảo, Trả lại, Trả khách') },
  { type: 'fee', has: list('Fee, Fees, Bank charge, Bank charges, Service charge, Service charges') },
  {
    type: 'fee',
    isCredit: true,
    begins: list('Trả lãi, Lãi tiền gửi, Lãi nhập gốc, Lãi nhập vốn, Interest, Credit interest'),
  },
  {
    type: 'balance',
    begins: list(
      'Số dư, Dư đầu, Dư cuối, Balance, Opening balance, Closing balance, Beginning balance, Ending balance, Previous balance',
    ),
  },
  {
    type: 'transfer',
    begins: list(
      'Chuyển tiền, Chuyển khoản, Điều chuyển, Rút tiền, Quyết toán, Transfer, Internal transfer, Payout, Sweep, Withdrawal',
    ),
  },
];

/** A label that begins with one of these is a total of some kind. */
export const TOTAL_WORDS = list(
  'Tổng cộng, Tổng, Cộng, Grand total, Subtotal, Sub total, Totals, Total, Sum',
);
/** A label that is one of these is the total of all rows above it, and is checked. */
export const GRAND_TOTALS =
  list(`Tổng cộng, Tổng, Cộng, Tổng số, Tổng tiền, Tổng số tiền, Tổng giá trị, Tổng doanh số,
  Tổng thanh toán, Tổng số tiền thanh toán, Tổng phát sinh, Tổng số phát sinh, Cộng phát sinh, Total, Totals, Grand total,
  Sum, Total amount, Total value, Net total`);
/** Totals that hold more than the file's rows. */
export const RUNNING_TOTALS = list('lũy kế, số dư, hạn mức, cumulative, to date, balance, limit');
export const ROW_COUNTS =
  list(`Số lượng giao dịch, Tổng số giao dịch, Tổng số lượng giao dịch, Tổng giao dịch, Số giao dịch,
  Số lượng giao dịch thành công, Tổng số giao dịch thành công, Số dòng, Tổng số dòng, Số bản ghi, Tổng số bản ghi, Số món,
  Tổng số món, Total transactions, Number of transactions, No. of transactions, Transaction count, Total records,
  Number of records, Record count, Total rows, Number of rows, Row count, Total count, Count, Records, Rows`);

/** Labels of a note that gives the unit of the amounts, or the zone of the times. */
export const UNIT_LABELS = list(
  'Đơn vị tính, ĐVT, Đơn vị, Đơn vị tiền, Đơn vị tiền tệ, Loại tiền, Loại tiền tệ, Tiền tệ, Unit, Currency, Account currency, Amounts in, Amounts are in, All amounts in, All amounts are in',
);
export const ZONE_LABELS = list(
  'Múi giờ, Thời gian theo, Giờ theo, Time zone, Timezone, Times in, Times are, All times',
);
/** A date in a title counts as a day of the file's rows only beside one of these. */
export const PERIOD_WORDS =
  list(`từ, đến, kỳ, ngày giao dịch, ngày GD, bảng kê, danh sách, báo cáo, sao kê, đối soát,
  from, period, statement, report, settlement, transactions, transaction date`);
/** A date beside one of these is the day of the file's making, or of a contract, and says nothing of its rows. */
export const PRINT_WORDS = list(
  'ngày in, in ngày, in lúc, thời gian in, xuất, lập, tạo, hợp đồng, printed, generated, exported, created',
);
/** Left out of a title, or a sheet's name, to see whether it names one type or status, as "Danh sách giao dịch hoàn tiền" does. */
export const TITLE_WORDS = list(
  'danh sách, bảng kê, báo cáo, chi tiết, đối soát, các, list of, list, report, details',
);

export const SCALES = [
  { times: 1e9, words: list('tỷ, tỉ, billion, billions') },
  { times: 1e6, words: list('triệu, million, millions, mn, 1.000.000') },
  { times: 1e3, words: list('nghìn, ngàn, thousand, thousands, k, kVND, 1.000, 1000, x1000, 000, 000s') },
];
/** The dong has no minor unit, so what such a figure counts cannot be known. */
export const MINOR_UNITS = list('cent, cents, minor, xu, x100');
export const DONG = list('VND, VNĐ, đồng, Việt Nam đồng, đ, ₫, 704');
export const FOREIGN_CURRENCIES =
  list(`USD, EUR, GBP, JPY, CNY, RMB, KRW, SGD, THB, MYR, IDR, PHP, AUD, NZD, CAD, CHF, HKD,
  TWD, INR, RUB, KHR, LAK, dollar, dollars, euro, đô la, ngoại tệ, $, €, £, ¥`);
export const VIETNAM_ZONES = list(
  'ICT, Asia/Ho_Chi_Minh, Asia/Saigon, Asia/Bangkok, giờ Việt Nam, giờ VN, Vietnam time',
);
/** Zones whose offset is not certain from their name. */
export const FOREIGN_ZONES = list(
  'PST, PDT, EST, EDT, CST, CDT, CET, CEST, BST, IST, SGT, HKT, JST, KST, AEST, America, Europe, Asia, Australia, Pacific, Eastern',
);
