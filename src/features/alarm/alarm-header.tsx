import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { colors, Icon, IconButton, pressedStyle, ScreenHeader, sizes, Text } from '@/design-system';

import type { AlarmController } from './use-alarm-controller';

function MuteButton({ isMuted, onPress }: { isMuted: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const action = isMuted ? 'unmute' : 'mute';

  return (
    <Pressable
      role="button"
      aria-label={t(`alarm.${action}Phone`)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.muteButton, pressed && pressedStyle]}
    >
      <Icon icon={isMuted ? VibrateOff : Vibrate} color={colors.onColor} />
      <Text variant="captionStrong" color={colors.onColor} maxFontSizeMultiplier={1.2}>
        {t(`alarm.${action}`)}
      </Text>
    </Pressable>
  );
}

export function AlarmHeader({ controller }: { controller: AlarmController }) {
  const { t } = useTranslation();
  const { homeName, view, context, isMuted, toggleMute, closeAlarm } = controller;
  const canMute = view?.stage === 'sounding' && context.outage !== 'notFound';

  return (
    <ScreenHeader
      leading={<IconButton icon={ChevronDown} label={t('common.close')} onPress={closeAlarm} />}
      title={
        <Text
          variant="label"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {homeName}
        </Text>
      }
      trailing={canMute && <MuteButton isMuted={isMuted} onPress={toggleMute} />}
    />
  );
}

const MUTE_BUTTON_WIDTH = 64;

const styles = StyleSheet.create({
  // The mute button is wider than the header's slot for it.
  title: { marginHorizontal: MUTE_BUTTON_WIDTH - sizes.touchTarget },
  muteButton: {
    width: MUTE_BUTTON_WIDTH,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
