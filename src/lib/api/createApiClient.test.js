import { createApiClient } from './createApiClient';
import { setLocaleSource } from '../locale/locale';

async function getRequestHeaders(localeSettings) {
  setLocaleSource({ getSettings: () => localeSettings });
  const sendRequest = jest.fn().mockResolvedValue(new Response(null, { status: 204 }));
  await createApiClient('http://127.0.0.1', { sendRequest }).get('/health');
  return sendRequest.mock.calls[0][1].headers;
}

it('sends the phone’s language and time zone', async () => {
  const headers = await getRequestHeaders({
    languageCodes: ['de'],
    regionCode: 'AT',
    timeZone: 'Europe/Vienna',
  });

  expect(headers).toEqual({ 'Accept-Language': 'de-AT', 'X-Time-Zone': 'Europe/Vienna' });
});

it('omits X-Time-Zone when timeZone is null', async () => {
  const headers = await getRequestHeaders({
    languageCodes: ['de'],
    regionCode: 'AT',
    timeZone: null,
  });

  expect(headers).not.toHaveProperty('X-Time-Zone');
});
