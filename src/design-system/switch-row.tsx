import { Switch } from 'react-native';

import { ListRow, type RowContentProps } from './list';
import { colors, tones } from './tokens';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={content.title}
          value={isOn}
          onValueChange={onChange}
          disabled={content.disabled}
          trackColor={{ false: colors.controlBorder, true: tones.good.panel }}
          thumbColor={isOn ? tones.good.accent : colors.text}
          ios_backgroundColor={colors.controlBorder}
        />
      }
    />
  );
}
