import type { ReactElement } from 'react';
import { SetPassword } from './SetPassword';

export default function AcceptInvitationScreen(): ReactElement {
  return <SetPassword purpose="invitation" />;
}
