export { DeleteDataScreen as default } from '@/features/privacy/screens/DeleteDataScreen';
