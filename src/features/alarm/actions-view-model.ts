import type { Alarm } from '@/application/alarm/alarm';
import { getThreat } from '@/models/alarm-type';

import { getStage, type AlarmContext, type AlarmStage } from './alarm-view-model';

type ActionName = 'call' | 'silence' | 'resolve' | 'openDevice' | 'openDetail' | 'signIn';

export interface AlarmAction {
  name: ActionName;
  variant: 'inverse' | 'outline' | 'plain';
  /** A pinned action stays in view; the others scroll with the content. */
  isPinned: boolean;
}

// Screen heights in points, divided by the font scale.
const MIN_HEIGHT_TO_PIN_ALL = 700;
const MIN_HEIGHT_TO_PIN_TWO = 500;

const stageActions: Record<AlarmStage, ActionName[]> = {
  sounding: ['silence', 'resolve'],
  silenced: ['resolve'],
  warning: ['openDevice'],
  resolved: ['openDetail'],
  deviceRemoved: ['openDetail'],
  ended: ['openDetail'],
};

const variantsByIndex = ['inverse', 'outline'] as const;

function listActionsBesideCall(alarm: Alarm | undefined, context: AlarmContext): ActionName[] {
  if (context.outage === 'signedOut') return ['signIn'];
  return alarm && context.outage !== 'notFound' ? stageActions[getStage(alarm, context)] : [];
}

/** The buttons from top to bottom. `call` is always present and pinned. */
export function listAlarmActions(
  alarm: Alarm | undefined,
  context: AlarmContext,
  scaledHeight: number,
): AlarmAction[] {
  const others = listActionsBesideCall(alarm, context);
  const isCallFirst = !alarm || getThreat(alarm.type) === 'life';
  const names: ActionName[] = isCallFirst ? ['call', ...others] : [...others, 'call'];

  return names.map((name, index) => {
    if (name === 'call')
      return { name, variant: isCallFirst ? 'inverse' : 'plain', isPinned: true };
    const minHeight = name === others[0] ? MIN_HEIGHT_TO_PIN_TWO : MIN_HEIGHT_TO_PIN_ALL;
    if (scaledHeight < minHeight) return { name, variant: 'outline', isPinned: false };
    return { name, variant: variantsByIndex[index] ?? 'plain', isPinned: true };
  });
}
