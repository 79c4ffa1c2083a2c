import { useRef, useState } from 'react';

import { useDraftState, useDraftStore } from '@/lib/drafts/hooks';
import { useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { getInputKey } from './answers';
import { buildDraft, QUEUED_STATE } from './drafts';

function omitKey(object, omittedKey) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => key !== omittedKey));
}

/**
 * Edits the member's draft of `formId`, preferring `draftId` when there are several. The draft
 * store is the only form state, so nothing on screen is unsaved. No input means no draft.
 * A correction opens only by its `draftId`. With `dependantId` it is that dependant's draft.
 */
export function useDraftEditor(formId, draftId, dependantId) {
  const { fileStore, generateUuid } = useServices();
  const membership = useMembership();
  const draftStore = useDraftStore();
  // Keeps the answers on screen during the transition that follows Submit.
  const [queuedDraft, setQueuedDraft] = useState(null);
  // A second press can arrive before the render that disables Submit.
  const queuedDraftRef = useRef(null);

  function selectDraft({ drafts }) {
    const candidates = drafts.filter(
      (draft) =>
        draft.membershipId === membership.membershipId &&
        draft.dependantId === dependantId &&
        draft.form.id === formId &&
        draft.status === 'editing',
    );
    return candidates.find(({ id }) => id === draftId) ?? candidates.find(({ review }) => !review);
  }

  function getOrCreateDraft(form) {
    const existingDraft = selectDraft(draftStore.store.getState());
    if (existingDraft) return existingDraft;
    const draft = { ...buildDraft(membership, form, generateUuid), dependantId };
    draftStore.addDraft(draft);
    return draft;
  }

  async function saveInput(form, field, value) {
    // Dismissing the keyboard can commit an autocorrection, which must not start a new draft.
    if (queuedDraftRef.current) return;
    const draft = getOrCreateDraft(form);
    const key = getInputKey(field);
    const inputs = value ? { ...draft.inputs, [key]: value } : omitKey(draft.inputs, key);
    if (Object.keys(inputs).length === 0 && !draft.review) {
      await draftStore.removeDraft(draft);
    } else {
      await draftStore.updateDraft(draft, {
        inputs,
        fieldErrors: omitKey(draft.fieldErrors, field.key),
        updatedAt: Date.now(),
      });
    }
    const replacedPath = draft.inputs[key]?.path;
    if (replacedPath) await fileStore.deleteFile(replacedPath);
  }

  /** Hands the draft to the outbox, once, and returns it. */
  function queueDraft(form, answers) {
    if (queuedDraftRef.current) return queuedDraftRef.current;
    const currentDraft = getOrCreateDraft(form);
    const revision = (currentDraft.revision ?? 1) + 1;
    const changes = { ...QUEUED_STATE, form, answers, revision, updatedAt: Date.now() };
    const draft = { ...currentDraft, ...changes };
    queuedDraftRef.current = draft;
    setQueuedDraft(draft);
    draftStore.updateDraft(draft, changes);
    return draft;
  }

  const editedDraft = useDraftState(selectDraft);
  return {
    draft: queuedDraft ?? editedDraft,
    dependantId,
    isQueued: queuedDraft !== null,
    saveInput,
    queueDraft,
  };
}
