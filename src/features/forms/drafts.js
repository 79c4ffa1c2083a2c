import { buildInputs } from './answers';

/**
 * @typedef {object} Draft
 * @property {string} id
 * @property {string} membershipId
 * @property {string} tenantId
 * @property {string} [dependantId] Set if the member fills it in for a dependant.
 * @property {import('./api').Form} form The form as it was when started or last submitted.
 * @property {object} inputs By `getInputKey`. An uploaded Attachment also has its `url`;
 *   one that was kept from the corrected submission has no `path`.
 * @property {object} [answers] By field key; set by Submit.
 * @property {'editing' | 'waiting' | 'failed'} status The outbox sends only 'waiting' drafts.
 * @property {string} submissionId The server stores one submission per id.
 * @property {number} [revision] Rises with each Submit, so that the server tells a correction from
 *   a repeat of a request whose response was lost. A draft without one counts as revision 1.
 * @property {object} [review] The decision that sent the submission back, if this corrects one.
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

/** Returns an empty draft of `form`. */
export function buildDraft({ membershipId, tenant }, form, generateUuid) {
  return {
    ...QUEUED_STATE,
    status: 'editing',
    id: generateUuid(),
    submissionId: generateUuid(),
    revision: 0,
    membershipId,
    tenantId: tenant.id,
    form,
    inputs: {},
    updatedAt: Date.now(),
  };
}

/** Returns a draft that is filled in from `submission`, and replaces it when sent. */
export function buildCorrectionDraft(membership, submission, generateUuid) {
  const { id, revision, decision, decisionNote, decidedByName, decidedAt } = submission;
  return {
    ...buildDraft(membership, submission.correctionForm, generateUuid),
    dependantId: submission.dependantId ?? undefined,
    submissionId: id,
    revision,
    inputs: buildInputs(submission),
    review: { decision, decisionNote, decidedByName, decidedAt },
  };
}

/** @param {Draft} draft */
export function getDraftPath({ id, form, status, submissionId, dependantId }) {
  if (status !== 'editing') return `/forms/submissions/${submissionId}`;
  if (dependantId) return `/forms/fill/${form.id}?draftId=${id}&memberId=${dependantId}`;
  return `/forms/${form.id}?draftId=${id}`;
}

/** Removes the draft before its files, so that no stored draft refers to a missing file. */
export async function deleteDraft(draftStore, fileStore, draft) {
  await draftStore.removeDraft(draft);
  const attachments = Object.values(draft.inputs).filter((input) => input.path);
  await Promise.allSettled(attachments.map(({ path }) => fileStore.deleteFile(path)));
}
