import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import {
  Button,
  colors,
  getPanelAccent,
  Icon,
  List,
  Note,
  SegmentRing,
  StatusPanel,
  useStackedLayout,
} from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

import { CheckRow } from './check-row';
import { getCheckTone, summarizeChecks } from './readiness-view-model';
import { TestAlertBanner } from './test-alert-banner';
import { useReadinessController } from './use-readiness-controller';
import { useTestAlert } from './use-test-alert';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const { checks, isChecking, nextStep, applyFix, refreshChecks } = useReadinessController();
  const testAlert = useTestAlert();
  const isOffline = useIsOffline();
  // Both groups of actions together would cover most of a small screen.
  const isTestPinned = !useStackedLayout() || !nextStep;
  const fix = nextStep?.fix;

  const testResult = testAlert.state && <TestAlertBanner state={testAlert.state} />;
  const testControls = (
    <>
      {isOffline && <Note icon={WifiOff} text={t('readiness.test.offline')} />}
      <Button
        variant="secondary"
        label={t('readiness.test.action')}
        disabled={isOffline}
        isBusy={testAlert.isSending}
        onPress={testAlert.sendTestAlert}
      />
    </>
  );

  const footer = (
    <>
      {isTestPinned && testResult}
      {nextStep && <Note icon={Info} text={nextStep.instruction} />}
      {fix && <Button label={t(`readiness.fixes.${fix}`)} onPress={() => applyFix(fix)} />}
      {isTestPinned && testControls}
    </>
  );

  return (
    <Screen title={t('readiness.title')} footer={footer} onRefresh={refreshChecks}>
      <StatusPanel
        {...summarizeChecks(checks, isChecking)}
        graphic={
          <SegmentRing segmentColors={checks.map(getCheckTone).map(getPanelAccent).reverse()}>
            <Icon icon={Bell} size={30} color={colors.text} />
          </SegmentRing>
        }
      />
      <List>
        {checks.map((check) => (
          <CheckRow key={check.id} check={check} isChecking={isChecking} />
        ))}
      </List>
      {!isTestPinned && testResult}
      {!isTestPinned && testControls}
    </Screen>
  );
}
