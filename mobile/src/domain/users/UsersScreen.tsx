import { mayRefund } from '@merchant-payments/core';
import type { Account } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Avatar,
  type Column,
  DataList,
  DetailPane,
  EmptyState,
  FilterBar,
  HeaderAction,
  ListDetail,
  Loaded,
  Screen,
  Text,
} from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { useAddress } from '@/lib/address';
import { useWholeList } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { matches } from '@/lib/matching';
import { useSelection } from '@/lib/selection';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { InviteUser } from './InviteUser';
import { TwoStepRule } from './TwoStepRule';
import { UserDetail } from './UserDetail';
import { stateOf, UserState } from './UserState';

/** In the address, in place of a user's id. */
const NEW = 'new';

export default function UsersScreen(): ReactElement {
  const t = useTexts(userTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const me = useUser();
  const { scopeName } = useBranches();
  const selection = useSelection();
  const users = useWholeList('GET /users');

  const nameOf = ({ id, name }: Account): string => (id === me.id ? t.you(name) : name);

  const [{ q = '' }] = useAddress();
  const found = users.items.filter((user) =>
    matches(q, user.name, user.email, terms.roles[user.role], scopeName(user.branchId)),
  );

  const refundRightOf = (user: Account): string => {
    if (!mayRefund(user)) return common.no;
    return user.refundLimit === null ? common.yes : t.aDay(format.money(user.refundLimit));
  };

  const columns: Column<Account>[] = [
    { title: terms.user, width: 230, cell: (user) => <Text weight="medium">{nameOf(user)}</Text> },
    { title: t.email, width: 230, optional: 2, under: terms.user, cell: (user) => user.email },
    { title: terms.role, width: 150, cell: (user) => terms.roles[user.role] },
    {
      title: terms.branch,
      width: 150,
      optional: 2,
      under: terms.role,
      cell: (user) => scopeName(user.branchId),
    },
    {
      title: terms.refunds,
      width: 150,
      optional: 1,
      cell: refundRightOf,
    },
    { title: terms.status, width: 150, cell: (user) => <UserState user={user} /> },
  ];

  const detail = (id: string): ReactElement => {
    if (id === NEW) return <InviteUser onInvited={selection.select} />;
    const user = users.items.find((each) => each.id === id);
    if (user) return <UserDetail user={user} query={users} />;
    return (
      <DetailPane title={terms.user}>
        <Loaded query={users}>
          {() => <EmptyState icon="person-outline" tone="neutral" title={t.notFound} />}
        </Loaded>
      </DetailPane>
    );
  };

  const actions = (
    <>
      <TwoStepRule users={users.items} />
      <HeaderAction
        kind="primary"
        icon="person-add-outline"
        label={t.invite}
        onPress={() => selection.select(NEW)}
      />
    </>
  );
  return (
    <ListDetail selection={selection} detail={detail}>
      <Screen fixed title={screens.users} subtitle={t.subtitle} query={users} actions={actions}>
        <FilterBar search={t.search} filters={[]} />
        <DataList
          resetKey={q}
          query={users}
          items={found}
          keyOf={({ id }) => id}
          selection={selection}
          columns={columns}
          row={(user) => ({
            leading: <Avatar name={user.name} size={40} />,
            title: nameOf(user),
            subtitle: user.role === 'branch_user' ? scopeName(user.branchId) : terms.roles[user.role],
            value: stateOf(user) !== 'active' && <UserState user={user} />,
          })}
          empty={<EmptyState icon="search-outline" tone="neutral" title={t.noMatch} />}
        />
      </Screen>
    </ListDetail>
  );
}
