import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { namingDialog } from '@/lib/dialog-name';
import { moveFocusTo } from '@/lib/focus';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, space } from '@/themes';
import { swallowNextTap } from '../feedback/TapShield';
import { Overlay } from '../overlays/Overlay';
import { SheetBody, type SheetProps } from '../sheets/SheetBody';

type Props = Omit<SheetProps, 'open'>;

const MAX_WIDTH = 480;
const IN_BROWSER = Platform.OS === 'web';

function RisingSheet(props: Props): ReactElement {
  const sheet = useRef<ActionSheetRef>(null);
  const surface = useRef<View>(null);
  const { bottom } = useSafeAreaInsets();
  const { phone } = useLayout();
  useLayoutEffect(() => {
    const shown = sheet.current;
    shown?.show();
    // Only hiding takes away the library's listener for Android's Back.
    return IN_BROWSER ? undefined : () => shown?.hide();
  }, []);
  return (
    <ActionSheet
      ref={sheet}
      isModal={IN_BROWSER}
      animated={!useReducedMotion()}
      // The owner decides whether it closes, and on a phone `Overlay` answers Back.
      onRequestClose={() => {
        if (IN_BROWSER) props.onClose();
        return false;
      }}
      // The library places a sheet by the window's height before a rotation, unless the sheet takes its height from it.
      containerStyle={styles.whole}
      useBottomSafeAreaPadding={false}
      overdrawEnabled={false}
      // A browser gives the focus to the dialog's first element, which is the backdrop.
      backdropProps={{ tabIndex: -1, onFocus: () => moveFocusTo(surface.current), onPress: props.onClose }}
      disableElevation
    >
      <View
        ref={namingDialog(props.title)}
        style={[styles.stage, phone ? styles.atEdge : { paddingBottom: bottom + space.md }]}
      >
        <View
          ref={surface}
          testID="sheet"
          tabIndex={-1}
          style={[styles.surface, phone ? [styles.sheet, { paddingBottom: bottom }] : styles.card]}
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

/** On a phone it rises from the bottom edge. On larger screens it rises to the middle, as a card. */
export function BottomSheet(props: Props): ReactElement {
  useLayoutEffect(() => swallowNextTap, []);
  if (IN_BROWSER) return <RisingSheet {...props} />;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <GestureHandlerRootView>
        <RisingSheet {...props} />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  whole: { height: '100%', backgroundColor: 'transparent' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
  atEdge: { justifyContent: 'flex-end', paddingTop: space.x3 },
  surface: { flexShrink: 1, width: '100%', zIndex: 1, backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  card: { maxWidth: MAX_WIDTH, borderRadius: radius.sheet, boxShadow: shadows.floating },
});
