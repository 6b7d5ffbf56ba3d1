import { t } from 'i18next';

import type { Tone } from '@/design-system';
import type { Acknowledgement, ErrorCode } from '@/models';

type OutcomeKind = 'passed' | 'failed' | 'notConfirmed' | 'interrupted' | 'offline' | 'refused';

export interface TestOutcome {
  kind: OutcomeKind;
  tone: Tone;
  title: string;
  /** The next step, unless the test passed. */
  message: string;
}

const kindsByReason: Partial<Record<ErrorCode, OutcomeKind>> = {
  testFailed: 'failed',
  notConfirmed: 'notConfirmed',
  testInterrupted: 'interrupted',
  alarmActive: 'interrupted',
  deviceOffline: 'offline',
};

const tonesByKind: Partial<Record<OutcomeKind, Tone>> = { passed: 'good', failed: 'danger' };

export function getTestOutcome({ ok, reason = 'internal' }: Acknowledgement): TestOutcome {
  const kind = ok ? 'passed' : (kindsByReason[reason] ?? 'refused');
  return {
    kind,
    tone: tonesByKind[kind] ?? 'warning',
    title: t(`device.test.outcomes.${kind}.title`),
    message: t(`device.test.outcomes.${kind}.message`, { reason: t(`errors.${reason}`) }),
  };
}
