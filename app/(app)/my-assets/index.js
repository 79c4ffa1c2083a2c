export { AssetsScreen as default } from '@/features/assets/screens/AssetsScreen';
