import { CodeScreen } from './CodeScreen';

export function KioskCodeScreen() {
  return <CodeScreen signInPathname="/kiosk/exit" />;
}
