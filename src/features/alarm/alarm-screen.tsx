import { Redirect, useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from '@/components/offline-bar';
import {
  colors,
  contentColumnStyle,
  GradientBackground,
  gradients,
  spacing,
} from '@/design-system';

import { listAlarmActions } from './actions-view-model';
import { AlarmActions } from './alarm-actions';
import { AlarmHeader } from './alarm-header';
import { AlarmSummary } from './alarm-summary';
import { ResolveDialog } from './resolve-dialog';
import { useAlarmController } from './use-alarm-controller';
import { useEmergencyCall, type EmergencyCall } from './use-emergency-call';

const MIN_SPACIOUS_HEIGHT = 760;

export function AlarmScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  // Outside the keyed layout, because a call goes on when another alarm takes over.
  const call = useEmergencyCall();

  return <AlarmLayout key={eventId} eventId={eventId} call={call} />;
}

function AlarmLayout({ eventId, call }: { eventId: string; call: EmergencyCall }) {
  const controller = useAlarmController(eventId, call);
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { alarm, event, context, view } = controller;
  if (event && !alarm) return <Redirect href={`/alerts/${eventId}`} />;

  const tone = view?.tone ?? 'neutral';
  const scaledHeight = height / fontScale;
  const isCompact = scaledHeight < MIN_SPACIOUS_HEIGHT;
  const actions = listAlarmActions(alarm, context, scaledHeight);

  function observeTouch() {
    controller.acknowledgeAlarm();
    return false;
  }

  return (
    <View
      testID="alarm-screen"
      onStartShouldSetResponderCapture={observeTouch}
      onAccessibilityEscape={controller.closeAlarm}
      style={[styles.fill, { paddingTop: top, backgroundColor: gradients[tone][1] }]}
    >
      <GradientBackground tone={tone} />
      <OfflineBar />
      <AlarmHeader controller={controller} />
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.content}>
        <AlarmSummary controller={controller} isCompact={isCompact} />
        <View style={styles.fill} />
        <AlarmActions
          controller={controller}
          actions={actions.filter(({ isPinned }) => !isPinned)}
        />
      </ScrollView>
      <View
        style={[
          styles.footer,
          isCompact && styles.ruledFooter,
          { paddingBottom: bottom + spacing.md },
        ]}
      >
        <AlarmActions
          controller={controller}
          actions={actions.filter(({ isPinned }) => isPinned)}
        />
      </View>
      <ResolveDialog controller={controller} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...contentColumnStyle,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    ...contentColumnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  ruledFooter: { borderTopWidth: 1, borderTopColor: colors.onColorFaint },
});
