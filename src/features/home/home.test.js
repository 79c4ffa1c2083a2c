import { fireEvent, screen } from '@testing-library/react-native';

import { findNextEntry, formatSummary } from './summary';
import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildHome } from '../../../dev/fixtures/home';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildPost } from '../../../dev/fixtures/news';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { buildTask } from '../../../dev/fixtures/tasks';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';

const NOW = new Date('2040-01-10T12:00:00Z');
const meetingEntry = buildAgendaEntry('meeting', buildMeeting({ responseStatus: 'confirmed' }));
const pendingEntry = buildAgendaEntry('meeting', buildMeeting());
const overdueEntry = buildAgendaEntry('task', buildTask({ dueAt: '2040-01-01T12:00:00Z' }));

it.each([
  ['1 visitor due today.', { badgeCounts: { visits: 1 }, replyEntries: [pendingEntry] }],
  ['1 thing needs a reply.', { badgeCounts: { events: 58 }, replyEntries: [pendingEntry] }],
  ['3 things need a reply.', { replyEntries: [pendingEntry], omittedReplyCount: 2 }],
  ['99+ new posts to read.', { badgeCounts: { news: 100 } }],
  ['1 task is overdue.', { entries: [overdueEntry] }],
  ['You’re all caught up.', { entries: [meetingEntry] }],
])('formats the summary "%s"', (expectedText, overrides) => {
  expect(formatSummary(buildHome(overrides), NOW)).toBe(expectedText);
});

it('skips overdue and ended entries for Next up', () => {
  const endedEntry = { ...meetingEntry, endsAt: '2040-01-10T11:00:00Z' };
  const home = buildHome({ entries: [overdueEntry, endedEntry, meetingEntry] });

  expect(findNextEntry(home, NOW)).toBe(meetingEntry);
});

it.each([
  ['Notifications · 3 unread', { unreadNotificationCount: 3 }],
  ['Meetings · 2', { badgeCounts: { meetings: 2 } }],
])('renders the count in the label "%s"', async (name, overrides) => {
  renderApp({ replies: { 'GET /home': buildHome(overrides) } });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('opens Next up from its embedded detail', async () => {
  renderApp({ replies: { 'GET /home': buildHome({ entries: [meetingEntry] }) } });

  fireEvent.press(await screen.findByText('Next up'));

  expect(await screen.findByText('Spring regatta budget')).toBeOnTheScreen();
});

it('opens a latest post', async () => {
  const post = buildPost();
  renderApp({ replies: { 'GET /home': buildHome({ posts: [post] }), 'GET /posts/{id}': post } });

  fireEvent.press(await screen.findByText(post.title));

  expect(await screen.findByTestId('HtmlView')).toBeOnTheScreen();
});

it('opens the switcher from the name of the organisation', async () => {
  renderApp({ replies: { 'GET /home': buildHome() } });

  fireEvent.press(await screen.findByText('Riverside Rowing Club'));

  expect(await screen.findByText('Member · Current')).toBeOnTheScreen();
});

describe('when GET /home fails', () => {
  const replies = { 'GET /home': buildErrorReply(503, 'service_unavailable') };

  it('keeps the search bar, the bell and the tiles', async () => {
    renderApp({ replies });

    await screen.findByText('Retry');

    expect(screen.getAllByRole('button', { name: /^(Search|Notifications|News)$/ })).toHaveLength(
      3,
    );
  });

  it('loads Next up after Retry', async () => {
    const { backend } = renderApp({ replies });
    const retryButton = await screen.findByText('Retry');
    backend.setReply('GET /home', buildHome({ entries: [meetingEntry] }));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Next up')).toBeOnTheScreen();
  });
});

it('shows the reminder of a meeting on Next up', async () => {
  const membership = buildMembership();
  const plan = buildReminderPlan(membership, {
    targetType: 'meeting',
    targetId: meetingEntry.id,
    reminderOffsetMin: 60,
  });
  renderApp({
    account: buildAccount({ memberships: [membership] }),
    replies: {
      'GET /home': buildHome({ entries: [meetingEntry] }),
      'GET /me/reminders': { results: [plan] },
    },
  });

  expect(await screen.findByText('1 h before')).toBeOnTheScreen();
});
