import { millisecondsInWeek } from 'date-fns/constants';

import { createJsonStorage } from '../data/jsonStorage';

const KEY_PREFIX = 'deviceReport.';
/** An unchanged report is repeated at this age, in case the server has dropped it. */
export const REPORT_MAX_AGE_MS = millisecondsInWeek;

/**
 * @template Value
 * @typedef {object} DeviceReport
 * @property {string} name
 * @property {Value} value
 * @property {boolean} [isEmpty] `value` is what the server holds for a new sign-in.
 * @property {() => Promise<unknown>} sendRequest
 * @property {(value: Value) => string} [getFingerprint] Equal for values that mean the same.
 */

/** Stores what this sign-in has told the server about the device, so that no start repeats it. */
export function createDeviceReports({ cacheStorage }) {
  const storage = createJsonStorage(cacheStorage);
  const lastTaskByName = new Map();
  // Otherwise a missing report proves nothing: release 1.0.0 stored none.
  let isNewSignIn = false;

  /** @param {DeviceReport<unknown>} report */
  async function sendIfChanged(report) {
    const { name, value, isEmpty, sendRequest, getFingerprint = JSON.stringify } = report;
    const key = KEY_PREFIX + name;
    const lastReport = await storage.readValue(key);
    const isRecent = lastReport !== null && Date.now() - lastReport.sentAt < REPORT_MAX_AGE_MS;
    if (isRecent && getFingerprint(lastReport.value) === getFingerprint(value)) return;
    const isInitialValue = isEmpty && isNewSignIn && lastReport === null;
    if (!isInitialValue) {
      // Stored as expired first: a request that times out may still have been applied.
      await storage.writeValue(key, { value, sentAt: 0 });
      await sendRequest();
    }
    await storage.writeValue(key, { value, sentAt: Date.now() });
  }

  return {
    /**
     * Sends `report` unless the server has it. Reports with one `name` are sent in order.
     *
     * @template Value
     * @param {DeviceReport<Value>} report
     */
    sendReport(report) {
      const runTask = () => sendIfChanged(report);
      const task = Promise.resolve(lastTaskByName.get(report.name)).then(runTask, runTask);
      lastTaskByName.set(report.name, task);
      return task;
    },
    /** Prepares for a new sign-in: the next report of each name is sent unless it `isEmpty`. */
    clearReports() {
      isNewSignIn = true;
      return cacheStorage.removeByPrefix(KEY_PREFIX);
    },
  };
}
