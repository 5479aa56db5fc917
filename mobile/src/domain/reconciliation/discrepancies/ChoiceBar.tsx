import { MAX_CASES_AT_ONCE, sumMoney } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, cardSurface, IconButton, Note, Notice, Text } from '@/components';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { call, type Input } from '@/lib/api/client';
import { LARGEST_PAGE } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useShortcuts } from '@/lib/shortcuts';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { RemarkButtons } from './RemarkButtons';
import { type RemarkPurpose, RemarkSheet } from './RemarkSheet';
import type { Choice } from './use-choice';

type ListQuery = Input<'GET /discrepancies'>['query'];

interface Props {
  choice: Choice;
  /** The list's filters, for choosing rows that it has not loaded yet. */
  query: ListQuery;
}

async function readAll(query: ListQuery): Promise<Discrepancy[]> {
  const all: Discrepancy[] = [];
  let cursor: string | undefined;
  do {
    const page = await call('GET /discrepancies', { query: { ...query, limit: LARGEST_PAGE, cursor } });
    all.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && all.length < MAX_CASES_AT_ONCE);
  return all;
}

/** Under the list while rows are being chosen: how many, and what can be done with them. */
export function ChoiceBar({ choice, query }: Props): ReactElement {
  const t = useTexts(caseTexts);
  const format = useFormat();
  const [purpose, setPurpose] = useState<RemarkPurpose>();
  const chooseAll = useMutation({ mutationFn: () => readAll(query), onSuccess: choice.replace });
  useShortcuts(purpose ? {} : { Escape: choice.end });
  const { size } = choice.chosen;
  return (
    <View testID="choice" style={[cardSurface, styles.bar]}>
      <View style={[styles.part, styles.summary]}>
        <IconButton icon="close" label={t.stopChoosing} onPress={choice.end} />
        <View role="status" style={styles.words}>
          <Text weight="medium">
            {size > 0
              ? t.chosenCount(size, format.money(sumMoney([...choice.chosen.values()])))
              : t.noneChosen}
          </Text>
          {size === MAX_CASES_AT_ONCE && <Note>{t.atMost(size)}</Note>}
        </View>
        <Button
          kind="plain"
          label={t.chooseAll}
          busy={chooseAll.isPending}
          onPress={() => chooseAll.mutate()}
        />
      </View>
      <View style={styles.part}>
        <RemarkButtons disabled={size === 0} onPress={setPurpose} />
      </View>
      {chooseAll.error && (
        <View style={styles.wholeLine}>
          <Notice tone="negative" text={format.error(chooseAll.error)} />
        </View>
      )}
      <RemarkSheet
        purpose={purpose}
        ids={[...choice.chosen.keys()]}
        onClose={() => setPurpose(undefined)}
        onDone={choice.end}
      />
    </View>
  );
}

const PART_WIDTH = 340;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.sm },
  part: { flexBasis: PART_WIDTH, flexGrow: 1, flexShrink: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  wholeLine: { width: '100%' },
});
