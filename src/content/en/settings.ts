export const settings = {
  groups: { alerts: 'Alerts', app: 'App' },
  readiness: {
    title: 'Alert readiness',
    detail: 'Will an alarm reach you?',
    issues: '{{count}} to fix',
  },
  contacts: { title: 'Emergency contacts', none: 'None yet' },
  homeDetails: 'Name, address and location',
  onlyYou: 'Only you',
  others: '{{count}} others',
  plus: {
    title: 'Larum Plus',
    badge: 'Plus',
    offer: 'Mold risk, comfort and weekly reports',
    active: 'Active through {{date}}',
    expired: 'Ended {{date}}',
  },
  notifications: {
    title: 'Notifications',
    detail: 'Air quality, batteries, reports',
    offline: 'These can be changed once you’re back online.',
    blocked: {
      title: 'Notifications are off',
      message: 'None of these will reach this phone.',
      action: 'Turn on',
    },
    required: {
      title: 'Always on, for your safety',
      alarms: { title: 'Alarms', detail: 'Smoke, carbon monoxide, leaks and freezing' },
      coElevated: {
        title: 'Early carbon monoxide warning',
        detail: 'A raised level, before an alarm sounds',
      },
    },
    optional: {
      title: 'Your choice, in all your homes',
      airQuality: { title: 'Air quality', detail: 'When the air in a room turns poor' },
      deviceHealth: {
        title: 'Device health',
        detail: 'Offline, low battery, faults and replacement',
      },
      reports: { title: 'Weekly reports', detail: 'Every Monday, with Larum Plus' },
    },
    escalation: {
      group: 'For everyone at {{name}}',
      title: 'Escalate unanswered alarms',
      detail: 'Someone at home may be asleep or overcome',
      explanation:
        'If no member at home responds within 2 minutes (10 for leaks and freezing), we alert every member again and message the emergency contacts.',
      offExplanation:
        'While a member is known to be home, emergency contacts aren’t messaged, even if nobody responds.',
      ownerOnly: 'Set by the home’s owner',
      on: 'On',
      off: 'Off',
    },
  },
  units: {
    title: 'Units',
    temperature: 'Temperature',
    celsius: 'Celsius',
    fahrenheit: 'Fahrenheit',
    automatic: 'Same as this phone',
    example: 'A mild room is {{temperature}}',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    legal: 'Legal',
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    emergency: {
      title: 'Larum doesn’t call emergency services',
      message:
        'It alerts your household and contacts. In an emergency, get out first, then call for help yourself.',
    },
    data: {
      title: 'What we keep',
      account: {
        title: 'Your account',
        detail: 'Name, e-mail, preferences and subscription, until you delete the account.',
      },
      homes: {
        title: 'Your homes',
        detail:
          'Location, members, contacts, devices, alerts, reports and clips, until the home is deleted.',
      },
      readings: {
        title: 'Readings',
        detail:
          'Every reading for 90 days, and hourly summaries for 2 years. A removed device’s readings go after 30 days.',
      },
      messages: {
        title: 'Messages',
        detail: 'The text and address until it’s sent. Who was told stays with the alert.',
      },
      serials: {
        title: 'An alarm’s age',
        detail:
          'Its replace-by date outlives your account, with no link to you, in case it’s resold.',
      },
      presence: {
        title: 'Home or away',
        detail:
          'Whether you’re home now, and whether you were when you answered an alarm. Never your movements.',
      },
      wifi: {
        title: 'Not your Wi-Fi password',
        detail: 'It goes straight from this phone to the alarm.',
      },
      crashes: {
        title: 'Crash reports',
        detail: 'What went wrong in the app, without passwords or Wi-Fi details.',
      },
    },
  },
  licenses: {
    title: 'Open-source licenses',
    intro: 'Larum is built on the work of these projects.',
    morePackages: '{{name}} and {{count}} more',
  },
} as const;
