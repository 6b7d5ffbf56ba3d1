import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { SilenceControl } from '@/components/silence/silence-control';
import { Button, colors, Note } from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

import type { AlarmAction } from './actions-view-model';
import type { AlarmController } from './use-alarm-controller';

interface ActionButtonProps {
  action: AlarmAction;
  controller: AlarmController;
}

function CallButton({ action: { variant }, controller }: ActionButtonProps) {
  const { t } = useTranslation();
  const { number, hasFailed } = controller.call;

  return (
    <>
      {hasFailed && (
        <Note icon={PhoneOff} text={t('alarm.callFailed', { number })} color={colors.onColor} />
      )}
      <Button
        variant={variant}
        tone={controller.view?.tone}
        size={variant === 'plain' ? 'compact' : 'large'}
        icon={Phone}
        label={t('alarm.call', { number })}
        onPress={controller.startCall}
      />
    </>
  );
}

function ActionButton({ action, controller }: ActionButtonProps) {
  const { t } = useTranslation();
  const { name, variant } = action;
  const { event, view, resolution, openScreen, closeAlarm } = controller;
  const isOffline = useIsOffline();

  if (name === 'call') return <CallButton action={action} controller={controller} />;

  const size = variant === 'plain' ? 'compact' : 'regular';
  const props = { variant, size, tone: view?.tone, label: t(`alarm.actions.${name}`) } as const;

  if (name === 'signIn') return <Button {...props} onPress={closeAlarm} />;
  // A push does not say what the server allows. The button is disabled rather than absent, so that
  // Call emergency does not move under a finger when the Event arrives.
  if (!event) return <Button {...props} disabled onPress={closeAlarm} />;

  switch (name) {
    case 'silence':
      return <SilenceControl event={event} variant={variant === 'inverse' ? variant : 'outline'} />;
    case 'resolve':
      return (
        <Button
          {...props}
          icon={variant === 'plain' ? undefined : Check}
          disabled={isOffline}
          onPress={resolution.openDialog}
        />
      );
    case 'openDevice':
      return <Button {...props} onPress={() => openScreen(`/devices/${event.deviceId}`)} />;
    case 'openDetail':
      return <Button {...props} onPress={() => openScreen(`/alerts/${event.id}`)} />;
  }
}

export function AlarmActions({
  actions,
  controller,
}: {
  actions: AlarmAction[];
  controller: AlarmController;
}) {
  return actions.map((action) => (
    <ActionButton key={action.name} action={action} controller={controller} />
  ));
}
