import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useIsTopOverlay, useOpenOverlays } from './open-overlays';

export interface Props {
  /** Its name for screen readers. */
  label: string;
  /** Back or Esc was pressed, or a screen reader's escape gesture made. */
  onClose(): void;
  children: ReactNode;
}

/**
 * The one place where a phone draws sheets and panels: over its children, the newest on top. None is a native Modal,
 * because iOS presents one at a time and drops another that comes while the first is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useOpenOverlays((ids) => ids.length > 0);
  return (
    <Portal.Host>
      <View aria-hidden={covered} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** Covers the whole window with its children. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const top = useIsTopOverlay();
  // The host is outside the screen, so the screen's address is carried over to it.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const close = useEffectEvent(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!top) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [top]);
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!top}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
