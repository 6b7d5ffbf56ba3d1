import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { eventAppearances } from '@/components/events/event-appearance';
import { colors, Note, type IconComponent } from '@/design-system';

import { AlarmHeadline } from './alarm-headline';
import { GuidancePanel } from './guidance-panel';
import { listAlarmNotes, type AlarmNote } from './notes-view-model';
import { OtherAlarms } from './other-alarms';
import type { AlarmController } from './use-alarm-controller';

const noteIcons: Record<AlarmNote['kind'], IconComponent> = {
  caution: TriangleAlert,
  connection: WifiOff,
  home: House,
  members: Users,
  contacts: MessageSquare,
};

interface AlarmSummaryProps {
  controller: AlarmController;
  isCompact: boolean;
}

/** What is wrong, where, what to do and who else knows. */
export function AlarmSummary({ controller, isCompact }: AlarmSummaryProps) {
  const { t } = useTranslation();
  const { alarm, view, context, isMuted } = controller;

  if (!alarm || !view) {
    const loadState = context.outage ? 'failed' : 'loading';
    const advice = t(`alarm.unknown.${context.outage === 'notFound' ? 'notFound' : loadState}`, {
      returnObjects: true,
    });
    return (
      <>
        <AlarmHeadline icon={BellRing} title={t('alarm.unknown.title')} isCompact={isCompact} />
        <GuidancePanel guidance={{ kind: 'advice', ...advice }} />
      </>
    );
  }

  const isSounding = view.stage === 'sounding';
  return (
    <>
      <AlarmHeadline
        icon={view.stage === 'silenced' ? VolumeOff : eventAppearances[alarm.type].icon}
        title={view.title}
        location={view.location}
        source={view.source}
        isPulsing={isSounding}
        isCompact={isCompact}
      />
      <GuidancePanel guidance={view.guidance} />
      <OtherAlarms controller={controller} />
      {isSounding && isMuted && (
        <Note icon={VibrateOff} text={t('alarm.phoneMuted')} color={colors.onColor} />
      )}
      {listAlarmNotes(alarm, context).map(({ kind, text }) => (
        <Note key={text} icon={noteIcons[kind]} text={text} color={colors.onColor} />
      ))}
    </>
  );
}
