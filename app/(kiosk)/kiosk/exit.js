export { KioskExitScreen as default } from '@/features/auth/screens/KioskExitScreen';
