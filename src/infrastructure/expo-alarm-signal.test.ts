import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { expoAlarmSignal } from './expo-alarm-signal';

const mockPlayer = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

it('loops the sound in silent mode too', async () => {
  expoAlarmSignal.startSignal('smoke');
  await jest.runAllTimersAsync();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('repeats the vibration', () => {
  expoAlarmSignal.startSignal('leak')();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('stops the sound and the vibration', async () => {
  const stopSignal = expoAlarmSignal.startSignal('co');
  await jest.runAllTimersAsync();

  stopSignal();

  expect(mockPlayer.release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('does not play after a stop that precedes the audio mode change', async () => {
  const stopSignal = expoAlarmSignal.startSignal('co');

  stopSignal();
  await jest.runAllTimersAsync();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it('releases only the screen lock of the caller', () => {
  const releaseFirstLock = expoAlarmSignal.keepScreenAwake();
  expoAlarmSignal.keepScreenAwake();
  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();

  releaseFirstLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});
