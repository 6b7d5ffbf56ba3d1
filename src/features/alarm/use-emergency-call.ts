import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/application/services';

import { getEmergencyNumber } from './emergency-number';

export function useEmergencyCall() {
  const { phone } = useServices();
  const number = getEmergencyNumber(phone.getLocale().regionCode);
  // The phone does not report the end of a call, so only the user resets this.
  const [mayBeInCall, setMayBeInCall] = useState(false);
  const { mutate, isError } = useMutation({ mutationFn: () => phone.openUrl(`tel:${number}`) });

  function startCall() {
    setMayBeInCall(true);
    mutate();
  }

  return {
    number,
    mayBeInCall,
    hasFailed: isError,
    startCall,
    endCall: () => setMayBeInCall(false),
  };
}

export type EmergencyCall = ReturnType<typeof useEmergencyCall>;
