import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { SilenceControl } from '@/components/silence-control';
import { Button, colors, Note } from '@/design-system';

import type { AlarmAction } from './actions-view-model';
import { ResolveButton } from './resolve-button';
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
  const { alarm, event, view, openScreen, closeAlarm } = controller;
  const appearance = { variant, tone: view?.tone };

  if (name === 'call') return <CallButton action={action} controller={controller} />;
  if (name === 'signIn')
    return <Button {...appearance} label={t('alarm.signIn')} onPress={closeAlarm} />;
  // A push does not say what the server allows. The button is disabled rather than absent, so that
  // Call emergency does not move under a finger when the Event arrives.
  if (!alarm || !event) {
    const label =
      name === 'silence' || name === 'resolve' ? t(`alarm.${name}.action`) : t(`alarm.${name}`);
    const size = variant === 'plain' ? 'compact' : 'regular';
    return <Button disabled variant={variant} size={size} label={label} onPress={closeAlarm} />;
  }

  switch (name) {
    case 'silence':
      return <SilenceControl event={event} variant={variant === 'inverse' ? variant : 'outline'} />;
    case 'resolve':
      return <ResolveButton {...appearance} alarm={alarm} />;
    case 'openDevice':
      return (
        <Button
          {...appearance}
          label={t('alarm.openDevice')}
          onPress={() => openScreen(`/devices/${event.deviceId}`)}
        />
      );
    case 'openDetail':
      return (
        <Button
          {...appearance}
          label={t('alarm.openDetail')}
          onPress={() => openScreen(`/alerts/${event.id}`)}
        />
      );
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
