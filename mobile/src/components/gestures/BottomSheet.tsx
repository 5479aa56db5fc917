import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { namingDialog } from '@/lib/dialog-name';
import { moveFocusTo } from '@/lib/focus';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows } from '@/themes';
import { SheetBody, type SheetProps } from '../sheets/SheetBody';

const MAX_WIDTH = 480;
const MAX_HEIGHT_SHARE = 0.92;

/** On a phone it rises from the bottom edge. On larger screens it rises to the middle, as a card. */
export function BottomSheet(props: Omit<SheetProps, 'open'>): ReactElement {
  const sheet = useRef<ActionSheetRef>(null);
  const surface = useRef<View>(null);
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const { phone } = useLayout();
  useEffect(() => sheet.current?.show(), []);
  return (
    <ActionSheet
      ref={sheet}
      animated={!useReducedMotion()}
      // The owner decides whether it closes.
      onRequestClose={() => {
        props.onClose();
        return false;
      }}
      containerStyle={phone ? styles.sheet : styles.clear}
      // A browser gives the focus to the dialog's first element, which is the backdrop.
      backdropProps={{ tabIndex: -1, onFocus: () => moveFocusTo(surface.current) }}
      disableElevation
    >
      <View ref={namingDialog(props.title)} style={[styles.stage, !phone && { height }]}>
        <View
          ref={surface}
          tabIndex={-1}
          style={[styles.surface, !phone && styles.card, { maxHeight: height * MAX_HEIGHT_SHARE }]}
        >
          <SheetBody {...props} />
        </View>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={props.onClose}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  clear: { backgroundColor: 'transparent' },
  stage: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  surface: { flexShrink: 1, width: '100%', zIndex: 1 },
  card: {
    maxWidth: MAX_WIDTH,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
