export { UnitsScreen as default } from '@/features/settings/units-screen';
