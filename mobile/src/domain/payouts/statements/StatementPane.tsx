import { feesToInvoice } from '@merchant-payments/core';
import type { StatementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, DetailPane, Loaded, Note, Notice, Text, useShownData } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from '../SumLine';
import { STATEMENTS } from './address';
import { AnswerButtons, useMayAnswer } from './AnswerButtons';
import { BalanceLines } from './BalanceLines';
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
  const { feeVat, restatedFees, restatedVat } = statement;
  if (feeVat === 0 && restatedVat === 0) return null;
  const { fees, beforeVat, vat } = feesToInvoice(statement);
  const note = restatedFees === 0 ? undefined : t.restated(format.money(restatedFees));
  return (
    <Card flush testID="statement-vat" title={t.vatTitle}>
      <SumLine label={t.beforeVat} amount={beforeVat} />
      <SumLine label={t.vat} amount={vat} />
      <SumLine label={t.allFees} note={note} amount={fees} result="total" />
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
      {discrepancyCount > 0 && (
        <Notice tone="warning" text={t.discrepancies(discrepancyCount, format.money(discrepancyAmount))} />
      )}
      <StatementFiles statement={statement} scope={scope} />
      <VatCard statement={statement} />
      {parts.length > 1 && <BranchesCard statement={statement} />}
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
