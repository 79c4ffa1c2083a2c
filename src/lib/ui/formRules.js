/** Returns react-hook-form rules that flag empty text, or only spaces, with `message`. */
export function requireText(message) {
  return { validate: (text) => text.trim() !== '' || message };
}
