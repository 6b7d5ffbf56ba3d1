const replaceStep = 'Put up a new one, add it here, then remove this one.';

const awaitingClear = {
  title: 'Marked resolved, but not cleared',
  message: 'The device hasn’t reported that the danger has passed.',
} as const;

export const deviceProblems = {
  awaitingClear: {
    ...awaitingClear,
    steps: [
      'Treat the danger as real until the device clears it.',
      'Stay out, and call emergency services if you’re unsure.',
    ],
  },
  waterAwaitingClear: {
    ...awaitingClear,
    steps: [
      'Check the area again for water or cold pipes.',
      'The detector clears by itself once it’s dry and warm.',
    ],
  },
  coHigh: {
    title: 'Carbon monoxide is dangerously high',
    message: 'Don’t wait for the siren.',
    steps: [
      'Get everyone into fresh air now.',
      'Call emergency services from outside.',
      'Stay out until you’re told it’s safe.',
    ],
  },
  coElevated: {
    title: 'Carbon monoxide is elevated',
    message: 'This level can harm you over time, even without a siren.',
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
} as const;
