export { DeviceScreen as default } from '@/features/device/device-screen';
