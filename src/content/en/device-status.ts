import type { ProblemKind } from '@/models';

export const deviceStatus = {
  online: 'Online',
  wasOnline: 'Was online',
  pairing: 'Setting up',
  silenced: 'Silenced',
  testing: 'Testing',
  retired: 'Retired',
  problems: {
    smoke: 'Smoke',
    co: 'CO alarm',
    leak: 'Leak',
    freeze: 'Freezing',
    awaitingClear: 'Not clear',
    coElevated: 'CO rising',
    fault: 'Fault',
    testFailed: 'Test failed',
    testNotConfirmed: 'Retest',
    endOfLife: 'Replace',
    offline: 'Offline',
    powerLost: 'No power',
    lowBattery: 'Battery low',
    iaqPoor: 'Poor air',
    replaceSoon: 'Expiring',
    noWorkingAlarm: 'Not working',
  } satisfies Record<ProblemKind, string>,
} as const;
