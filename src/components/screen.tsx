import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeScreen } from '@/application/interaction/navigation';
import {
  colors,
  IconButton,
  ScreenBody,
  ScreenHeader,
  type ScreenBodyProps,
} from '@/design-system';

import { OfflineBar } from './offline-bar';

interface ScreenProps extends ScreenBodyProps {
  title?: ReactNode;
  /** The button at the start of the header. */
  exit?: 'back' | 'close' | 'none';
  onExit?: () => void;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

const exitIcons = { back: ChevronLeft, close: X };

/** The frame of a screen: safe areas, the offline bar, the header, the body and its footer. */
export function Screen({
  title,
  exit = 'back',
  onExit = closeScreen,
  action,
  ...body
}: ScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const exitButton = exit !== 'none' && (
    <IconButton icon={exitIcons[exit]} label={t(`common.${exit}`)} onPress={onExit} />
  );

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <OfflineBar />
      <ScreenHeader title={title} leading={exitButton} trailing={action} />
      <ScreenBody {...body} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
