import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useRoom } from '@/lib/room';
import { colors } from '@/themes';
import { Button } from '../buttons/Button';
import { CountBadge } from '../text/CountBadge';

interface Props extends ComponentProps<typeof Button> {
  icon: IconName;
  /** How many things wait behind it. */
  count?: number;
}

const LABEL_ROOM = 520;

/** A button for a `Screen`'s `actions`. In a narrow pane it is only its icon, so that it stays beside the title. */
export function HeaderAction({ kind = 'outline', count, ...button }: Props): ReactElement {
  const iconOnly = useRoom() < LABEL_ROOM;
  return (
    <View>
      <Button
        {...button}
        aria-label={count ? `${button.label} (${count})` : button.label}
        kind={kind}
        slim
        iconOnly={iconOnly}
      />
      <CountBadge count={count} color={colors.green} onCorner />
    </View>
  );
}
