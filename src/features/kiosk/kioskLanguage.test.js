import { screen, userEvent } from '@testing-library/react-native';

import { CONFIRMATION_DURATION_MS } from './components/Confirmation';
import { IDLE_TIMEOUT_MS } from './useTimer';
import { buildTenant } from '../../../dev/fixtures/account';
import { buildKiosk } from '../../../dev/fixtures/visits';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function selectFrenchOnGermanKiosk() {
  const tenant = buildTenant({ language: 'de' });
  const replies = { 'GET /kiosk/status': { tenant }, 'POST /kiosk/departures': null };
  const services = createTestServices({ account: null, replies });
  services.secureStorage.entries.kiosk = JSON.stringify({ ...buildKiosk(), tenant });
  renderApp({ services });
  await screen.findByText('Willkommen.');
  await userEvent.press(screen.getByRole('radio', { name: 'Français' }));
  await screen.findByText('Bienvenue.');
}

it('resets to the tenant’s language after a visitor has finished', async () => {
  await selectFrenchOnGermanKiosk();
  await pressButton('Je pars');
  await userEvent.paste(screen.getByLabelText('Votre nom'), 'Sam Reed');
  await pressButton('Valider mon départ');
  await screen.findByText('Bonne route.');

  await advanceTime(CONFIRMATION_DURATION_MS);

  expect(screen.getByText('Willkommen.')).toBeOnTheScreen();
});

it('resets to the tenant’s language on an idle start screen', async () => {
  await selectFrenchOnGermanKiosk();
  await advanceTime(IDLE_TIMEOUT_MS);
  expect(screen.getByText('Willkommen.')).toBeOnTheScreen();
});

it('keeps the visitor’s language after Back', async () => {
  await selectFrenchOnGermanKiosk();
  await pressButton('J’arrive');
  await pressButton('Retour');
  expect(screen.getByText('Bienvenue.')).toBeOnTheScreen();
});
