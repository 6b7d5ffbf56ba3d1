export { AirScreen as default } from '@/features/air/air-screen';
