export { ReminderSettingsScreen as default } from '@/features/reminders/screens/ReminderSettingsScreen';
