import { addDays, type PayoutMode } from '@merchant-payments/core';
import type { Unit } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ChoiceChips, ConfirmSheet, Loaded, Notice, SkeletonRows, Text } from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { useAction, useCall } from '@/lib/api/hooks';
import { optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, space } from '@/themes';

function ModeChoice({ unit }: { unit: Unit }): ReactElement {
  const t = useTexts(branchTexts);
  const format = useFormat();
  const change = useAction('PUT /unit/payout-mode', ['GET /unit']);
  const [asked, setAsked] = useState<PayoutMode>();
  const { payoutMode: current, payoutModePending: pending, payoutModePendingFrom: pendingFrom } = unit;
  const chosen = pending ?? current;
  const error = change.error ? format.error(change.error) : undefined;

  const apply = (mode: PayoutMode): void =>
    change.mutate({ body: { mode, modeSeen: current } }, { onSuccess: () => setAsked(undefined) });
  const choose = (mode: PayoutMode): void => {
    if (mode === chosen || change.isPending) return;
    change.reset();
    // Going back to the mode in force moves no money anywhere new, so it needs no confirmation.
    if (mode === current) apply(mode);
    else setAsked(mode);
  };

  return (
    <>
      <ChoiceChips label={t.payoutMode} options={optionsOf(t.modes)} value={chosen} onChange={choose} />
      <Text color={colors.grey}>{t.modeHints[chosen]}</Text>
      {pending && pendingFrom && (
        <Notice
          tone="warning"
          icon="time"
          title={t.pending(t.modes[pending], format.day(pendingFrom))}
          text={t.untilThen(t.modes[current])}
        >
          <Button
            kind="outline"
            label={t.withdraw}
            busy={change.isPending}
            onPress={() => choose(current)}
            style={styles.withdraw}
          />
        </Notice>
      )}
      {!asked && !!error && <Notice tone="negative" text={error} />}
      {asked && (
        <ConfirmSheet
          open
          title={t.confirmTitle}
          confirmLabel={t.confirm}
          busy={change.isPending}
          error={error}
          onConfirm={() => apply(asked)}
          onClose={() => setAsked(undefined)}
        >
          {`${t.modeHints[asked]} ${t.confirmNote(format.day(addDays(today(), 1)))}`}
        </ConfirmSheet>
      )}
    </>
  );
}

export function PayoutModeCard(): ReactElement {
  const t = useTexts(branchTexts);
  return (
    <Card title={t.payoutMode}>
      <Loaded query={useCall('GET /unit')} skeleton={<SkeletonRows count={1} />}>
        {(unit) => <ModeChoice unit={unit} />}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ withdraw: { alignSelf: 'flex-start', marginTop: space.xs } });
