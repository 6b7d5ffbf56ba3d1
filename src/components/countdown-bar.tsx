import { useCountdown } from '@/application/lifecycle/use-countdown';
import { ProgressBar, Text } from '@/design-system';

interface CountdownBarProps {
  durationMs: number;
  formatLabel: (remainingSeconds: number) => string;
}

/** The progress of a timeout that started when this component mounted. */
export function CountdownBar({ durationMs, formatLabel }: CountdownBarProps) {
  const { remainingSeconds, elapsedFraction } = useCountdown(durationMs);
  const label = formatLabel(remainingSeconds);

  return (
    <>
      <Text variant="caption" isTabular>
        {label}
      </Text>
      <ProgressBar fraction={elapsedFraction} label={label} />
    </>
  );
}
