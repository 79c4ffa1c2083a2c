import { API_URL } from './support/addresses';
import {
  dismissSheet,
  expect,
  getButton,
  getVisibleText,
  setConnected,
  test,
} from './support/fixtures';
import { startKiosk } from './support/kiosk';
import { requestJson } from '../dev/demoSignIn';

test('a pre-registered guest appears in the list at the chosen time', async ({ page, demo }) => {
  await demo.openApp('priya', '/visits');

  await getButton(page, 'Add a guest').click();
  await page.getByLabel('Guest’s name').fill('Nora Quinn');
  await getButton(page, /^Time:/).click();
  await page.getByLabel('Pick a time').fill('16:45');
  await getButton(page, 'Add guest').click();

  await expect(getButton(page, /Nora Quinn/)).toContainText('16:45');
});

test('a dismissed guest sheet keeps the typed name', async ({ page, demo }) => {
  await demo.openApp('priya', '/visits');
  await getButton(page, 'Add a guest').click();
  await page.getByLabel('Guest’s name').fill('Nora Quinn');

  await dismissSheet(page);
  await getButton(page, 'Add a guest').click();

  await expect(page.getByLabel('Guest’s name')).toHaveValue('Nora Quinn');
});

test('a corrected name shows in the list', async ({ page, demo }) => {
  await demo.openApp('alex', '/visits');
  await getButton(page, /Jonas Berg/).click();

  await getButton(page, 'Edit visit').click();
  await page.getByLabel('Guest’s name').fill('Jonas Bergström');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Jonas Bergström' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Jonas Bergström/)).toBeVisible();
});

test('a cancelled visit leaves the list', async ({ page, demo }) => {
  await demo.openApp('alex', '/visits');
  await getButton(page, /Jonas Berg/).click();

  await getButton(page, 'Cancel visit').click();
  await getButton(page, 'Yes, cancel it').click();

  await getVisibleText(page, 'Helen Cartwright').waitFor();
  await expect(getVisibleText(page, 'Jonas Berg')).toBeHidden();
});

test('an arrival reaches the host’s open list without a refresh', async ({ page, demo }) => {
  const administrator = await demo.signInByApi('lena');
  const { kioskToken } = await administrator.callApi('POST', '/kiosk-devices', {});
  const host = await demo.openApp('alex', '/visits');
  const { memberships } = await host.callApi('GET', '/me');
  await getButton(page, /Jonas Berg/).waitFor();

  await requestJson(`${API_URL}/kiosk/arrivals`, {
    headers: { Authorization: `Bearer ${kioskToken}` },
    body: { visitorName: 'Nora Quinn', hostId: memberships[0].id },
  });

  await expect(getButton(page, /Nora Quinn.*Arrived/)).toBeVisible();
});

test('a retry after a lost response starts the same kiosk', async ({ page, demo }) => {
  const startUrl = `${API_URL}/kiosk-devices`;
  let lostKiosk;
  async function dropResponse(route) {
    lostKiosk = await (await route.fetch()).json();
    await setConnected(page, false);
    await route.abort();
  }
  await page.route(startUrl, dropResponse, { times: 1 });
  await demo.openApp('lena', '/visits');
  await page.getByRole('switch', { name: 'Kiosk mode' }).click();
  const startButton = getButton(page, 'Turn on kiosk mode');
  await Promise.all([page.waitForEvent('requestfailed'), startButton.click()]);
  await setConnected(page, true);

  const [response] = await Promise.all([page.waitForResponse(startUrl), startButton.click()]);

  await expect(getButton(page, 'I’m arriving')).toBeVisible();
  expect(await response.json()).toMatchObject({ deviceId: lostKiosk.deviceId });
});

test('turning on kiosk mode revokes the administrator’s tokens', async ({ page, demo }) => {
  const administrator = await demo.openApp('lena', '/visits');

  await Promise.all([page.waitForResponse(`${API_URL}/auth/sign-out`), startKiosk(page)]);

  await expect(administrator.callApi('GET', '/me')).rejects.toThrow('401');
});
