import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/application/interaction/use-announcement';
import type { Appearance } from '@/components/events/event-appearance';
import { Banner } from '@/design-system';

import type { TestAlertState } from './use-test-alert';

const appearances: Record<TestAlertState, Appearance> = {
  sending: { icon: Send, tone: 'info' },
  sent: { icon: Send, tone: 'info' },
  arrived: { icon: BellRing, tone: 'good' },
  emailed: { icon: Mail, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

export function TestAlertBanner({ state }: { state: TestAlertState }) {
  const { t } = useTranslation();
  const title = t(`readiness.test.${state}.title`);
  useAnnouncement(title);

  return (
    <Banner {...appearances[state]} title={title} message={t(`readiness.test.${state}.message`)} />
  );
}
