export { HealthRationaleScreen as default } from '@/features/challenges/screens/HealthRationaleScreen';
