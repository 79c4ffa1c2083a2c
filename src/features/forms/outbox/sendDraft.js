import { getFieldErrorMessage } from '@/lib/api/errorMessages';
import { uploadAttachment } from '@/lib/files/uploads';

import { getInputKey, isAttachmentField } from '../answers';

const FILE_REFUSAL_STATUSES = [400, 413];

function sumSizes(attachments) {
  return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/**
 * Uploads the attachments of `draft` that have no URL, then submits it. Each URL is stored as it
 * arrives, so a later attempt continues where this one stopped. Resolves with the submission.
 *
 * @param {{session: import('@/lib/session/hooks').Session}} context
 * @param {(progress: {sentBytes: number, totalBytes: number}) => void} onProgress
 */
export async function sendDraft({ services, session, draftStore }, draft, onProgress) {
  const { form, answers } = draft;
  const api = session.createTenantApi(draft.tenantId);
  const uploadContext = { services, api, connection: session.connection };
  const fields = form.fields.filter((field) => isAttachmentField(field) && answers[field.key]);
  let { inputs } = draft;

  const getAttachment = (field) => inputs[getInputKey(field)];

  function saveUrl(field, url) {
    inputs = { ...inputs, [getInputKey(field)]: { ...getAttachment(field), url } };
    return draftStore.updateDraft(draft, { inputs });
  }

  function reportProgress(inFlightBytes) {
    const attachments = fields.map(getAttachment);
    const sentBytes = sumSizes(attachments.filter(({ url }) => url)) + inFlightBytes;
    onProgress({ sentBytes, totalBytes: sumSizes(attachments) });
  }

  async function uploadField(field) {
    const attachment = getAttachment(field);
    const handleProgress = (fraction) => reportProgress(fraction * attachment.sizeBytes);
    try {
      await saveUrl(field, await uploadAttachment(uploadContext, attachment, handleProgress));
    } catch (error) {
      if (error.code === 'attachment_missing' || FILE_REFUSAL_STATUSES.includes(error.status)) {
        error.fieldErrors = { [field.key]: [getFieldErrorMessage(error, 'file')] };
      }
      throw error;
    }
  }

  async function uploadAndSubmit() {
    for (const field of fields) {
      if (!getAttachment(field).url) await uploadField(field);
    }
    reportProgress(0);
    const urls = Object.fromEntries(fields.map((field) => [field.key, getAttachment(field).url]));
    return api.post('/forms/{id}/submissions', {
      params: { path: { id: form.id } },
      body: {
        id: draft.submissionId,
        membershipId: draft.dependantId,
        revision: draft.revision,
        formVersion: form.version,
        answers: { ...answers, ...urls },
      },
    });
  }

  // The submission id must be stored before the server sees it, or a crash could duplicate it.
  await draftStore.waitForWrites();
  try {
    return await uploadAndSubmit();
  } catch (error) {
    if (error.code !== 'upload_expired') throw error;
    for (const field of fields) {
      if (error.fieldErrors[field.key]) await saveUrl(field, null);
    }
    return uploadAndSubmit();
  }
}
