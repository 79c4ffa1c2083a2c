export { WelcomeScreen as default } from '@/features/profile/screens/WelcomeScreen';
