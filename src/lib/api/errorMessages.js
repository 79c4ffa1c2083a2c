import { i18n } from '@/i18n';
import * as en from '@/i18n/en';

const SECTION_NAMES = Object.keys(en);

/** Returns the text for `error.code`, from errors.json or any section's `errors` object. */
export function getErrorMessage(error) {
  const sectionKeys = SECTION_NAMES.map((section) => `${section}.errors.${error.code}`);
  return i18n.t([`errors.${error.code}`, ...sectionKeys, 'errors.unknown']);
}

/** Returns the server's validation message for `fieldName`, else the text for `error.code`. */
export function getFieldErrorMessage(error, fieldName) {
  return error.fieldErrors?.[fieldName]?.[0] ?? getErrorMessage(error);
}

/** True when the same request may succeed if repeated: no response, a rate limit or a 5xx. */
export function isRetryableError(error) {
  if (error?.code === 'too_many_requests') return true;
  return error !== null && !(error.status >= 400 && error.status < 500);
}
