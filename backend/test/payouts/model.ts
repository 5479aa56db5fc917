const nextDay = (day) => new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);
const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0n);

/**
 * The payout rules in the plainest form: a list of entries, replayed day by day from the start.
 * It shares no code with the product.
 */
export class PayoutModel {
  entries = [];
  /** As they really happened, which is what reports show. A voided one has a gross of 0. */
  payments = [];
  refunds = [];
  rates = [];
  closedThrough = '';

  constructor(firstDay, mode, branchIds) {
    Object.assign(this, { firstDay, branchIds, modes: new Map([[firstDay, mode]]) });
  }

  /** `landedOn` is given only for a capture that raced the close, where either outcome is right. */
  capture(branchId, amount, day, today, landedOn = day <= this.closedThrough ? today : day) {
    const payment = { branchId, day, gross: BigInt(amount) };
    this.payments.push(payment);
    if (day >= this.firstDay) this.#add({ ...payment, day: landedOn, fee: this.#feeOf(payment) });
    return payment;
  }

  decline(branchId, day) {
    this.payments.push({ branchId, day, gross: 0n });
    return this.payments.at(-1);
  }

  refund(branchId, amount, today) {
    this.#add({ branchId, day: today, refund: BigInt(amount) });
    this.refunds.push({ branchId, day: today, amount: BigInt(amount) });
    return this.refunds.at(-1);
  }

  giveBack(refund, today) {
    this.adjust(refund.branchId, refund.amount, today);
    refund.amount = 0n;
  }

  correct(payment, amount, today) {
    const before = this.#netOf(payment);
    payment.gross = BigInt(amount);
    if (payment.day >= this.firstDay) this.adjust(payment.branchId, this.#netOf(payment) - before, today);
  }

  /** `tenths` is the rate in tenths of a permille. Gives what the merchant gains. */
  reprice(branchId, from, tenths, today) {
    const payable = this.payments.filter(
      (payment) => payment.branchId === branchId && payment.day >= this.firstDay,
    );
    const net = () => payable.reduce((sum, payment) => sum + this.#netOf(payment), 0n);
    const before = net();
    this.rates.push({ branchId, from, tenths: BigInt(tenths) });
    if (net() !== before) this.adjust(branchId, net() - before, today);
    return Number(net() - before);
  }

  dailyNet(day) {
    const sales = this.payments
      .filter((payment) => payment.day === day)
      .map((payment) => ({ net: this.#netOf(payment) }));
    return Number(
      total(sales, 'net') -
        total(
          this.refunds.filter((refund) => refund.day === day),
          'amount',
        ),
    );
  }

  #feeOf({ branchId, day, gross }) {
    const rates = this.rates.filter((rate) => rate.branchId === branchId && rate.from <= day);
    const tenths = rates.toSorted((a, b) => a.from.localeCompare(b.from)).at(-1)?.tenths ?? 165n;
    return (gross * tenths + 5000n) / 10_000n + 1100n;
  }

  #netOf(payment) {
    return payment.gross === 0n ? 0n : payment.gross - this.#feeOf(payment);
  }

  adjust(branchId, amount, today) {
    this.#add({ branchId, day: today, adjustment: BigInt(amount) });
  }

  changeMode(mode, today) {
    this.modes.set(nextDay(today), mode);
  }

  close(through) {
    this.closedThrough = this.replay(through).payouts.at(-1)?.periodDate ?? '';
  }

  replay(through) {
    const held = new Map(this.branchIds.map((id) => [id, 0n]));
    const payouts = [];
    let mode;
    for (let day = this.firstDay; day <= through; day = nextDay(day)) {
      mode = this.modes.get(day) ?? mode;
      for (const group of mode === 'per_branch' ? this.branchIds.map((id) => [id]) : [this.branchIds]) {
        const entries = this.entries.filter((entry) => entry.day === day && group.includes(entry.branchId));
        const carriedIn = group.reduce((sum, id) => sum + held.get(id), 0n);
        if (entries.length === 0 && carriedIn <= 0n) continue;
        const amountDue = carriedIn + total(entries, 'net');
        for (const id of group) {
          const own = entries.filter((entry) => entry.branchId === id);
          held.set(id, amountDue < 0n ? held.get(id) + total(own, 'net') : 0n);
        }
        payouts.push({
          periodDate: day,
          branchId: mode === 'per_branch' ? group[0] : null,
          grossSuccess: Number(total(entries, 'gross')),
          feeTotal: Number(total(entries, 'fee')),
          refundTotal: Number(total(entries, 'refund')),
          adjustments: Number(total(entries, 'adjustment')),
          carriedIn: Number(carriedIn),
          amountDue: Number(amountDue),
          final: day <= this.closedThrough,
        });
      }
    }
    return { payouts, held: Number([...held.values()].reduce((sum, amount) => sum + amount)) };
  }

  /** What the provider owes at the end of a day, having paid nothing. */
  owedAfter(day) {
    const { payouts, held } = this.replay(day);
    return payouts.reduce((owed, { amountDue }) => owed + Math.max(0, amountDue), held);
  }

  #add({ gross = 0n, fee = 0n, refund = 0n, adjustment = 0n, ...place }) {
    this.entries.push({ ...place, gross, fee, refund, adjustment, net: gross - fee - refund + adjustment });
  }
}
