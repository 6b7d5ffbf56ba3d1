import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { colors, pressedStyle, sizes } from './tokens';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, isBusy }: IconButtonProps) {
  const color = disabled ? colors.textDisabled : colors.text;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
