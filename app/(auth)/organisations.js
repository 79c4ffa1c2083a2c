export { OrganisationPickerScreen as default } from '@/features/profile/screens/OrganisationPickerScreen';
