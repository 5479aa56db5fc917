import { looksLikeEmail, MAX_NAME_CHARACTERS, mayRefund, type Role } from '@merchant-payments/core';
import type { Account } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import {
  AmountField,
  Button,
  Card,
  DetailPane,
  Notice,
  SelectField,
  SwitchField,
  TextField,
} from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { EmailField } from '@/domain/accounts/EmailField';
import { isRefusal, refusalOf } from '@/lib/api/errors';
import { useBranches } from '@/lib/branches';
import { useEdits } from '@/lib/edits';
import { ALL, amountIn, optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

export type UserFields = Pick<Account, 'name' | 'email' | 'role' | 'branchId' | 'canRefund' | 'refundLimit'>;

interface Props {
  title: string;
  submitLabel: string;
  /** The user as they are now. The fields that have not been touched follow it. */
  current: UserFields;
  /** Shown once the email has been changed. */
  emailChangeHint?: string;
  saving: { isPending: boolean; error: Error | null };
  onSubmit(changes: Partial<UserFields>): void;
  onBack?(): void;
}

export function UserForm({
  title,
  submitLabel,
  current,
  emailChangeHint,
  saving,
  onSubmit,
  onBack,
}: Props): ReactElement {
  const t = useTexts(userTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branches } = useBranches();
  const { fields, edits, edit: set } = useEdits(current);
  const [submitted, setSubmitted] = useState<typeof edits>();
  const { role, branchId, refundLimit } = fields;
  const [typedLimit, setTypedLimit] = useState<string>();
  const isLimitUnreadable = !!typedLimit?.trim() && amountIn(typedLimit) === undefined;

  const problems = {
    name: fields.name.trim() ? undefined : t.nameMissing,
    email: looksLikeEmail(fields.email) ? undefined : t.emailWrong,
    branch: role === 'branch_user' && !branchId ? t.branchMissing : undefined,
    limit: mayRefund(fields) && isLimitUnreadable ? t.limitUnreadable : undefined,
  };
  const shown: Partial<typeof problems> = submitted ? problems : {};
  const refusal = saving.error && edits === submitted ? format.error(saving.error) : undefined;
  const isAboutEmail = isRefusal(saving.error, 'email_taken') || refusalOf(saving.error)?.field === 'email';

  const submit = (): void => {
    setSubmitted(edits);
    if (Object.values(problems).some(Boolean)) return;
    // A new role starts without the refund permission unless it is sent.
    onSubmit(edits.role ? { ...edits, canRefund: mayRefund(fields) } : edits);
  };
  const chooseRole = (chosen: Role): void => {
    if (chosen !== role)
      set({ role: chosen, canRefund: false, branchId: chosen === 'hq_admin' ? null : branchId });
  };
  const typeLimit = (text: string): void => {
    setTypedLimit(text);
    // A slip of the finger must never stand for no limit.
    set({ refundLimit: text.trim() ? (amountIn(text) ?? current.refundLimit) : null });
  };

  const branchOptions = [
    ...(role === 'accountant' ? [{ value: ALL, label: terms.allBranches }] : []),
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const footer = (
    <>
      {!!refusal && !isAboutEmail && <Notice tone="negative" text={refusal} />}
      <Button label={submitLabel} busy={saving.isPending} onPress={submit} />
    </>
  );
  return (
    <DetailPane title={title} onBack={onBack} footer={footer}>
      <Card>
        <TextField
          label={t.name}
          icon="person-outline"
          autoComplete="off"
          maxLength={MAX_NAME_CHARACTERS}
          value={fields.name}
          error={shown.name}
          onChangeText={(name) => set({ name })}
          onSubmitEditing={submit}
        />
        <EmailField
          autoComplete="off"
          value={fields.email}
          hint={fields.email === current.email ? undefined : emailChangeHint}
          error={shown.email ?? (isAboutEmail ? refusal : undefined)}
          onChangeText={(email) => set({ email })}
          onSubmitEditing={submit}
        />
        <SelectField
          label={terms.role}
          icon="key-outline"
          hint={t.roleHints[role]}
          options={optionsOf(terms.roles)}
          value={role}
          onChange={chooseRole}
        />
        {role !== 'hq_admin' && (
          <SelectField
            label={terms.branch}
            icon="storefront-outline"
            placeholder={t.chooseBranch}
            options={branchOptions}
            value={branchId ?? ALL}
            error={shown.branch}
            onChange={(value) => set({ branchId: value === ALL ? null : value })}
          />
        )}
        {role === 'branch_user' && (
          <SwitchField
            label={terms.mayRefund}
            hint={t.canRefundHint}
            value={fields.canRefund}
            onChange={(canRefund) => set({ canRefund })}
          />
        )}
        {mayRefund(fields) && (
          <AmountField
            label={t.refundLimit}
            placeholder={t.noLimit}
            hint={t.refundLimitHint}
            value={typedLimit ?? (refundLimit === null ? '' : format.number(refundLimit))}
            error={shown.limit}
            onChangeText={typeLimit}
            onSubmitEditing={submit}
          />
        )}
      </Card>
    </DetailPane>
  );
}
