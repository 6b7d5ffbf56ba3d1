import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenAlarms } from '@/application/alarm/use-open-alarms';
import { useHomesQuery } from '@/application/queries/home-queries';
import { eventAppearances } from '@/components/events/event-appearance';
import { Banner } from '@/design-system';
import { isHazard } from '@/models/hazard';

/** A banner for each of the user's other homes that has an open alarm. */
export function OtherHomeAlarms({ currentHomeId }: { currentHomeId: string }) {
  const { t } = useTranslation();
  const { data: homes = [] } = useHomesQuery();
  const openAlarms = useOpenAlarms().filter(({ type }) => isHazard(type));

  return homes.map((home) => {
    const alarm = openAlarms.find(({ homeId }) => homeId === home.id);
    if (home.id === currentHomeId || !alarm) return null;

    const hazard = t(`alarm.titles.${alarm.type}`);
    return (
      <Banner
        key={home.id}
        tone="danger"
        icon={eventAppearances[alarm.type].icon}
        title={t('dashboard.otherHomeAlarm.title', { hazard, home: home.name })}
        message={alarm.room}
        action={{
          label: t('dashboard.otherHomeAlarm.action'),
          onPress: () => router.push(`/alarm/${alarm.id}`),
        }}
      />
    );
  });
}
