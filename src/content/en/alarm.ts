export const alarm = {
  titles: {
    smoke: 'Smoke',
    co: 'Carbon monoxide',
    leak: 'Water leak',
    freeze: 'Freeze risk',
    coElevated: 'Carbon monoxide warning',
    iaqPoor: 'Poor air quality',
  },
  endedTitles: {
    smoke: 'Smoke alarm stopped',
    co: 'Carbon monoxide alarm stopped',
    leak: 'Leak alarm stopped',
    freeze: 'Freeze alarm stopped',
    coElevated: 'Carbon monoxide has dropped',
    iaqPoor: 'The air has improved',
  },
  phaseTitles: {
    silenced: '{{title}} · silenced',
    resolved: '{{title}} · not cleared',
    deviceRemoved: '{{title}} · device removed',
  },
  since: 'since {{time}}',
  period: '{{start}} to {{end}}',
  peak: 'up to {{value}}',
  yourHome: 'your home',
  steps: {
    smoke: {
      home: [
        'Get everyone outside now',
        'Stay low, under the smoke',
        'Call for help once you’re out',
      ],
      away: [
        'Call anyone who may be inside',
        'Send help to {{address}}',
        'Don’t go in until told it’s safe',
      ],
      unknown: [
        'If you’re there, get everyone out',
        'Send help to {{address}}',
        'Don’t go in until told it’s safe',
      ],
    },
    co: {
      home: [
        'Get everyone into fresh air now',
        'Call for help once you’re out',
        'Stay out until told it’s safe',
      ],
      away: [
        'Call anyone who may be inside',
        'Send help to {{address}}',
        'Don’t go in until told it’s safe',
      ],
      unknown: [
        'If you’re there, get everyone out',
        'Send help to {{address}}',
        'Don’t go in until told it’s safe',
      ],
    },
    leak: {
      home: [
        'Shut off the water supply',
        'Keep clear of wet outlets and cords',
        'Dry the area within two days',
      ],
      away: [
        'Call someone who has a key',
        'Have them shut off the water',
        'Warn them about wet outlets',
      ],
      unknown: [
        'Get the water supply shut off',
        'Keep clear of wet outlets and cords',
        'Dry the area within two days',
      ],
    },
    freeze: {
      home: [
        'Turn up the heating',
        'Let the nearest faucets drip',
        'Never thaw a pipe with a flame',
      ],
      away: [
        'Call someone who has a key',
        'Have them turn up the heating',
        'No heat? Have the water shut off',
      ],
      unknown: [
        'Get the heating turned up',
        'Let the nearest faucets drip',
        'Never thaw a pipe with a flame',
      ],
    },
    coElevated: {
      home: [
        'Open windows and doors',
        'Turn off anything that burns fuel',
        'Dizzy or sick? Get out and get help',
      ],
      away: [
        'Call anyone who may be inside',
        'Have them open windows and turn off anything that burns fuel',
        'No answer, or unwell? Send help to {{address}}',
      ],
      unknown: [
        'Warn anyone who may be inside',
        'Open windows and turn off anything that burns fuel',
        'Dizzy or sick? Get out and get help',
      ],
    },
    iaqPoor: {
      home: [
        'Open a window or run a fan',
        'Look for a cause: cooking, cleaners or paint',
        'Leave the room if it bothers you',
      ],
      away: [
        'Tell anyone who may be inside',
        'Have them open a window',
        'Air the room when you’re back',
      ],
      unknown: [
        'Get a window open or a fan running',
        'Look for a cause: cooking, cleaners or paint',
        'Leave the room if it bothers you',
      ],
    },
  },
  silenced: {
    countdown: 'Quiet for another',
    byYou: 'You silenced it at {{time}}',
    byMember: '{{name}} silenced it at {{time}}',
    atDevice: 'Silenced on the device at {{time}}',
    byUnknown: 'Silenced at {{time}}',
    advice: {
      smoke:
        'There is still smoke, and the alarm will sound again if it stays. If you can’t see the cause, get out and call for help.',
      co: 'There is still carbon monoxide, and you can’t see or smell it. Get everyone into fresh air and call for help.',
      leak: 'The detector is still wet, and will sound again if it stays wet. Shut off the water supply.',
      freeze:
        'It’s still cold enough for pipes to freeze, and the alarm will sound again if it stays cold. Turn up the heating.',
    },
  },
  resolved: {
    byYou: 'You marked it resolved at {{time}}.',
    byMember: '{{name}} marked it resolved at {{time}}.',
    byUnknown: 'Marked resolved at {{time}}.',
    headline: 'The device hasn’t cleared it',
    life: 'Treat the danger as real until it does. We’ll alert everyone again if the alarm goes on.',
    property: 'Check the area again. We’ll alert everyone again if the alarm goes on.',
  },
  deviceRemoved: {
    headline: 'This alarm never cleared',
    life: 'Its device was removed, so we can’t tell whether the danger has passed. Stay out until someone qualified has checked.',
    property:
      'Its device was removed, so we can’t tell whether the problem has passed. Check the area.',
  },
  ended: {
    smoke: {
      headline: 'Find out what set it off',
      advice:
        'If there was a fire, or you don’t know the cause, stay out until the fire service has checked.',
    },
    co: {
      headline: 'Stay out until it’s been checked',
      advice:
        'The source may still be there, and the gas can build up again. Wait for emergency services or a professional. Anyone who feels unwell needs a doctor now.',
    },
    leak: {
      headline: 'Find where the water came from',
      advice: 'The detector is dry again. Dry floors and walls within two days to keep mold away.',
    },
    freeze: {
      headline: 'Check the pipes',
      advice: 'It’s warmer again. A pipe that froze may only start to leak as it thaws.',
    },
    coElevated: {
      headline: 'Have the source checked',
      advice:
        'It can build up again. Ask a professional to check anything that burns fuel before you use it.',
    },
    iaqPoor: {
      headline: 'Note what caused it',
      advice: 'Next time, open a window or run a fan before you cook, clean or paint.',
    },
  },
  notes: {
    connectionLost: 'We’ve lost contact with this device. Treat the alarm as still going.',
    unreachable:
      'Can’t reach Larum. This is the last we heard, and you can’t change it from here for now.',
    signedOut: 'You’re signed out, so this is the last we heard.',
    notFound: 'You no longer belong to this home, so this is the last we heard.',
    otherHome: 'This is at {{name}}, another of your homes.',
    seen_one: '{{names}} has seen this alarm.',
    seen_other: '{{names}} have seen this alarm.',
    alerted: 'We alerted {{names}}. No response yet.',
    texted: 'We texted {{texted}}.',
    emailed: 'We e-mailed {{emailed}}.',
    textedAndEmailed: 'We texted {{texted}} and e-mailed {{emailed}}.',
    pending: 'We’re trying to reach {{names}}.',
    failed: 'We couldn’t reach {{names}}. Call them yourself.',
  },
  otherAlarm: 'Also: {{title}}',
  unknown: {
    title: 'Alarm',
    loading: {
      headline: 'Getting the details',
      advice: 'If you hear an alarm, get everyone outside and call for help.',
    },
    failed: {
      headline: 'We can’t get the details right now',
      advice: 'If you hear an alarm, get everyone outside and call for help.',
    },
    notFound: {
      headline: 'We can’t find this alarm',
      advice: 'It may be from a home that you no longer belong to.',
    },
  },
  call: 'Call emergency · {{number}}',
  callFailed: 'This phone couldn’t start the call. Dial {{number}} yourself.',
  mute: 'Mute',
  unmute: 'Unmute',
  mutePhone: 'Mute this phone',
  unmutePhone: 'Unmute this phone',
  phoneMuted: 'Only this phone is muted. The alarm is still sounding.',
  actions: {
    silence: 'Silence',
    resolve: 'Mark resolved',
    signIn: 'Sign in for updates',
    openDetail: 'See what happened',
    openDevice: 'See live readings',
  },
  resolve: {
    title: 'Mark this alarm resolved?',
    life: 'Only do this once the cause is dealt with and everyone is safe. It doesn’t silence the device, and we’ll alert everyone again if the alarm goes on.',
    property:
      'Only do this once the cause is dealt with. It doesn’t silence the device, and we’ll alert everyone again if the alarm goes on.',
    confirm: 'Yes, it’s resolved',
  },
  silence: {
    hold: 'Hold to silence',
    busy: 'Silencing…',
    cancel: 'Keep it sounding',
    offline: 'Silence needs a connection. If it’s safe, use the button on the device.',
    denseSmoke: 'The smoke is too thick to silence this alarm. Get everyone out and call for help.',
    deviceRefused: {
      life: 'The alarm refused to go quiet. Get everyone out and call for help.',
      property: 'The detector refused to go quiet. Use the button on the device.',
    },
    notConfirmed: {
      life: 'The alarm didn’t answer, so it may still be sounding. Try again or, if it’s safe, use its button.',
      property:
        'The detector didn’t answer, so it may still be sounding. Try again, or use its button.',
    },
    confirmation: {
      title: 'Silence this alarm?',
      message: 'Only silence it if you know the cause. It will sound again if the cause stays.',
      confirm: 'Silence alarm',
    },
    warning: {
      awayTitle: 'You’re not at home',
      unknownTitle: 'We can’t tell if you’re home',
      life: 'Someone may be inside, and this alarm may be their only warning. Only silence it if you know everyone is safe.',
      property: 'Silencing won’t stop the damage, and anyone nearby will no longer hear the alarm.',
      confirm: 'Silence anyway',
    },
  },
} as const;
