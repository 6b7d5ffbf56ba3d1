export const failure = {
  error: {
    title: 'Something went wrong',
    message:
      'Larum can’t show your home right now. Your alarms still sound there, with or without the app.',
    action: 'Try again',
    hint: 'If this keeps happening, close Larum and open it again.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'That link is old or incomplete, so there’s nothing to open.',
    action: 'Back to Larum',
  },
} as const;
