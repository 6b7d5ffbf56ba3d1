export { RenameScreen as default } from '@/features/device/rename-screen';
