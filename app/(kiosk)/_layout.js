export { KioskLayout as default } from '@/shell/KioskLayout';

export const unstable_settings = { anchor: 'kiosk/index' };
