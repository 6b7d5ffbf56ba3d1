export { ClipScreen as default } from '@/features/device/camera/clip-screen';
