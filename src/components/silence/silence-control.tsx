import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSilence } from '@/application/alarm/use-silence';
import { useAnnouncement } from '@/application/interaction/use-announcement';
import { usePresenceQuery } from '@/application/queries/home-queries';
import { Button, colors, Note, spacing } from '@/design-system';
import type { DeviceEvent } from '@/models';
import { useIsOffline } from '@/store/connectivity-store';

import { ConfirmDialog } from '../confirm-dialog';
import { HoldButton, type HoldButtonVariant } from './hold-button';
import {
  describeSilenceFailure,
  getSilenceBlocker,
  getSilenceConfirmation,
} from './silence-view-model';

interface SilenceControlProps {
  event: DeviceEvent;
  variant?: HoldButtonVariant;
}

/**
 * Hold to silence, with the reason that it is disabled or failed. A plain press, which is how
 * assistive technology activates it, asks for confirmation instead.
 */
export function SilenceControl({ event, variant = 'secondary' }: SilenceControlProps) {
  const { t } = useTranslation();
  const atHome = usePresenceQuery(event.homeId).data?.atHome;
  const { sendSilence, isSilencing, failure } = useSilence(event);
  const [isConfirming, setIsConfirming] = useState(false);

  const blocker = getSilenceBlocker(event, useIsOffline());
  const isBusy = !blocker && (isSilencing || (event.phase === 'silencing' && !failure));
  const isAvailable = !blocker && !isBusy;
  if (isConfirming && !isAvailable) setIsConfirming(false);

  const failureText = failure && isAvailable ? describeSilenceFailure(event, failure) : undefined;
  useAnnouncement(failureText);
  const noteColor = variant === 'secondary' ? colors.textSecondary : colors.onColor;

  return (
    <View style={[styles.control, (blocker ?? failureText) !== undefined && styles.withNote]}>
      {blocker && <Note icon={Lock} text={blocker} color={noteColor} />}
      {failureText && <Note icon={TriangleAlert} text={failureText} color={noteColor} />}
      {isAvailable ? (
        <HoldButton
          variant={variant}
          icon={VolumeOff}
          label={t('alarm.silence.hold')}
          actionLabel={t('alarm.actions.silence')}
          onHold={atHome ? sendSilence : () => setIsConfirming(true)}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          variant={variant}
          icon={VolumeOff}
          label={t(isBusy ? 'alarm.silence.busy' : 'alarm.actions.silence')}
          disabled={!isBusy}
          isBusy={isBusy}
          onPress={sendSilence}
        />
      )}
      <ConfirmDialog
        {...getSilenceConfirmation(event, atHome)}
        isOpen={isConfirming}
        cancelLabel={t('alarm.silence.cancel')}
        onConfirm={sendSilence}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  // Keeps the note closer to its own button than to the one above.
  withNote: { marginTop: spacing.sm },
});
