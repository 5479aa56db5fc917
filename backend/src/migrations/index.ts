import units from './001-units';
import accounts from './002-accounts';
import payments from './003-payments';
import refunds from './004-refunds';
import payouts from './005-payouts';
import checks from './006-checks';
import reconFiles from './007-recon-files';
import chat from './008-chat';
import menus from './009-menus';
import installation from './010-installation';
import fetchLines from './011-fetch-lines';
import entries from './012-entries';
import filesAndCodes from './013-files-and-codes';
import refundApprovals from './014-refund-approvals';
import corrections from './015-corrections';
import chargebacks from './016-chargebacks';
import cases from './017-cases';
import transfers from './018-transfers';
import statements from './019-statements';
import finding from './021-finding';
import accountSafety from './022-account-safety';
import reading from './023-reading';
import coverage from './024-coverage';
import seriesAndPaidOn from './025-series-and-paid-on';
import shortestKey from './026-shortest-key';

/** Applied in the order of their names. A released migration is never edited: add another. */
export const MIGRATIONS = {
  '001-units': units,
  '002-accounts': accounts,
  '003-payments': payments,
  '004-refunds': refunds,
  '005-payouts': payouts,
  '006-checks': checks,
  '007-recon-files': reconFiles,
  '008-chat': chat,
  '009-menus': menus,
  '010-installation': installation,
  '011-fetch-lines': fetchLines,
  '012-entries': entries,
  '013-files-and-codes': filesAndCodes,
  '014-refund-approvals': refundApprovals,
  '015-corrections': corrections,
  '016-chargebacks': chargebacks,
  '017-cases': cases,
  '018-transfers': transfers,
  '019-statements': statements,
  '021-finding': finding,
  '022-account-safety': accountSafety,
  '023-reading': reading,
  '024-coverage': coverage,
  '025-series-and-paid-on': seriesAndPaidOn,
  '026-shortest-key': shortestKey,
};
