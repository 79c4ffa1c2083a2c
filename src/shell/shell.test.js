import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { CrashScreen } from './CrashScreen';
import { createApp } from './createApp';
import { buildAccount, buildMembership, buildTenant } from '../../dev/fixtures/account';
import { buildEventPage } from '../../dev/fixtures/events';
import { generateId } from '../../dev/fixtures/ids';
import { createTestServices } from '../../dev/testing/createTestServices';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';

const accountWithoutModules = buildAccount({
  memberships: [buildMembership({ tenant: buildTenant({ enabledModules: [] }) })],
});

it('hides the tab of a disabled module', async () => {
  renderApp({ account: accountWithoutModules });

  await screen.findByRole('tab', { name: 'Home' });

  expect(screen.queryByRole('tab', { name: 'Events' })).toBeNull();
});

it('gates a deep link into a disabled module', async () => {
  renderApp({ account: accountWithoutModules, url: `/events/${generateId()}` });

  expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
});

it('renders the cached list under the offline banner after a restart', async () => {
  const { services, unmount } = renderApp({
    url: '/events',
    replies: { 'GET /events': buildEventPage() },
  });
  await screen.findByText('Sunrise sculling');
  await advanceTime(2000);
  unmount();
  services.networkMonitor.setConnected(false);

  renderApp({ url: '/events', services });

  expect(await screen.findByText('Sunrise sculling')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('reports the error that reaches the error boundary', () => {
  const error = new Error('render failed');
  const services = createTestServices({ crashReporter: { recordError: jest.fn() } });

  render(
    <AppProviders app={createApp(services)}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <CrashScreen error={error} />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
});
