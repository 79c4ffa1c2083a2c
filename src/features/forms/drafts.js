/**
 * @typedef {object} Draft
 * @property {string} id
 * @property {string} membershipId
 * @property {string} tenantId
 * @property {import('./api').Form} form The form as it was when started or last submitted.
 * @property {object} inputs By `getInputKey`. An uploaded Attachment also has its `url`.
 * @property {object} [answers] By field key; set by Submit.
 * @property {'editing' | 'waiting' | 'failed'} status The outbox sends only 'waiting' drafts.
 * @property {string} submissionId The server stores one submission per id. Each edit renews it,
 *   so that a correction is not dropped as a repeat of a request whose response was lost.
 * @property {number} attemptCount Failed attempts since Submit or Retry.
 * @property {string | null} errorCode
 * @property {Record<string, string>} fieldErrors Why the last send was refused, by field key.
 * @property {number} updatedAt
 */

export const QUEUED_STATE = {
  status: 'waiting',
  attemptCount: 0,
  errorCode: null,
  fieldErrors: {},
};

/** @param {Draft} draft */
export function getDraftPath({ id, form, status, submissionId }) {
  if (status === 'editing') return `/forms/${form.id}?draftId=${id}`;
  return `/forms/submissions/${submissionId}`;
}

/** Removes the draft before its files, so that no stored draft refers to a missing file. */
export async function deleteDraft(draftStore, fileStore, draft) {
  await draftStore.removeDraft(draft);
  const attachments = Object.values(draft.inputs).filter((input) => input.path);
  await Promise.allSettled(attachments.map(({ path }) => fileStore.deleteFile(path)));
}
