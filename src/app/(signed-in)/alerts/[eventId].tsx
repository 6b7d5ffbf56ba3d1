export { AlertDetailScreen as default } from '@/features/history/alert-detail-screen';
