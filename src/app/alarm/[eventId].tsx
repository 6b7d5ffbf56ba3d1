export { AlarmScreen as default } from '@/features/alarm/alarm-screen';
