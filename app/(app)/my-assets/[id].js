export { AssetDetailScreen as default } from '@/features/assets/screens/AssetDetailScreen';
