import { hasActivity, successRate, type Totals } from '@merchant-payments/core';
import type { DaySummary } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Note, Touchable } from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { termTexts } from '@/constants/texts/terms';
import type { AddressParams } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { CountsCard } from './CountsCard';
import { FourFigures } from './FourFigures';
import { NetCard } from './NetCard';

interface Props {
  label: string;
  totals: Totals;
  byMethod: DaySummary['byMethod'];
  /** The period and branch that the totals are of. */
  rows: AddressParams;
}

/** The cards of one day or of a whole period. */
export function Breakdown({ label, totals, byMethod, rows }: Props): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const used = byMethod.filter(hasActivity);
  return (
    <>
      <NetCard label={label} totals={totals} rows={rows} />
      {used.length > 0 && (
        <Card flush title={t.byMethod}>
          {used.map(({ method, ...sums }) => (
            <Touchable
              key={method}
              to={{ screen: 'transactions', params: { ...rows, method } }}
              style={styles.method}
            >
              <FourFigures
                title={terms.methods[method]}
                subtitle={`${t.paidCount(format.number(sums.successCount))} · ${terms.succeeded(format.percent(successRate(sums)))}`}
                totals={sums}
              />
            </Touchable>
          ))}
        </Card>
      )}
      <CountsCard totals={totals} rows={rows} />
      <Note>{t.howCounted}</Note>
    </>
  );
}

const styles = StyleSheet.create({
  method: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
