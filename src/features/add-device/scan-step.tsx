import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/application/interaction/use-announcement';
import { ScreenIntro } from '@/components/screen-intro';
import { Banner, Button } from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { StepScreen, type Flow } from './step-screen';
import { useScanController } from './use-scan-controller';
import { Viewfinder } from './viewfinder';

interface ScanStepProps {
  flow: Flow;
  hasCameraAccess: boolean;
  onIdentified: (identity: DeviceIdentity) => void;
  onTypeSerial: () => void;
}

export function ScanStep({ flow, hasCameraAccess, onIdentified, onTypeSerial }: ScanStepProps) {
  const { t } = useTranslation();
  const { problem, isChecking, handleScan, checkIdentity } = useScanController(onIdentified);
  const retryIdentity = problem?.retryIdentity;
  useAnnouncement(problem?.title);

  const footer = (
    <Button
      variant="secondary"
      icon={Keyboard}
      label={t('addDevice.scan.typeSerial')}
      onPress={onTypeSerial}
    />
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      <ScreenIntro title={t('addDevice.scan.title')} message={t('addDevice.scan.message')} />
      {problem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={problem.title}
          message={problem.advice}
          action={
            retryIdentity && {
              label: t('common.retry'),
              onPress: () => checkIdentity(retryIdentity),
            }
          }
        />
      )}
      <Viewfinder
        hasCameraAccess={hasCameraAccess}
        isChecking={isChecking}
        onScan={handleScan}
        onError={onTypeSerial}
      />
    </StepScreen>
  );
}
