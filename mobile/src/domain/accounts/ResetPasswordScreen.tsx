import type { ReactElement } from 'react';
import { SetPassword } from './SetPassword';

export default function ResetPasswordScreen(): ReactElement {
  return <SetPassword purpose="reset" />;
}
