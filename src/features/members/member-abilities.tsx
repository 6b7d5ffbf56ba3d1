import BellRing from 'lucide-react-native/icons/bell-ring';
import History from 'lucide-react-native/icons/history';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';

import { List, ListRow, Section } from '@/design-system';

const abilities = [
  { name: 'alarms', icon: BellRing },
  { name: 'commands', icon: VolumeOff },
  { name: 'view', icon: History },
] as const;

export function MemberAbilities() {
  const { t } = useTranslation();

  return (
    <Section level="group" title={t('members.abilities.title')}>
      <List>
        {abilities.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`members.abilities.${name}.title`)}
            subtitle={t(`members.abilities.${name}.detail`)}
          />
        ))}
      </List>
    </Section>
  );
}
