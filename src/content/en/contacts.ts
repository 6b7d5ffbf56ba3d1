export const contacts = {
  title: 'Emergency Contacts',
  intro: {
    withEscalation:
      'We message them during an alarm if no member is known to be home, or nobody there responds. They don’t need the app.',
    withoutEscalation:
      'We message them during an alarm if no member is known to be home. They don’t need the app.',
  },
  empty: {
    title: 'No contacts yet',
    owner: 'Add a neighbor or a relative who can get help while you’re away.',
    member: 'The home’s owner can add people to message about an alarm while you’re away.',
  },
  add: 'Add contact',
  count: '{{count}} of {{maxCount}} contacts',
  ownerOnly: 'Only the home’s owner can change contacts.',
  unreachable: 'Can’t be reached: texts aren’t available, and there’s no e-mail.',
  hazards: { smoke: 'Smoke', co: 'CO', leak: 'Leak', freeze: 'Freeze' },
  preview: { title: 'What they receive', failed: 'Couldn’t load the example' },
  form: {
    editTitle: 'Edit contact',
    name: 'Name',
    phone: 'Mobile number',
    phoneHint: 'For another country, start with + and its code.',
    phoneConfirmation: 'We’ll text {{phone}}.',
    phoneUnused: 'Text messages aren’t available right now.',
    email: 'E-mail',
    emailHint: 'Used if there’s no number, or a text can’t be delivered.',
    emailOnlyHint: 'Alerts go to this address.',
    hazards: 'Tell them about',
    hazardRequired: 'Choose at least one.',
    consent: 'Let them know you’ve added them. We only write when there’s an alarm.',
    action: 'Save contact',
    saved: '{{name}} was saved',
  },
  delete: {
    action: 'Delete contact',
    title: 'Delete {{name}}?',
    message: 'They won’t be told about alarms at this home any more.',
    confirm: 'Delete',
    done: '{{name}} was deleted',
  },
} as const;
