export { EventsScreen as default } from '@/features/events/screens/EventsScreen';
