import type { Account } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, DetailPane, KeyValue, type Loadable, Note, Notice, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { useAction } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useStep } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { space } from '@/themes';
import { Rights } from './Rights';
import { UserActions } from './UserActions';
import { UserForm } from './UserForm';
import { stateOf, UserState } from './UserState';

interface Props {
  user: Account;
}

function EditUser({ user, onDone }: Props & { onDone(): void }): ReactElement {
  const t = useTexts(userTexts);
  const change = useAction('PATCH /users/:id', ['GET /users']);
  const { id, name, email, role, branchId, canRefund, refundLimit } = user;
  const onSuccess = (): void => {
    toast.success(t.saved);
    onDone();
  };
  return (
    <UserForm
      title={t.edit}
      submitLabel={useTexts(commonTexts).save}
      current={{ name, email, role, branchId, canRefund, refundLimit }}
      emailChangeHint={user.invitationPending ? undefined : t.emailChangeHint}
      saving={change}
      onSubmit={(body) => change.mutate({ params: { id }, body }, { onSuccess })}
      onBack={onDone}
    />
  );
}

export function UserDetail({ user, query }: Props & { query: Loadable }): ReactElement {
  const t = useTexts(userTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const editing = useStep('edit');
  if (editing.selected) return <EditUser user={user} onDone={editing.close} />;

  const note = {
    active: undefined,
    invited: user.invitationExpiresAt && t.invitedNote(format.exactTime(user.invitationExpiresAt)),
    bounced: t.bouncedNote,
    expired: t.expiredNote,
    locked: user.lockedUntil && t.lockedNote(format.time(user.lockedUntil)),
    deactivated: t.deactivatedNote,
  }[stateOf(user)];
  return (
    <DetailPane title={terms.user} query={query}>
      <Card>
        <View style={styles.person}>
          <Avatar name={user.name} size={56} />
          <View style={styles.words}>
            <Text variant="subheading">{user.name}</Text>
            <Note selectable>{user.email}</Note>
            <UserState user={user} />
          </View>
        </View>
        <Rights user={user} refundLimit={user.refundLimit} />
        <KeyValue label={terms.twoStep}>{user.twoStepEnabled ? common.on : common.off}</KeyValue>
      </Card>
      {!!note && <Notice text={note} />}
      <Button kind="outline" icon="create-outline" label={t.edit} onPress={() => editing.select('1')} />
      <UserActions user={user} />
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  words: { flex: 1, gap: space.xs },
});
