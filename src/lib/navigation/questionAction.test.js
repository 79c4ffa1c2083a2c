import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fixtures/pages';
import { renderApp } from '../../../dev/testing/renderApp';

const EMPTY_REPLIES = {
  'GET /assets': buildPage([]),
  'GET /categories': buildPage([]),
  'GET /challenges': buildPage([]),
  'GET /files': buildPage([], { folders: [], path: [] }),
  'GET /forms': buildPage([]),
  'GET /resources': buildPage([], { date: '2040-01-13' }),
  'GET /sites': buildPage([]),
};

it.each([
  ['/bookings', 'Ask a question'],
  ['/challenges', 'Suggest a challenge'],
  ['/files', 'Ask a question'],
  ['/forms', 'Ask a question'],
  ['/knowledge', 'Ask a question'],
  ['/locations', 'Ask a question'],
  ['/my-assets', 'Ask a question'],
])('leads from the empty list at %s to a message to the organisation', async (url, label) => {
  renderApp({ url, replies: EMPTY_REPLIES });

  fireEvent.press(await screen.findByText(label));

  expect(await screen.findByText('Send to my organisation')).toBeOnTheScreen();
});
