import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { COMMAND_TIMEOUT_MS } from '@/application/device/use-device-commands';
import { useKeepAwake } from '@/application/interaction/use-keep-awake';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { CountdownBar } from '@/components/countdown-bar';
import { TestBlockerNote } from '@/components/device/test-blocker-note';
import { Banner, Button, Note } from '@/design-system';
import type { Device } from '@/models';

import { useTestController } from './use-test-controller';

function TestProgress() {
  const { t } = useTranslation();
  useKeepAwake();

  return (
    <CountdownBar
      durationMs={COMMAND_TIMEOUT_MS}
      formatLabel={(seconds) => t('device.test.waiting', { seconds })}
    />
  );
}

export function TestControl({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { blocker, outcome, isTesting, isConfirming, setIsConfirming, startTest } =
    useTestController(device);
  const isFirstTestDue =
    !device.lastTest && device.level === 'good' && !blocker && !isTesting && !outcome;

  return (
    <>
      {isTesting && <TestProgress />}
      {outcome && (
        <Banner
          tone={outcome.tone}
          icon={outcome.kind === 'passed' ? ShieldCheck : ShieldAlert}
          title={outcome.title}
          message={outcome.message}
        />
      )}
      {blocker && !isTesting && <TestBlockerNote blocker={blocker} />}
      {isFirstTestDue && <Note icon={Info} text={t('device.test.firstTest')} />}
      <Button
        variant="secondary"
        icon={BellRing}
        label={t(isTesting ? 'device.test.busy' : 'device.test.action')}
        disabled={blocker !== undefined && !isTesting}
        isBusy={isTesting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('device.test.confirm.title')}
        message={t('device.test.confirm.message')}
        confirmLabel={t('device.test.confirm.action')}
        onConfirm={startTest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
