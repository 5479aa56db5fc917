import { correctionEvent } from '@merchant-payments/core';
import type { FeeChange, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Row } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { priceWords } from '@/domain/fees/price-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { compared } from './BeforeAndAfter';
import { ChangeCard, useFigureLines } from './ChangeCard';

function FeeChangeCard({ change, isHistory }: { change: FeeChange; isHistory: boolean }): ReactElement {
  const t = useTexts(correctionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const lines = [
    compared(t.price, change, (price) => priceWords(format, price)),
    compared(t.vat, change, ({ vatPercent }) =>
      vatPercent === null ? '–' : `${format.decimal(vatPercent)}%`,
    ),
    compared(terms.fee, change, ({ fee }) => format.money(fee)),
  ];
  return (
    <ChangeCard title={t.events.repriced} change={change} lines={lines} isHistory={isHistory}>
      <Row
        icon={MENU_ICONS.fees.outline}
        title={t.allRepriced}
        to={{ screen: 'fees', params: { id: change.repricingId } }}
      />
    </ChangeCard>
  );
}

/** Every correction and repricing of a payment, newest first. */
export function CorrectionCards({ payment }: { payment: TransactionDetail }): ReactElement[] {
  const { events } = useTexts(correctionTexts);
  const linesOf = useFigureLines();
  const changes = [...payment.corrections, ...payment.feeChanges].reverse();
  changes.sort((one, other) => other.createdAt.localeCompare(one.createdAt));
  return changes.map((change) =>
    'repricingId' in change ? (
      <FeeChangeCard key={change.repricingId} change={change} isHistory={payment.history} />
    ) : (
      <ChangeCard
        key={change.id}
        title={events[correctionEvent(change)]}
        change={change}
        lines={linesOf(change)}
        isHistory={payment.history}
      />
    ),
  );
}
