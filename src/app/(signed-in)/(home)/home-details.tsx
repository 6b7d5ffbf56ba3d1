export { HomeDetailsScreen as default } from '@/features/homes/home-details-screen';
