export { ChallengeDetailScreen as default } from '@/features/challenges/screens/ChallengeDetailScreen';
