const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
// Anything but white space, zero-width and direction marks, and blank filler glyphs.
const VISIBLE_PATTERN =
  /[^\s\u00ad\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]/;

export function isEmailAddress(text) {
  return EMAIL_PATTERN.test(text);
}

/** Returns react-hook-form rules that flag text with no visible character with `message`. */
export function requireText(message) {
  return { validate: (text) => VISIBLE_PATTERN.test(text) || message };
}
