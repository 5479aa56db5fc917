import type { Account } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet, HeaderAction, Notice, Text } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { useAction } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

/** Whether the unit requires two-step sign-in, and the way to change that. */
export function TwoStepRule({ users }: { users: Account[] }): ReactElement | null {
  const t = useTexts(userTexts).twoStepRule;
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { id } = useUser();
  const change = useAction('PUT /unit/two-step');
  // Fixed when the sheet opens, so that a colleague's change never turns the button into its opposite.
  const [asked, setAsked] = useState<'require' | 'relax'>();
  const me = users.find((user) => user.id === id);
  if (!me) return null;

  const active = users.filter((user) => user.active);
  const close = (): void => {
    setAsked(undefined);
    change.reset();
  };
  const apply = (choice: 'require' | 'relax'): void => {
    const onSuccess = (): void => {
      close();
      toast.success(t[choice].done);
    };
    change.mutate({ body: { required: choice === 'require' } }, { onSuccess });
  };
  return (
    <>
      <HeaderAction
        icon={me.twoStepRequired ? 'shield-checkmark-outline' : 'shield-outline'}
        label={terms.twoStep}
        onPress={() => setAsked(me.twoStepRequired ? 'relax' : 'require')}
      />
      {asked && (
        <ConfirmSheet
          open
          title={terms.twoStep}
          danger={asked === 'relax'}
          confirmLabel={t[asked].confirm}
          busy={change.isPending}
          error={change.error ? format.error(change.error) : undefined}
          onConfirm={() => apply(asked)}
          onClose={close}
        >
          <Text>{t[asked].intro}</Text>
          <Text weight="medium">
            {t.inUse(active.filter((user) => user.twoStepEnabled).length, active.length)}
          </Text>
          {asked === 'require' && !me.twoStepEnabled && <Notice tone="warning" text={t.youToo} />}
        </ConfirmSheet>
      )}
    </>
  );
}
