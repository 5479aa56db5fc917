import { type ReactElement, useState } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import { type Props, TextField } from './TextField';

export function PasswordField(props: Props): ReactElement {
  const t = useTexts(commonTexts);
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t.hidePassword : t.showPassword}
          color={colors.grey}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
