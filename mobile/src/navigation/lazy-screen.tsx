import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ComponentType, lazy, type ReactElement, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { SkeletonRows } from '@/components/feedback/Skeleton';
import { concealed } from '@/lib/layout';
import { ScreenActiveContext } from '@/lib/screen-activity';
import { colors } from '@/themes';

export interface ScreenEntry {
  path: string;
  component: ComponentType;
  /** Fetches the screen's code ahead of need, so that it opens at once, and offline. */
  preload(): Promise<unknown>;
}

type Load = () => Promise<{ default: ComponentType }>;

/** A screen whose code loads apart from the frame's, and whose crash leaves the rest of the app working. */
export function lazyScreen(path: string, load: Load, loaded?: ComponentType): ScreenEntry {
  const preload: Load = async () => {
    loaded = (await load()).default;
    return { default: loaded };
  };
  // A lazy component suspends even if its code is here, and React then holds the screen back for 300 ms.
  const content = (): ComponentType => loaded ?? lazy(preload);

  function LazyScreen(): ReactElement {
    const focused = useIsFocused();
    const { params } = useRoute();
    // React remembers a failed load, so trying again needs a new lazy component.
    const [Content, setContent] = useState(content);
    return (
      <ScreenActiveContext value={focused}>
        <View {...concealed(!focused, styles.screen)}>
          <CrashBoundary resetKey={params} onRetry={() => setContent(content)}>
            <Suspense fallback={<SkeletonRows count={0} />}>
              <Content />
            </Suspense>
          </CrashBoundary>
        </View>
      </ScreenActiveContext>
    );
  }
  return { path, component: LazyScreen, preload };
}

/** The same for a screen whose code comes with the frame's. */
export function readyScreen(path: string, Content: ComponentType): ScreenEntry {
  return lazyScreen(path, async () => ({ default: Content }), Content);
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.ground } });
