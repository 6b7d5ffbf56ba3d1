import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from './status-label';
import { Text } from './text';
import { colors, radii, sizes, spacing, tones, type Tone } from './tokens';
import { useStackedLayout } from './use-stacked-layout';

interface StatusPanelProps {
  tone: Tone;
  eyebrow: string;
  title: string;
  detail: string;
  /** A ring, an icon or an illustration. A stacked layout gives its room to the text. */
  graphic?: ReactNode;
  footer?: ReactNode;
}

const MAX_DISPLAY_TITLE_LENGTH = 13;

/** The accent on a status panel. The danger accent lacks contrast on its own panel. */
export function getPanelAccent(tone: Tone): string {
  return tone === 'danger' ? colors.onColor : tones[tone].accent;
}

export function StatusPanel({ tone, eyebrow, title, detail, graphic, footer }: StatusPanelProps) {
  const isStacked = useStackedLayout();
  const accent = getPanelAccent(tone);

  return (
    <View style={[styles.panel, { backgroundColor: tones[tone].panel }]}>
      <View style={[styles.accentRule, { backgroundColor: accent }]} />
      <View style={styles.summary}>
        <View style={styles.text}>
          <StatusLabel label={eyebrow} color={accent} />
          <Text
            role="heading"
            variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
            style={styles.title}
          >
            {title}
          </Text>
          <Text color={colors.text}>{detail}</Text>
        </View>
        {!isStacked && graphic}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.panel },
  accentRule: {
    position: 'absolute',
    top: 28,
    bottom: 28,
    left: 0,
    width: sizes.accentRule,
    borderTopRightRadius: sizes.accentRule,
    borderBottomRightRadius: sizes.accentRule,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: 2 },
  title: { marginTop: spacing.sm, marginBottom: 2 },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.onColorFaint },
});
