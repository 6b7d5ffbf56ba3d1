import { t } from 'i18next';

import type { OpenHazard } from '@/application/air/use-air-confidence';
import type { CoDetection } from '@/application/air/use-co-detection';
import { formatDate } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { Device, Hazard, Problem } from '@/models';
import { isHazard } from '@/models/hazard';

interface HomeHazards {
  openHazard?: OpenHazard;
  coDetection?: CoDetection;
}

interface ProblemView {
  tone: Tone;
  title: string;
  message: string;
  /** Empty if following the steps would keep a person inside a home that they must leave. */
  steps: readonly string[];
}

function isLifeHazard(hazard: Hazard | undefined): boolean {
  return hazard === 'smoke' || hazard === 'co';
}

function getContentKey(device: Device, { kind, hazard }: Problem, coDetection?: CoDetection) {
  if (isHazard(kind) || kind === 'noWorkingAlarm') return undefined;
  if (kind === 'awaitingClear') return isLifeHazard(hazard) ? kind : 'waterAwaitingClear';
  const hasHighCo = coDetection?.deviceId === device.id && coDetection.coBand === 'high';
  return kind === 'coElevated' && hasHighCo ? 'coHigh' : kind;
}

/** Describes a problem of `device`. Returns undefined for an alarm, which has its own panel. */
export function getProblemView(
  device: Device,
  problem: Problem,
  { openHazard, coDetection }: HomeHazards,
): ProblemView | undefined {
  const key = getContentKey(device, problem, coDetection);
  if (!key) return undefined;

  const mustEvacuate = isLifeHazard(openHazard?.hazard) || coDetection?.coBand === 'high';
  const hasIndoorSteps = key !== 'coHigh' && key !== 'awaitingClear';
  const replaceBy = device.replaceBy ? formatDate(device.replaceBy) : '';
  return {
    tone: key === 'coHigh' ? 'danger' : 'warning',
    title: t(`device.problems.${key}.title`),
    message: t(`device.problems.${key}.message`, { replaceBy }),
    steps:
      mustEvacuate && hasIndoorSteps
        ? []
        : t(`device.problems.${key}.steps`, { returnObjects: true }),
  };
}
