import { buildField } from '../../dev/fixtures/forms';
import { mockAppState } from '../../dev/testing/notifications';
import { advanceTime } from '../../dev/testing/renderApp';
import { renderForm, typeAnswer } from '../../dev/testing/renderForm';

const setAppState = mockAppState();
const WRITE_DURATION_MS = 5000;

async function renderDraftEditor() {
  return (await renderForm([buildField('Boat')], { reloadApp: jest.fn() })).services;
}

function returnInOtherZone({ localeSource }) {
  const settings = { ...localeSource.getSettings(), timeZone: 'Pacific/Chatham' };
  localeSource.getSettings = () => settings;
  return setAppState('active');
}

it('does not reload in the same zone', async () => {
  const services = await renderDraftEditor();

  await setAppState('active');

  expect(services.reloadApp).not.toHaveBeenCalled();
});

it('reloads in another zone once the draft is stored', async () => {
  const services = await renderDraftEditor();
  services.cacheStorage.setItem = () =>
    new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
  await typeAnswer('Boat', 'Heron');
  await returnInOtherZone(services);
  expect(services.reloadApp).not.toHaveBeenCalled();

  await advanceTime(WRITE_DURATION_MS);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

it('does not reload after a failed draft write', async () => {
  const services = await renderDraftEditor();
  const { setItem } = services.cacheStorage;
  services.cacheStorage.setItem = (key, value) =>
    key.endsWith('.drafts') ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  await typeAnswer('Boat', 'Heron');

  await returnInOtherZone(services);

  expect(services.reloadApp).not.toHaveBeenCalled();
});
