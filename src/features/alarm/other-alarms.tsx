import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { eventAppearances } from '@/components/events/event-appearance';
import { joinDetails } from '@/content/format-text';
import { colors, Icon, ListRow, radii, spacing } from '@/design-system';

import { getStage, getTitle } from './alarm-view-model';
import type { AlarmController } from './use-alarm-controller';

/** The other open alarms of all the user's homes. Pressing one shows it on this screen. */
export function OtherAlarms({ controller }: { controller: AlarmController }) {
  const { t } = useTranslation();
  const { alarm, otherAlarms, homes, context } = controller;
  const otherHomes = homes.filter(({ id }) => id !== alarm?.homeId);

  return otherAlarms.map((other) => (
    <View key={other.id} style={styles.row}>
      <ListRow
        leading={<Icon icon={eventAppearances[other.type].icon} color={colors.onColor} />}
        title={t('alarm.otherAlarm', { title: getTitle(other, getStage(other, context)) })}
        subtitle={joinDetails(other.room, otherHomes.find(({ id }) => id === other.homeId)?.name)}
        onPress={() => router.setParams({ eventId: other.id })}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.onColorFaint,
    borderRadius: radii.panel,
    backgroundColor: colors.onColorWell,
  },
});
