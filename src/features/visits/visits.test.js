import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildKiosk, buildVisit } from '../../../dev/fixtures/visits';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames } from '../../../dev/testing/notifications';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

jest.mock('@/lib/drafts/hooks', () => ({
  ...jest.requireActual('@/lib/drafts/hooks'),
  useUnsentDraftCount: () => 2,
}));

const visit = buildVisit();
const arrivedVisit = { ...visit, status: 'arrived', arrivedAt: visit.expectedAt };

async function renderVisitList({ role = 'member', replies } = {}) {
  const app = renderApp({
    url: '/visits',
    account: buildAccount({ memberships: [buildMembership({ role })] }),
    replies: { 'GET /visits': buildPage([visit]), ...replies },
  });
  await screen.findByText(visit.visitorName);
  return app;
}

function renderVisitDetail(storedVisit, replies) {
  return renderApp({
    url: `/visits/${visit.id}`,
    replies: { 'GET /visits/{id}': storedVisit, ...replies },
  });
}

it('retries a failed pre-registration with the same body and id', async () => {
  const { backend } = await renderVisitList({
    replies: { 'POST /visits': buildErrorReply(503, 'service_unavailable') },
  });
  await pressButton('Add a guest');
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), 'Sam Reed');
  await pressButton('Add guest');
  await screen.findByText(/short break/);
  backend.setReply('POST /visits', visit);

  await pressButton('Add guest');

  await screen.findByText('Sam Reed is on your list.');
  const [firstRequest, secondRequest] = backend.listRequests('POST /visits');
  expect(firstRequest.body.id).toBeDefined();
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('sends another guest under a new id after a lost response', async () => {
  const { backend } = await renderVisitList({
    replies: { 'POST /visits': buildErrorReply(503, 'service_unavailable') },
  });
  await pressButton('Add a guest');

  for (const name of ['Ida Stone', 'Nora Quinn']) {
    fireEvent.changeText(await screen.findByLabelText('Guest’s name'), name);
    await pressButton('Add guest');
    await advanceTime(1000);
  }

  const [firstRequest, secondRequest] = backend.listRequests('POST /visits');
  expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
});

it('proposes the next half hour from when the sheet opens', async () => {
  await renderVisitList();
  jest.setSystemTime(new Date(2040, 0, 13, 14, 10));

  await pressButton('Add a guest');

  expect(await screen.findByLabelText('Time: 14:30')).toBeOnTheScreen();
});

it('starts with an empty form after a guest is added', async () => {
  await renderVisitList({ replies: { 'POST /visits': visit } });
  await pressButton('Add a guest');
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), 'Sam Reed');
  await pressButton('Add guest');
  await advanceTime(1000);

  await pressButton('Add a guest');

  expect(await screen.findByLabelText('Guest’s name')).toHaveDisplayValue('');
});

it('flags a name of only spaces', async () => {
  await renderVisitList();
  await pressButton('Add a guest');
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), '  ');

  await pressButton('Add guest');

  expect(await screen.findByText('Enter your guest’s name.')).toBeOnTheScreen();
});

it('reloads a visit whose guest arrived before the cancellation', async () => {
  const { backend } = renderVisitDetail(visit, {
    'DELETE /visits/{id}': buildErrorReply(409, 'visit_not_expected'),
  });
  await pressButton('Cancel visit');
  backend.setReply('GET /visits/{id}', arrivedVisit);

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Mark as left')).toBeOnTheScreen();
});

it('renders Arrived after Mark as arrived', async () => {
  renderVisitDetail(visit, { 'POST /visits/{id}/arrival': arrivedVisit });

  await pressButton('Mark as arrived');

  expect(await screen.findByText('Arrived')).toBeOnTheScreen();
});

it('renders Left after Mark as left', async () => {
  renderVisitDetail(arrivedVisit, {
    'POST /visits/{id}/departure': { ...arrivedVisit, status: 'left' },
  });

  await pressButton('Mark as left');

  expect(await screen.findByText('Left')).toBeOnTheScreen();
});

it('distinguishes a closed visit without arrivedAt', async () => {
  renderVisitDetail({ ...visit, status: 'left' });

  expect(await screen.findByText('Didn’t come')).toBeOnTheScreen();
});

it('hides the kiosk switch from a member', async () => {
  await renderVisitList();

  expect(screen.queryByText('Kiosk mode')).toBeNull();
});

it('warns about unsent drafts before starting the kiosk', async () => {
  await renderVisitList({ role: 'admin' });

  fireEvent.press(screen.getByText('Kiosk mode'));

  expect(await screen.findByText(/You have 2 unsent forms/)).toBeOnTheScreen();
});

it('opens the kiosk after the administrator confirms', async () => {
  const kiosk = buildKiosk();
  const replies = { 'POST /kiosk-devices': kiosk, 'GET /kiosk/status': { tenant: kiosk.tenant } };
  await renderVisitList({ role: 'admin', replies });
  fireEvent.press(screen.getByText('Kiosk mode'));

  await pressButton('Turn on kiosk mode');

  expect(await screen.findByText('I’m arriving')).toBeOnTheScreen();
});

describe('editing a visit', () => {
  async function saveCompany(company) {
    const app = renderVisitDetail(visit, { 'PATCH /visits/{id}': { ...visit, company } });
    await pressButton('Edit visit');
    fireEvent.changeText(await screen.findByLabelText(/^Company/), company);
    await pressButton('Save');
    await advanceTime(500);
    return app;
  }

  it('sends only the edited field', async () => {
    const { backend } = await saveCompany('Reed & Co');

    expect(backend.listRequests('PATCH /visits/{id}')[0].body).toEqual({ company: 'Reed & Co' });
  });

  it('shows a later change from another device', async () => {
    const { backend, services, session } = await saveCompany('Reed & Co');
    const tenantId = session.store.getState().activeTenantId;
    backend.setReply('GET /visits/{id}', { ...visit, company: 'Reed Ltd' });
    await emitFrames(services, { event: 'update', tenantId, type: 'visit', id: visit.id });

    await pressButton('Edit visit');

    expect(await screen.findByLabelText(/^Company/)).toHaveDisplayValue('Reed Ltd');
  });
});
