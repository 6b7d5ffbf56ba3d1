import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import type { AlarmSignal } from '@/application/services/alarm-signal';
import coSound from '@/assets/sounds/co_alarm.wav';
import smokeSound from '@/assets/sounds/smoke_alarm.wav';
import waterSound from '@/assets/sounds/water_alarm.wav';

const KEEP_AWAKE_TAG = 'alarm';
const VIBRATION_PATTERN_MS = [500, 1000];

const sounds = { smoke: smokeSound, co: coSound, leak: waterSound, freeze: waterSound };

export const expoAlarmSignal: AlarmSignal = {
  startSignal(hazard) {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(sounds[hazard]);
    player.loop = true;
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);

    return () => {
      Vibration.cancel();
      player.pause();
      player.release();
    };
  },

  keepScreenAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
