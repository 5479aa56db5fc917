import { feeFor, feeVatOf, type Method, netOf } from '@merchant-payments/core';
import type { FeeRule } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CircledIcon, Figure, Note, StatusBadge, Text } from '@/components';
import { METHOD_ICONS } from '@/constants/icons';
import { feeTexts } from '@/constants/texts/fees';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, radius, space } from '@/themes';
import { type Standing, standingOf } from './price-lists';
import { feeSum, priceWords } from './price-words';

interface Props {
  method: Method;
  /** Of this method, the latest first. */
  rules: FeeRule[];
  /** An amount to work out the fee of. */
  amount: number | undefined;
}

function VatNote({ rule: { vatPercent } }: { rule: FeeRule }): ReactElement | null {
  const t = useTexts(feeTexts);
  const format = useFormat();
  return vatPercent === null ? null : <Note>{t.includesVat(format.decimal(vatPercent))}</Note>;
}

function InForce({ rule, amount }: { rule: FeeRule; amount: number | undefined }): ReactElement {
  const t = useTexts(feeTexts);
  const format = useFormat();
  const fee = feeFor(amount ?? 0, rule);
  return (
    <>
      <View style={styles.lines}>
        <Figure>{priceWords(format, rule)}</Figure>
        <Note>
          {`${format.decimal(rule.ratePermille / 10, 3)}% · ${t.since(format.day(rule.validFrom))}`}
        </Note>
        <VatNote rule={rule} />
      </View>
      {amount !== undefined && (
        <View style={[styles.lines, styles.example]}>
          <Text tabular>{feeSum(format, amount, rule, fee)}</Text>
          {rule.vatPercent !== null && (
            <Note>
              {t.vatWithin(format.decimal(rule.vatPercent), format.money(feeVatOf(fee, rule.vatPercent)))}
            </Note>
          )}
          <Text weight="medium" color={colors.green}>
            {t.youReceive(format.money(netOf(amount, fee, 0)))}
          </Text>
        </View>
      )}
    </>
  );
}

function NotInForce({ rule, standing }: { rule: FeeRule; standing: 'coming' | 'past' }): ReactElement {
  const t = useTexts(feeTexts);
  const format = useFormat();
  const { validFrom, validTo } = rule;
  return (
    <View style={styles.other}>
      <View style={[styles.lines, styles.fill]}>
        <Text weight="medium">{priceWords(format, rule)}</Text>
        <Note>
          {validTo ? format.period({ from: validFrom, to: validTo }) : t.from(format.day(validFrom))}
        </Note>
        <VatNote rule={rule} />
      </View>
      <StatusBadge label={t.standings[standing]} tone={standing === 'coming' ? 'warning' : 'neutral'} />
    </View>
  );
}

export function MethodPrices({ method, rules, amount }: Props): ReactElement {
  const t = useTexts(feeTexts);
  const terms = useTexts(termTexts);
  const [showsPast, setShowsPast] = useState(false);
  const those = (standing: Standing): FeeRule[] =>
    rules.filter((rule) => standingOf(rule, today()) === standing);
  const [current] = those('current');
  const past = those('past');
  return (
    <Card role="group" aria-label={terms.methods[method]} style={styles.card}>
      <View style={styles.head}>
        <CircledIcon name={METHOD_ICONS[method]} tone={current ? 'positive' : 'neutral'} />
        <Text weight="medium" style={styles.fill}>
          {terms.methods[method]}
        </Text>
      </View>
      {current ? <InForce rule={current} amount={amount} /> : <Text color={colors.grey}>{t.noRule}</Text>}
      {those('coming')
        .reverse()
        .map((rule) => (
          <NotInForce key={rule.id} rule={rule} standing="coming" />
        ))}
      {showsPast && past.map((rule) => <NotInForce key={rule.id} rule={rule} standing="past" />)}
      {past.length > 0 && (
        <Button
          kind="plain"
          label={showsPast ? t.hidePast : t.showPast(past.length)}
          aria-expanded={showsPast}
          onPress={() => setShowsPast(!showsPast)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { gap: space.xxs },
  example: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.ground },
  other: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.sm },
});
