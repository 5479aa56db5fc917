import { lazy, type ReactElement, Suspense } from 'react';
import { useScreenActive } from '@/lib/screen-activity';
import { loadGestures } from '../gestures/load';
import type { SheetProps } from './SheetBody';

const BottomSheet = lazy(async () => ({ default: (await loadGestures()).BottomSheet }));

/** Its content is mounted only while it is open. */
export function Sheet({ open, ...rest }: SheetProps): ReactElement | null {
  const active = useScreenActive();
  if (!open || !active) return null;
  return (
    <Suspense>
      <BottomSheet {...rest} />
    </Suspense>
  );
}
