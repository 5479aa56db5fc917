import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, KeyValue } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface Props {
  discrepancy: Discrepancy;
}

/** Which payment it is, and where in which file the bank's side came from. */
export function Facts({ discrepancy }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();
  const { gatewayRef, orderId, branchId, method, day, detectedAt, bankFile, row } = discrepancy;
  return (
    <>
      <Card>
        <KeyValue copyable label={terms.gatewayRef}>
          {gatewayRef}
        </KeyValue>
        {orderId !== null && (
          <KeyValue copyable label={terms.orderId}>
            {orderId}
          </KeyValue>
        )}
        <KeyValue label={terms.branch}>{branchName(branchId)}</KeyValue>
        {method && <KeyValue label={terms.method}>{terms.methods[method]}</KeyValue>}
        <KeyValue label={terms.day}>{format.day(day)}</KeyValue>
        <KeyValue label={t.found}>{format.dateTime(detectedAt)}</KeyValue>
      </Card>
      {bankFile && (
        <Card title={t.source}>
          {bankFile.name !== null && <KeyValue label={t.fileName}>{bankFile.name}</KeyValue>}
          <KeyValue label={t.row}>{row === null ? t.notListed : format.number(row)}</KeyValue>
          <KeyValue label={t.covers}>{format.period(bankFile)}</KeyValue>
          <KeyValue label={t.loaded}>{format.dateTime(bankFile.loadedAt)}</KeyValue>
        </Card>
      )}
    </>
  );
}
