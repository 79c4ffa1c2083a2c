import { screen } from '@testing-library/react-native';

import { formatFeedStatus } from './formatting';
import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { renderSettledApp } from '../../../dev/testing/notifications';
import { pressButton } from '../../../dev/testing/presses';

const FEED_URL = 'https://foyer.example/calendars/token.ics';
const DISABLED_FEED = { url: null, lastFetchedAt: null };
const ENABLED_FEED = { url: FEED_URL, lastFetchedAt: null };

const club = buildTenant({ name: 'Club' });
const choir = buildTenant({ name: 'Choir' });
const account = buildAccount({
  memberships: [club, choir].map((tenant) => buildMembership({ tenant })),
});

function renderScreen(feed) {
  return renderSettledApp({
    url: '/settings/calendar',
    account,
    replies: {
      'GET /calendar-feed': feed,
      'PUT /calendar-feed': ENABLED_FEED,
      'DELETE /calendar-feed': null,
    },
  });
}

it.each([
  ['2040-01-10T12:00:30Z', 'Last fetched just now'],
  ['2040-01-10T11:55:00Z', 'Last fetched 5 min ago'],
  ['2040-01-10T09:30:00Z', 'Last fetched 2 h ago'],
  [null, 'Not in a calendar yet'],
])('formats lastFetchedAt=%s', (lastFetchedAt, expectedText) => {
  const now = new Date('2040-01-10T12:00:00Z');

  expect(formatFeedStatus({ url: FEED_URL, lastFetchedAt }, now)).toBe(expectedText);
});

it('turns on the feed of an organisation that is not the active one', async () => {
  const { backend } = await renderScreen(DISABLED_FEED);

  await pressButton('Subscribe · Choir');

  expect(backend.listRequests('PUT /calendar-feed')[0].headers['X-Tenant-Id']).toBe(choir.id);
});

it('opens the new feed in the calendar app', async () => {
  const { services } = await renderScreen(DISABLED_FEED);

  await pressButton('Subscribe · Club');

  expect(services.linkOpener.openedUrls).toEqual(['webcal://foyer.example/calendars/token.ics']);
});

it('explains when no app opens the feed', async () => {
  const { services } = await renderScreen(DISABLED_FEED);
  jest.spyOn(services.linkOpener, 'openUrl').mockRejectedValue(new Error('No handler'));

  await pressButton('Subscribe · Club');

  expect(screen.getByText(/^No app here can subscribe/)).toBeOnTheScreen();
});

it('shares the link', async () => {
  const { services } = await renderScreen(ENABLED_FEED);

  await pressButton('Share link · Club');

  expect(services.linkOpener.sharedUrls).toEqual([FEED_URL]);
});

it('turns off the feed after a confirmation', async () => {
  await renderScreen(ENABLED_FEED);
  await pressButton('Turn off · Club');

  await pressButton('Turn off');

  expect(screen.getByRole('button', { name: 'Subscribe · Club' })).toBeOnTheScreen();
});
