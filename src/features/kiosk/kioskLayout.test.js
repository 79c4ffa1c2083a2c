import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildKiosk } from '../../../dev/fixtures/visits';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/presses';
import { renderApp } from '../../../dev/testing/renderApp';

it.each([
  [390, 844, 15],
  [820, 1180, 19.5],
  [1180, 820, 19.5],
])('at %i by %i renders inputs with a font size of %d', async (width, height, expectedFontSize) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  const kiosk = buildKiosk();
  const replies = { 'GET /kiosk/status': { tenant: kiosk.tenant } };
  const services = createTestServices({ account: null, replies });
  services.secureStorage.entries.kiosk = JSON.stringify(kiosk);
  renderApp({ services });

  await pressButton('I’m arriving');

  expect(screen.getByLabelText('Your name')).toHaveStyle({ fontSize: expectedFontSize });
});
