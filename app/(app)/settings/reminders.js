export { ReminderSettingsScreen as default } from '@/features/events/screens/ReminderSettingsScreen';
