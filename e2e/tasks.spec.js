import { signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, setConnected, test } from './support/fixtures';
import { waitForLiveSocket } from './support/pushes';

const ASSIGNED_TITLE = 'Return the club radio';
const TIMED_TITLE = 'Enter the spring head race';

async function findTask(member, title) {
  const { results } = await member.callApi('GET', '/agenda');
  return results.find((entry) => entry.title === title)?.detail;
}

test('acceptance 4: Add to my tasks puts a task with source action_item on Tasks', async ({
  page,
  demo,
}) => {
  const alex = await demo.openApp('alex', '/tasks');
  await getVisibleText(page, 'Committee meeting').click();

  await getButton(page, 'Add to my tasks: Book the marquee').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('checkbox', { name: 'Book the marquee' })).toBeVisible();
  expect(await findTask(alex, 'Book the marquee')).toMatchObject({ source: 'action_item' });
});

test('a task typed straight after + is listed', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getButton(page, 'New task').click();
  await expect(page.getByLabel('Title')).toBeFocused();

  await page.keyboard.type('Wash the boat');
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Add task').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Wash the boat Today' })).toBeVisible();
});

test('a tick is stored and reversible', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/tasks');

  for (const done of [true, false]) {
    await page.getByRole('checkbox', { name: ASSIGNED_TITLE }).click();
    await expect.poll(() => findTask(alex, ASSIGNED_TITLE)).toMatchObject({ done });
  }
});

test('an edited title is listed', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getVisibleText(page, ASSIGNED_TITLE).click();

  await page.getByLabel('Title').fill('Return both radios');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Return both radios')).toBeVisible();
});

test('Undo restores a deleted task with its source', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/tasks');
  await getVisibleText(page, ASSIGNED_TITLE).click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, ASSIGNED_TITLE)).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, ASSIGNED_TITLE)).toBeVisible();
  await expect.poll(() => findTask(alex, ASSIGNED_TITLE)).toMatchObject({ source: 'assigned' });
});

test('a swipe to the left deletes a task', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/tasks');
  await getVisibleText(page, ASSIGNED_TITLE).hover();
  const { y } = await getVisibleText(page, ASSIGNED_TITLE).boundingBox();

  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Task deleted')).toBeVisible();
  expect(await findTask(alex, ASSIGNED_TITLE)).toBeUndefined();
});

test('a meeting confirmed on another device appears without a refresh', async ({ page, demo }) => {
  await Promise.all([waitForLiveSocket(page), demo.openApp('tomas', '/tasks')]);
  await getVisibleText(page, 'Coached pairs outing').waitFor();
  const otherDevice = await demo.signInByApi('tomas');
  const [meeting] = (await otherDevice.callApi('GET', '/meetings')).results;

  await otherDevice.callApi('PUT', `/meetings/${meeting.id}/response`, { status: 'confirmed' });

  await expect(getVisibleText(page, meeting.title)).toBeVisible();
});

test('the address of an upcoming event opens offline', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getVisibleText(page, 'Winter erg session').first().waitFor();
  await setConnected(page, false);

  await getVisibleText(page, 'Winter erg session').first().click();

  await expect(getVisibleText(page, '2 Towpath Lane, Reading')).toBeVisible();
});

test.describe('a long title', () => {
  const title = 'Ask the harbour master about moorings for the visiting crews in March';

  test('wraps in its field', async ({ page, demo }) => {
    await demo.openApp('alex', '/tasks');
    await getButton(page, 'New task').click();
    const field = page.getByLabel('Title');
    const initialHeight = await field.evaluate((element) => element.offsetHeight);

    await field.fill(title);

    expect(await field.evaluate((element) => element.offsetHeight)).toBeGreaterThan(initialHeight);
  });

  test('is submitted by Return', async ({ page, demo }) => {
    const alex = await demo.openApp('alex', '/tasks');
    await getButton(page, 'New task').click();
    await page.getByLabel('Title').fill(title);

    await page.getByLabel('Title').press('Enter');

    await expect.poll(() => findTask(alex, title)).toMatchObject({ title });
  });
});

test('the waitlist line opens the waitlisted events', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');

  await getButton(page, 'You’re on the waitlist for 1 event').click();

  await expect(page).toHaveURL('/events?filter=waitlisted');
});

test.describe('a member of three organisations', () => {
  test.use({ organisations: 'club workplace choir' });

  test('another organisation’s task is ticked in the list of all', async ({ page, demo }) => {
    const checkbox = page.getByRole('checkbox', { name: 'Send the print proofs' });
    await page.setViewportSize({ width: 390, height: 2400 });
    await demo.openApp('alex', '/tasks');
    await page.getByRole('radio', { name: 'All organisations' }).click();

    const [response] = await Promise.all([
      page.waitForResponse((candidate) => candidate.request().method() === 'PATCH'),
      checkbox.click(),
    ]);

    expect(await response.json()).toMatchObject({ done: true });
    await expect(checkbox).toBeChecked();
  });

  test('another organisation’s event opens there, and Back returns to all', async ({
    page,
    demo,
  }) => {
    await demo.openApp('alex', '/tasks');
    await page.getByRole('radio', { name: 'All organisations' }).click();

    await page
      .getByRole('button', { name: /^Full rehearsal/ })
      .first()
      .click();
    await getVisibleText(page, /Please bring a pencil/).waitFor();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('radio', { name: 'All organisations' })).toBeChecked();
  });
});

test('ticking a timed task removes its reminder', async ({ page, demo }) => {
  const listReminderTitles = () =>
    page.evaluate(async () => {
      const reminders = await window.foyerDev.services.reminderScheduler.listReminders();
      return reminders.map(({ title }) => title);
    });
  await demo.openApp('alex', '/tasks');
  await expect.poll(listReminderTitles).toContain(TIMED_TITLE);

  await page.getByRole('checkbox', { name: TIMED_TITLE }).click();

  await expect.poll(listReminderTitles).not.toContain(TIMED_TITLE);
});

test('a task assigned in the console reaches its member', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/tasks/taskassignment/add/');
  await page.locator('[name=title]').fill('Sweep the boathouse');
  await page.locator('.select2-search__field').first().pressSequentially('Ortega');
  await page.getByRole('option', { name: 'Tomás Ortega' }).click();
  await page.locator('[name=_save]').click();
  await page.getByText('was added successfully').waitFor();

  await demo.openApp('tomas', '/tasks');

  await expect(page.getByRole('button', { name: /^Sweep.*Assigned to you$/ })).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a task without a time stays on its day', async ({ page, demo }) => {
      const dueOn = new Date().toLocaleDateString('sv', { timeZone: timezoneId });
      const tomas = await demo.signInByApi('tomas');
      await tomas.callApi('POST', '/tasks', { title: 'Call home', dueOn });

      await demo.openApp('tomas', '/tasks');

      await expect(page.getByRole('button', { name: 'Call home Today' })).toBeVisible();
    });
  });
}
