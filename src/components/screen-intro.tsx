import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '@/design-system';

/** The headline above a form, with a sentence that says what happens next. */
export function ScreenIntro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.sm },
});
