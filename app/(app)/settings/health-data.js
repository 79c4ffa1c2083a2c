export { HealthDataScreen as default } from '@/features/challenges/screens/HealthDataScreen';
