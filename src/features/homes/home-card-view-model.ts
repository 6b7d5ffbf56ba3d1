import { t } from 'i18next';

import type { Freshness } from '@/application/use-freshness';
import { joinDetails } from '@/content/format-text';
import type { Tone } from '@/design-system';
import type { Device, DeviceEvent, HomeStatus, ProblemKind } from '@/models';
import { isHazard } from '@/models/hazard';

export interface HomeCardInput {
  status?: HomeStatus;
  devices: Device[];
  openAlarms: DeviceEvent[];
  freshness: Freshness;
}

/** Hazards first. The sources arrive separately, and a problem in any one of them counts. */
function listProblemKinds({ status, devices, openAlarms }: HomeCardInput): ProblemKind[] {
  const problems = [status, ...devices].flatMap((source) => source?.problems ?? []);
  const kinds = problems.map(({ kind }) => kind);
  const hazards = [...openAlarms.map(({ type }) => type), ...kinds].filter(isHazard);
  return [...new Set([...hazards, ...kinds])];
}

/** The one-line status of a home. Unconfirmed data keeps a problem's colour, but is never green. */
export function getHomeCardStatus(input: HomeCardInput): { label: string; tone: Tone } {
  const { status, freshness } = input;
  const [kind, ...otherKinds] = listProblemKinds(input);

  if (kind) {
    return {
      tone: isHazard(kind) ? 'danger' : 'warning',
      label: joinDetails(
        t(`dashboard.problems.${kind}.title`),
        otherKinds.length > 0 && t('homes.status.more', { count: otherKinds.length }),
        freshness === 'unreachable' && t('homes.status.unconfirmed'),
      ),
    };
  }
  if (freshness !== 'current') return { tone: 'neutral', label: t(`homes.status.${freshness}`) };
  if (status?.level === 'good') return { tone: 'good', label: t('homes.status.allClear') };
  return { tone: 'neutral', label: t('homes.status.noAlarms') };
}
