import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/content/format-text';
import {
  Card,
  colors,
  Icon,
  SegmentRing,
  sizes,
  spacing,
  StatusLabel,
  Text,
  tones,
} from '@/design-system';
import type { Home } from '@/models';

import { useHomeCardController } from './use-home-card-controller';

const RING_SIZE = 60;
const MAX_HEADING_NAME_LENGTH = 20;

export function HomeCard({ home, onPress }: { home: Home; onPress: () => void }) {
  const { t } = useTranslation();
  const { label, tone, deviceTones } = useHomeCardController(home.id);
  const detail = joinDetails(t(`homes.roles.${home.role}`), home.address);
  const deviceColors = deviceTones.map((deviceTone) => tones[deviceTone].accent);

  return (
    <Card
      label={[home.name, label, detail].join(', ')}
      onPress={onPress}
      style={[styles.card, tone === 'danger' && styles.alarming]}
    >
      <SegmentRing
        size={RING_SIZE}
        segmentColors={deviceColors.length > 0 ? deviceColors : [colors.barBorder]}
      >
        <Icon icon={House} color={tones[tone].accent} />
      </SegmentRing>
      <View style={styles.text}>
        <StatusLabel label={label} color={tones[tone].accent} />
        <Text variant={home.name.length > MAX_HEADING_NAME_LENGTH ? 'action' : 'heading'}>
          {home.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color={colors.textCaption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  alarming: { borderColor: tones.danger.accent, backgroundColor: tones.danger.tint },
  text: { flex: 1, gap: 2 },
});
