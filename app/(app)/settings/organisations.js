export { OrganisationSwitcherScreen as default } from '@/features/profile/screens/OrganisationSwitcherScreen';
