export { NotificationKindsScreen as default } from '@/features/notifications/screens/NotificationKindsScreen';
