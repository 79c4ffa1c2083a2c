export { ArticlesScreen as default } from '@/features/knowledge/screens/ArticlesScreen';
