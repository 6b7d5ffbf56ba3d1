import { render } from '@testing-library/react-native';

import { ExpoClipPlayer } from './expo-clip-player';

type StatusListener = (event: { status: string }) => void;

const mockPlayer = {
  play: jest.fn(),
  addListener: jest.fn((_name: string, _listener: StatusListener) => ({ remove: jest.fn() })),
};

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => mockPlayer }));

const url = 'https://clips.example.com/clip.mp4';

it('starts playing when it mounts', () => {
  render(<ExpoClipPlayer url={url} onError={jest.fn()} />);

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('on the status %s calls onError %i times', (status, expectedCount) => {
  const onError = jest.fn();
  render(<ExpoClipPlayer url={url} onError={onError} />);

  mockPlayer.addListener.mock.lastCall?.[1]({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
