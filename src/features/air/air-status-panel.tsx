import { router } from 'expo-router';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useNow } from '@/application/lifecycle/use-now';
import { useLatestReading } from '@/application/queries/device-queries';
import { useDeviceConfidence } from '@/components/air/use-device-confidence';
import { Button, getPanelAccent, Icon, StatusPanel } from '@/design-system';
import type { Device } from '@/models';

import { getAirSummary } from './air-summary-view-model';

export function AirStatusPanel({ device }: { device: Device }) {
  const now = useNow();
  const unit = useTemperatureUnit();
  const reading = useLatestReading(device);
  const confidence = useDeviceConfidence(device);
  const { icon, action, ...summary } = getAirSummary({ ...confidence, reading, unit }, now);

  return (
    <StatusPanel
      {...summary}
      graphic={<Icon icon={icon} size={56} color={getPanelAccent(summary.tone)} />}
      footer={
        action && (
          <Button
            size="compact"
            variant="inverse"
            tone={summary.tone}
            label={action.label}
            onPress={() => router.push(action.href)}
          />
        )
      }
    />
  );
}
