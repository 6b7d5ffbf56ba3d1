import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useNow } from '@/application/lifecycle/use-now';
import { joinDetails } from '@/content/format-text';
import { colors, radii, spacing, Text, tones } from '@/design-system';

import { CHART_HEIGHT, findNearestIndex, plotInsets, type ChartGeometry } from './chart-geometry';
import { describePeriod, describePoint, summarizeChart, type ChartInput } from './chart-view-model';

// Short, so that scrubbing starts before iOS recognises a swipe back from the screen's content.
const SCRUB_ACTIVATION_DISTANCE = 5;
const SCROLL_ACTIVATION_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 300;
const SCREEN_READER_STEP_COUNT = 24;
const CURSOR_SIZE = 12;

/** A tap, a long press or a horizontal drag. A vertical drag is left to the scroll view. */
function createScrubGesture(onScrub: (event: { x: number }) => void) {
  const pan = Gesture.Pan()
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    // The value axis, at the edge of the screen, is left to the back gesture.
    .hitSlop({ left: -plotInsets.left })
    .runOnJS(true)
    .onUpdate(onScrub);
  const longPress = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(onScrub)
    .onUpdate(onScrub);
  const tap = Gesture.Tap().maxDistance(SCROLL_ACTIVATION_DISTANCE).runOnJS(true).onStart(onScrub);
  return Gesture.Race(pan, longPress, tap);
}

interface ChartScrubberProps {
  input: ChartInput;
  geometry: ChartGeometry;
  /** The plot. */
  children: ReactNode;
}

/** A readout above the plot and a cursor on it, moved by a finger or a screen reader. */
export function ChartScrubber({ input, geometry, children }: ChartScrubberProps) {
  const { t } = useTranslation();
  const now = useNow();
  // A time, because the index of a point changes when a refetch moves the period.
  const [selectedAt, setSelectedAt] = useState<string>();

  const { points, measure } = input;
  const lastIndex = points.length - 1;
  const selectedPoint = points.find(({ at }) => at === selectedAt);
  const { value, rating, time, point } = selectedPoint
    ? describePoint(input, selectedPoint, now)
    : describePeriod(input, now);
  const cursorIndex = point ? points.indexOf(point) : lastIndex;
  const [left, top] = geometry.positions[cursorIndex] ?? [];

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const step = Math.ceil(points.length / SCREEN_READER_STEP_COUNT);
    const index = cursorIndex + (nativeEvent.actionName === 'increment' ? step : -step);
    setSelectedAt(points[Math.min(lastIndex, Math.max(0, index))]?.at);
  }

  const gesture = createScrubGesture(({ x }) =>
    setSelectedAt(points[findNearestIndex(geometry, x)]?.at),
  );

  return (
    <>
      <View accessible>
        <View style={styles.captions}>
          <Text variant="caption">{t(`measures.names.${measure}`)}</Text>
          <Text variant="caption" isTabular>
            {time}
          </Text>
        </View>
        <Text variant="action" isTabular>
          {value}
          {rating && (
            <Text variant="action" color={tones[rating.tone].accent}>{` · ${rating.label}`}</Text>
          )}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summarizeChart(input, now)}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={cursorIndex}
          aria-valuetext={joinDetails(value, rating?.label, time)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepCursor}
          style={styles.plot}
        >
          {children}
          {point && <View style={[styles.cursorLine, { left }]} />}
          {point && <View style={[styles.cursor, { left, top }]} />}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: { height: CHART_HEIGHT },
  cursorLine: {
    position: 'absolute',
    top: plotInsets.top,
    bottom: plotInsets.bottom,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.controlBorder,
  },
  cursor: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    margin: -CURSOR_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.text,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
});
