export { ArticleScreen as default } from '@/features/knowledge/screens/ArticleScreen';
