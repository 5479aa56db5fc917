import type { ComponentProps, ReactElement } from 'react';
import type { IconName } from '@/constants/icons';
import { useRoom } from '@/lib/room';
import { Button } from '../buttons/Button';

interface Props extends ComponentProps<typeof Button> {
  icon: IconName;
}

const LABEL_ROOM = 520;

/** A button for a `Screen`'s `actions`. In a narrow pane it is only its icon, so that it stays beside the title. */
export function HeaderAction({ kind = 'outline', ...button }: Props): ReactElement {
  return <Button {...button} kind={kind} slim iconOnly={useRoom() < LABEL_ROOM} />;
}
