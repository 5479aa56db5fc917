import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import { useLayout } from '@/lib/layout';
import { useOpenStep } from '@/lib/selection';
import { colors, size } from '@/themes';

export interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** The detail's width while it stands beside the list. Without it, the detail covers the list. */
  besideWidth: number | undefined;
  /** Closes the step that is open in the detail, or else the detail. */
  onBack(): void;
}

const PAGE = { style: StyleSheet.absoluteFill, headerConfig: { hidden: true } };

/**
 * The detail is pushed on the platform's own stack, which gives it the native transition and iOS's swipe back.
 * The stack's first page is empty and clear, and the list shows through it. So when a rotation puts the two side by side,
 * only the stack's frame changes, and neither is mounted anew.
 */
export function Panes({ list, detail, besideWidth, onBack }: Props): ReactElement {
  const { split, phone } = useLayout();
  const inStep = useOpenStep() !== undefined;
  const covered = !!detail && !besideWidth;
  // iOS never shows a page again once it is swiped away, but a detail that a link opened stays chosen in its tab.
  const [swipes, setSwipes] = useState(0);
  const swipedAway = (): void => {
    onBack();
    setSwipes(swipes + 1);
  };
  return (
    <View style={styles.panes}>
      <View
        testID="list-pane"
        aria-hidden={covered}
        collapsable={false}
        style={[styles.fill, covered && phone && styles.underAppBar]}
      >
        {list}
      </View>
      <View
        aria-hidden={!detail}
        pointerEvents={detail ? 'auto' : 'none'}
        collapsable={false}
        style={besideWidth ? [styles.beside, { width: besideWidth }] : StyleSheet.absoluteFill}
      >
        <ScreenStack style={styles.fill}>
          <ScreenStackItem {...PAGE} screenId="list" />
          {!!detail && (
            <ScreenStackItem
              {...PAGE}
              key={swipes}
              screenId="detail"
              testID="detail-pane"
              contentStyle={styles.detail}
              stackAnimation={split ? 'none' : 'default'}
              // Android's Back reaches the navigator, as a button and as a gesture.
              gestureEnabled={Platform.OS === 'ios' && !split}
              nativeBackButtonDismissalEnabled={false}
              preventNativeDismiss={inStep}
              onNativeDismissCancelled={onBack}
              onDismissed={swipedAway}
            >
              {detail}
            </ScreenStackItem>
          )}
        </ScreenStack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  // A detail takes the app bar's room, and the list must not jump into it during the transition.
  underAppBar: { marginTop: size.appBar },
  beside: { borderLeftWidth: 1, borderColor: colors.line },
  detail: { backgroundColor: colors.ground },
});
