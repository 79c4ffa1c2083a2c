import { REPORT_MAX_AGE_MS } from './createDeviceReports';
import { createSession } from './createSession';
import { buildAccount, TOKENS } from '../../../dev/fixtures/account';
import { createTestServices } from '../../../dev/testing/createTestServices';

let services, session, sendRequest;

function sendReport(value) {
  return session.deviceReports.sendReport({ name: 'token', value, sendRequest });
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  services = createTestServices({ account: buildAccount() });
  session = createSession(services);
  sendRequest = jest.fn();
  await sendReport('first');
  sendRequest.mockClear();
});

it('does not repeat an unchanged value after a restart', async () => {
  session = createSession(services);

  await sendReport('first');

  expect(sendRequest).not.toHaveBeenCalled();
});

it('sends a changed value once for two parallel calls', async () => {
  await Promise.all([sendReport('second'), sendReport('second')]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it.each([
  ['a new sign-in', () => session.signIn(TOKENS)],
  ['REPORT_MAX_AGE_MS', () => jest.setSystemTime(Date.now() + REPORT_MAX_AGE_MS)],
])('repeats an unchanged value after %s', async (_, applyChange) => {
  await applyChange();

  await sendReport('first');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('repeats the earlier value after a failed request for another', async () => {
  sendRequest.mockRejectedValueOnce(new Error('timeout'));
  await expect(sendReport('second')).rejects.toThrow('timeout');

  await sendReport('first');

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

describe('an empty value', () => {
  const sendEmptyReport = (name) =>
    session.deviceReports.sendReport({ name, value: null, isEmpty: true, sendRequest });

  it('is not sent as the first report of a new sign-in', async () => {
    await session.signIn(TOKENS);

    await sendEmptyReport('token');

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('is sent after a failed first report of a new sign-in', async () => {
    await session.signIn(TOKENS);
    sendRequest.mockRejectedValueOnce(new Error('timeout'));
    await expect(sendReport('first')).rejects.toThrow('timeout');

    await sendEmptyReport('token');

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it('is sent for a restored sign-in that has stored no report', async () => {
    await sendEmptyReport('reminders');

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});
