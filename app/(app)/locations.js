export { LocationsScreen as default } from '@/features/locations/screens/LocationsScreen';
