import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAnnouncement } from '@/application/interaction/use-announcement';
import { useKeepAwake } from '@/application/interaction/use-keep-awake';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { RingHeader } from '@/components/ring-header';
import { colors, List, ListRow, tones, useStackedLayout } from '@/design-system';
import type { DeviceIdentity } from '@/models';
import { getHotspotSsid } from '@/models/hotspot';

import { connectionPhases, type ConnectionPhase } from './use-device-connection';

interface ConnectionProgressProps {
  identity: DeviceIdentity;
  phase: ConnectionPhase;
}

const arcColors = { done: tones.good.accent, current: tones.info.accent, pending: colors.selected };

type PhaseStatus = keyof typeof arcColors;

function getPhaseStatus(phase: ConnectionPhase, currentPhase: ConnectionPhase): PhaseStatus {
  if (phase === currentPhase) return 'current';
  const isDone = connectionPhases.indexOf(phase) < connectionPhases.indexOf(currentPhase);
  return isDone ? 'done' : 'pending';
}

function PhaseRow({ identity, phase, status }: ConnectionProgressProps & { status: PhaseStatus }) {
  const { t } = useTranslation();
  const title = t(`addDevice.connection.phases.${phase}.title`);
  const hotspot = getHotspotSsid(identity);

  switch (status) {
    case 'done':
      return <ListRow icon={Check} tone="good" title={title} subtitle={t('common.done')} />;
    case 'pending':
      return <ListRow disabled icon={CircleDashed} tone="neutral" title={title} />;
    case 'current':
      return (
        <ListRow
          leading={<ActivityIndicator aria-hidden color={tones.info.accent} />}
          title={title}
          subtitle={t(`addDevice.connection.phases.${phase}.detail`, { hotspot })}
        />
      );
  }
}

export function ConnectionProgress({ identity, phase: currentPhase }: ConnectionProgressProps) {
  const { t } = useTranslation();
  const rows = connectionPhases.map((phase) => ({
    phase,
    status: getPhaseStatus(phase, currentPhase),
  }));
  // The instruction of the current phase would otherwise be scrolled out of view.
  const visibleRows = useStackedLayout() ? rows.filter(({ status }) => status !== 'done') : rows;
  useAnnouncement(t(`addDevice.connection.phases.${currentPhase}.title`));
  useKeepAwake();

  return (
    <>
      <RingHeader
        segmentColors={rows.map(({ status }) => arcColors[status])}
        title={t('addDevice.connection.title')}
        message={t('addDevice.connection.message')}
      >
        <DeviceIllustration model={identity.model} size={84} tone="info" />
      </RingHeader>
      <List>
        {visibleRows.map((row) => (
          <PhaseRow key={row.phase} identity={identity} {...row} />
        ))}
      </List>
    </>
  );
}
