export { VisitsScreen as default } from '@/features/visits/screens/VisitsScreen';
