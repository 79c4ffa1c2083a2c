export { SubmissionScreen as default } from '@/features/forms/screens/SubmissionScreen';
