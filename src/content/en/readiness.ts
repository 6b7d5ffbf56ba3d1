export const readiness = {
  channels: {
    alarms: 'Smoke and carbon monoxide alarms',
    warnings: 'Leaks, freezing and early warnings',
    reports: 'Air quality, device health and reports',
  },
} as const;
