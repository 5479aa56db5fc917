import { RESOLVING_ROLES } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DetailPane,
  Loaded,
  Note,
  Notice,
  StatusBadge,
  Text,
  useShownData,
} from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { useStateWords } from './discrepancy-rows';
import { Comparison } from './Comparison';
import { Facts } from './Facts';
import { ResolveButton } from './ResolveButton';

interface Props {
  id: string;
}

interface PartProps {
  discrepancy: Discrepancy;
}

function State({ discrepancy }: PartProps): ReactElement {
  const t = useTexts(discrepancyTexts);
  const format = useFormat();
  const stateWords = useStateWords();
  const { resolution, resolvedAt, resolvedBy, note } = discrepancy;
  if (!resolution || !resolvedAt) {
    return <StatusBadge tone="negative" label={stateWords(discrepancy)} />;
  }
  return (
    <Notice
      tone="positive"
      title={resolvedBy ? t.resolvedBy(resolvedBy.name) : t.resolvedItself}
      text={resolution === 'note' ? (note ?? '') : t.resolutions[resolution]}
    >
      <Note>{format.dateTime(resolvedAt)}</Note>
    </Notice>
  );
}

function NextStep({ discrepancy, mayResolve }: PartProps & { mayResolve: boolean }): ReactElement {
  const t = useTexts(discrepancyTexts);
  const { cause, resolved, transactionId, gatewayRef } = discrepancy;
  return (
    <Card title={resolved ? undefined : t.nextStep}>
      {!resolved && <Text>{t.causes[cause].next}</Text>}
      {!resolved && !mayResolve && <Text color={colors.grey}>{t.whoResolves}</Text>}
      {transactionId !== null && (
        <Button
          kind="outline"
          icon="receipt-outline"
          label={t.openPayment}
          to={{ screen: 'transactions', params: { id: transactionId } }}
        />
      )}
      <Button
        kind="outline"
        icon="chatbubbles-outline"
        label={t.askProvider}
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
  const { role } = useUser();
  const query = useCall('GET /discrepancies/:id', { params: { id } });
  const shown = useShownData(query);
  const mayResolve = RESOLVING_ROLES.includes(role);
  return (
    <DetailPane
      title={shown ? t.causes[shown.cause].title : t.title}
      query={query}
      footer={shown && !shown.resolved && mayResolve && <ResolveButton id={id} />}
    >
      <Loaded query={query}>
        {(discrepancy) => (
          <>
            <State discrepancy={discrepancy} />
            <Text>{t.causes[discrepancy.cause].meaning}</Text>
            <Comparison discrepancy={discrepancy} />
            <NextStep discrepancy={discrepancy} mayResolve={mayResolve} />
            <Facts discrepancy={discrepancy} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}
