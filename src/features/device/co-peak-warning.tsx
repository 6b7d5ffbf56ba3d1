import { useTranslation } from 'react-i18next';

import { useAirSummaryQuery } from '@/application/queries/air-queries';
import { eventAppearances } from '@/components/events/event-appearance';
import { formatMeasure } from '@/content/format-measure';
import { Banner } from '@/design-system';
import type { Device } from '@/models';
import { hasCoProblem } from '@/models/device-problems';

/** After a high or elevated level, a reading of 0 ppm does not mean that the source is gone. */
export function CoPeakWarning({ device }: { device: Device }) {
  const { t } = useTranslation();
  const peak = useAirSummaryQuery(device.id).data?.coPeak;
  if (!peak || peak.band === 'none' || peak.band === 'low' || hasCoProblem(device)) return null;

  return (
    <Banner
      tone="warning"
      icon={eventAppearances.co.icon}
      title={t('device.co.recentPeak.title', {
        level: formatMeasure('coPpm', peak.coPpm, 'celsius'),
      })}
      message={t(`device.co.recentPeak.${peak.band}`)}
    />
  );
}
