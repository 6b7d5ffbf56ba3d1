import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, radii, spacing, tones, type Tone } from './tokens';

interface EmptyStateProps {
  /** An illustration, or an `IconHalo`. */
  picture: ReactNode;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{picture}</View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** A large icon inside two concentric discs. */
export function IconHalo({ icon, tone }: { icon: IconComponent; tone: Tone }) {
  return (
    <View style={styles.outerDisc}>
      <View style={[styles.innerDisc, { backgroundColor: tones[tone].tint }]}>
        <Icon icon={icon} size={44} color={tones[tone].accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  message: { paddingHorizontal: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.xl },
  outerDisc: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.card },
  innerDisc: { padding: spacing.xl, borderRadius: radii.round },
});
