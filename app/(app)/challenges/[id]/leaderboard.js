export { LeaderboardScreen as default } from '@/features/challenges/screens/LeaderboardScreen';
