import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildField, buildForm, buildSubmission, buildVersion } from '../../../dev/fixtures/forms';
import { buildUploadReply } from '../../../dev/fixtures/uploads';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { pressButton } from '../../../dev/testing/presses';
import { renderApp } from '../../../dev/testing/renderApp';
import { SUBMIT_OPERATION, typeAnswer } from '../../../dev/testing/renderForm';

const form = buildForm([
  buildField('Amount', 'number', { format: 'amount' }),
  buildField('Receipt', 'document'),
]);
const receipt = buildUploadReply({ body: { name: 'fuel.pdf', mimeType: 'application/pdf' } });
const returnedVersion = buildVersion({
  questions: form.fields,
  answers: { amount: '42.50', receipt },
  decision: 'sent_back',
  decisionNote: 'Check the amount.',
  decidedByName: 'Lena Kowalski',
  decidedAt: '2025-01-11T09:12:00Z',
});
const returnedSubmission = buildSubmission({ ...returnedVersion, correctionForm: form });
const { id } = returnedSubmission;
const correctedSubmission = buildSubmission({
  id,
  revision: 2,
  decision: 'pending',
  earlierVersions: [returnedVersion],
});

function renderSubmission(submission, replies) {
  return renderApp({
    url: `/forms/submissions/${id}`,
    replies: {
      'GET /submissions/{id}': submission,
      'GET /forms/{id}': form,
      [SUBMIT_OPERATION]: correctedSubmission,
      ...replies,
    },
  });
}

it('shows the note of a submission that was sent back', async () => {
  renderSubmission(returnedSubmission);

  expect(await screen.findByText('“Check the amount.”')).toBeOnTheScreen();
});

it('resends the corrected answer with the stored attachment', async () => {
  const { backend } = renderSubmission(returnedSubmission);
  await pressButton('Correct and send again');
  await typeAnswer('Amount', '24.5');

  await pressButton('Send again');

  expect(backend.listRequests(SUBMIT_OPERATION)).toMatchObject([
    { body: { id, revision: 2, answers: { amount: '24.50', receipt: receipt.url } } },
  ]);
});

it('corrects a submission whose form has closed', async () => {
  renderSubmission(returnedSubmission, { 'GET /forms/{id}': buildErrorReply(404, 'not_found') });
  await pressButton('Correct and send again');

  await pressButton('Send again');

  expect(await screen.findByText('Awaiting a decision')).toBeOnTheScreen();
});

it('starts a new submission empty while a correction is unsent', async () => {
  renderSubmission(returnedSubmission);
  await pressButton('Correct and send again');
  act(() => router.replace('/'));

  act(() => router.push(`/forms/${form.id}`));

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
});

it('explains that a submission without a form cannot be corrected', async () => {
  renderSubmission({ ...returnedSubmission, correctionForm: null });

  expect(await screen.findByText(/can’t be sent again/)).toBeOnTheScreen();
});

it('opens the answers of an earlier version', async () => {
  renderSubmission(correctedSubmission);

  fireEvent.press(await screen.findByText('Version 1'));

  expect(await screen.findByText('42.50')).toBeOnTheScreen();
});
