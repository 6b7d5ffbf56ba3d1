import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { useServices } from '@/application/services';
import { hasErrorCode } from '@/application/services/api-transport';
import type { DeviceIdentity } from '@/models';

import { parsePairingCode } from './pairing-code';
import { useSerialCheck } from './use-serial-check';

const permanentRefusals = ['invalidSerial', 'deviceAlreadyRegistered', 'deviceRetired'] as const;

interface ScanProblem {
  title: string;
  advice: string;
  /** The identity to check again, if the failure can be temporary. */
  retryIdentity?: DeviceIdentity;
}

export function useScanController(onIdentified: (identity: DeviceIdentity) => void) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const serialCheck = useSerialCheck();
  const [problem, setProblem] = useState<ScanProblem>();
  // The scanner reports a code on every frame, and the serial check is rate-limited.
  const lastTextRef = useRef<string>(undefined);

  function reportProblem(newProblem: ScanProblem) {
    phone.playHaptic('error');
    setProblem(newProblem);
  }

  function describeError(error: Error, identity: DeviceIdentity): ScanProblem {
    const refusal = permanentRefusals.find((code) => hasErrorCode(error, code));
    if (refusal) return t(`addDevice.refusals.${refusal}`, { returnObjects: true });
    return {
      title: t('addDevice.scan.checkFailed'),
      advice: getErrorMessage(error),
      retryIdentity: identity,
    };
  }

  function checkIdentity(identity: DeviceIdentity) {
    setProblem(undefined);
    serialCheck.mutate(identity, {
      onSuccess: (checkedIdentity) => {
        phone.playHaptic('success');
        onIdentified(checkedIdentity);
      },
      onError: (error) => reportProblem(describeError(error, identity)),
    });
  }

  function handleScan(text: string) {
    if (text === lastTextRef.current || serialCheck.isPending) return;
    lastTextRef.current = text;
    const identity = parsePairingCode(text);
    if (identity) checkIdentity(identity);
    else reportProblem(t('addDevice.scan.foreignCode', { returnObjects: true }));
  }

  return { problem, isChecking: serialCheck.isPending, handleScan, checkIdentity };
}
