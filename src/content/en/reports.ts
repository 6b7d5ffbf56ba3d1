export const reports = {
  listTitle: 'Weekly Reports',
  title: 'Weekly Report',
  share: 'Share report',
  locked: {
    title: 'Your week in air',
    message:
      'With Larum Plus you get a report every Monday: what changed, and what to do about it.',
  },
  empty: {
    title: 'No reports yet',
    message: 'The first one arrives on the Monday after an air monitor starts reporting.',
    action: 'See today’s air',
  },
  olderFailed: 'Couldn’t load older reports',
  bands: { good: 'A good week', moderate: 'A mixed week', poor: 'A poor week' },
  badges: { good: 'Good', moderate: 'Mixed', poor: 'Poor' },
  comfort: {
    short: '{{percent}}% comfortable',
    summary: 'Comfortable {{percent}}% of the time',
    up_one: '{{summary}}, up\u00a0{{count}}\u00a0point',
    up_other: '{{summary}}, up\u00a0{{count}}\u00a0points',
    down_one: '{{summary}}, down\u00a0{{count}}\u00a0point',
    down_other: '{{summary}}, down\u00a0{{count}}\u00a0points',
    unknown: 'Too few readings to rate comfort',
    title: 'Time in comfort',
    day: '{{day}}: {{value}}',
  },
  columns: { min: 'Min', avg: 'Average', max: 'Max' },
  noData: 'No data',
  change: { up: 'Up {{amount}}', down: 'Down {{amount}}', none: 'No change' },
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  changeNote: 'Changes compare the average with the week before.',
  statistics: '{{name}}: average {{avg}}, minimum {{min}}, maximum {{max}}.',
  statisticsChange: '{{change}} from the week before.',
  noStatistics: '{{name}}: no data.',
  observationsTitle: 'What stood out',
  observations: {
    recurringTvocPeak: {
      title: 'Fumes peaked around {{hour}} in the {{room}} on {{dayCount}} days',
      message: 'If that’s when you cook or clean, run the range hood or open a window.',
    },
    damp: {
      title: 'The {{room}} was damp for {{hourCount}} hours',
      message: 'Air it twice a day, and check corners for mold.',
    },
    tooCold: {
      title: 'The {{room}} was too cold for {{hourCount}} hours',
      message: 'Start the heating earlier, and look for drafts.',
    },
    tooWarm: {
      title: 'The {{room}} was too warm for {{hourCount}} hours',
      message: 'Close the blinds by day, or turn the heating down.',
    },
    tooDry: {
      title: 'The {{room}} was too dry for {{hourCount}} hours',
      message: 'A humidifier or a little less heating will help.',
    },
    tooHumid: {
      title: 'The {{room}} was too humid for {{hourCount}} hours',
      message: 'Air it after showers and cooking, and dry laundry elsewhere.',
    },
  },
  noPattern: {
    title: 'No single cause stood out',
    message: 'The 7-day charts on the Air tab show how each room is doing now.',
  },
  shareHeading: 'Larum air report for {{home}}, {{week}}',
} as const;
