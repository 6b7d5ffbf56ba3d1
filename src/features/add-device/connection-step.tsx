import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { useAnnouncement } from '@/application/interaction/use-announcement';
import { useServices } from '@/application/services';
import { CountdownBar } from '@/components/countdown-bar';
import { NumberedSteps } from '@/components/numbered-steps';
import {
  Button,
  colors,
  Icon,
  IconButton,
  Section,
  SegmentRing,
  StatusPanel,
  tones,
  type IconComponent,
} from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { ConnectionProgress } from './connection-progress';
import { StepScreen, type Flow } from './step-screen';
import {
  CHECK_IN_TIMEOUT_MS,
  type ConnectionAttempt,
  type ConnectionFailure,
} from './use-device-connection';

interface ConnectionStepProps {
  flow: Flow;
  identity: DeviceIdentity;
  attempt: ConnectionAttempt;
  cancelLabel: string;
  onRetry: () => void;
  onEditWifi: () => void;
  onCancel: () => void;
}

type Recovery = 'retry' | 'editWifi' | 'openSettings';

/** The recovery that most likely helps is first. */
const failureViews: Record<ConnectionFailure, { icon: IconComponent; recoveries: Recovery[] }> = {
  wrongPassword: { icon: KeyRound, recoveries: ['editWifi'] },
  networkNotFound: { icon: WifiOff, recoveries: ['editWifi', 'retry'] },
  deviceNotFound: { icon: SearchX, recoveries: ['retry'] },
  wifiDisabled: { icon: WifiOff, recoveries: ['retry'] },
  locationRequired: { icon: MapPinOff, recoveries: ['openSettings', 'retry'] },
  timeout: { icon: TimerOff, recoveries: ['retry', 'editWifi'] },
  unreachable: { icon: CloudOff, recoveries: ['retry'] },
  refused: { icon: CircleAlert, recoveries: ['retry'] },
};

function FailedConnection(props: ConnectionStepProps & { failure: ConnectionFailure }) {
  const { flow, attempt, failure, cancelLabel, onCancel } = props;
  const { t } = useTranslation();
  const { phone } = useServices();
  const { icon, recoveries } = failureViews[failure];
  const title = t(`addDevice.failures.${failure}.title`);
  const reason = getErrorMessage(attempt.error);
  const handlers: Record<Recovery, () => void> = {
    retry: props.onRetry,
    editWifi: props.onEditWifi,
    openSettings: () => void phone.openSettings(),
  };

  useAnnouncement(title);
  useEffect(() => {
    phone.playHaptic('error');
  }, [phone]);

  return (
    <StepScreen
      flow={flow}
      action={<IconButton icon={X} label={cancelLabel} onPress={onCancel} />}
      footer={recoveries.map((recovery, index) => (
        <Button
          key={recovery}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={t(`addDevice.failureActions.${recovery}`)}
          onPress={handlers[recovery]}
        />
      ))}
    >
      <StatusPanel
        tone="warning"
        eyebrow={t('addDevice.connection.failed')}
        title={title}
        detail={t(`addDevice.failures.${failure}.message`, { ssid: attempt.ssid, reason })}
        graphic={
          <SegmentRing segmentColors={[tones.warning.accent]}>
            <Icon icon={icon} size={34} color={colors.onColor} />
          </SegmentRing>
        }
      />
      <Section title={t('addDevice.connection.advice')}>
        <NumberedSteps steps={t(`addDevice.failures.${failure}.steps`, { returnObjects: true })} />
      </Section>
    </StepScreen>
  );
}

export function ConnectionStep(props: ConnectionStepProps) {
  const { flow, identity, attempt, cancelLabel, onCancel } = props;
  const { t } = useTranslation();
  if (attempt.failure) return <FailedConnection {...props} failure={attempt.failure} />;

  const footer = (
    <>
      {attempt.phase === 'waiting' && (
        <CountdownBar
          durationMs={CHECK_IN_TIMEOUT_MS}
          formatLabel={(seconds) => t('addDevice.connection.countdown', { seconds })}
        />
      )}
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </>
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      <ConnectionProgress identity={identity} phase={attempt.phase} />
    </StepScreen>
  );
}
