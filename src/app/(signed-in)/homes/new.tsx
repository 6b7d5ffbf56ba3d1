export { CreateHomeScreen as default } from '@/features/homes/create-home-screen';
