import { getVisibleText } from './fixtures';

/** `healthState` configures the Health Connect stand-in before the detail reads its status. */
export async function openChallenge(page, demo, accountKey, title, healthState = {}) {
  const member = await demo.openApp(accountKey, '/challenges');
  await getVisibleText(page, title).waitFor();
  await page.evaluate(
    (state) => Object.assign(window.foyerDev.services.healthSource.state, state),
    healthState,
  );
  await getVisibleText(page, title).click();
  await page.getByRole('heading', { name: title }).waitFor();
  const apiPath = new URL(page.url()).pathname;
  return { apiPath, fetchChallenge: () => member.callApi('GET', apiPath) };
}
