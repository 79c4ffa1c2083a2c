import '@expo/metro-runtime';

import { registerApp } from '@/shell/registerApp';

import { mountDevPanel } from './panel/mountDevPanel';
import { createBrowserServices } from './services/createBrowserServices';

const services = createBrowserServices();
const session = registerApp(services);
mountDevPanel({ services, session });

// End-to-end tests drive and inspect the stand-ins through this global.
window.foyerDev = { services, session };
