import { isEmailAddress } from '@/lib/ui/formRules';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{12}$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns `{email}` or `{inviteCode}` for the sign-in field's text, or null if it is neither. */
export function parseIdentifier(text) {
  const email = text.trim().toLowerCase();
  if (isEmailAddress(email)) return { email };
  const inviteCode = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(inviteCode) ? { inviteCode } : null;
}
