import { useLocalSearchParams } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useCurrentHome } from '@/application/home/current-home';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useNow } from '@/application/lifecycle/use-now';
import { useReportQuery } from '@/application/queries/air-queries';
import { useServices } from '@/application/services';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Banner, IconButton, Section, Skeleton, StatusPanel } from '@/design-system';
import type { WeeklyReport } from '@/models';

import { ComfortBars } from './comfort-bars';
import { MetricTable } from './metric-table';
import {
  formatReportText,
  getReportSummary,
  listMetricRows,
  listObservations,
} from './report-view-model';
import { SubscriptionGate } from './subscription-gate';

const skeleton = (
  <>
    <Skeleton height={128} />
    <Skeleton height={300} />
    <Skeleton height={140} />
  </>
);

function ReportContent({ report }: { report: WeeklyReport }) {
  const { t } = useTranslation();
  const unit = useTemperatureUnit();
  const now = useNow();
  const observations = listObservations(report);

  return (
    <>
      <StatusPanel {...getReportSummary(report, now)} />
      <MetricTable rows={listMetricRows(report, unit)} />
      {report.metrics.thermalComfort && (
        <Section title={t('reports.comfort.title')}>
          <ComfortBars days={report.days} />
        </Section>
      )}
      {observations.length > 0 && (
        <Section title={t('reports.observationsTitle')}>
          {observations.map((observation) => (
            <Banner key={observation.title} tone="info" icon={Lightbulb} {...observation} />
          ))}
        </Section>
      )}
    </>
  );
}

function UnlockedReport() {
  const { t } = useTranslation();
  const { weekStart } = useLocalSearchParams<{ weekStart: string }>();
  const home = useCurrentHome();
  const query = useReportQuery(home.id, weekStart);
  const unit = useTemperatureUnit();
  const { sharing } = useServices();
  const { showError } = useFeedback();

  function shareReport(report: WeeklyReport) {
    sharing.shareText(formatReportText(report, home.name, unit, new Date())).catch(showError);
  }

  const shareButton = query.data && (
    <IconButton icon={Share} label={t('reports.share')} onPress={() => shareReport(query.data)} />
  );

  return (
    <Screen title={t('reports.title')} action={shareButton}>
      <QueryContent query={query} skeleton={skeleton}>
        {(report) => <ReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();

  return (
    <SubscriptionGate title={t('reports.title')} skeleton={skeleton}>
      <UnlockedReport />
    </SubscriptionGate>
  );
}
