import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { colors, pressedStyle, sizes, spacing, tones } from './tokens';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs that share the width, and scroll sideways when they do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View style={styles.control}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map(({ value, label, spokenLabel }) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="tab"
              aria-label={spokenLabel ?? label}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={({ pressed }) => [
                styles.segment,
                isSelected && styles.selected,
                pressed && pressedStyle,
              ]}
            >
              <Text variant="label" color={isSelected ? colors.text : colors.textCaption}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.barBorder },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: sizes.accentRule,
    borderBottomWidth: sizes.accentRule,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: tones.info.accent, backgroundColor: colors.selected },
});
