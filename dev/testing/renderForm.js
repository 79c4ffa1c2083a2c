import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './presses';
import { advanceTime, renderApp } from './renderApp';
import { buildForm, buildSubmission } from '../fixtures/forms';
import { buildPage } from '../fixtures/pages';
import { buildPickedFile, buildUploadReply } from '../fixtures/uploads';

export const SUBMIT_OPERATION = 'POST /forms/{id}/submissions';

export function buildSubmitReply({ body }) {
  return buildSubmission({ id: body.id });
}

export async function typeAnswer(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export function setConnected(app, isConnected) {
  act(() => app.services.networkMonitor.setConnected(isConnected));
  return advanceTime(0);
}

/** Renders the app on a form with `fields`. Other options go to renderApp. */
export async function renderForm(fields, { replies, ...options } = {}) {
  const form = buildForm(fields);
  const formUrl = `/forms/${form.id}`;
  let app = renderApp({
    url: formUrl,
    replies: {
      'GET /forms': buildPage([form]),
      'GET /forms/{id}': form,
      'GET /submissions': buildPage([]),
      'POST /uploads': buildUploadReply,
      [SUBMIT_OPERATION]: buildSubmitReply,
      ...replies,
    },
    ...options,
  });
  await screen.findByText('Submit');
  const { services, backend } = app;

  return {
    ...app,
    form,
    listSubmitBodies: () => backend.listRequests(SUBMIT_OPERATION).map(({ body }) => body),
    listUploadedNames: () => backend.listRequests('POST /uploads').map(({ body }) => body.name),
    async attachFile(buttonName, file) {
      services.mediaPicker.queueFile(buildPickedFile(file));
      await pressButton(buttonName);
    },
    async restartApp(url = formUrl) {
      app.unmount();
      app = renderApp({ url, services });
      await advanceTime(100);
    },
  };
}
