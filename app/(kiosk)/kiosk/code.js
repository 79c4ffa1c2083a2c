export { KioskCodeScreen as default } from '@/features/auth/screens/KioskCodeScreen';
