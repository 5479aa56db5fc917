import { MAX_NAME_CHARACTERS, type Period } from '@merchant-payments/core';
import type { Branch } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, ConfirmSheet, KeyValue, SwitchField, TextField } from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { go } from '@/lib/address';
import { isRefusal } from '@/lib/api/errors';
import { useAction } from '@/lib/api/hooks';
import { useEdits } from '@/lib/edits';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

interface Props {
  branch: Branch;
  period: Period;
  onClose(): void;
}

export function BranchSheet({ branch, period, onClose }: Props): ReactElement {
  const t = useTexts(branchTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { fields, edits, edit } = useEdits({ name: branch.name, active: branch.active });
  const { name, active } = fields;
  const change = useAction('PATCH /branches/:id', ['GET /branches']);
  const hasName = name.trim() !== '';
  const refusal = change.error && change.variables?.body === edits ? format.error(change.error) : undefined;
  const isAboutName = isRefusal(change.error, 'branch_name_taken');

  const save = (): void => {
    if (!hasName) return;
    if (Object.keys(edits).length === 0) return onClose();
    const onSuccess = (): void => {
      toast.success(t.saved);
      onClose();
    };
    change.mutate({ params: { id: branch.id }, body: edits }, { onSuccess });
  };

  return (
    <ConfirmSheet
      open
      title={branch.name}
      confirmLabel={common.save}
      busy={change.isPending}
      error={isAboutName ? undefined : refusal}
      onConfirm={save}
      onClose={onClose}
    >
      <KeyValue label={terms.mid} copyable>
        {branch.mid}
      </KeyValue>
      {!!branch.bankName && <KeyValue label={t.bank}>{branch.bankName}</KeyValue>}
      <KeyValue label={t.account}>{branch.bankAccountMasked}</KeyValue>
      {!!branch.accountHolder && <KeyValue label={t.holder}>{branch.accountHolder}</KeyValue>}
      <TextField
        label={t.name}
        icon="storefront-outline"
        value={name}
        maxLength={MAX_NAME_CHARACTERS}
        error={hasName ? (isAboutName ? refusal : undefined) : t.nameMissing}
        onChangeText={(typed) => edit({ name: typed })}
        onSubmitEditing={save}
      />
      <SwitchField
        label={terms.active}
        hint={t.activeHint}
        value={active}
        onChange={(chosen) => edit({ active: chosen })}
      />
      <Button
        kind="outline"
        icon="grid-outline"
        label={t.seeDashboard}
        onPress={() => go('dashboard', { ...period, scope: branch.id })}
      />
    </ConfirmSheet>
  );
}
