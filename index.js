import { createNativeServices } from '@/services/native/createNativeServices';
import { registerApp } from '@/shell/registerApp';

registerApp(createNativeServices());
