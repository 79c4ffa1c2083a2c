import { FEEDBACK_DRAFTS_KEY } from './storageNames';
import { createJsonStorage } from '../data/jsonStorage';

const FORMAT_VERSION = 1;

/** Returns a membership's `{id, values}` drafts, by the message that the form was opened with. */
export async function readFeedbackDrafts(storage) {
  const stored = await storage.readValue(FEEDBACK_DRAFTS_KEY);
  if (stored && stored.version !== FORMAT_VERSION) {
    throw new Error(`Unsupported feedback drafts format: version=${stored.version}`);
  }
  return new Map(stored?.drafts);
}

export function writeFeedbackDrafts(storage, drafts) {
  return storage.writeValue(FEEDBACK_DRAFTS_KEY, { version: FORMAT_VERSION, drafts: [...drafts] });
}

export function hasInput(values, prefilledMessage) {
  return (
    Boolean(values.screenshot) || !['', prefilledMessage.trim()].includes(values.message.trim())
  );
}

/** Counts the drafts that hold the member's own input, in every organisation. */
export async function countFeedbackDrafts(session) {
  let draftCount = 0;
  for (const { id } of session.listMemberships()) {
    const drafts = await readFeedbackDrafts(createJsonStorage(session.getMembershipStorage(id)));
    draftCount += [...drafts].filter(([key, { values }]) => hasInput(values, key)).length;
  }
  return draftCount;
}
