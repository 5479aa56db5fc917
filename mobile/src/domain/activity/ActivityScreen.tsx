import { ACTIVITY_GROUPS, type ActivityGroup } from '@merchant-payments/core';
import type { Activity } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircledIcon, type Column, DataList, EmptyState, FilterBar, Note, Screen, Text } from '@/components';
import { activityTexts } from '@/constants/texts/activity';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { usePagedCall, useWholeList } from '@/lib/api/hooks';
import { choiceIn, optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { EntrySheet } from './EntrySheet';
import { LOOKS } from './activity-looks';
import { useFacts } from './use-facts';

const GROUPS = Object.keys(ACTIVITY_GROUPS) as ActivityGroup[];
const ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

export default function ActivityScreen(): ReactElement {
  const t = useTexts(activityTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const factsOf = useFacts();
  const [params] = useAddress();
  const query = { group: choiceIn(params.type, GROUPS), userId: params.user?.match(ID)?.[0] };
  const log = usePagedCall('GET /activity', { query });
  const users = useWholeList('GET /users').items;
  const [opened, setOpened] = useState<Activity>();

  const whoDid = (entry: Activity): string => entry.userName ?? t.provider;
  const wordsOf = (entry: Activity): string[] => factsOf(entry.details).map((fact) => fact.words);
  const columns: Column<Activity>[] = [
    { title: t.event, width: 220, cell: (entry) => <EventCell entry={entry} /> },
    { title: terms.user, width: 130, cell: whoDid },
    { title: t.details, width: 270, cell: (entry) => wordsOf(entry).join(' · ') },
    { title: terms.time, width: 140, align: 'right', cell: (entry) => format.dateTime(entry.createdAt) },
  ];

  return (
    <Screen fixed title={screens.activity} subtitle={t.subtitle} query={log}>
      <FilterBar
        filters={[
          {
            kind: 'choice',
            param: 'type',
            label: t.event,
            allLabel: t.allEvents,
            options: optionsOf(t.groups),
          },
          {
            kind: 'choice',
            param: 'user',
            label: terms.user,
            allLabel: t.allUsers,
            options: users.map(({ id, name }) => ({ value: id, label: name })),
          },
        ]}
      />
      <DataList
        query={log}
        items={log.items}
        keyOf={(entry) => entry.id}
        resetKey={JSON.stringify(query)}
        onPress={(entry) => setOpened(entry)}
        columns={columns}
        row={(entry) => ({
          ...LOOKS[entry.action],
          title: t.actions[entry.action],
          subtitle: <Note>{[whoDid(entry), ...wordsOf(entry)].join(' · ')}</Note>,
          note: format.when(entry.createdAt),
        })}
        empty={<EmptyState icon="time-outline" title={t.empty} hint={t.emptyHint} />}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

function EventCell({ entry }: { entry: Activity }): ReactElement {
  const { icon, tone } = LOOKS[entry.action];
  return (
    <View style={styles.event}>
      <CircledIcon name={icon} tone={tone} size={32} />
      <Text weight="medium" style={styles.name}>
        {useTexts(activityTexts).actions[entry.action]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
