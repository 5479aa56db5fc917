import { type ComponentProps, useState } from 'react';
import type { PasswordField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { profileTexts } from '@/constants/texts/profile';
import { isRefusal } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface CurrentPassword {
  value: string;
  field: ComponentProps<typeof PasswordField>;
  /** False, and says so beside the field, if nothing is typed. */
  check(): boolean;
  /** Whether the form has been submitted. */
  checked: boolean;
  /** The action's failure in words, unless it belongs beside a field. */
  otherError: string | undefined;
}

/** The password that a sensitive action asks for again. */
export function useCurrentPassword(action: { error: Error | null; reset(): void }): CurrentPassword {
  const t = useTexts(profileTexts);
  const { passwordNeeded } = useTexts(accountTexts);
  const format = useFormat();
  const [value, setValue] = useState('');
  const [checked, setChecked] = useState(false);
  const { error } = action;
  const isAboutField = isRefusal(error, 'wrong_password', 'password_already_changed');
  const missing = checked && !value ? passwordNeeded : undefined;
  return {
    value,
    checked,
    field: {
      label: t.currentPassword,
      value,
      error: isAboutField ? format.error(error) : missing,
      onChangeText(typed) {
        setValue(typed);
        if (error) action.reset();
      },
    },
    check() {
      setChecked(true);
      return value !== '';
    },
    otherError:
      error && !isAboutField && !isRefusal(error, 'weak_password', 'same_password')
        ? format.error(error)
        : undefined,
  };
}
