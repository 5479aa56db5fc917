import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, radius, shadows, size, space } from '@/themes';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  type: keyof typeof LOOKS;
  text1?: string;
  props?: { onRetry?: () => unknown };
}

const LOOKS = {
  success: { name: 'checkmark-circle', color: colors.green },
  error: { name: 'alert-circle', color: colors.red },
  info: { name: 'information-circle', color: colors.grey },
} as const;

function ToastCard({ type, text1, props }: Props): ReactElement {
  const t = useTexts(commonTexts);
  const retry = (): void => {
    toast.hide();
    props?.onRetry?.();
  };
  return (
    <View role={type === 'error' ? 'alert' : 'status'} style={styles.toast}>
      <Icon {...LOOKS[type]} size={22} />
      <Text weight="medium" style={styles.text}>
        {text1}
      </Text>
      {props?.onRetry && <Button kind="plain" label={t.retry} onPress={retry} />}
      <IconButton icon="close" label={t.close} color={colors.grey} onPress={toast.hide} />
    </View>
  );
}

const card = (props: Props): ReactElement => <ToastCard {...props} />;
const CONFIG = { success: card, error: card, info: card };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // As a modal it would block presses on the screen under it.
  return <ToastManager config={CONFIG} useModal={false} position="top" topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '92%',
    maxWidth: 460,
    minHeight: size.input,
    paddingLeft: space.lg,
    padding: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, minWidth: 0 },
});
