import { Fragment } from 'react';

import { useLanguage } from '@/lib/locale/useLanguage';

/** Remounts a screen when the language changes, because memos and list rows hold formatted text. */
export function LanguageBoundary({ children }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
