import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, useStackedLayout } from '@/design-system';

interface ScreenIntroProps {
  title: string;
  message: string;
  /** Centred above the text. A stacked layout gives its room to the form. */
  picture?: ReactNode;
}

/** The headline above a form, with a sentence that says what happens next. */
export function ScreenIntro({ title, message, picture }: ScreenIntroProps) {
  const hasPicture = !useStackedLayout() && picture !== undefined;
  const align = hasPicture ? 'center' : undefined;

  return (
    <View style={styles.intro}>
      {hasPicture && <View style={styles.picture}>{picture}</View>}
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      <Text align={align}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.sm },
  picture: { alignItems: 'center', marginVertical: spacing.sm },
});
