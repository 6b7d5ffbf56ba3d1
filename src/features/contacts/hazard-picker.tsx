import { useTranslation } from 'react-i18next';

import { eventAppearances } from '@/components/events/event-appearance';
import { ChoiceRow, FieldError, IconDisc, List, Section } from '@/design-system';
import { hazardValues, type Hazard } from '@/models';

interface HazardPickerProps {
  hazards: Hazard[];
  error?: string;
  onChange: (hazards: Hazard[]) => void;
}

export function HazardPicker({ hazards, error, onChange }: HazardPickerProps) {
  const { t } = useTranslation();

  function toggleHazard(hazard: Hazard) {
    const otherHazards = hazards.filter((other) => other !== hazard);
    onChange(hazards.includes(hazard) ? otherHazards : [...hazards, hazard]);
  }

  return (
    <Section level="group" title={t('contacts.form.hazards')}>
      {error !== undefined && <FieldError message={error} />}
      <List>
        {hazardValues.map((hazard) => (
          <ChoiceRow
            key={hazard}
            role="checkbox"
            leading={<IconDisc {...eventAppearances[hazard]} />}
            title={t(`common.hazards.${hazard}`)}
            isSelected={hazards.includes(hazard)}
            onPress={() => toggleHazard(hazard)}
          />
        ))}
      </List>
    </Section>
  );
}
