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

import { getErrorMessage } from '@/application/error-message';
import { useServices } from '@/application/services';
import { useAnnouncement } from '@/application/use-announcement';
import { NumberedSteps } from '@/components/numbered-steps';
import { RingHeader } from '@/components/ring-header';
import { Button, Card, Icon, IconButton, tones, type IconComponent } from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { ConnectionProgress } from './connection-progress';
import { StepScreen, type Flow } from './step-screen';
import type { ConnectionAttempt, ConnectionFailure } from './use-device-connection';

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
      <RingHeader
        segmentColors={[tones.warning.tint]}
        title={title}
        message={t(`addDevice.failures.${failure}.message`, { ssid: attempt.ssid, reason })}
      >
        <Icon icon={icon} size={52} color={tones.warning.accent} />
      </RingHeader>
      <Card>
        <NumberedSteps steps={t(`addDevice.failures.${failure}.steps`, { returnObjects: true })} />
      </Card>
    </StepScreen>
  );
}

export function ConnectionStep(props: ConnectionStepProps) {
  const { flow, identity, attempt, cancelLabel, onCancel } = props;
  if (attempt.failure) return <FailedConnection {...props} failure={attempt.failure} />;

  return (
    <StepScreen
      flow={flow}
      footer={<Button variant="secondary" label={cancelLabel} onPress={onCancel} />}
    >
      <ConnectionProgress identity={identity} phase={attempt.phase} />
    </StepScreen>
  );
}
