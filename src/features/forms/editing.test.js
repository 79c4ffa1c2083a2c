import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildField, buildSubmission } from '../../../dev/fixtures/forms';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildUploadReply, MEGABYTE } from '../../../dev/fixtures/uploads';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { renderForm, typeAnswer } from '../../../dev/testing/renderForm';

const boatField = buildField('Boat');
const photoField = buildField('Photo', 'photo');
const amountField = buildField('Amount', 'number');

describe('validation', () => {
  it.each([
    ['37,5', 37.5],
    ['0', 0],
  ])('submits the required number %p as %p in de-DE', async (text, expected) => {
    const app = await renderForm([amountField], { languageTag: 'en-DE' });

    await typeAnswer('Amount', text);
    await pressButton('Submit');

    expect(app.listSubmitBodies()).toMatchObject([{ answers: { amount: expected } }]);
  });

  it('flags spaces, "3,7,5" and a missing photo together, and sends nothing', async () => {
    const app = await renderForm([boatField, amountField, photoField], { languageTag: 'en-DE' });
    await typeAnswer('Boat', '   ');
    await typeAnswer('Amount', '3,7,5');

    await pressButton('Submit');

    expect(screen.getByText('Answer this to send the form.')).toBeOnTheScreen();
    expect(screen.getByText(/such as 37,5/)).toBeOnTheScreen();
    expect(screen.getByText('Add a photo to send this form.')).toBeOnTheScreen();
    expect(app.listSubmitBodies()).toEqual([]);
  });

  it('submits a ticked box as true and several choices as a list', async () => {
    const app = await renderForm([
      buildField('Agree', 'choice', { format: 'checkbox' }),
      buildField('Sizes', 'choice', { format: 'multiple', options: ['S', 'M', 'L'] }),
    ]);
    for (const name of ['Agree', 'L', 'S']) fireEvent.press(screen.getByRole('checkbox', { name }));

    await pressButton('Submit');

    expect(app.listSubmitBodies()).toMatchObject([{ answers: { agree: true, sizes: ['S', 'L'] } }]);
  });

  it('clears an optional choice on a second tap', async () => {
    await renderForm([buildField('Usable', 'choice', { required: false, options: ['Yes'] })]);

    fireEvent.press(screen.getByRole('radio'));
    fireEvent.press(screen.getByRole('radio', { checked: true }));
    await advanceTime(0);

    expect(screen.getByRole('radio')).not.toBeChecked();
  });
});

