export const camera = {
  notice: {
    eyebrow: 'Since January 7, 2024',
    title: 'This camera is retired',
    detail: 'It no longer records or sends alerts. You can still watch its clips.',
  },
  clips: 'Clips',
  motion: 'Motion detected',
  pageFailed: 'Couldn’t load older clips',
  noClip: 'No video was saved',
  empty: { title: 'No clips', message: 'This camera saved none before it was retired.' },
  player: {
    title: 'Clip',
    failed: 'Couldn’t play this clip',
    playbackError: 'Check your connection and try again.',
    readOnly: 'This camera is retired, so its clips can be watched but not changed.',
  },
} as const;
