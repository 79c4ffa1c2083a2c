export { VisitDetailScreen as default } from '@/features/visits/screens/VisitDetailScreen';
