import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTaskEntry } from '@/features/tasks/taskChanges';

import { buildAccount, buildMembership } from '../../dev/fixtures/account';
import { buildAgenda } from '../../dev/fixtures/agenda';
import { buildChallenge, buildParticipation } from '../../dev/fixtures/challenges';
import { buildGoingEvent } from '../../dev/fixtures/events';
import { buildField, buildForm } from '../../dev/fixtures/forms';
import { generateId } from '../../dev/fixtures/ids';
import { buildPage } from '../../dev/fixtures/pages';
import { buildTask } from '../../dev/fixtures/tasks';
import { buildKiosk, buildVisit } from '../../dev/fixtures/visits';
import { createTestServices } from '../../dev/testing/createTestServices';
import { buildErrorReply } from '../../dev/testing/fakeBackend';
import { pressButton } from '../../dev/testing/presses';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';
import { typeAnswer } from '../../dev/testing/renderForm';

const FEATURES_DIRECTORY = path.resolve(__dirname, '../features');
const FORM_PATTERN = /\b(handleSubmit|submitForm)\(/;

const event = buildGoingEvent();
const task = buildTask();
const form = buildForm([buildField('Boat')]);
const challenge = buildChallenge({ participation: buildParticipation({ entries: [] }) });
const REPLIES = {
  'GET /agenda': buildAgenda([buildTaskEntry(task)]),
  'GET /challenges/{id}': challenge,
  'GET /events/{id}': event,
  'GET /forms/{id}': form,
  'GET /kiosk/hosts': {
    results: [{ id: generateId(), displayName: 'Alex Morgan' }],
    hasMore: false,
  },
  'GET /visits': buildPage([buildVisit()]),
};

/**
 * One scenario per form component. `prepareForm` opens the form at `url`, `input` is the label and
 * text of the field that completes it, and the `submitLabel` button sends `operation`.
 */
const SCENARIOS = {
  EditTaskSheet: {
    url: `/tasks?taskId=${task.id}`,
    input: ['Title', 'Wash the boat'],
    submitLabel: 'Save',
    operation: 'PATCH /tasks/{id}',
  },
  EmailForm: {
    url: '/settings/email',
    input: ['New e-mail address', 'alex@example.net'],
    submitLabel: 'Send code',
    operation: 'POST /me/email/start',
  },
  EntrySheet: {
    url: `/challenges/${challenge.id}`,
    prepareForm: () => pressButton('Add an entry'),
    input: ['Steps', '4000'],
    submitLabel: 'Save',
    operation: 'PUT /challenges/{id}/entries/{day}',
  },
  FeedbackScreen: {
    url: '/feedback',
    input: ['Message', 'The showers are cold.'],
    submitLabel: 'Send to my organisation',
    operation: 'POST /feedback',
  },
  FormEditor: {
    url: `/forms/${form.id}`,
    input: ['Boat', 'Heron'],
    submitLabel: 'Submit',
    operation: 'POST /forms/{id}/submissions',
  },
  IdentifierForm: {
    account: null,
    input: ['E-mail address or invite code', 'alex@example.org'],
    submitLabel: 'Continue',
    operation: 'POST /auth/start',
  },
  KioskSwitch: {
    url: '/visits',
    account: buildAccount({ memberships: [buildMembership({ role: 'admin' })] }),
    prepareForm: async () => fireEvent.press(await screen.findByText('Kiosk mode')),
    input: ['Where will it stand?', 'Side door'],
    submitLabel: 'Turn on kiosk mode',
    operation: 'POST /kiosk-devices',
  },
  NameForm: {
    account: buildAccount({ displayName: '' }),
    input: ['Your name', 'Alex Reed'],
    submitLabel: 'Continue',
    operation: 'PUT /me',
  },
  NewTaskSheet: {
    url: '/tasks',
    prepareForm: () => pressButton('New task'),
    input: ['Title', 'Wash the boat'],
    submitLabel: 'Add task',
    operation: 'POST /tasks',
  },
  NoteRow: {
    url: `/events/${event.id}`,
    prepareForm: async () => fireEvent.press(await screen.findByText('Add a note')),
    input: ['Note', 'Ten minutes late'],
    submitLabel: 'Save',
    operation: 'PATCH /events/{id}/rsvp',
  },
  VisitFormSheet: {
    url: '/visits',
    prepareForm: () => pressButton('Add a guest'),
    input: ['Guest’s name', 'Sam Reed'],
    submitLabel: 'Add guest',
    operation: 'POST /visits',
  },
  VisitorForm: {
    account: null,
    kiosk: buildKiosk(),
    async prepareForm() {
      await pressButton('I’m arriving');
      fireEvent(await screen.findByLabelText('Who are you visiting?'), 'focus');
      await typeAnswer('Who are you visiting?', 'alex');
      fireEvent.press(await screen.findByText('Alex Morgan'));
    },
    input: ['Your name', 'Sam Reed'],
    submitLabel: 'I’ve arrived',
    operation: 'POST /kiosk/arrivals',
  },
};

/** The request ends, so that a repeat that is queued behind it would be sent too. */
function buildDelayedErrorReply() {
  const errorReply = buildErrorReply(400, 'validation_failed');
  return new Promise((resolve) => setTimeout(() => resolve(errorReply), 200));
}

function listFormNames() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .map((fileName) => path.join(FEATURES_DIRECTORY, fileName))
    .filter((filePath) => FORM_PATTERN.test(readFileSync(filePath, 'utf8')))
    .map((filePath) => path.basename(filePath, '.js'));
}

it('has a scenario for every form', () => {
  expect(Object.keys(SCENARIOS).sort()).toEqual(listFormNames().sort());
});

it.each(Object.entries(SCENARIOS))('%s sends once for Return and two taps', async (_, scenario) => {
  const { url, account, kiosk, prepareForm, input, submitLabel, operation } = scenario;
  const [fieldLabel, text] = input;
  const replies = { ...REPLIES, [operation]: buildDelayedErrorReply };
  const services = createTestServices({ account, replies });
  if (kiosk) services.secureStorage.entries.kiosk = JSON.stringify(kiosk);
  renderApp({ url, services });
  await prepareForm?.();
  await typeAnswer(fieldLabel, text);
  const submitButton = screen.getByRole('button', { name: submitLabel });

  // One act() delivers the three events before any render.
  await act(async () => {
    fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });
  await advanceTime(1000);

  expect(services.backend.listRequests(operation)).toHaveLength(1);
});
