import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useUnsentDraftCount } from '@/lib/drafts/hooks';
import { useSession } from '@/lib/session/hooks';

export function SignOutSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const count = useUnsentDraftCount();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.signOut.title')}
      message={count > 0 ? t('profile.signOut.drafts', { count }) : t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.action')}
      onConfirm={signOut}
    />
  );
}
