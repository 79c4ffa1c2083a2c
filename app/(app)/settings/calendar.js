export { CalendarFeedScreen as default } from '@/features/calendarFeed/screens/CalendarFeedScreen';
