import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, pressedStyle, sizes, spacing, tones, type Tone } from './tokens';
import { useFontScale } from './use-font-scale';
import { useStackedLayout } from './use-stacked-layout';

// Fits the longest word of a row at font scale 1. With less room, `trailing` wraps under the text.
const MIN_TEXT_WIDTH = 100;

/** A hairline. An inset one starts under the text of a row that has an icon. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** Rows between hairlines. Pass `isInset={false}` for rows without an icon. */
export function List({ children, isInset = true }: { children: ReactNode; isInset?: boolean }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          <Divider isInset={isInset && index > 0} />
          {row}
        </Fragment>
      ))}
      <Divider />
    </View>
  );
}

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Colours `icon`. */
  tone?: Tone;
  /** Replaces `icon`: an icon disc, an avatar or an illustration. */
  leading?: ReactNode;
  /** Shown at the end of the row, or under the title in a stacked layout. */
  value?: string;
  trailing?: ReactNode;
  disabled?: boolean;
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, icon, tone, leading, value, trailing, disabled } = props;
  const isStacked = useStackedLayout();
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  const start = leading ?? (icon && <Icon icon={icon} color={tone && tones[tone].accent} />);

  return (
    <>
      {start ? <View style={styles.leading}>{start}</View> : null}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant="label" color={disabled ? colors.textDisabled : colors.text}>
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          {value !== undefined && isStacked && <Text>{value}</Text>}
        </View>
        {value !== undefined && !isStacked && (
          <Text align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({ onPress, hasChevron = true, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      // A screen reader cannot reach a control inside an accessible view, and `trailing` can be one.
      <View accessible={!content.trailing} style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      disabled={content.disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <RowContent {...content} />
      {hasChevron && <Icon icon={ChevronRight} size={sizes.iconSmall} color={colors.textCaption} />}
    </Pressable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', isSelected, onPress, ...content }: ChoiceRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={content.disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <RowContent {...content} />
      <View style={[styles.mark, role === 'radio' && styles.radio, isSelected && styles.selected]}>
        {isSelected && <Icon icon={Check} size={16} color={colors.background} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginLeft: spacing.xs + sizes.iconDisc + spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  leading: { minWidth: sizes.iconDisc, alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // With `flexShrink`, Yoga would ignore the basis of this sole flexible child and never wrap.
  text: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  value: { maxWidth: '50%' },
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: spacing.xs,
  },
  radio: { borderRadius: spacing.md },
  selected: { borderColor: tones.info.accent, backgroundColor: tones.info.accent },
});
