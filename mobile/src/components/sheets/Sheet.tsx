import type { ReactElement } from 'react';
import { useScreenActive } from '@/lib/screen-activity';
import BottomSheet from './BottomSheet';
import type { SheetProps } from './SheetBody';

/** Its content is mounted only while it is open. */
export function Sheet({ open, ...rest }: SheetProps): ReactElement | null {
  const active = useScreenActive();
  return open && active ? <BottomSheet {...rest} /> : null;
}
