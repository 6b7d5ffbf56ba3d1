import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import type { AlarmSignal } from '@/application/services/alarm-signal';
import coSound from '@/assets/sounds/co_alarm.wav';
import smokeSound from '@/assets/sounds/smoke_alarm.wav';
import waterSound from '@/assets/sounds/water_alarm.wav';

const VIBRATION_PATTERN_MS = [500, 1000];

const sounds = { smoke: smokeSound, co: coSound, leak: waterSound, freeze: waterSound };

let keepAwakeCount = 0;

export const expoAlarmSignal: AlarmSignal = {
  startSignal(hazard) {
    let isStopped = false;
    let player: AudioPlayer | undefined;

    function playSound() {
      if (isStopped) return;
      player = createAudioPlayer(sounds[hazard]);
      player.loop = true;
      player.play();
    }

    // Playback waits for the mode, because the silent switch would otherwise mute its start. An
    // audio failure thus rejects a promise, and cannot replace the Alarm Screen with an error.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).finally(
      playSound,
    );
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);

    return () => {
      isStopped = true;
      Vibration.cancel();
      player?.pause();
      player?.release();
    };
  },

  keepScreenAwake() {
    // Each caller has its own tag, so that one does not release the lock of another.
    keepAwakeCount += 1;
    const tag = `larum-${keepAwakeCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
