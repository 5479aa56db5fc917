import { randomUUID } from 'node:crypto';
import { addDays } from '@merchant-payments/core';
import { loadBankRows } from '../support/bank-files';
import { createMerchant } from '../support/merchant';

/** A merchant of its own whose bank files cover its first branch alone, so that tests leave each other be. */
export async function openBooks(sandbox) {
  const merchant = await createMerchant(sandbox);
  const { admin, branches } = merchant;
  const day = sandbox.today;
  const check = () => sandbox.run('auto-check');
  const recon = (query = {}) => admin.get('/recon', { from: day, to: day, ...query });
  return {
    merchant,
    admin,
    day,
    check,
    recon,
    load: async (rows, query = {}) => {
      const file = await loadBankRows(sandbox, rows, { mid: branches[0].mid, ...query });
      await check();
      return file;
    },
    withdraw: async (file) => {
      await sandbox.provider.call('DELETE', `/provider/bank-files/${file.id}`);
      await check();
    },
    open: () => admin.list('/discrepancies'),
    resolved: () => admin.list('/discrepancies', { resolved: true }),
    resolve: ({ id }) => admin.post(`/discrepancies/${id}/resolve`, { note: 'Đã hỏi ngân hàng' }),
    forProvider: (query = {}) =>
      sandbox.provider.list('/provider/discrepancies', { unitId: merchant.id, ...query }),
    /** The payment's checkStatus, followed by the cause of each open discrepancy. */
    resultOf: async (payment) => {
      const { checkStatus, discrepancies } = await admin.get(`/transactions/${payment.id}`);
      const causes = discrepancies.filter(({ resolved }) => !resolved).map(({ cause }) => cause);
      return [checkStatus, ...causes.sort()].join(' ');
    },
  };
}

export const charge = ({ gatewayRef }, amount = 500_000) => ({ gatewayRef, amount });
export const failure = (payment) => ({ ...charge(payment), status: 'failed' });
export const refundRow = (payment, amount) => ({ ...charge(payment, amount), type: 'refund' });

export const newKey = () => ({ 'idempotency-key': randomUUID() });
const reason = 'Đã xác nhận với ngân hàng';

export const tryToCorrect = ({ provider }, { gatewayRef }, change) =>
  provider.send('POST', `/provider/payments/${gatewayRef}/corrections`, { reason, ...change }, newKey());
export const returnRefund = ({ provider }, { id }) =>
  provider.post(`/provider/refunds/${id}/return`, { reason });
export const addChargeback = ({ provider, today }, { gatewayRef }, amount) =>
  provider.post(
    '/provider/chargebacks',
    { gatewayRef, amount, fee: 0, reason, respondBy: addDays(today, 7) },
    newKey(),
  );
export const winChargeback = ({ provider }, { id }) =>
  provider.post(`/provider/chargebacks/${id}/outcome`, { outcome: 'won' });
