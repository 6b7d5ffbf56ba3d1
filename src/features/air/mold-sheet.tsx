import Droplets from 'lucide-react-native/icons/droplets';
import Info from 'lucide-react-native/icons/info';
import Sofa from 'lucide-react-native/icons/sofa';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { useAirScalesQuery } from '@/application/queries/air-queries';
import { List, ListRow, Note, Section, Sheet, Text } from '@/design-system';
import type { MoldRisk } from '@/models';

import { listMoldFacts } from './analysis-view-model';
import { DampHoursChart } from './damp-hours-chart';

interface MoldSheetProps {
  risk: MoldRisk;
  measuredHourCount: number;
  description: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The hours behind a mold risk score, and how to lower it. */
export function MoldSheet({ risk, measuredHourCount, description, ...sheetProps }: MoldSheetProps) {
  const { t } = useTranslation();
  const { data: scales } = useAirScalesQuery();
  const tips = t('air.mold.analysis.tips', { returnObjects: true });

  return (
    <Sheet {...sheetProps} title={t('air.mold.title')} closeLabel={t('common.close')}>
      <Text>{description}</Text>
      <DampHoursChart hours={risk.hours} />
      <List isInset={false}>
        {listMoldFacts(risk, measuredHourCount).map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </List>
      <Section level="group" title={t('air.mold.analysis.tipsTitle')}>
        <List>
          <ListRow icon={Wind} {...tips.ventilate} />
          <ListRow icon={Droplets} {...tips.limitMoisture} />
          <ListRow icon={Sofa} {...tips.clearWalls} />
        </List>
      </Section>
      {scales && (
        <Note icon={Info} text={t('air.mold.analysis.method', { limit: scales.dampHumidityPct })} />
      )}
    </Sheet>
  );
}
