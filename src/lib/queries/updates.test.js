import { createUpdateStream } from './updates';

const update = { tenantId: 'tenant', type: 'event', id: 'event' };

beforeEach(() => jest.useFakeTimers());

function subscribeToStream() {
  const stream = createUpdateStream({ crashReporter: { recordError: jest.fn() } });
  const receivedUpdates = [];
  stream.subscribeToBatches((updates) => receivedUpdates.push(...updates));
  return { stream, receivedUpdates };
}

it.each([
  [0.25, [update]],
  [0.75, []],
])('delays an update by the random fraction %p of spreadMs', async (fraction, expectedUpdates) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(fraction);
  const { stream, receivedUpdates } = subscribeToStream();

  stream.emitWithJitter(update, 4000);
  await jest.advanceTimersByTimeAsync(2000);

  expect(receivedUpdates).toEqual(expectedUpdates);
});

it('drops the updates up to an acknowledged version', async () => {
  const { stream, receivedUpdates } = subscribeToStream();
  for (const version of [1, 2, 3]) stream.emit({ ...update, version });

  stream.acknowledgeVersion(update.id, 2);
  await jest.runAllTimersAsync();

  expect(receivedUpdates).toEqual([{ ...update, version: 3 }]);
});

it('drops an update that precedes the slow response to its write', async () => {
  const { stream, receivedUpdates } = subscribeToStream();
  const request = new Promise((resolve) => setTimeout(resolve, 5000));
  stream.trackWrite(update.id, request).then(() => stream.acknowledgeVersion(update.id, 1));

  stream.emit({ ...update, version: 1 });
  await jest.runAllTimersAsync();

  expect(receivedUpdates).toEqual([]);
});
