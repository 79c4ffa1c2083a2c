import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { useSessionState } from '@/lib/session/hooks';

import { SignOutSheet } from './SignOutSheet';

/** Names the account and offers sign-out, on the screens that come before Profile is reachable. */
export function AccountFooter() {
  const { t } = useTranslation();
  const email = useSessionState((state) => state.account?.user.email);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('profile.signedInAs', { email })}
      </Text>
      <Button
        label={t('profile.signOut.action')}
        tone="muted"
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
