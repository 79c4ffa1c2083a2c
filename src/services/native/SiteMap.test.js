import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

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
  render(<SiteMap lat={51.46} lng={-0.97} fallback={<View testID="fallback" />} />);
}

it('renders the fallback without a maps key', () => {
  renderMap(false);

  expect(screen.root).toHaveProp('testID', 'fallback');
});

it('renders a lite Google map at the coordinates', () => {
  renderMap(true);

  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    provider: 'google',
    liteMode: true,
    initialRegion: { latitude: 51.46, longitude: -0.97 },
  });
});
