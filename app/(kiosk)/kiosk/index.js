export { KioskScreen as default } from '@/features/kiosk/screens/KioskScreen';
