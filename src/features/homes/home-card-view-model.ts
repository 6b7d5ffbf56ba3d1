import { t } from 'i18next';

import { listProblems, type HomeSnapshot } from '@/application/home/home-snapshot';
import { joinDetails } from '@/content/format-text';
import type { Tone } from '@/design-system';
import { isHazard } from '@/models/hazard';

/** The one-line status of a home. Unconfirmed data keeps a problem's colour, but is never green. */
export function getHomeCardStatus(snapshot: HomeSnapshot): { label: string; tone: Tone } {
  const { status, freshness } = snapshot;
  const [kind, ...otherKinds] = listProblems(snapshot).map((problem) => problem.kind);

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
