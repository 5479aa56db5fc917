import { lazy, type ReactElement, Suspense } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { SkeletonRows } from '../feedback/Skeleton';
import { loadGestures } from '../gestures/load';

const DragList = lazy(async () => ({ default: (await loadGestures()).DragList })) as <Item>(
  props: DraggableFlatListProps<Item>,
) => ReactElement;

/** A list whose rows can be dragged into another order. It fills its parent and scrolls. */
export function ReorderList<Item>(props: DraggableFlatListProps<Item>): ReactElement {
  return (
    <Suspense fallback={<SkeletonRows />}>
      <DragList {...props} />
    </Suspense>
  );
}
