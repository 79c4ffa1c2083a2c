export { MeetingDetailScreen as default } from '@/features/meetings/screens/MeetingDetailScreen';
