export { SentFeedbackScreen as default } from '@/features/feedback/screens/SentFeedbackScreen';
