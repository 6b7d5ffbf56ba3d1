import Clock from 'lucide-react-native/icons/clock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/application/services';
import { LinkButton, ListRow, sizes, spacing } from '@/design-system';

import type { HomeFormControl } from './home-form';

/** "New York" for `America/New_York`. */
function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function TimeZoneRow({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  return (
    <ListRow icon={Clock} title={t('homes.details.timeZone')} subtitle={formatTimeZone(timeZone)} />
  );
}

/** The home's time zone, with an offer to take the phone's when the two differ. */
export function TimeZoneField({ control }: { control: HomeFormControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'timeZone' });
  const phoneTimeZone = useServices().phone.getLocale().timeZone;

  return (
    <>
      <TimeZoneRow timeZone={field.value} />
      {field.value !== phoneTimeZone && (
        <View style={styles.offer}>
          <LinkButton
            label={t('homes.details.usePhoneTimeZone', { timeZone: formatTimeZone(phoneTimeZone) })}
            onPress={() => field.onChange(phoneTimeZone)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: -spacing.md, marginLeft: sizes.iconDisc + spacing.lg },
});
