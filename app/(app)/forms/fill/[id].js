export { FormScreen as default } from '@/features/forms/screens/FormScreen';
