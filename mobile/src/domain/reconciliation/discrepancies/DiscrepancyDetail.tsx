import type { Discrepancy } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, Card, DetailPane, Loaded, Text, useShownData } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { causeTexts } from '@/constants/texts/discrepancy-causes';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { CaseState } from './CaseState';
import { Comments } from './Comments';
import { Comparison } from './Comparison';
import { Facts } from './Facts';
import { RemarkButtons, useMayResolve } from './RemarkButtons';
import { type RemarkPurpose, RemarkSheet } from './RemarkSheet';
import { RemedyCard } from './RemedyCard';

interface Props {
  id: string;
}

function NextStep({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const t = useTexts(discrepancyTexts);
  const causes = useTexts(causeTexts);
  const mayResolve = useMayResolve();
  const { cause, resolved, commentCount, transactionId, refundId, gatewayRef } = discrepancy;
  const isNew = !resolved && commentCount === 0;
  return (
    <Card title={isNew ? t.nextStep : undefined}>
      {isNew && <Text>{causes[cause].next}</Text>}
      {!resolved && !mayResolve && <Text color={colors.grey}>{t.whoResolves}</Text>}
      {refundId !== null && (
        <Button
          kind="outline"
          icon={MENU_ICONS.refunds.outline}
          label={t.openRefund}
          to={{ screen: 'refunds', params: { id: refundId } }}
        />
      )}
      {transactionId !== null && (
        <Button
          kind="outline"
          icon={MENU_ICONS.transactions.outline}
          label={t.openPayment}
          to={{ screen: 'transactions', params: { id: transactionId } }}
        />
      )}
      <Button
        kind="plain"
        icon={MENU_ICONS.chat.outline}
        label={t.askInChat}
        to={{
          screen: 'chat',
          params: transactionId ? { transaction: transactionId } : { reference: gatewayRef },
        }}
      />
    </Card>
  );
}

export function DiscrepancyDetail({ id }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const causes = useTexts(causeTexts);
  const query = useCall('GET /discrepancies/:id', { params: { id } });
  const shown = useShownData(query);
  const [purpose, setPurpose] = useState<RemarkPurpose>();
  return (
    <>
      <DetailPane
        title={shown ? t.causes[shown.cause] : t.title}
        query={query}
        footer={shown && <RemarkButtons isResolved={shown.resolved} onPress={setPurpose} />}
      >
        <Loaded query={query}>
          {(discrepancy) => (
            <>
              <CaseState discrepancy={discrepancy} />
              {discrepancy.correction && <RemedyCard correction={discrepancy.correction} />}
              {!discrepancy.ending && <Text>{causes[discrepancy.cause].meaning}</Text>}
              <Comparison discrepancy={discrepancy} />
              {discrepancy.comments.length > 0 && <Comments comments={discrepancy.comments} />}
              <NextStep discrepancy={discrepancy} />
              <Facts discrepancy={discrepancy} />
            </>
          )}
        </Loaded>
      </DetailPane>
      <RemarkSheet
        purpose={purpose}
        ids={[id]}
        isResolved={shown?.resolved}
        effect={shown?.ending ? 'ended' : shown?.closedAt ? 'reopens' : 'sends'}
        onClose={() => setPurpose(undefined)}
      />
    </>
  );
}
