import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAirConfidence } from '@/application/air/use-air-confidence';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useServices } from '@/application/services';
import { getAlarmHref, problemAppearances } from '@/components/events/problem-appearance';
import { NumberedSteps } from '@/components/numbered-steps';
import { Banner, Button, colors, spacing } from '@/design-system';
import type { Device, Problem } from '@/models';

import { getProblemView } from './problem-view-model';

interface ProblemCardProps {
  device: Device;
  problem: Problem;
  isOwner: boolean;
}

function useProblemAction({ device, problem, isOwner }: ProblemCardProps) {
  const { t } = useTranslation();
  const { appInfo, phone } = useServices();
  const { showError } = useFeedback();
  const { kind, hazard } = problem;
  const { shopUrl } = appInfo;
  const alarmHref = getAlarmHref(problem);

  if (alarmHref) {
    return {
      label: t(hazard ? 'device.alarm.open' : 'device.openWarning'),
      onPress: () => router.push(alarmHref),
    };
  }
  if (kind === 'offline' && isOwner) {
    return {
      label: t('device.reconnect'),
      onPress: () => router.push(`/devices/${device.id}/wifi`),
    };
  }
  if ((kind === 'endOfLife' || kind === 'replaceSoon') && shopUrl) {
    return { label: t('device.shop'), onPress: () => void phone.openUrl(shopUrl).catch(showError) };
  }
  return undefined;
}

/** A problem that is not an alarm, with what to do about it. */
export function ProblemCard(props: ProblemCardProps) {
  const { device, problem } = props;
  const action = useProblemAction(props);
  const view = getProblemView(device, problem, useAirConfidence(device.homeId));
  if (!view) return null;

  const { steps, ...banner } = view;
  return (
    <View>
      <Banner {...banner} icon={problemAppearances[problem.kind].icon} />
      {steps.length > 0 && (
        <View style={styles.advice}>
          <NumberedSteps steps={steps} />
          {action && <Button {...action} variant="secondary" size="compact" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.card },
});
