import { activityGroupsOf } from '@merchant-payments/core';
import type { Activity } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import {
  type Column,
  DataList,
  dayCreated,
  EmptyState,
  type Filter,
  FilterBar,
  Note,
  Screen,
  Text,
  useTimeColumn,
} from '@/components';
import { activityTexts } from '@/constants/texts/activity';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { usePagedCall, useWholeList } from '@/lib/api/hooks';
import { choiceIn, periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { EntrySheet } from './EntrySheet';
import { LOOKS } from './activity-looks';
import { useFacts } from './use-facts';

const ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

export default function ActivityScreen(): ReactElement {
  const t = useTexts(activityTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const factsOf = useFacts();
  const [params] = useAddress();
  const { role } = useUser();
  const isAdmin = role === 'hq_admin';
  const groups = activityGroupsOf(role);
  const userId = isAdmin ? params.user?.match(ID)?.[0] : undefined;
  const query = { group: choiceIn(params.type, groups), userId, ...periodIn(params) };
  const log = usePagedCall('GET /activity', { query });
  const users = useWholeList('GET /users', {}, { enabled: isAdmin }).items;
  const [opened, setOpened] = useState<Activity>();

  const whoDid = (entry: Activity): string => entry.userName ?? t.provider;
  const wordsOf = (entry: Activity): string[] => factsOf(entry.details).map((fact) => fact.words);
  const columns: Column<Activity>[] = [
    useTimeColumn(),
    {
      title: t.event,
      width: 320,
      cell: ({ action }) => (
        <Text weight="medium" color={LOOKS[action].tone === 'negative' ? colors.red : colors.ink}>
          {t.actions[action]}
        </Text>
      ),
    },
    { title: terms.user, width: 140, cell: whoDid },
    {
      title: t.details,
      width: 480,
      optional: 1,
      under: t.event,
      cell: (entry) => wordsOf(entry).join(' · '),
    },
  ];

  const filters: Filter[] = [
    { kind: 'period' },
    {
      kind: 'choice',
      param: 'type',
      label: t.event,
      allLabel: t.allEvents,
      options: groups.map((group) => ({ value: group, label: t.groups[group] })),
    },
  ];
  const userFilter: Filter = {
    kind: 'choice',
    param: 'user',
    label: terms.user,
    allLabel: t.allUsers,
    options: users.map(({ id, name }) => ({ value: id, label: name })),
  };

  return (
    <Screen fixed title={screens.activity} subtitle={isAdmin ? t.subtitle : t.moneySubtitle} query={log}>
      <FilterBar filters={isAdmin ? [...filters, userFilter] : filters} />
      <DataList
        query={log}
        items={log.items}
        keyOf={(entry) => entry.id}
        dayOf={dayCreated}
        resetKey={JSON.stringify(query)}
        onPress={(entry) => setOpened(entry)}
        columns={columns}
        row={(entry) => ({
          ...LOOKS[entry.action],
          title: t.actions[entry.action],
          subtitle: <Note>{[whoDid(entry), ...wordsOf(entry)].join(' · ')}</Note>,
          note: format.time(entry.createdAt),
        })}
        empty={<EmptyState icon="time-outline" title={t.empty} hint={t.emptyHint} />}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
