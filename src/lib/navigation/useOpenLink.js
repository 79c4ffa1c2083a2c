import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { isExternalUrl } from './links';
import { showFailureToast } from '../ui/toast';

/** Returns a function that opens a web, mail or phone link outside the app, and ignores others. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  return function openLink(url) {
    if (!isExternalUrl(url)) return;
    linkOpener.openUrl(url).catch(() => showFailureToast(t('files.linkFailed')));
  };
}
