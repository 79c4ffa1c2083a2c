import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSite } from '../../../dev/fixtures/locations';
import { buildPage } from '../../../dev/fixtures/pages';
import { renderApp } from '../../../dev/testing/renderApp';

const site = buildSite();

function renderLocations(openUrl) {
  renderApp({
    url: '/locations',
    replies: { 'GET /sites': buildPage([site]) },
    linkOpener: { openUrl },
  });
  return screen.findByLabelText('Directions to Boathouse gym');
}

it('renders a map at the coordinates of each site', async () => {
  await renderLocations();

  const map = screen.getByTestId('SiteMap', { includeHiddenElements: true });
  expect(map.props).toMatchObject({ lat: site.lat, lng: site.lng });
});

it('opens directions to the coordinates of the site', async () => {
  const openUrl = jest.fn().mockResolvedValue();

  fireEvent.press(await renderLocations(openUrl));

  expect(openUrl.mock.calls).toEqual([[expect.stringContaining('51.466200,-0.978100')]]);
});

it('opens a web map when no maps app handles the URL', async () => {
  const openUrl = jest.fn().mockRejectedValueOnce(new Error('No handler')).mockResolvedValue();

  fireEvent.press(await renderLocations(openUrl));

  const expectedUrl = 'https://www.google.com/maps/dir/?api=1&destination=51.466200,-0.978100';
  await waitFor(() => expect(openUrl).toHaveBeenLastCalledWith(expectedUrl));
});
