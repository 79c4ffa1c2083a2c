import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildFamilyMember, buildGuardianMembership } from '../../../dev/fixtures/families';
import { buildField, buildForm, buildSubmission } from '../../../dev/fixtures/forms';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { pressButton } from '../../../dev/testing/presses';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildSubmitReply, SUBMIT_OPERATION, typeAnswer } from '../../../dev/testing/renderForm';

const membership = buildGuardianMembership();
const [jonas, maja] = membership.dependants;
const form = buildForm([buildField('Phone')], {
  family: [
    { ...buildFamilyMember(membership), submittedAt: null },
    { ...buildFamilyMember(jonas), submittedAt: '2025-01-10T12:00:00Z' },
    { ...buildFamilyMember(maja), submittedAt: null },
  ],
});

function renderAsGuardian(url = `/forms/${form.id}`, replies = {}) {
  return renderApp({
    url,
    account: buildAccount({ memberships: [membership] }),
    replies: { 'GET /forms/{id}': form, [SUBMIT_OPERATION]: buildSubmitReply, ...replies },
  });
}

it('shows for whom the form has been sent', async () => {
  renderAsGuardian();

  expect(await screen.findByRole('button', { name: /Jonas/ })).toHaveTextContent(/Sent on/);
  expect(screen.getByRole('button', { name: /Maja/ })).toHaveTextContent(/Not sent yet/);
});

it.each([
  [/Maja/, maja.id],
  [/You/, undefined],
])('submits for the member whose row is %s', async (name, expectedId) => {
  const { backend } = renderAsGuardian();
  await pressButton(name);
  await typeAnswer('Phone', '0123');

  await pressButton('Submit');

  const [{ body }] = backend.listRequests(SUBMIT_OPERATION);
  expect(body.membershipId).toBe(expectedId);
});

it('keeps a separate draft for each dependant', async () => {
  renderAsGuardian();
  await pressButton(/Maja/);
  await typeAnswer('Phone', '0123');
  act(() => router.back());

  await pressButton(/Jonas/);

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('');
});

it('announces a refusal while the same form is open for a sibling', async () => {
  const { services } = renderAsGuardian(undefined, {
    [SUBMIT_OPERATION]: buildErrorReply(409, 'form_changed'),
  });
  await pressButton(/Maja/);
  await typeAnswer('Phone', '0123');
  act(() => services.networkMonitor.setConnected(false));
  await pressButton('Submit');
  await pressButton('Done');
  await pressButton(/Jonas/);

  act(() => services.networkMonitor.setConnected(true));

  expect(await screen.findByRole('button', { name: 'View' })).toBeOnTheScreen();
});

it('sends a correction for the dependant of the submission', async () => {
  const submission = buildSubmission({
    dependantId: maja.id,
    decision: 'sent_back',
    questions: form.fields,
    answers: { phone: '0123' },
    correctionForm: form,
  });
  const { backend } = renderAsGuardian(`/forms/submissions/${submission.id}`, {
    'GET /submissions/{id}': { ...submission, decidedAt: '2025-01-11T09:12:00Z' },
  });
  await pressButton('Correct and send again');

  await pressButton('Send again');

  expect(backend.listRequests(SUBMIT_OPERATION)).toMatchObject([
    { body: { membershipId: maja.id } },
  ]);
});
