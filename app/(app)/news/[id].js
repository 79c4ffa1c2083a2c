export { PostScreen as default } from '@/features/news/screens/PostScreen';