describe('attachments', () => {
  it('refuses a 21 MB file by name and size, and keeps the other answers', async () => {
    const app = await renderForm([boatField, buildField('Quote', 'document')]);
    await typeAnswer('Boat', 'Heron');

    await app.attachFile('Choose file: Quote', { name: 'scan.pdf', sizeBytes: 21 * MEGABYTE });

    expect(screen.getByText('“scan.pdf” is 21 MB. Files can be up to 20 MB.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Boat')).toHaveDisplayValue('Heron');
  });

  it('gives a file one byte over the limit as 20.1 MB', async () => {
    const app = await renderForm([buildField('Quote', 'document')]);

    await app.attachFile('Choose file: Quote', { name: 'scan.pdf', sizeBytes: 20 * MEGABYTE + 1 });

    expect(screen.getByText(/“scan.pdf” is 20.1 MB/)).toBeOnTheScreen();
  });

  it.each(['Choose photo', 'Choose file'])('offers %p when the camera is denied', async (label) => {
    const app = await renderForm([photoField]);
    app.services.mediaPicker.setCameraDenied(true);
    await pressButton('Take photo: Photo');
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();

    await app.attachFile(`${label}: Photo`);

    expect(await screen.findByLabelText('Preview of bow.jpg')).toBeOnTheScreen();
  });

  it('deletes the stored copy on Remove', async () => {
    const { services, attachFile } = await renderForm([photoField]);
    await attachFile('Take photo: Photo');
    expect(services.fileStore.fileSizes.size).toBe(1);

    await pressButton('Remove bow.jpg');

    expect(services.fileStore.fileSizes.size).toBe(0);
  });

  it('renders a field error when the copy fails', async () => {
    const app = await renderForm([photoField]);
    jest.spyOn(app.services.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

    await app.attachFile('Take photo: Photo');

    expect(screen.getByText(/couldn’t add that file/)).toBeOnTheScreen();
  });

  it('recovers the photo when the app was destroyed behind the camera', async () => {
    const app = await renderForm([buildField('Other', 'photo'), photoField]);
    jest.spyOn(app.services.mediaPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await app.attachFile('Take photo: Photo');

    await app.restartApp();

    expect(await screen.findByText('bow.jpg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Take photo: Other')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('restores answers and attachments after a restart offline', async () => {
    const app = await renderForm([boatField, photoField]);
    await typeAnswer('Boat', 'Heron');
    await app.attachFile('Take photo: Photo');
    act(() => app.services.networkMonitor.setConnected(false));

    await app.restartApp();

    expect(await screen.findByLabelText('Boat')).toHaveDisplayValue('Heron');
    expect(screen.getByText('bow.jpg')).toBeOnTheScreen();
  });

  it('keeps a draft while the module is switched off', async () => {
    const account = buildAccount();
    const [membership] = account.memberships;
    const tenant = { ...membership.tenant, enabledModules: [] };
    const { session } = await renderForm([boatField], { account });
    await typeAnswer('Boat', 'Heron');
    await act(() => session.setAccount({ ...account, memberships: [{ ...membership, tenant }] }));
    await screen.findByText('No longer available.');

    await act(() => session.setAccount(account));

    expect(await screen.findByLabelText('Boat')).toHaveDisplayValue('Heron');
  });

  it('lists no draft of another organisation', async () => {
    const memberships = [buildMembership(), buildMembership()];
    const app = await renderForm([boatField], { account: buildAccount({ memberships }) });
    await typeAnswer('Boat', 'Heron');
    await act(() => app.session.selectTenant(memberships[1].tenantId));
    await app.restartApp('/forms');

    fireEvent.press(await screen.findByText('My submissions'));

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });

  it('never sends a draft that was not submitted', async () => {
    const app = await renderForm([boatField]);
    await typeAnswer('Boat', 'Heron');

    await app.restartApp('/forms');
    await advanceTime(15_000);

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(app.listSubmitBodies()).toEqual([]);
  });

  it('reports a draft that could not be stored', async () => {
    const { services } = await renderForm([boatField]);
    jest.spyOn(services.cacheStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await typeAnswer('Boat', 'Heron');

    expect(screen.getByText(/couldn’t save this draft/)).toBeOnTheScreen();
  });

  it('does not call a queued submission saved when its write failed', async () => {
    const { services } = await renderForm([boatField]);
    await typeAnswer('Boat', 'Heron');
    act(() => services.networkMonitor.setConnected(false));
    jest.spyOn(services.cacheStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Submit');

    expect(await screen.findByText(/^Keep the app open/)).toBeOnTheScreen();
  });

  it('deletes a discarded draft', async () => {
    const app = await renderForm([boatField]);
    await typeAnswer('Boat', 'Heron');

    await pressButton('Discard draft');
    await pressButton('Discard');
    await app.restartApp();

    expect(await screen.findByLabelText('Boat')).toHaveDisplayValue('');
  });

  it('names unsent drafts before signing out', async () => {
    const app = await renderForm([boatField]);
    await typeAnswer('Boat', 'Heron');
    await app.restartApp('/profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/You have 1 unsent form or message\./)).toBeOnTheScreen();
  });
});

it('opens a document from My submissions', async () => {
  const upload = buildUploadReply({ body: { name: 'quote.pdf', mimeType: 'application/pdf' } });
  const submission = buildSubmission({
    questions: [buildField('Quote', 'document')],
    answers: { quote: upload },
  });
  const { services } = renderApp({
    url: '/forms',
    replies: { 'GET /submissions': buildPage([submission]), 'GET /submissions/{id}': submission },
  });
  fireEvent.press(await screen.findByText('My submissions'));
  fireEvent.press(await screen.findByText(submission.formTitle));

  await pressButton('Open quote.pdf');

  expect(services.fileStore.openedFiles).toEqual([
    { path: expect.stringMatching(/\/quote\.pdf$/), mimeType: 'application/pdf' },
  ]);
});
