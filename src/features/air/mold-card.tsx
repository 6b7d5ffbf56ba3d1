import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeValue } from '@/components/air/large-value';
import { LevelScale } from '@/components/air/level-scale';
import {
  Badge,
  Card,
  colors,
  Icon,
  ProgressBar,
  sizes,
  spacing,
  Text,
  tones,
  type Tone,
} from '@/design-system';
import type { AirAnalysis } from '@/models';

import { getMoldView } from './analysis-view-model';
import { MoldSheet } from './mold-sheet';

const trendIcons = { falling: TrendingDown, steady: MoveRight, rising: TrendingUp };

function MoldHeader({ label, tone }: { label: string; tone: Tone }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text variant="label">{t('air.mold.title')}</Text>
      <Badge label={label} tone={tone} />
    </View>
  );
}

function GatheringCard({ analysis }: { analysis: AirAnalysis }) {
  const { t } = useTranslation();
  const { measuredHourCount: measured, requiredHourCount: required } = analysis;
  const progress = t('air.mold.gathering.progress', { measured, required });

  return (
    <Card style={styles.gatheringCard}>
      <MoldHeader label={t('air.mold.gathering.badge')} tone="info" />
      <Text variant="heading">{progress}</Text>
      <ProgressBar fraction={measured / required} label={progress} />
      <Text variant="caption">{t('air.mold.gathering.message', { required })}</Text>
    </Card>
  );
}

export function MoldCard({ analysis, canSayGood }: { analysis: AirAnalysis; canSayGood: boolean }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { moldRisk: risk, measuredHourCount } = analysis;

  if (!risk) return <GatheringCard analysis={analysis} />;

  const view = getMoldView(risk, measuredHourCount, canSayGood);

  return (
    <>
      <Card label={view.spokenLabel} onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <MoldHeader label={view.bandLabel} tone={view.tone} />
        <View style={styles.row}>
          <LargeValue valueText={String(risk.score)} unitText={t('air.mold.outOf')} />
          {risk.trend && (
            <View style={styles.iconLabel}>
              <Icon
                icon={trendIcons[risk.trend]}
                size={sizes.iconSmall}
                color={colors.textCaption}
              />
              <Text variant="caption">{view.trendLabel}</Text>
            </View>
          )}
        </View>
        <LevelScale scale="moldRisk" value={risk.score} isMuted={view.tone === 'neutral'} />
        <Text variant="caption">{view.description}</Text>
        <View style={[styles.iconLabel, styles.link]}>
          <Text variant="captionStrong" color={tones.info.accent}>
            {t('air.mold.analysis.open')}
          </Text>
          <Icon icon={ChevronRight} size={spacing.lg} color={tones.info.accent} />
        </View>
      </Card>
      <MoldSheet
        risk={risk}
        measuredHourCount={measuredHourCount}
        description={view.description}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  gatheringCard: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: { marginTop: spacing.xs },
});
