export { FeedbackScreen as default } from '@/features/feedback/screens/FeedbackScreen';
