import { NO_TOTALS, successRate, sumTotals, type Totals } from '@merchant-payments/core';
import type { Branch, Dashboard } from '@merchant-payments/core/api';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Column,
  fitColumns,
  Money,
  Note,
  rowLayout,
  ShareBar,
  StatusBadge,
  TableCells,
  TableHead,
  Text,
  Touchable,
} from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useLayout } from '@/lib/layout';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';

interface Props {
  byBranch: Dashboard['byBranch'];
  /** Lists only so many, over the sum of all. */
  limit?: number;
  /** Says of each whether it is active. */
  withState?: boolean;
  pressOf(branch: Branch): Pick<ComponentProps<typeof Touchable>, 'to' | 'onPress' | 'testID'>;
}

/** Without a branch, the line of all of them together. */
interface Line extends Totals {
  branch?: Branch;
}

const FIGURES = [
  { field: 'gross' },
  { field: 'fees', optional: 2 },
  { field: 'refunds', optional: 2 },
  { field: 'net' },
] as const;

function BranchName({ branch }: { branch: Branch | undefined }): ReactElement {
  const t = useTexts(branchTexts);
  const terms = useTexts(termTexts);
  if (!branch) return <Text weight="bold">{terms.allBranches}</Text>;
  return (
    <View>
      <Text weight="medium">{branch.name}</Text>
      <Note>{branch.isHeadOffice ? `${branch.mid} · ${t.headOffice}` : branch.mid}</Note>
    </View>
  );
}

function ActiveFlag({ branch }: { branch: Branch | undefined }): ReactElement | undefined {
  const terms = useTexts(termTexts);
  return (
    branch && (
      <StatusBadge
        label={branch.active ? terms.active : terms.inactive}
        tone={branch.active ? 'positive' : 'neutral'}
      />
    )
  );
}

/** Where the table does not fit. */
function Stacked({
  line,
  bestGross,
  withState,
}: {
  line: Line;
  bestGross: number;
  withState?: boolean;
}): ReactElement {
  const t = useTexts(branchTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const rate = successRate(line);
  const facts = [
    rate !== undefined && terms.succeeded(format.percent(rate)),
    t.netOf(format.money(line.net)),
  ];
  return (
    <View style={styles.stack}>
      <View style={styles.spread}>
        <View style={styles.fill}>
          <BranchName branch={line.branch} />
        </View>
        <Money amount={line.gross} weight="bold" />
      </View>
      {line.branch && <ShareBar share={line.gross / bestGross} />}
      <Note>{facts.filter(Boolean).join(' · ')}</Note>
      {withState && line.branch?.active === false && <ActiveFlag branch={line.branch} />}
    </View>
  );
}

/** The branches by their gross, with a bar for each and their sum below. */
export function BranchTable({ byBranch, limit, withState, pressOf }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const width = useRoom();
  const { branches } = useBranches();
  const { dense } = useLayout();
  const total = sumTotals(byBranch);
  const totalsOf = new Map(byBranch.map((totals) => [totals.branchId, totals]));
  const lines = branches
    .map((branch) => ({ ...(totalsOf.get(branch.id) ?? NO_TOTALS), branch }))
    .sort((one, other) => other.gross - one.gross)
    .slice(0, limit);
  const bestGross = lines[0]?.gross || 1;

  const allColumns: Column<Line>[] = [
    {
      title: terms.branch,
      width: 145,
      cell: ({ branch }) => <BranchName branch={branch} />,
    },
    ...(withState
      ? [{ title: terms.status, width: 100, cell: ({ branch }: Line) => <ActiveFlag branch={branch} /> }]
      : []),
    {
      title: terms.paymentStatuses.success,
      width: 75,
      align: 'right',
      cell: (line) => format.percent(successRate(line)),
    },
    ...FIGURES.map(({ field, ...fit }): Column<Line> => ({
      ...fit,
      title: terms[field],
      width: 90,
      amountOf: (line) => line[field],
      align: 'right',
      cell: (line) => (
        <>
          <Money amount={line[field]} weight={line.branch ? 'medium' : 'bold'} />
          {field === 'gross' && line.branch && (
            <View style={styles.bar}>
              <ShareBar share={line.gross / bestGross} />
            </View>
          )}
        </>
      ),
    })),
  ];
  const columns = fitColumns(allColumns, width, [total, ...lines]);
  const contentOf = (line: Line): ReactElement =>
    columns ? (
      <TableCells columns={columns} item={line} />
    ) : (
      <Stacked line={line} bestGross={bestGross} withState={withState} />
    );

  return (
    <View>
      {columns && <TableHead columns={columns} />}
      {lines.map((line) => (
        <Touchable
          key={line.branch.id}
          {...pressOf(line.branch)}
          style={[styles.row, styles.ruled, columns && dense && styles.dense]}
        >
          {contentOf(line)}
        </Touchable>
      ))}
      <View style={[styles.row, columns && dense && styles.dense]}>{contentOf(total)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...rowLayout, paddingVertical: space.sm },
  dense: { minHeight: size.touch, paddingVertical: space.xs + space.xxs },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  bar: { width: '100%', maxWidth: 120, marginTop: space.xs },
  stack: { flex: 1, gap: space.sm, paddingVertical: space.xs },
  spread: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  fill: { flex: 1 },
});
