import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { router } from 'expo-router';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildEvent } from '../../../dev/fixtures/events';
import { buildFamilyRsvp, buildGuardianMembership } from '../../../dev/fixtures/families';
import { buildHome } from '../../../dev/fixtures/home';
import { buildNotification, buildNotificationPage } from '../../../dev/fixtures/notifications';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { emitFrames, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';

const membership = buildGuardianMembership();
const account = buildAccount({ memberships: [membership] });
const [jonas, maja] = membership.dependants;
const event = buildEvent({
  startsAt: addHours(Date.now(), 48).toISOString(),
  endsAt: addHours(Date.now(), 49).toISOString(),
  family: [buildFamilyRsvp(maja, 'going')],
});
const entries = [buildAgendaEntry('event', event)];
const replies = {
  'GET /home': buildHome({ entries }),
  'GET /agenda': buildAgenda(entries),
  'GET /notifications': buildNotificationPage([
    buildNotification({ body: 'For Maja', concernedMembershipIds: [maja.id] }),
  ]),
  'GET /me/reminders': {
    results: [buildReminderPlan(membership, { isOwn: false, dependantNames: [maja.name] })],
  },
};

async function removeGuardianship({ backend, services }) {
  backend.setReply('GET /me', {
    ...account,
    memberships: [{ ...membership, dependants: [jonas] }],
  });
  backend.setReply('GET /me/reminders', { results: [] });
  await emitFrames(services, { event: 'tenant', tenantId: membership.tenantId });
}

it.each(['/', '/tasks', '/notifications'])(
  'drops a former dependant from the cache of %s',
  async (url) => {
    const app = await renderSettledApp({ url, account, replies });
    await screen.findByText(/Maja/);
    await runAndSettle(() => router.navigate('/settings/privacy'));

    await removeGuardianship(app);
    await runAndSettle(() => app.services.networkMonitor.setConnected(false));
    await runAndSettle(() => router.back());

    expect(screen.queryByText(/Maja/)).toBeNull();
  },
);

it('cancels the reminders of a former dependant', async () => {
  const app = await renderSettledApp({ account, replies });
  const { reminderScheduler } = app.services;
  expect(await reminderScheduler.listReminders()).toHaveLength(1);

  await removeGuardianship(app);

  expect(await reminderScheduler.listReminders()).toEqual([]);
});

it('offers a guardian-only member neither bookings nor visitors', async () => {
  await renderSettledApp({
    account: buildAccount({ memberships: [{ ...membership, isGuardianOnly: true }] }),
    replies,
  });

  expect(screen.getByRole('button', { name: 'Forms' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Bookings|Visitors)$/ })).toBeNull();
});
