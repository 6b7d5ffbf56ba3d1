import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useCountdown } from '@/application/use-countdown';
import { useKeepAwake } from '@/application/use-keep-awake';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { RingHeader } from '@/components/ring-header';
import { colors, List, ListRow, ProgressBar, tones } from '@/design-system';
import type { DeviceIdentity } from '@/models';
import { getHotspotSsid } from '@/models/hotspot';

import {
  CHECK_IN_TIMEOUT_MS,
  connectionPhases,
  type ConnectionPhase,
} from './use-device-connection';

interface ConnectionProgressProps {
  identity: DeviceIdentity;
  phase: ConnectionPhase;
}

function CurrentPhaseRow({ identity, phase }: ConnectionProgressProps) {
  const { t } = useTranslation();
  const { remainingSeconds, elapsedFraction } = useCountdown(CHECK_IN_TIMEOUT_MS);
  const title = t(`addDevice.connection.phases.${phase}.title`);

  return (
    <View>
      <ListRow
        leading={<ActivityIndicator aria-hidden color={tones.info.accent} />}
        title={title}
        subtitle={t(`addDevice.connection.phases.${phase}.detail`, {
          hotspot: getHotspotSsid(identity),
          seconds: remainingSeconds,
        })}
      />
      {phase === 'waiting' && <ProgressBar fraction={elapsedFraction} label={title} />}
    </View>
  );
}

function getArcColor(index: number, currentIndex: number): string {
  if (index === currentIndex) return tones.info.accent;
  return index < currentIndex ? tones.good.accent : colors.selected;
}

export function ConnectionProgress({ identity, phase: currentPhase }: ConnectionProgressProps) {
  const { t } = useTranslation();
  const currentIndex = connectionPhases.indexOf(currentPhase);
  useKeepAwake();

  return (
    <>
      <RingHeader
        segmentColors={connectionPhases.map((_, index) => getArcColor(index, currentIndex))}
        title={t('addDevice.connection.title')}
        message={t('addDevice.connection.message')}
      >
        <DeviceIllustration model={identity.model} size={84} tone="info" />
      </RingHeader>
      <List>
        {connectionPhases.map((phase, index) => {
          if (index === currentIndex) {
            return <CurrentPhaseRow key={phase} identity={identity} phase={phase} />;
          }
          const isDone = index < currentIndex;
          return (
            <ListRow
              key={phase}
              icon={isDone ? Check : CircleDashed}
              tone={isDone ? 'good' : 'neutral'}
              title={t(`addDevice.connection.phases.${phase}.title`)}
              subtitle={isDone ? t('common.done') : undefined}
              disabled={!isDone}
            />
          );
        })}
      </List>
    </>
  );
}
