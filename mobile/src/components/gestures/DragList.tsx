import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function DragList<Item>(props: DraggableFlatListProps<Item>): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList containerStyle={styles.fill} {...props} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
