import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton, type LinkAction } from './link-button';
import { Text } from './text';
import { spacing } from './tokens';

interface SectionProps {
  title: string;
  /** `group` is the small label above a grouped list. */
  level?: 'major' | 'group';
  action?: LinkAction;
  children?: ReactNode;
}

export function Section({ title, level = 'major', action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <Text
          role="heading"
          variant={level === 'major' ? 'heading' : 'captionStrong'}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The action's touch target is taller than the heading and must not add space around it.
  headerWithAction: { marginVertical: -spacing.sm },
  title: { flex: 1 },
});
