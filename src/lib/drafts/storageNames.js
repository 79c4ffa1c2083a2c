// Where a membership's unsent work is stored. A forced sign-out keeps exactly these.

export const FORM_DRAFTS_KEY = 'drafts';
export const FEEDBACK_DRAFTS_KEY = 'feedbackDrafts';
export const DRAFT_KEYS = [FORM_DRAFTS_KEY, FEEDBACK_DRAFTS_KEY];
export const DRAFTS_DIRECTORY = 'drafts';
