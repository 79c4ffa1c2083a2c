import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { generateId } from '../../../dev/fixtures/ids';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { typeAnswer } from '../../../dev/testing/renderForm';

const club = buildMembership();
const choir = buildMembership({ tenant: buildTenant({ name: 'Choir' }) });

describe('changing the e-mail address', () => {
  const email = 'alex@example.net';
  const account = buildAccount();
  const changedAccount = { ...account, user: { ...account.user, email } };

  async function submitChange(replies) {
    const startReply = { changeId: generateId(), email };
    renderApp({
      url: '/settings/email',
      account,
      replies: { 'POST /me/email/start': startReply, ...replies },
    });
    await typeAnswer('New e-mail address', email);
    await pressButton('Send code');
    await typeAnswer('Six-digit code', '123456');
  }

  it('confirms the new address', async () => {
    await submitChange({ 'POST /me/email/confirm': changedAccount });

    expect(await screen.findByText(/sign in with alex@example.net/)).toBeOnTheScreen();
  });

  it('returns to the form when the address has its own account', async () => {
    await submitChange({ 'POST /me/email/confirm': buildErrorReply(409, 'email_in_use') });

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
    expect(screen.getByText(/has its own account/)).toBeOnTheScreen();
  });

  it('confirms a change whose response was lost', async () => {
    let storedAccount = account;

    await submitChange({
      'GET /me': () => storedAccount,
      'POST /me/email/confirm': () => {
        storedAccount = changedAccount;
        return buildErrorReply(503, 'service_unavailable');
      },
    });

    expect(await screen.findByText('Address changed')).toBeOnTheScreen();
  });
});

it('removes a declined invitation', async () => {
  renderApp({
    url: '/settings/organisations',
    account: buildAccount({ memberships: [club, { ...choir, status: 'invited' }] }),
    replies: { 'POST /me/memberships/{id}/decline': buildAccount({ memberships: [club] }) },
  });
  await pressButton('Decline invitation from Choir');

  fireEvent.press(await screen.findByText('Decline invitation'));
  await advanceTime(1000);

  expect(screen.queryByText('Choir')).toBeNull();
});

it.each([
  ['another address', { isOwn: false, emailHint: 'h•••@example.org' }, /sent to h•••@example.org/],
  ['an expired code', buildErrorReply(400, 'invite_code_invalid'), /link no longer works/],
])('explains an invite link with %s', async (_, reply, expectedText) => {
  const replies = { 'POST /me/invite-code-lookup': reply };

  renderApp({ url: '/settings/organisations?invite=ABCD-EFGH-JKMN', replies });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['the active', choir, 'Riverside Rowing Club'],
  ['another', club, 'Choir'],
])('names %s organisation when its membership ends', async (_, keptMembership, name) => {
  renderApp({
    account: buildAccount({ memberships: [club, choir] }),
    replies: { 'GET /me': buildAccount({ memberships: [keptMembership] }) },
  });

  expect(await screen.findByText(`You’re no longer a member of ${name}.`)).toBeOnTheScreen();
});

it('renders a pending deletion in Profile', async () => {
  const account = { ...buildAccount(), deletionDueAt: '2030-03-08T12:00:00Z' };

  renderApp({ url: '/profile', account });

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});
