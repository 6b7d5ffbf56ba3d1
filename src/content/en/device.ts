import type { ProblemKind } from '@/models';

const replaceStep = 'Put up a new one, add it here, then remove this one.';

export const device = {
  headlines: {
    clear: 'No {{hazards}}',
    hazardSeparator: ' or ',
    hazards: { smoke: 'smoke', co: 'CO', leak: 'leak', freeze: 'freeze risk' },
    coDetected: 'Some carbon monoxide',
    notClear: 'Not clear yet',
    unreliable: 'May not protect you',
    offline: 'Not reporting',
    testing: 'Testing…',
    checking: 'Checking…',
    unreachable: 'Can’t check',
  },
  lastSeen: 'checked in {{age}}',
  readings: 'Recent readings',
  alarm: {
    sounding: 'Alarm sounding',
    silenced: 'Alarm silenced',
    started: 'Started {{time}}',
    silencedUntil: 'Still detected. It sounds again at {{time}} unless it clears.',
    connectionLost: 'The device stopped reporting. Treat this alarm as active.',
    otherDevice: 'Another device in this home raised an alarm.',
    open: 'Open alarm',
  },
  co: {
    meanings: {
      none: 'No carbon monoxide detected',
      low: 'A low level of carbon monoxide. Air the room.',
      elevated: 'Carbon monoxide is elevated. Get fresh air.',
      high: 'Dangerous carbon monoxide level. Get outside.',
      alarm: 'Carbon monoxide alarm. Get to fresh air.',
      awaitingClear: 'The alarm hasn’t cleared yet.',
      falling: 'Carbon monoxide was elevated. Keep airing the room.',
      unreliable: 'This carbon monoxide reading may be wrong.',
      old: 'Carbon monoxide was last measured {{age}}',
      missing: 'Waiting for a carbon monoxide reading',
    },
    peak: '24-hour peak {{value}}',
    explanation:
      'Carbon monoxide is a poisonous gas that you can’t see or smell. It comes from anything that burns fuel: furnaces, water heaters, stoves, fireplaces and cars. Headache, dizziness and nausea are the first signs.',
    levels: {
      none: { range: '0 ppm', advice: 'This is what a home should read.' },
      low: {
        range: 'Under {{lower}} ppm',
        advice: 'Air the room. If it keeps coming back, have your appliances checked.',
      },
      elevated: {
        range: 'From {{lower}} ppm',
        advice: 'Open windows and turn off anything that burns fuel. We warn you if it lasts.',
      },
      high: {
        range: 'From {{upper}} ppm',
        advice: 'Get everyone outside and call emergency services. Don’t wait for the siren.',
      },
    },
  },
  reconnect: 'Reconnect it',
  openWarning: 'Open warning',
  problems: {
    awaitingClear: {
      title: 'Marked resolved, but not cleared',
      message: 'The device hasn’t reported that the danger has passed.',
      steps: [
        'Treat the danger as real until the device clears it.',
        'For smoke or carbon monoxide, stay out and call emergency services if you’re unsure.',
      ],
    },
    coElevated: {
      title: 'Carbon monoxide is elevated',
      message: 'The siren hasn’t sounded, but this level can harm you over time.',
      steps: [
        'Open windows and turn off anything that burns fuel.',
        'If anyone has a headache or feels dizzy or sick, go outside and call emergency services.',
        'Have a technician find the source.',
      ],
    },
    fault: {
      title: 'Device fault',
      message: 'It found a problem in itself and may not detect a hazard.',
      steps: [
        'Clean off any dust.',
        'Cut its power for 10 seconds, then run a test.',
        'If the fault stays, replace the device.',
      ],
    },
    testFailed: {
      title: 'It failed its last test',
      message: 'Its sensors or siren may not work.',
      steps: [
        'Clean off any dust and check its power.',
        'Test it again. If it fails twice, replace it.',
      ],
    },
    testNotConfirmed: {
      title: 'Its last test got no answer',
      message: 'We can’t tell whether it works.',
      steps: [
        'Check that it has power and that your Wi-Fi is working.',
        'Test it again. If there’s still no answer, press its own test button.',
      ],
    },
    endOfLife: {
      title: 'Replace this device now',
      message: 'Sensors wear out. This one reached the end of its life on {{replaceBy}}.',
      steps: ['Leave it in place until the new one is up.', replaceStep],
    },
    offline: {
      title: 'This device is offline',
      message: 'If it has power it still sounds at home, but it can’t alert your phone.',
      steps: [
        'Check that it has power.',
        'Check that your Wi-Fi works, or restart the router.',
        'After a new router or password, it has to be reconnected.',
      ],
    },
    powerLost: {
      title: 'It lost power',
      message: 'It’s running on its backup battery, which won’t last long.',
      steps: [
        'Check that it’s firmly plugged in, and that no wall switch turned the outlet off.',
        'Check the breaker, or try another outlet.',
        'In an outage, never run a generator or grill indoors.',
      ],
    },
    lowBattery: {
      title: 'Its battery is low',
      message: 'With an empty battery it may not warn you.',
      steps: ['Put in a new battery today.', 'Run a test afterwards.'],
    },
    iaqPoor: {
      title: 'The air is poor',
      message: 'Fumes have stayed high in this room.',
      steps: ['Open windows for ten minutes or more.', 'Put away sprays, paint or candles.'],
    },
    replaceSoon: {
      title: 'Replace this device soon',
      message: 'Sensors wear out. This one reaches the end of its life on {{replaceBy}}.',
      steps: ['Get a replacement before that date.', replaceStep],
    },
  } satisfies Partial<Record<ProblemKind, object>>,
  shop: 'Shop for a replacement',
  health: {
    power: 'Power',
    pluggedIn: 'Plugged in',
    onBattery: 'On backup battery',
    battery: 'Battery',
    backupBattery: 'Backup battery',
    lowBattery: 'Low',
    signal: 'Signal',
    signals: { strong: 'Strong', fair: 'Fair', weak: 'Weak' },
    weakSignalHint: 'Move it or your router closer',
    noConnection: 'No connection',
    unknown: 'Not reported',
    lastTest: 'Last test',
    neverTested: 'Not tested yet',
  },
  life: {
    label: 'Service life used',
    remaining: '{{duration}} left',
    lastDay: 'Less than a day left',
    ended: 'Past its replacement date',
    installed: 'Installed {{date}}',
    replaceBy: 'Replace by {{date}}',
  },
  exportReadings: {
    title: 'Export readings',
    subtitle: 'As a spreadsheet (CSV)',
    busy: 'Preparing the file…',
  },
  alerts: {
    title: 'Recent alerts',
    seeAll: 'See all',
    empty: 'No alerts recorded',
    emptyHint: 'Alarms, warnings and tests will show here.',
    failed: 'Couldn’t load the alerts',
  },
  about: { title: 'About this device', firmware: 'Firmware' },
  manage: {
    title: 'Manage device',
    rename: 'Rename',
    changeWifi: 'Change Wi-Fi',
    remove: 'Remove',
  },
  removal: {
    title: 'Remove this device?',
    alarm:
      '{{name}} will still sound at home, but it won’t alert your phone or your contacts. Its readings are deleted after 30 days.',
    camera: '{{name}} is retired, so it can’t be added again.',
    confirm: 'Remove device',
    done: '{{name}} was removed',
  },
  pairing: {
    title: 'Setup isn’t finished',
    owner:
      'This device hasn’t checked in, so it can’t alert you yet. An unfinished setup is removed after 15 minutes.',
    member: 'The home’s owner is still adding this device. It can’t alert you yet.',
    resume: 'Finish setup',
  },
  test: {
    action: 'Test alarm',
    busy: 'Testing…',
    waiting: 'Waiting for the result · {{seconds}} s',
    confirm: {
      title: 'This will be loud',
      message: 'The alarm sounds for a few seconds. Warn anyone at home, and step back from it.',
      action: 'Start test',
    },
    results: {
      pending: 'Testing',
      passed: 'Passed',
      failed: 'Failed',
      notConfirmed: 'Not confirmed',
      interrupted: 'Interrupted',
    },
    outcomes: {
      passed: { title: 'Test passed', message: 'Sensors, siren and battery work' },
      failed: {
        title: 'Test failed',
        message: 'Clean it and test again. If it fails twice, replace it.',
      },
      notConfirmed: {
        title: 'Test not confirmed',
        message: 'No answer came. Check your Wi-Fi and its power, then test again.',
      },
      interrupted: { title: 'Test interrupted', message: 'Test again once the alarm has cleared.' },
      offline: {
        title: 'Test didn’t start',
        message: 'It’s offline. Check your Wi-Fi and its power.',
      },
      refused: { title: 'Test didn’t start', message: '{{reason}}' },
    },
    blockers: {
      phoneOffline: 'You’re offline. A test needs a connection.',
      checking: 'Checking that you’re home…',
      checkFailed: 'We couldn’t check whether a test can run.',
      locationUndetermined:
        'Tests are loud, so they only run when you’re home. Larum needs your location to tell.',
      locationDenied:
        'Location is off for Larum, so we can’t tell that you’re home. Tests only run when you are.',
      locationApproximate:
        'Your location is too rough to tell that you’re home. Turn on precise location for Larum.',
      presenceUnknown: '$t(errors.presenceUnknown)',
      away: '$t(errors.away)',
      alarmActive: '$t(errors.alarmActive)',
      testInProgress: '$t(errors.testInProgress)',
      deviceOffline: '$t(errors.deviceOffline)',
      pairingIncomplete: '$t(errors.pairingIncomplete)',
    },
    fixes: {
      requestLocation: 'Allow location',
      openSettings: '$t(common.openSettings)',
      checkAgain: 'Check again',
    },
  },
  rename: { title: 'Rename', done: 'Device renamed' },
  fields: {
    room: 'Room',
    roomPlaceholder: 'Type one, or pick below',
    suggestions: 'Suggestions',
    rooms: [
      'Bedroom',
      'Kitchen',
      'Hallway',
      'Living room',
      'Basement',
      'Nursery',
      'Bathroom',
      'Laundry',
      'Office',
    ],
    name: 'Device name',
    nameHint: 'Alerts show the room and this name.',
  },
  removed: {
    title: 'This device is gone',
    message: 'It was removed from your home, or its setup ran out of time.',
    action: 'Go to Home',
  },
} as const;
