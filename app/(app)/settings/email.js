export { ChangeEmailScreen as default } from '@/features/profile/screens/ChangeEmailScreen';
