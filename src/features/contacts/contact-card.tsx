import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { eventAppearances } from '@/components/events/event-appearance';
import { Avatar, Badge, Card, colors, Icon, sizes, spacing, Text, tones } from '@/design-system';
import { hazardValues, type Contact } from '@/models';

import { formatPhoneNumber } from './phone-number';

interface ContactCardProps {
  contact: Contact;
  canSendTexts: boolean;
  onPress?: () => void;
}

export function ContactCard({ contact, canSendTexts, onPress }: ContactCardProps) {
  const { t } = useTranslation();
  const { name, phone, email } = contact;
  const orderedHazards = hazardValues.filter((hazard) => contact.hazards.includes(hazard));

  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="label">{name}</Text>
        {phone !== undefined && <Text variant="caption">{formatPhoneNumber(phone)}</Text>}
        {email !== undefined && <Text variant="caption">{email}</Text>}
        {email === undefined && !canSendTexts && (
          <Text variant="captionStrong" color={tones.warning.accent}>
            {t('contacts.unreachable')}
          </Text>
        )}
        <View style={styles.hazards}>
          {orderedHazards.map((hazard) => (
            <Badge
              key={hazard}
              label={t(`contacts.hazards.${hazard}`)}
              tone={eventAppearances[hazard].tone}
            />
          ))}
        </View>
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={sizes.iconSmall} color={colors.textCaption} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  hazards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
  chevron: { height: sizes.iconDisc, justifyContent: 'center' },
});
