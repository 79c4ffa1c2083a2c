import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RETRY_DELAYS_MS } from './startOutbox';
import { buildAccount, buildMembership } from '../../../../dev/fixtures/account';
import { buildField, buildSubmission } from '../../../../dev/fixtures/forms';
import { buildPage } from '../../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../../dev/testing/fakeBackend';
import { pressButton } from '../../../../dev/testing/presses';
import { advanceTime } from '../../../../dev/testing/renderApp';
import {
  buildSubmitReply,
  renderForm,
  setConnected,
  SUBMIT_OPERATION,
  typeAnswer,
} from '../../../../dev/testing/renderForm';

const TOTAL_RETRY_DELAY_MS = RETRY_DELAYS_MS[0] + RETRY_DELAYS_MS[1];
const SERVER_ERROR = buildErrorReply(500, 'server_error');

function failNetwork() {
  throw new Error('Network request failed');
}

async function fillTextForm(options) {
  const app = await renderForm([buildField('Boat')], options);
  await typeAnswer('Boat', 'Heron');
  return app;
}

async function submitOffline(options) {
  const app = await fillTextForm(options);
  await setConnected(app, false);
  await pressButton('Submit');
  return app;
}

async function submitWithReply(reply) {
  const app = await fillTextForm({ replies: { [SUBMIT_OPERATION]: reply } });
  await pressButton('Submit');
  await advanceTime(TOTAL_RETRY_DELAY_MS);
  return app;
}

describe('offline', () => {
  it('sends a waiting draft on reconnect', async () => {
    const app = await submitOffline();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

    await setConnected(app, true);

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });

  it('refreshes My submissions after a send', async () => {
    const app = await submitWithReply(SERVER_ERROR);
    act(() => router.replace('/forms'));
    fireEvent.press(await screen.findByText('My submissions'));
    await advanceTime(100);
    app.backend.setReply(SUBMIT_OPERATION, buildSubmitReply);
    app.backend.setReply('GET /submissions', buildPage([buildSubmission()]));

    await pressButton('Retry: Damage report');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it('sends to the original organisation after a switch', async () => {
    const [original, other] = [buildMembership(), buildMembership()];
    const app = await submitOffline({ account: buildAccount({ memberships: [original, other] }) });
    await act(() => app.session.selectTenant(other.tenantId));

    await setConnected(app, true);

    expect(app.backend.listRequests(SUBMIT_OPERATION)).toMatchObject([
      { headers: { 'X-Tenant-Id': original.tenantId } },
    ]);
  });

  it('holds back a waiting draft that is reopened for editing', async () => {
    const app = await submitOffline();
    await pressButton('Edit answers');

    await setConnected(app, true);

    expect(await screen.findByLabelText('Boat')).toHaveDisplayValue('Heron');
    expect(app.listSubmitBodies()).toEqual([]);
  });

  it('uses no attempt while the server is unreachable', async () => {
    const app = await fillTextForm();
    for (const name of [SUBMIT_OPERATION, 'GET /health']) app.backend.setReply(name, failNetwork);
    await pressButton('Submit');
    await advanceTime(TOTAL_RETRY_DELAY_MS);
    const outageRequestCount = app.listSubmitBodies().length;

    app.backend.setReply('GET /health', null);
    await advanceTime(2 * TOTAL_RETRY_DELAY_MS);

    expect(app.listSubmitBodies()).toHaveLength(outageRequestCount + 3);
  });
});

describe('attempts', () => {
  it('sends one submission when Submit is pressed twice before a render', async () => {
    const app = await fillTextForm();
    const button = screen.getByRole('button', { name: 'Submit' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);

    expect(app.listSubmitBodies()).toHaveLength(1);
  });

  it('repeats one id when two responses are lost', async () => {
    const reply = jest.fn(buildSubmitReply);
    reply.mockImplementationOnce(failNetwork).mockImplementationOnce(failNetwork);

    const ids = (await submitWithReply(reply)).listSubmitBodies().map(({ id }) => id);

    expect(ids).toEqual([ids[0], ids[0], ids[0]]);
    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });

  it('fails after three attempts', async () => {
    await submitWithReply(SERVER_ERROR);

    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('makes no fourth attempt after a restart', async () => {
    const app = await submitWithReply(SERVER_ERROR);

    await app.restartApp('/');
    await advanceTime(TOTAL_RETRY_DELAY_MS);

    expect(app.listSubmitBodies()).toHaveLength(3);
  });

  it('sends a failed draft on Retry', async () => {
    const app = await submitWithReply(SERVER_ERROR);
    app.backend.setReply(SUBMIT_OPERATION, buildSubmitReply);

    await pressButton('Retry');

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });

  it('sends corrected answers as the next revision of the same submission', async () => {
    const app = await submitWithReply(SERVER_ERROR);
    await pressButton('Edit answers');

    await typeAnswer('Boat', 'Kingfisher');
    await pressButton('Submit');

    const bodies = app.listSubmitBodies();
    expect(bodies[3]).toMatchObject({ id: bodies[0].id, revision: 2 });
  });

  it('says that the first answers arrived when they can no longer be replaced', async () => {
    const replies = {
      [SUBMIT_OPERATION]: buildErrorReply(409, 'already_submitted'),
      'GET /submissions/{id}': buildSubmission(),
    };
    await fillTextForm({ replies });
    await pressButton('Submit');

    await pressButton('View');

    expect(await screen.findByText('Your earlier answers arrived')).toBeOnTheScreen();
  });

  it('does not retry when the form is gone', async () => {
    const app = await submitWithReply(buildErrorReply(404, 'not_found'));

    expect(app.listSubmitBodies()).toHaveLength(1);
  });

  it('keeps the answers when the form is gone', async () => {
    await submitWithReply(buildErrorReply(404, 'not_found'));

    expect(screen.getByText('Heron')).toBeOnTheScreen();
  });

  it('reopens the draft with its answers and the differences when the form changed', async () => {
    const app = await fillTextForm();
    const fields = [...app.form.fields, buildField('Crew')];
    app.backend.setReply('GET /forms/{id}', { ...app.form, fields, version: 'second' });
    app.backend.setReply(SUBMIT_OPERATION, buildErrorReply(409, 'form_changed'));

    await pressButton('Submit');

    expect(await screen.findByText('This question is new.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Boat')).toHaveDisplayValue('Heron');
  });
});
