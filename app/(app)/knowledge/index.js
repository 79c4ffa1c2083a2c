export { CategoriesScreen as default } from '@/features/knowledge/screens/CategoriesScreen';
