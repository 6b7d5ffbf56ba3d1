import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumnStyle, spacing } from './tokens';

// With large text, the notes above the buttons would otherwise leave no room for the content.
const MAX_HEIGHT_FRACTION = 0.45;

interface ScreenFooterProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Stays above the home bar and the keyboard. If it overflows, it scrolls to its last button. */
export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps) {
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = (useWindowDimensions().height - top - bottom) * MAX_HEIGHT_FRACTION;
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom }]}
      >
        <ScrollView
          ref={scrollRef}
          // Scrolling would cancel a press-and-hold.
          scrollEnabled={contentHeight > maxHeight}
          keyboardShouldPersistTaps="always"
          // iOS ignores a tap on the status bar if two scroll views accept it.
          scrollsToTop={false}
          onContentSizeChange={(_width, height) => {
            setContentHeight(height);
            scrollRef.current?.scrollToEnd({ animated: false });
          }}
          style={{ maxHeight }}
          contentContainerStyle={styles.actions}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.barBorder, backgroundColor: colors.card },
  actions: {
    ...contentColumnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
