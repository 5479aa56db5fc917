import { successRate } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { memo, type ReactElement } from 'react';
import { Grid, Tile } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { Change } from './Change';
import { type DashboardView, paymentsOf } from './view';

interface Props {
  view: DashboardView;
  report: Dashboard | undefined;
  columns: number;
}

/** Keeps a tile's height while its note has nothing to say. */
const NO_NOTE = ' ';

export const TotalTiles = memo(function TotalTiles({ view, report, columns }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const totals = report?.totals;
  const peers = totals && [totals.gross, totals.fees, totals.refunds].map(format.money);
  const captured = paymentsOf(view, { status: 'captured' });
  const rateBefore = report && successRate(report.previous);
  const shareOfGross = (part = 0): string =>
    totals?.gross ? t.shareOfGross(format.percent(part / totals.gross)) : NO_NOTE;
  return (
    <Grid columns={columns}>
      <Tile
        testID="tile-gross"
        peers={peers}
        label={terms.gross}
        value={totals && format.money(totals.gross)}
        note={report ? <Change figure="gross" view={view} report={report} /> : NO_NOTE}
        to={captured}
      />
      <Tile
        testID="tile-fees"
        peers={peers}
        label={terms.fees}
        value={totals && format.money(totals.fees)}
        note={shareOfGross(totals?.fees)}
        to={captured}
      />
      <Tile
        testID="tile-refunds"
        peers={peers}
        label={terms.refunds}
        value={totals && format.money(totals.refunds)}
        note={shareOfGross(totals?.refunds)}
        to={{ screen: 'refunds', params: { ...view, status: 'succeeded' } }}
      />
      <Tile
        testID="tile-rate"
        peers={peers}
        label={t.successRate}
        value={totals && format.percent(successRate(totals))}
        note={
          rateBefore === undefined
            ? report
              ? t.nothingBefore
              : NO_NOTE
            : t.rateBefore(format.percent(rateBefore))
        }
        to={paymentsOf(view)}
      />
    </Grid>
  );
});
