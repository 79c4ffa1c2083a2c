import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { buildActionItem, buildMeeting } from '../../../dev/fixtures/meetings';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';

const createPendingReply = () => new Promise(() => {});

async function renderMeeting({ overrides, replies, account } = {}) {
  const meeting = buildMeeting({ actionItems: [buildActionItem()], ...overrides });
  const url = `/meetings/${meeting.id}`;
  renderApp({ url, account, replies: { 'GET /meetings/{id}': meeting, ...replies } });
  await screen.findByText('Book the marquee');
}

it('renders Confirmed before the server answers', async () => {
  await renderMeeting({ replies: { 'PUT /meetings/{id}/response': createPendingReply } });

  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

it('reverts a refused reply and gives the reason', async () => {
  const reply = buildErrorReply(409, 'meeting_closed');
  await renderMeeting({ replies: { 'PUT /meetings/{id}/response': reply } });

  fireEvent.press(screen.getByText('Decline'));

  expect(await screen.findByText('Replies to this meeting have closed.')).toBeOnTheScreen();
  expect(await screen.findByText('Decline')).toBeOnTheScreen();
});

it('replaces the reply buttons of a cancelled meeting with a message', async () => {
  await renderMeeting({ overrides: { isCancelled: true, isReplyOpen: false } });

  expect(screen.getByText('This meeting is cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

describe('a guardian who is not invited', () => {
  beforeEach(() => renderMeeting({ overrides: { isInvited: false } }));

  it('reads why there are no reply buttons', () => {
    expect(screen.getByText(/Those who are invited reply for themselves/)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });

  it('can add the meeting to their calendar', () => {
    expect(screen.getByLabelText('Add to calendar')).toBeOnTheScreen();
  });
});

it('closes replies when a cached meeting has started', async () => {
  await renderMeeting({ overrides: { startsAt: '2020-01-01T10:00:00Z' } });

  expect(screen.getByText('Replies have closed')).toBeOnTheScreen();
});

it('replaces Add to my tasks after one tap', async () => {
  await renderMeeting({ replies: { 'POST /action-items/{id}/task': createPendingReply } });

  fireEvent.press(screen.getByText('Add to my tasks'));

  expect(await screen.findByText('In your tasks')).toBeOnTheScreen();
});

it('omits Add to my tasks when the tasks module is disabled', async () => {
  const tenant = buildTenant({ enabledModules: ['meetings'] });

  await renderMeeting({ account: buildAccount({ memberships: [buildMembership({ tenant })] }) });

  expect(screen.queryByText('Add to my tasks')).toBeNull();
});

it('omits Add to my tasks from a cancelled meeting', async () => {
  await renderMeeting({ overrides: { isCancelled: true, isReplyOpen: false } });

  expect(screen.queryByText('Add to my tasks')).toBeNull();
});

it('names the last day of a three-day meeting', async () => {
  const period = { startsAt: '2040-01-11T12:00:00Z', endsAt: '2040-01-13T12:00:00Z' };

  await renderMeeting({ overrides: period });

  expect(screen.getByText(/11 Jan.* – .*13 Jan/)).toBeOnTheScreen();
});

describe('the list', () => {
  const replies = {
    'GET /meetings': ({ query }) =>
      buildPage([buildMeeting({ title: query.period, actionItems: [buildActionItem()] })]),
  };

  it('loads past meetings under Past', async () => {
    renderApp({ url: '/meetings', replies });

    fireEvent.press(await screen.findByText('Past'));

    expect(await screen.findByText('past')).toBeOnTheScreen();
  });

  it('opens the action items of a listed meeting offline', async () => {
    const { services } = renderApp({ url: '/meetings', replies });
    const row = await screen.findByText('upcoming');
    act(() => services.networkMonitor.setConnected(false));

    fireEvent.press(row);

    expect(await screen.findByText('Book the marquee')).toBeOnTheScreen();
  });
});
