// A device's QR code is a link to this route.
export { AddDeviceScreen as default } from '@/features/add-device/add-device-screen';
