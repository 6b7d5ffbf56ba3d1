import type { Href } from 'expo-router';

import type { PushData } from '@/models';

/** The screen that a tapped push opens. A push without its identifier opens the nearest list. */
export function getPushRoute({ kind, eventId, deviceId, weekStart }: PushData): Href {
  switch (kind) {
    case 'event':
      return eventId ? `/alerts/${eventId}` : '/history';
    case 'device':
      return deviceId ? `/devices/${deviceId}` : '/';
    case 'report':
      return weekStart ? `/reports/${weekStart}` : '/reports';
    case 'testAlert':
      return '/readiness';
    case 'alarm':
    case 'home':
      return '/';
  }
}
