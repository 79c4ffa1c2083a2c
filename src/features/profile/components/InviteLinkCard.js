import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { useSessionState } from '@/lib/session/hooks';

import { useInviteCodeQuery } from '../api';

/** Explains an invite link that the signed-in account cannot use. */
export function InviteLinkCard({ inviteCode }) {
  const { t } = useTranslation();
  const email = useSessionState((state) => state.account?.user.email);
  const { data, error } = useInviteCodeQuery(inviteCode);
  if (error?.code === 'invite_code_invalid') {
    return (
      <AlertCard
        icon="mail"
        title={t('profile.inviteLink.invalidTitle')}
        message={t('profile.inviteLink.invalidMessage', { email })}
      />
    );
  }
  if (!data || data.isOwn) return null;
  return (
    <AlertCard
      icon="mail"
      title={t('profile.inviteLink.foreignTitle')}
      message={t('profile.inviteLink.foreignMessage', { invitedEmail: data.emailHint, email })}
    />
  );
}
