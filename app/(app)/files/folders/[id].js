export { FolderScreen as default } from '@/features/files/screens/FolderScreen';
