import { Platform } from 'react-native';

import { openDirections } from './directions';

it('opens the maps app of the platform', async () => {
  const openUrl = jest.fn().mockResolvedValue();

  await openDirections({ openUrl }, { lat: 51.4662, lng: -0.9781 });

  const prefix = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' });
  expect(openUrl.mock.calls).toEqual([[`${prefix}51.466200,-0.978100`]]);
});

it('encodes an address that has no coordinates', async () => {
  const openUrl = jest.fn().mockResolvedValue();

  await openDirections({ openUrl }, { address: 'Rose & Crown #2' });

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=Rose%20%26%20Crown%20%232$/));
});
