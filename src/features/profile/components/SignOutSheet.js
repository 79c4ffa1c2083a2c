import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useSession } from '@/lib/session/hooks';

export function SignOutSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.action')}
      onConfirm={signOut}
    />
  );
}
