import { createStore } from 'zustand/vanilla';

/**
 * `link` is held until it can open. It is a tapped notification's data, or `{paths}` to open in
 * order. With a `membershipId`, the app first switches to that organisation.
 */
export const linkStore = createStore(() => ({ link: null }));

export function setPendingLink(link) {
  linkStore.setState({ link });
}
