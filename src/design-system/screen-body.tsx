import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './screen-footer';
import { contentColumnStyle, sizes, spacing } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface ScreenBodyProps {
  children: ReactNode;
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when `children` is a virtualised list, which scrolls and pads itself. */
  isScrollable?: boolean;
}

export function ScreenBody({ children, footer, onRefresh, isScrollable = true }: ScreenBodyProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the focused field's hint or error above the footer.
          bottomOffset={footerHeight + sizes.touchTarget}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...contentColumnStyle,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
