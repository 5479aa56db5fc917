import { NO_TOTALS, successRate, type Totals } from '@merchant-payments/core';
import type { Branch, Dashboard } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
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
  TwoLines,
} from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useWidth } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

interface Props {
  branches: Branch[];
  revenue: Dashboard;
  onOpen(branch: Branch): void;
}

/** Without a branch, the line of all of them together. */
interface Line extends Totals {
  branch?: Branch;
}

const FIGURES = [
  { field: 'gross', width: 140 },
  { field: 'fees', width: 115, optional: 1 },
  { field: 'refunds', width: 115, optional: 1 },
  { field: 'net', width: 140 },
] as const;

function BranchName({ branch }: { branch: Branch | undefined }): ReactElement {
  const t = useTexts(branchTexts);
  const terms = useTexts(termTexts);
  if (!branch) return <Text weight="bold">{terms.allBranches}</Text>;
  return (
    <TwoLines
      title={<Text weight="medium">{branch.name}</Text>}
      subtitle={branch.isHeadOffice ? `${branch.mid} · ${t.headOffice}` : branch.mid}
    />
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
function Stacked({ line, bestGross }: { line: Line; bestGross: number }): ReactElement {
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
      <View style={[styles.spread, styles.wrapping]}>
        <ActiveFlag branch={line.branch} />
        <Note align="right" style={styles.net}>
          {facts.filter(Boolean).join(' · ')}
        </Note>
      </View>
    </View>
  );
}

/** The branches by their gross, with a bar for each and their sum below. */
export function BranchTable({ branches, revenue, onOpen }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const totalsOf = new Map(revenue.byBranch.map((totals) => [totals.branchId, totals]));
  const lines = branches
    .map((branch) => ({ ...(totalsOf.get(branch.id) ?? NO_TOTALS), branch }))
    .sort((one, other) => other.gross - one.gross);
  const bestGross = lines[0]?.gross || 1;

  const allColumns: Column<Line>[] = [
    {
      title: terms.branch,
      width: 215,
      cell: ({ branch, gross }) => (
        <View style={styles.named}>
          <BranchName branch={branch} />
          {branch && <ShareBar share={gross / bestGross} />}
        </View>
      ),
    },
    { title: terms.status, width: 110, cell: ({ branch }) => <ActiveFlag branch={branch} /> },
    {
      title: terms.paymentStatuses.success,
      width: 90,
      align: 'right',
      optional: 2,
      cell: (line) => format.percent(successRate(line)),
    },
    ...FIGURES.map(({ field, ...fit }): Column<Line> => ({
      ...fit,
      title: terms[field],
      align: 'right',
      cell: (line) => <Money amount={line[field]} weight={line.branch ? 'medium' : 'bold'} />,
    })),
  ];
  const columns = fitColumns(allColumns, width);
  const contentOf = (line: Line): ReactElement =>
    columns ? <TableCells columns={columns} item={line} /> : <Stacked line={line} bestGross={bestGross} />;

  return (
    <View onLayout={onLayout}>
      {columns && <TableHead columns={columns} />}
      {lines.map((line) => (
        <Touchable
          key={line.branch.id}
          testID="list-row"
          onPress={() => onOpen(line.branch)}
          style={[styles.row, styles.ruled]}
        >
          {contentOf(line)}
        </Touchable>
      ))}
      <View style={styles.row}>{contentOf(revenue.totals)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...rowLayout, paddingVertical: space.md },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  named: { gap: space.xs + space.xxs, paddingRight: space.md },
  stack: { flex: 1, gap: space.sm },
  spread: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  wrapping: { flexWrap: 'wrap', alignItems: 'center', rowGap: space.xs },
  fill: { flex: 1 },
  net: { flexGrow: 1 },
});
