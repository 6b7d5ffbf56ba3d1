export const measures = {
  names: {
    coPpm: 'Carbon monoxide',
    tvocPpb: 'TVOC',
    co2eqPpm: 'CO₂ estimate',
    tempC: 'Temperature',
    humidityPct: 'Humidity',
  },
  tabs: {
    coPpm: 'CO',
    tvocPpb: 'TVOC',
    co2eqPpm: 'CO₂',
    tempC: 'Temp',
    humidityPct: 'Humidity',
  },
  bands: { good: 'Good', moderate: 'Moderate', poor: 'Poor' },
  coBands: { none: 'None detected', low: 'Detected', elevated: 'Elevated', high: 'High' },
  range: '{{min}} to {{max}}',
  today: '{{range}} today',
  unchangedToday: 'No change today',
  noReading: 'No reading',
  sheet: {
    levels: 'What the levels mean',
    advice: 'What to do',
    upTo: 'Up to {{limit}}',
    above: 'Above {{limit}}',
    latest: 'Latest reading',
  },
  explanations: {
    tvocPpb:
      'TVOC is the total of the fumes in the air, from things like cooking, cleaning sprays, candles, paint and new furniture. A lot of them can cause headaches and irritate your eyes and throat.',
    co2eqPpm:
      'This shows how stuffy the room is: carbon dioxide builds up as people breathe in a closed room. It’s estimated from other gases. It is not carbon monoxide, which this device measures separately.',
    tempC:
      'This is the temperature right at the device. Sunlight, a radiator or an outside wall can make it differ from the middle of the room.',
    humidityPct:
      'This is how much moisture the air holds. Damp air lets mold and dust mites grow. Dry air irritates your skin, eyes and throat.',
  },
  bandAdvice: {
    tvocPpb: {
      good: 'Hardly any fumes. Nothing to do.',
      moderate: 'Fumes are building up. Open a window for ten minutes.',
      poor: 'Fumes are high. Open windows now, and put away sprays, paint or candles.',
    },
    co2eqPpm: {
      good: 'There’s enough fresh air. Nothing to do.',
      moderate: 'It’s getting stuffy. Open a door or window for ten minutes.',
      poor: 'Air this stale can make you drowsy. Open windows now.',
    },
  },
  tips: {
    tempC: {
      low: {
        title: 'If it’s cold',
        subtitle:
          'Turn the heating up and close off drafts. Pipes can burst in a room that freezes.',
      },
      high: {
        title: 'If it’s hot',
        subtitle: 'Close the blinds by day and open the windows at night.',
      },
    },
    humidityPct: {
      low: {
        title: 'If it’s dry',
        subtitle: 'Turn the heating down a little, or run a humidifier.',
      },
      high: {
        title: 'If it’s damp',
        subtitle: 'Air the room after showers and cooking, and dry laundry elsewhere.',
      },
    },
  },
  export: {
    title: 'Export readings',
    subtitle: 'As a spreadsheet (CSV)',
    busy: 'Preparing the file…',
    offline: 'Available when you’re back online',
  },
  chart: {
    periods: { day: 'Last 24 hours', week: 'Last 7 days' },
    empty: { day: 'No readings in the last 24 hours', week: 'No readings in the last 7 days' },
    failed: 'Couldn’t load the chart',
    emptyHint: 'The chart fills in as the device reports.',
    peak: 'Peak {{value}}',
    wholeRange: 'Lowest to highest',
    everyReading: 'In every reading',
    time: '{{day}}, {{time}}',
    summary: '{{name}} chart. {{period}}. Lowest {{min}}. Highest {{max}}, {{time}}.',
    gaps_one: 'There is {{count}} gap without readings.',
    gaps_other: 'There are {{count}} gaps without readings.',
    poorAbove: 'Poor above {{limit}}',
    elevatedFrom: 'Elevated from {{limit}}',
    dampFrom: 'Damp from {{limit}}%',
    comfortable: 'Comfortable',
  },
} as const;
