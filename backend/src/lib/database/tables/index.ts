import type { AccountTables } from './accounts';
import type { ChatTables, MenuTables } from './chat';
import type { CheckTables } from './checks';
import type { CorrectionTables } from './corrections';
import type { PaymentTables } from './payments';
import type { PayoutTables } from './payouts';
import type { ReconFileTables } from './recon-files';
import type { RefundTables } from './refunds';
import type { StatementTables } from './statements';
import type { TransferTables } from './transfers';
import type { UnitTables } from './units';

/** The schema that the migrations make, in camel case. What a column means is said there. */
export interface Tables
  extends
    AccountTables,
    ChatTables,
    CheckTables,
    CorrectionTables,
    MenuTables,
    PaymentTables,
    PayoutTables,
    ReconFileTables,
    RefundTables,
    StatementTables,
    TransferTables,
    UnitTables {}
