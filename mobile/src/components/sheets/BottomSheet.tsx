import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { namingDialog } from '@/lib/dialog-name';
import { useLayout } from '@/lib/layout';
import { colors, radius, space } from '@/themes';
import { SheetBody, type SheetProps } from './SheetBody';

const MAX_WIDTH = 480;
const MAX_HEIGHT_SHARE = 0.88;

export default function BottomSheet(props: Omit<SheetProps, 'open'>): ReactElement {
  const sheet = useRef<ActionSheetRef>(null);
  const { height } = useWindowDimensions();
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
      containerStyle={[styles.sheet, !phone && styles.floating]}
      disableElevation
    >
      <View
        ref={namingDialog(props.title)}
        style={[styles.surface, !phone && styles.floatingSurface, { maxHeight: height * MAX_HEIGHT_SHARE }]}
      >
        <SheetBody {...props} />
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
  floating: { maxWidth: MAX_WIDTH, alignSelf: 'center', backgroundColor: 'transparent' },
  surface: { flexShrink: 1 },
  floatingSurface: { marginBottom: space.xl, borderRadius: radius.sheet, backgroundColor: colors.card },
});
