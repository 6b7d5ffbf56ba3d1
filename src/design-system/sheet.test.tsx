import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './sheet';
import { Text } from './text';
import { spacing } from './tokens';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const tabScreenInsets = { top: 59, right: 0, bottom: 0, left: 0 };

beforeEach(() => {
  render(
    <SafeAreaInsetsContext value={tabScreenInsets}>
      <Sheet isOpen title="Rooms" closeLabel="Close" onClose={jest.fn()}>
        <Text>Attic</Text>
      </Sheet>
    </SafeAreaInsetsContext>,
  );
});

it('clears the home bar when it opens from a screen without a bottom inset', () => {
  const insets = { ...tabScreenInsets, bottom: 34 };

  fireEvent(screen.getByText('Attic'), 'insetsChange', { nativeEvent: { insets } });

  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(34 + spacing.lg);
});

it('closes the keyboard, which would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent(screen.getByText('Attic'), 'show');

  expect(dismissKeyboard).toHaveBeenCalled();
});
