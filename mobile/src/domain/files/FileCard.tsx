import type { ReconFile } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Note, StatusBadge, Text } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space, type Tone } from '@/themes';
import { OpenFileButton, RequestAgainButton } from './FileActions';

interface Props {
  file: ReconFile;
}

type FileState = ReconFile['status'] | NonNullable<ReconFile['unavailable']>;

const TONES: Record<FileState, Tone> = {
  queued: 'warning',
  ready: 'positive',
  failed: 'negative',
  expired: 'neutral',
  access_ended: 'neutral',
  missing: 'neutral',
};

export function FileCard({ file }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const format = useFormat();
  const { scopeName } = useBranches();
  const state = file.unavailable ?? file.status;
  const contents = [
    file.list && t.lists[file.list],
    file.format.toUpperCase(),
    scopeName(file.branchId),
    state === 'ready' && format.fileSize(file.sizeBytes ?? 0),
  ];
  const remarks: Record<FileState, string | null> = {
    queued: t.beingMade,
    ready: file.expiresAt && t.keptUntil(format.when(file.expiresAt)),
    failed: file.failure && t.failures[file.failure],
    expired: t.expired,
    access_ended: t.accessEnded,
    missing: t.missing,
  };
  const isGone = state !== 'ready' && state !== 'queued';
  return (
    <Card testID="recon-file">
      <View style={styles.words}>
        <View style={styles.head}>
          <Text weight="bold">{format.period(file)}</Text>
          <View role="status">
            <StatusBadge label={t.states[state]} tone={TONES[state]} />
          </View>
        </View>
        <Text>{contents.filter(Boolean).join(' · ')}</Text>
        <Note>
          {file.requestedByName} · {format.when(file.createdAt)}
        </Note>
      </View>
      <View style={styles.foot}>
        <Text variant="label" color={state === 'failed' ? colors.red : colors.grey} style={styles.remark}>
          {remarks[state]}
          {isGone && file.list && ` ${t.exportAgain}`}
        </Text>
        {state === 'ready' && <OpenFileButton file={file} />}
        {isGone && !file.list && <RequestAgainButton file={file} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  remark: { flex: 1, minWidth: 100 },
});
