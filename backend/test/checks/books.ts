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
