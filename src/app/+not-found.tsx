export { NotFoundScreen as default } from '@/features/failure/not-found-screen';
