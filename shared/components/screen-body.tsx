import { createContext, use, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useIsOffline } from '@/shared/runtime';
import { spacing, useTheme } from '@/shared/theme';

/** The space that scrolling content leaves at its end, set by the enclosing screen. */
export const BottomPaddingContext = createContext<number>(spacing.lg);

/** The `contentContainerStyle` of a screen's own list: page margins, and clear of the tab bar. */
export function useScreenContentStyle() {
  const paddingBottom = use(BottomPaddingContext);
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom };
}

/** A themed RefreshControl that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // A refetch can wait for the connection, and the offline bar already says so.
      refreshing={isRefreshing && !isOffline}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

export interface ScreenBodyProps extends PropsWithChildren {
  /** `scroll` pads and scrolls the children. `list` leaves both to them, as `PagedList` does. */
  body?: 'scroll' | 'list';
  /** Enables pull-to-refresh on a `scroll` body. */
  onRefresh?: () => Promise<unknown>;
}

interface ScrollBodyProps extends Omit<ScreenBodyProps, 'body'> {
  keyboardClearance?: number;
  scrollResetKey?: string;
}

/** Scrolls its children, and keeps the focused field and its error above keyboard and footer. */
export function ScrollBody({
  onRefresh,
  keyboardClearance = 0,
  scrollResetKey,
  children,
}: ScrollBodyProps) {
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardClearance + 2 * spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
