export { FeedbackDetailScreen as default } from '@/features/feedback/screens/FeedbackDetailScreen';
