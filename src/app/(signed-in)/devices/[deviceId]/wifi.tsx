export { ChangeWifiScreen as default } from '@/features/add-device/change-wifi-screen';
