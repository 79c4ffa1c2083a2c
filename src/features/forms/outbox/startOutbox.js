import { DEFAULT_RETRY_AFTER_MS } from '@/lib/api/createConnection';

import { useOutboxStore } from './outboxStore';
import { sendDraft } from './sendDraft';
import { deleteDraft } from '../drafts';

/** The delays after the first and the second failed attempt. The third is the last. */
export const RETRY_DELAYS_MS = [2000, 8000];

const PERMANENT_ERROR_CODES = [
  'not_found',
  'module_disabled',
  'submission_limit_reached',
  'upload_limit_reached',
];

/**
 * Sends every membership's waiting drafts, one at a time, whenever the server can be reached.
 * Calls `onSent(draft)` or `onStopped(draft)` when one leaves the queue. Returns a stop function.
 */
export function startOutbox(context, { onSent, onStopped }) {
  const { services, session, draftStore } = context;
  const { connection } = session;
  const retryTimeoutIds = new Map();
  let isRunning = true;
  let isSending = false;

  async function isCausedByOutage(error) {
    if (error.code === 'offline') return true;
    if (error.code !== 'unreachable' && error.code !== 'timeout') return false;
    await connection.probeServer();
    return connection.isOffline();
  }

  /** Returns the changes that `error` makes to `draft`. */
  async function resolveFailure(draft, error) {
    const errorCode = error.code ?? 'unknown';
    const messages = Object.entries(error.fieldErrors ?? {}).map(([key, [text]]) => [key, text]);
    if (errorCode === 'form_changed' || messages.length > 0) {
      return { status: 'editing', errorCode, fieldErrors: Object.fromEntries(messages) };
    }
    if (errorCode === 'already_submitted') {
      // The answers become a separate draft, which the member can discard or submit.
      const submissionId = services.generateUuid();
      return { status: 'editing', errorCode, submissionId, revision: 0, review: undefined };
    }
    if (errorCode === 'too_many_requests' || (await isCausedByOutage(error)))
      return { status: 'waiting' };
    const attemptCount = draft.attemptCount + 1;
    const canRetry =
      attemptCount <= RETRY_DELAYS_MS.length && !PERMANENT_ERROR_CODES.includes(errorCode);
    return { status: canRetry ? 'waiting' : 'failed', attemptCount, errorCode };
  }

  function scheduleRetry(draft, delayMs) {
    const timeoutId = setTimeout(() => {
      retryTimeoutIds.delete(draft.id);
      sendNextDraft();
    }, delayMs);
    retryTimeoutIds.set(draft.id, timeoutId);
  }

  async function handleFailure(draft, error) {
    const changes = await resolveFailure(draft, error);
    // Signing out removes the draft during an attempt.
    if (!isRunning || !draftStore.findDraft(draft.id)) return;
    await draftStore.updateDraft(draft, changes);
    if (changes.status !== 'waiting') onStopped({ ...draft, ...changes });
    else if (changes.attemptCount) scheduleRetry(draft, RETRY_DELAYS_MS[changes.attemptCount - 1]);
    else if (error.code === 'too_many_requests') {
      scheduleRetry(draft, error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS);
    }
  }

  async function attemptSend(draft) {
    const setProgress = (progress) =>
      useOutboxStore.setState({ progress: { draftId: draft.id, ...progress } });
    setProgress({ sentBytes: 0, totalBytes: 0 });
    try {
      useOutboxStore.setState({ lastSubmission: await sendDraft(context, draft, setProgress) });
    } catch (error) {
      return handleFailure(draft, error);
    }
    await deleteDraft(draftStore, services.fileStore, draft);
    return onSent(draft);
  }

  async function sendNextDraft() {
    if (!isRunning || isSending || connection.isOffline()) return;
    const draft = draftStore
      .listDrafts()
      .find(({ id, status }) => status === 'waiting' && !retryTimeoutIds.has(id));
    if (!draft) return;
    isSending = true;
    try {
      await attemptSend(draft);
    } finally {
      isSending = false;
      useOutboxStore.setState({ progress: null });
    }
    sendNextDraft();
  }

  const subscriptions = [draftStore.store, connection.store].map((store) =>
    store.subscribe(sendNextDraft),
  );
  sendNextDraft();

  return function stopOutbox() {
    isRunning = false;
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const timeoutId of retryTimeoutIds.values()) clearTimeout(timeoutId);
    useOutboxStore.setState(useOutboxStore.getInitialState());
  };
}
