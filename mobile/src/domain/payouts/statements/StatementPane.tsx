import { feesToInvoice, statesVat } from '@merchant-payments/core';
import type { StatementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, DetailPane, Loaded, Note, Notice, Text, useShownData } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { SumLine } from '../SumLine';
import { STATEMENTS } from './address';
import { AnswerButtons, useMayAnswer } from './AnswerButtons';
import { BalanceLines } from './BalanceLines';
import { CheckItCard } from './CheckItCard';
import { StatementBadge } from './StatementBadge';
import { StatementFiles } from './StatementFiles';

interface Props {
  statement: StatementDetail;
}

function PartNotice({ statement: { parts } }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const [, change] = useAddress();
  const mayAnswer = useMayAnswer();
  return (
    <Notice title={t.partOf(parts.map(({ name }) => name).join())} text={t.whoAnswers}>
      {mayAnswer && <Button kind="plain" label={t.seeWhole} onPress={() => change({ scope: undefined })} />}
    </Notice>
  );
}

function VatCard({ statement }: Props): ReactElement | null {
  const t = useTexts(statementTexts);
  const format = useFormat();
  if (!statesVat(statement)) return null;
  const { fees, beforeVat, vat } = feesToInvoice(statement);
  const restated = (amount: number): string | undefined =>
    amount === 0 ? undefined : t.restated(format.money(amount));
  return (
    <Card flush testID="statement-vat" title={t.vatTitle}>
      <SumLine label={t.beforeVat} amount={beforeVat} />
      <SumLine label={t.vat} note={restated(statement.restatedVat)} amount={vat} />
      <SumLine label={t.allFees} note={restated(statement.restatedFees)} amount={fees} result="total" />
      <View style={styles.hint}>
        <Note>{t.vatScope}</Note>
      </View>
    </Card>
  );
}

function BranchesCard({ statement: { parts } }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const [params] = useAddress();
  return (
    <Card flush title={t.branches}>
      {parts.map(({ branchId, name, closingBalance }) => (
        <SumLine
          key={branchId}
          label={name}
          amount={closingBalance}
          to={{ screen: 'payouts', params: { ...params, scope: branchId } }}
        />
      ))}
    </Card>
  );
}

function RecordCard({ statement: { remarks } }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const format = useFormat();
  return (
    <Card testID="statement-record" title={t.record}>
      {remarks.map(({ id, kind, authorName, note, createdAt }) => (
        <View key={id}>
          <Text weight="medium">{t.remarks[kind](authorName ?? '')}</Text>
          {!!note && <Text selectable>{note}</Text>}
          <Note>{format.dateTime(createdAt)}</Note>
        </View>
      ))}
    </Card>
  );
}

function Contents({ statement, scope }: Props & { scope: string | undefined }): ReactElement {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const { reference, status, partOf, parts, remarks, discrepancyCount, discrepancyAmount, issuedAt } =
    statement;
  return (
    <>
      {!!partOf && <PartNotice statement={statement} />}
      {remarks.length > 0 && <RecordCard statement={statement} />}
      <Card flush testID="statement" title={t.number(reference)} action={<StatementBadge status={status} />}>
        <BalanceLines figures={statement} />
      </Card>
      <CheckItCard statement={statement} scope={scope} />
      <StatementFiles statement={statement} scope={scope} />
      <VatCard statement={statement} />
      {parts.length > 1 && <BranchesCard statement={statement} />}
      {discrepancyCount > 0 && (
        <Note>{t.discrepancies(discrepancyCount, format.money(discrepancyAmount))}</Note>
      )}
      <Note>{t.issued(format.dateTime(issuedAt))}</Note>
    </>
  );
}

export function StatementPane({ id, scope }: { id: string; scope: string | undefined }): ReactElement {
  const t = useTexts(statementTexts);
  const [, change] = useAddress();
  const query = useCall('GET /statements/:id', { params: { id }, query: { scope } });
  const shown = useShownData(query);
  const takesAnswer = useMayAnswer() && shown && !shown.partOf && shown.status !== 'confirmed';
  return (
    <DetailPane
      title={shown ? t.month(shown.month) : t.statements}
      query={query}
      onBack={() => change({ id: STATEMENTS })}
      footer={takesAnswer && <AnswerButtons statement={shown} />}
    >
      <Loaded query={query}>{(statement) => <Contents statement={statement} scope={scope} />}</Loaded>
    </DetailPane>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.lg, paddingVertical: space.md } });
