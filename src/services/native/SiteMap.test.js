import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SiteMap } from './SiteMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap(hasKey) {
  Constants.expoConfig.extra = { hasMapsKey: { [Platform.OS]: hasKey } };
  render(<SiteMap lat={51.46} lng={-0.97} />);
}

it('renders nothing without a maps key', () => {
  renderMap(false);

  expect(screen.toJSON()).toBeNull();
});

it('renders a lite Google map at the coordinates', () => {
  renderMap(true);

  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    provider: 'google',
    liteMode: true,
    initialRegion: { latitude: 51.46, longitude: -0.97 },
  });
});
