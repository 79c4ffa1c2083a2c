export { ResourceScreen as default } from '@/features/bookings/screens/ResourceScreen';
