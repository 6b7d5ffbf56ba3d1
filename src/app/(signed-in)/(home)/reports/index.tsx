export { ReportListScreen as default } from '@/features/reports/report-list-screen';
