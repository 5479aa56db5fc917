import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export interface SheetProps {
  open: boolean;
  title: string;
  /** The user asked to close it: by its button, the backdrop, Back or Esc. */
  onClose(): void;
  /** Buttons that stay in sight while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ title, onClose, footer, children }: Omit<SheetProps, 'open'>): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <View style={styles.body}>
      <View style={styles.head}>
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t.close} color={colors.grey} onPress={onClose} />
      </View>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, paddingBottom: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.md,
    paddingTop: space.lg,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.sm },
});
