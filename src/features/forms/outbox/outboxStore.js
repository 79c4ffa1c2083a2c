import { create } from 'zustand';

export const useOutboxStore = create(() => ({
  /** `{draftId, sentBytes, totalBytes}` while a draft is being sent. */
  progress: null,
  /** The server's response to the latest send, which its screen shows without a request. */
  lastSubmission: null,
}));

/** Returns the key in STATUS_STYLES for `draft`, or for a sent submission with `decision`. */
export function useSubmissionStatus(draft, decision) {
  const sendingDraftId = useOutboxStore((state) => state.progress?.draftId);
  if (!draft) return decision ?? 'submitted';
  if (draft.status === 'editing') return draft.errorCode ? 'refused' : 'draft';
  return draft.status === 'waiting' && draft.id === sendingDraftId ? 'uploading' : draft.status;
}
