import type { Href } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/design-system';
import type { Problem, ProblemKind } from '@/models';

import { eventAppearances } from './event-appearance';

export const problemAppearances: Record<ProblemKind, { icon: IconComponent }> = {
  ...eventAppearances,
  awaitingClear: { icon: TriangleAlert },
  testFailed: { icon: ShieldAlert },
  testNotConfirmed: { icon: ShieldAlert },
  endOfLife: eventAppearances.replace,
  replaceSoon: eventAppearances.replace,
  noWorkingAlarm: { icon: ShieldOff },
};

/** The Alarm Screen of the problem's Event, if it has one. */
export function getAlarmHref({ kind, eventId, hazard }: Problem): Href | undefined {
  const hasAlarmScreen = hazard !== undefined || kind === 'coElevated' || kind === 'iaqPoor';
  return eventId && hasAlarmScreen ? `/alarm/${eventId}` : undefined;
}
