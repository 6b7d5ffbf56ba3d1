import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import {
  ChoiceRow,
  colors,
  Icon,
  List,
  pressedStyle,
  radii,
  Sheet,
  sizes,
  spacing,
  Text,
  tones,
} from '@/design-system';

interface FilterPickerProps<Value extends string> {
  name: 'device' | 'type';
  options: { value: Value; title: string; subtitle?: string; leading: ReactNode }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

export function FilterPicker<Value extends string>({
  name,
  options,
  selectedValue,
  onSelect,
}: FilterPickerProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`history.filters.${name}.title`);
  const allLabel = t(`history.filters.${name}.all`);
  const selectedOption = options.find(({ value }) => value === selectedValue);
  const label = selectedOption?.title ?? allLabel;

  function selectValue(value: Value | undefined) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.button,
          selectedOption && styles.active,
          pressed && pressedStyle,
        ]}
      >
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={sizes.iconSmall} />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        closeLabel={t('common.close')}
      >
        <List>
          <ChoiceRow
            icon={ListFilter}
            title={allLabel}
            isSelected={!selectedOption}
            onPress={() => selectValue(undefined)}
          />
          {options.map(({ value, ...content }) => (
            <ChoiceRow
              key={value}
              {...content}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </List>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  active: { borderColor: tones.info.accent, backgroundColor: tones.info.tint },
  label: { flexShrink: 1 },
});
