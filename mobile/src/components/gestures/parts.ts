export { BottomSheet } from './BottomSheet';
export { DragList } from './DragList';
