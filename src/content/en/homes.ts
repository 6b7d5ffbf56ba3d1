export const homes = {
  title: 'Homes',
  roles: { owner: 'Owner', member: 'Member' },
  status: {
    allClear: 'All clear',
    noAlarms: 'No alarms set up yet',
    checking: 'Checking…',
    unreachable: 'Can’t check',
    more: '{{count}} more',
    unconfirmed: 'last known',
  },
  lost: {
    title: 'You no longer get alarms from {{name}}',
    message: 'The home was deleted, or you’re no longer a member of it.',
  },
  empty: {
    title: 'No home yet',
    message: 'Set up your own home, or join one with the code from your invitation.',
  },
  add: {
    title: 'Add a home',
    create: 'Create a home',
    createDetail: 'A second place, or a parent’s',
    join: 'Join with a code',
    joinDetail: 'If someone invited you to theirs',
  },
  create: {
    title: 'Create Home',
    headline: 'Where is home?',
    joinLink: 'Invited to one? Join with a code',
    action: 'Create home',
  },
  name: { label: 'Name', placeholder: 'Home, Lake House…' },
  address: {
    label: 'Street address (optional)',
    hint: 'Shown during an alarm, and sent to your contacts.',
  },
  location: {
    action: 'Use my location',
    required: 'Set your home’s location to continue.',
    mapPrompt: 'Tap the map to place your home',
    privacy: 'Used to tell whether you’re home or away.',
    mapHint: 'Drag the pin. Inside this {{radiusM}} m circle, you count as home.',
    withoutMap: {
      unset: 'No location yet',
      unsetDetail: 'Set it while you’re at this home.',
      set: 'Location set',
      setDetail: 'Within {{radiusM}} m of it, you count as home.',
    },
    problems: {
      declined: {
        title: 'Location wasn’t allowed',
        withMap: 'Try again and allow it, or tap the map instead.',
        withoutMap: 'Larum needs it to place your home. Try again and allow it.',
      },
      denied: {
        title: 'Location is off for Larum',
        withMap: 'Allow it in your phone’s settings, or tap the map instead.',
        withoutMap: 'Allow it in your phone’s settings, then try again.',
      },
      unavailable: {
        title: 'Couldn’t find you',
        withMap: 'Check that location is turned on, or tap the map instead.',
        withoutMap: 'Check that location is turned on, then try again near a window.',
      },
      approximate: {
        title: 'That’s only a rough location',
        withMap: 'Move the pin onto your home.',
        withoutMap: 'Allow precise location, then try again near a window.',
      },
    },
    settings: 'Settings',
  },
  details: {
    title: 'Home details',
    saved: 'Home saved',
    address: 'Street address',
    noAddress: 'Not added',
    area: 'Home area',
    areaDetail: 'Within {{radiusM}} m, you count as home',
    timeZone: 'Time zone',
    usePhoneTimeZone: 'Use this phone’s time zone ({{timeZone}})',
    ownerOnly: 'Only the home’s owner can change these.',
  },
  delete: {
    action: 'Delete this home',
    title: 'Delete {{name}}?',
    message:
      'Its devices, history, reports and contacts are deleted for everyone. Its alarms will still sound, but will alert nobody’s phone. This can’t be undone.',
    confirm: 'Delete home',
    done: '{{name}} was deleted',
  },
} as const;
