import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, TOKENS } from '../../../dev/fixtures/account';
import { generateId } from '../../../dev/fixtures/ids';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function submitCode(replies) {
  renderApp({
    account: null,
    replies: {
      'POST /auth/start': { signInId: generateId(), emailHint: 'alex@example.org' },
      'POST /auth/verify': TOKENS,
      ...replies,
    },
  });
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address or invite code'),
    'alex@example.org',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
}

it.each([
  ['one membership', buildAccount(), 'Home'],
  [
    'two memberships',
    buildAccount({ memberships: [buildMembership(), buildMembership()] }),
    'Where to first?',
  ],
  [
    'no membership',
    buildAccount({ memberships: [] }),
    "Ask your organisation's administrator for access.",
  ],
  ['no display name', buildAccount({ displayName: '' }), 'What’s your name?'],
])('routes an account with %s', async (_, account, expectedText) => {
  await submitCode({ 'GET /me': account });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('renders the error for an incorrect code', async () => {
  await submitCode({ 'POST /auth/verify': buildErrorReply(400, 'code_incorrect') });

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('fills the field from an invitation link', async () => {
  renderApp({ account: null, url: '/sign-in?invite=ABCD-EFGH-JKMN' });

  expect(await screen.findByDisplayValue('ABCD-EFGH-JKMN')).toBeOnTheScreen();
});

it('requests one code when the return key is pressed twice', async () => {
  const replies = { 'POST /auth/start': () => new Promise(() => {}) };
  const { backend } = renderApp({ account: null, url: '/sign-in?invite=ABCD-EFGH-JKMN', replies });
  const field = await screen.findByLabelText('E-mail address or invite code');

  fireEvent(field, 'submitEditing');
  await advanceTime(100);
  fireEvent(field, 'submitEditing');
  await advanceTime(100);

  expect(backend.listRequests('POST /auth/start')).toHaveLength(1);
});

it('explains the sign-out after the server rejects the refresh token', async () => {
  const rejection = buildErrorReply(401, 'not_authenticated');

  renderApp({ replies: { 'GET /home': rejection, 'POST /auth/refresh': rejection } });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('confirms the deletion when the server reports a deleted account', async () => {
  const replies = {
    'GET /home': buildErrorReply(401, 'not_authenticated'),
    'POST /auth/refresh': buildErrorReply(401, 'account_deleted'),
  };

  renderApp({ replies });

  expect(await screen.findByText(/account and its data have been deleted/)).toBeOnTheScreen();
  expect(screen.queryByText(/Sign in again/)).toBeNull();
});
