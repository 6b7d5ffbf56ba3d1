export const air = {
  title: 'Air quality',
  rooms: {
    title: 'Rooms',
    compare: 'Compare all {{count}} monitors',
    moderate: 'Moderate air in the {{room}}',
    poor: 'Poor air in the {{room}}',
  },
  summary: {
    updated: 'Updated {{age}}',
    lastReading: 'Last reading {{age}}',
    titles: { good: 'Good air', moderate: 'Moderate air', poor: 'Poor air' },
    good: 'No fumes or stuffiness to clear',
    hazard: {
      eyebrow: 'Alarm in your home',
      detail: 'Detected in the {{room}}',
      action: 'Open alarm',
    },
    co: {
      low: '{{level}} in the {{room}}. Open windows and check anything that burns fuel.',
      elevated:
        '{{level}} in the {{room}}. Turn off anything that burns fuel and get into fresh air.',
      high: '{{level}} in the {{room}}. Get everyone outside now and call emergency services.',
    },
    openDevice: 'Open device',
    noReading: {
      eyebrow: 'Gathering data',
      title: 'No reading yet',
      detail: 'The first one usually arrives within a few minutes',
    },
    stale: { title: 'No recent data', detail: 'Check that the device has power and is connected' },
    unrated: { title: 'Not rated yet', detail: 'The last reading had no air quality values' },
    withheld: { title: 'Not all clear', detail: 'A warning in your home hasn’t ended yet' },
    unreliable: {
      title: 'Can’t be sure',
      detail: 'This monitor needs attention, so its values may be wrong',
    },
    checking: { title: 'Checking…', detail: 'Getting the latest from home' },
    unreachable: { title: 'Can’t check', detail: 'These are the last values this phone received' },
  },
  teaser: { title: 'With Larum Plus', locked: 'Locked', failed: 'Couldn’t check your plan' },
  analysisFailed: 'Couldn’t load mold risk and comfort',
  mold: {
    title: 'Mold risk',
    outOf: 'of 100',
    bands: { low: 'Low', medium: 'Medium', high: 'High' },
    trends: { falling: 'Falling', steady: 'Steady', rising: 'Rising' },
    window: { full: 'the last {{count}} hours', partial: 'the {{count}} hours measured' },
    neverDamp: 'Not damp in any of {{window}}.',
    damp: 'Damp for {{count}} of {{window}}.',
    dampInPeriod: 'Damp for {{count}} of {{window}}, mostly {{period}}.',
    periods: {
      night: 'overnight',
      morning: 'in the morning',
      afternoon: 'in the afternoon',
      evening: 'in the evening',
    },
    advice: {
      low: 'Keep airing the room as you do.',
      medium: 'Air the room for ten minutes, twice a day.',
      high: 'Dry the room out today, and check corners and behind furniture for spots.',
    },
    periodAdvice: {
      night: 'Leave the door ajar at night and air the room each morning.',
      morning: 'Run the fan or open a window after morning showers.',
      afternoon: 'Dry laundry elsewhere, and keep windows shut on muggy afternoons.',
      evening: 'Run the fan during evening cooking and baths.',
    },
    chart: { start: '3 days ago', end: 'Now', damp: 'Damp', dry: 'Not damp', missing: 'No data' },
    gathering: {
      badge: 'Gathering data',
      progress: '{{measured}} of {{required}} hours',
      message:
        'A score needs {{required}} hours of readings from the last three days. Leave the device on and it appears here.',
    },
    analysis: {
      open: 'Analysis and advice',
      dampHours: 'Damp hours',
      dampHoursValue: '{{damp}} of {{measured}}',
      when: 'When',
      mostly: 'Mostly {{period}}',
      noPattern: 'At no set time',
      trend: 'Since yesterday',
      method:
        'Mold needs long spells of damp air. The score is the share of the last 72 hours with humidity of {{limit}}% or more, at temperatures where mold grows. It shows risk; it doesn’t detect mold.',
      tipsTitle: 'Keeping mold away',
      tips: {
        ventilate: {
          title: 'Air in short bursts',
          subtitle: 'Ten minutes wide open beats hours ajar.',
        },
        limitMoisture: {
          title: 'Catch moisture early',
          subtitle: 'Use lids and fans, fix leaks, or run a dehumidifier.',
        },
        clearWalls: {
          title: 'Let walls breathe',
          subtitle: 'Keep furniture a hand’s width from outside walls.',
        },
      },
    },
  },
  comfort: {
    title: 'Thermal comfort',
    comfortable: 'Comfortable',
    values: '{{temperature}} and {{humidity}} humidity',
    causes: { tooCold: 'Too cold', tooWarm: 'Too warm', tooDry: 'Too dry', tooHumid: 'Too humid' },
    advice: {
      comfortable: 'Keep the heating and airing as they are.',
      tooCold: 'Turn the heating up or close off drafts.',
      tooWarm: 'Close the blinds, or cool the room with a fan.',
      tooDry: 'Add moisture with a humidifier.',
      tooHumid: 'Air the room or run a dehumidifier.',
    },
    axes: { cold: 'Cold', warm: 'Warm', dry: 'Dry', humid: 'Humid' },
    unknown: { title: 'Not known', detail: 'Needs a current temperature and humidity' },
  },
  reports: { latest: 'Latest: {{week}}', schedule: 'A new one every Monday' },
  monitor: { title: 'This monitor', subtitle: 'Last 24 hours, status and test' },
  showcase: {
    title: 'Know the air you live in',
    message: 'Add an air monitor to see fumes, stuffiness, temperature and humidity, room by room.',
    details: 'See details',
    addDevice: 'I already have one',
    openShop: 'See it in the shop',
    ownerAdds: 'The home’s owner adds new devices.',
    shopFailed: 'Couldn’t open the shop on this phone.',
    offer:
      'Get {{percent}}% off either monitor, then mold risk, thermal comfort and weekly reports from it.',
    subscribe: 'Subscribe',
    subscribed: {
      title: 'You have Larum Plus',
      subtitle: 'Get your {{percent}}% shop discount code',
    },
    products: {
      coIaq: {
        summary: 'Plugs into any outlet. Made for bedrooms and nurseries.',
        placement: {
          title: 'No tools needed',
          subtitle: 'Plug it in. It tells you if it loses power.',
        },
      },
      smokeCoIaq: {
        summary: 'Three sensors in one. Made for hallways and living rooms.',
        placement: {
          title: 'Mounts on the ceiling',
          subtitle: 'Put it where your old smoke alarm was.',
        },
      },
    },
    hazard: 'Sounds at home and alerts your phone.',
    airQuality: { title: 'Fumes and stuffiness', subtitle: 'Tells you when to open a window.' },
    climate: { title: 'Temperature and humidity', subtitle: 'Live values and a 24-hour chart.' },
  },
} as const;
