export { OfflineFilesScreen as default } from '@/features/files/screens/OfflineFilesScreen';
