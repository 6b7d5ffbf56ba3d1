import { t } from 'i18next';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';

const benefits = [
  { name: 'moldRisk', icon: Sprout, tone: 'good' },
  { name: 'comfort', icon: ThermometerSun, tone: 'warning' },
  { name: 'history', icon: ChartLine, tone: 'info' },
  { name: 'discount', icon: Tag, tone: 'neutral' },
] as const;

/** What the subscription adds. */
export function listPlusBenefits(discountPct: number) {
  return benefits.map((benefit) => ({
    ...benefit,
    title: t(`subscription.benefits.${benefit.name}.title`, { percent: discountPct }),
    subtitle: t(`subscription.benefits.${benefit.name}.subtitle`),
  }));
}
