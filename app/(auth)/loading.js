export { AccountLoadingScreen as default } from '@/features/auth/screens/AccountLoadingScreen';
