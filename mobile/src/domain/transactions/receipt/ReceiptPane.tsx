import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, DetailPane, Figure, KeyValue, Loaded, Note, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { receiptTexts } from '@/constants/texts/receipt';
import { useCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, space } from '@/themes';
import { printReceipt, shareReceipt } from './deliver';
import { type Receipt, receiptOf } from './receipt';

interface Props {
  payment: TransactionDetail;
  onBack(): void;
}

/** Browsers and iOS report a dismissed share sheet or print dialog as an error. */
function wasDismissed(error: unknown): boolean {
  const { name, code } = error as { name?: string; code?: string };
  return name === 'AbortError' || code === 'ERR_PRINT_INCOMPLETE';
}

function Paper({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <Card style={styles.paper}>
      <View style={styles.lines}>
        <Text variant="subheading" align="center">
          {receipt.merchant}
        </Text>
        <Note align="center">{receipt.merchantLines.join('\n')}</Note>
      </View>
      <View style={styles.lines}>
        <Text color={colors.grey} align="center">
          {receipt.heading}
        </Text>
        <Figure variant="title" align="center">
          {receipt.amount}
        </Figure>
        <Text weight="medium" align="center">
          {receipt.status}
        </Text>
      </View>
      <View style={styles.facts}>
        {receipt.facts.map(([label, value], index) => (
          <KeyValue key={index} label={label}>
            {value}
          </KeyValue>
        ))}
      </View>
      <Note align="center">{receipt.smallPrint}</Note>
    </Card>
  );
}

export function ReceiptPane({ payment, onBack }: Props): ReactElement {
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const unit = useCall('GET /unit');
  const branch = useBranches().branchOf(payment.branchId);
  const receipt = unit.data && receiptOf(payment, unit.data, branch);
  const sendBy = (deliver: typeof printReceipt) => () =>
    receipt && deliver(receipt).catch((error) => wasDismissed(error) || toast.error(t.failed));
  const buttons = (
    <ButtonRow>
      <Button kind="outline" icon="print-outline" label={t.print} onPress={sendBy(printReceipt)} />
      <Button icon="share-outline" label={common.share} onPress={sendBy(shareReceipt)} />
    </ButtonRow>
  );
  return (
    <DetailPane title={t.receipt} onBack={onBack} query={unit} footer={receipt && buttons}>
      <Loaded query={unit}>{() => receipt && <Paper receipt={receipt} />}</Loaded>
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  paper: { gap: space.lg, paddingVertical: space.xl },
  lines: { gap: space.xs },
  facts: {
    gap: space.xs,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.lineStrong,
  },
});
