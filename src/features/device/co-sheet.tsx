import { useTranslation } from 'react-i18next';

import { useAirScalesQuery } from '@/application/queries/air-queries';
import { coBandTones } from '@/components/air/band-tones';
import { Badge, List, ListRow, Section, Sheet, Text } from '@/design-system';
import { coBandValues } from '@/models';

/** What carbon monoxide is, and what to do at each level. */
export function CoSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const limits = useAirScalesQuery().data?.coPpm;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('measures.names.coPpm')}
      closeLabel={t('common.close')}
    >
      <Text>{t('device.co.explanation')}</Text>
      {limits && (
        <Section level="group" title={t('measures.sheet.levels')}>
          <List isInset={false}>
            {coBandValues.map((band) => (
              <ListRow
                key={band}
                title={t(`device.co.levels.${band}.range`, limits)}
                subtitle={t(`device.co.levels.${band}.advice`)}
                trailing={<Badge label={t(`measures.coBands.${band}`)} tone={coBandTones[band]} />}
              />
            ))}
          </List>
        </Section>
      )}
    </Sheet>
  );
}
