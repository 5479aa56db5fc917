import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@merchant-payments/core';
import Papa from 'papaparse';
import type { Traffic } from './traffic';

/** The provider's operators, and a bank that does whatever a file says, as often as it is sent one. */
export class Treasury {
  /** What the bank has sent, and what the payments have earned, by account. */
  sent = new Map<string, number>();
  earned = new Map<string, number>();
  bounced = 0;

  constructor(private traffic: Traffic) {}

  #post(path: string, body?, headers?) {
    return this.traffic.insist(this.traffic.real.provider, `/provider${path}`, body, headers);
  }

  /** Gives a unit payouts for days so long ago that they are due whatever the date. */
  async owe(merchant, aggregated: boolean) {
    const { real, dice } = this.traffic;
    const payments = [];
    for (const [index, { id, mid }] of merchant.branches.entries()) {
      await real.provider.call('PATCH', `/provider/branches/${id}`, { bankAccount: `00${mid}` });
      const account = `00${merchant.branches[aggregated ? 0 : index].mid}`;
      for (let daysAgo = 30; daysAgo > 20; daysAgo--) {
        const amount = dice.between(10, 9000) * 1000;
        payments.push(merchant.report({ mid, amount, createdAt: real.ago(daysAgo * DAY_MS) }));
        add(this.earned, account, amount - amount / 50 - 1100);
      }
    }
    await this.#post('/payments', { payments });
    await this.#post('/jobs/close-day/run');
  }

  /** One operator's run, from its start to the bank's results. It gives the number of transfers. */
  async payOnce(merchant, bounceChance: number, aroundResults = (record) => record()) {
    const run = await this.#post(
      '/payout-runs',
      { unitId: merchant.id },
      { 'idempotency-key': randomUUID() },
    );
    // The operator has sent nothing yet, so a file whose reply was lost can be asked for again.
    const file = await this.#post(`/payout-runs/${run.id}/file`, { again: true });
    const { data } = Papa.parse(file, { header: true, skipEmptyLines: true });
    const rows = data.map(({ memo, account, amount }, row) => ({
      ...{ row, memo, bankAccount: account, amount: Number(amount) },
      result: this.#transfer(account, Number(amount), bounceChance),
    }));
    await aroundResults(() => this.#post('/transfer-results', { rows }));
    return rows.length;
  }

  #transfer(account: string, amount: number, bounceChance: number) {
    if (this.traffic.dice.chance(bounceChance)) {
      this.bounced++;
      return { status: 'returned', reason: 'The account is blocked' };
    }
    add(this.sent, account, amount);
    return { status: 'paid', bankRef: randomUUID(), paidOn: this.traffic.real.today };
  }
}

const add = (sums: Map<string, number>, key: string, amount: number) =>
  sums.set(key, (sums.get(key) ?? 0) + amount);
