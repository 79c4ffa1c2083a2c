import { tokenize } from 'linkifyjs';

/** True for the web, mail and phone links that the app may hand to the system. */
export function isExternalUrl(url) {
  return /^(https?|mailto|tel):/i.test(url);
}

/** Splits `text` into `{text, url}` segments. `url` is null outside links. */
export function splitLinks(text) {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return { text: token.toString(), url: token.isLink && isExternalUrl(url) ? url : null };
  });
}
