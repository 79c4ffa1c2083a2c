export { NewsScreen as default } from '@/features/news/screens/NewsScreen';
