import type { Account } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { userTexts } from '@/constants/texts/users';
import { useAction } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { type UserFields, UserForm } from './UserForm';

const BLANK: UserFields = {
  name: '',
  email: '',
  role: 'branch_user',
  branchId: null,
  canRefund: false,
  refundLimit: null,
};

export function InviteUser({ onInvited }: { onInvited(id: string): void }): ReactElement {
  const t = useTexts(userTexts);
  const invite = useAction('POST /users', ['GET /users']);
  const onSuccess = ({ id, email }: Account): void => {
    toast.success(t.invitationSent(email));
    onInvited(id);
  };
  return (
    <UserForm
      title={t.inviteTitle}
      submitLabel={t.sendInvitation}
      current={BLANK}
      saving={invite}
      onSubmit={(changes) => invite.mutate({ body: { ...BLANK, ...changes } }, { onSuccess })}
    />
  );
}
