import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { ProgressBar, spacing, Text } from '@/design-system';

export type Step = 'identity' | 'wifi' | 'name' | 'connection';

/** The position of a step in the flow that shows it. */
export interface Flow {
  title: string;
  steps: readonly Step[];
  currentStep: Step;
  onBack: () => void;
}

interface StepScreenProps {
  flow: Flow;
  footer: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function StepScreen({ flow, children, ...screenProps }: StepScreenProps) {
  const { t } = useTranslation();
  const { title, steps, currentStep, onBack } = flow;
  const number = steps.indexOf(currentStep) + 1;
  const label = t('addDevice.progress', {
    number,
    total: steps.length,
    name: t(`addDevice.steps.${currentStep}`),
  });

  return (
    <Screen {...screenProps} title={title} exit={number === 1 ? 'close' : 'back'} onExit={onBack}>
      <View style={styles.progress}>
        <Text variant="caption" aria-hidden>
          {label}
        </Text>
        <ProgressBar fraction={number / steps.length} label={label} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: 2 },
});
