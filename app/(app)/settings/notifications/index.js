export { NotificationSettingsScreen as default } from '@/features/notifications/screens/NotificationSettingsScreen';
