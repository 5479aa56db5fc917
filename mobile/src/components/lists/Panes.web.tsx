import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed } from '@/lib/layout';
import { colors } from '@/themes';
import type { Props } from './Panes';

export function Panes({ list, detail, besideWidth }: Props): ReactElement {
  return (
    <View style={styles.panes}>
      <View testID="list-pane" {...concealed(!!detail && !besideWidth, styles.list)}>
        {list}
      </View>
      {!!detail && (
        <View
          testID="detail-pane"
          style={besideWidth ? [styles.beside, { width: besideWidth }] : styles.over}
        >
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  beside: { borderLeftWidth: 1, borderColor: colors.line },
  over: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
});
