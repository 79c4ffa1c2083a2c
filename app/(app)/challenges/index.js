export { ChallengesScreen as default } from '@/features/challenges/screens/ChallengesScreen';
