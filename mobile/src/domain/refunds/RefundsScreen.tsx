import type { ReactElement } from 'react';
import { useAddress } from '@/lib/address';
import { ApprovalList } from './approvals/ApprovalList';
import { RefundList } from './RefundList';

export default function RefundsScreen(): ReactElement {
  const [{ view }] = useAddress();
  return view === 'approvals' ? <ApprovalList /> : <RefundList />;
}
