export const checkup = {
  title: 'Checkup',
  empty: {
    title: 'Nothing to test yet',
    message: 'Once an alarm is set up, Checkup tests it for you.',
  },
  intro: {
    title_one: 'Test your alarm',
    title_other: 'Test all {{count}} alarms',
    message: 'Each alarm sounds for a few seconds. It’s loud, so warn anyone at home.',
    start: 'Start checkup',
  },
  running: {
    title: 'Testing {{number}} of {{total}}',
    message: 'You’ll hear each alarm for a few seconds.',
    stop: 'Stop checkup',
  },
  summary: {
    passed: { title: 'All passed', message: 'Run a checkup once a month to be sure.' },
    failed: {
      title_one: '{{count}} needs attention',
      title_other: '{{count}} need attention',
      message: '{{passedCount}} of {{total}} passed. Tap a device for more help.',
    },
    stopped: {
      title: 'Checkup stopped',
      message: 'Not every alarm was tested, so this doesn’t count as a checkup.',
    },
    alarm: {
      title: 'Stopped for an alarm',
      message: 'This one is real, not a test. Deal with it first.',
    },
    retest_one: 'Test that one again',
    retest_other: 'Test those {{count}} again',
    resume: 'Continue checkup',
    notRecorded: 'This checkup wasn’t recorded',
  },
  rows: {
    upNext: 'Up next',
    queued: 'Waiting',
    untested: 'Not tested',
    passedWithProblem: {
      fault: 'It passed, but reports a fault. Clean it and cut its power for 10 seconds.',
      endOfLife: 'It passed, but it’s too old to rely on. Replace it now.',
      powerLost: 'It passed, but it’s on its backup battery. Check its outlet.',
      lowBattery: 'It passed, but needs a new battery today.',
    },
  },
  badges: {
    testing: 'Testing',
    passed: 'Passed',
    failed: 'Failed',
    notConfirmed: 'No answer',
    interrupted: 'Alarm',
    offline: 'Offline',
    refused: 'Skipped',
  },
} as const;
