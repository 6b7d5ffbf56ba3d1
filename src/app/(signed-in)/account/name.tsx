export { ChangeNameScreen as default } from '@/features/account/change-name-screen';
